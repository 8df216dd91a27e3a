import * as Progress from '@rn-primitives/progress';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { UploadStatus } from '@/stores/uploadStore';

interface UploadOverlayProps {
  itemName: string;
  status: UploadStatus;
  onRetry: () => void;
}

/** Drawn over a thumbnail: a progress bar, then a check mark or a Retry button. */
export function UploadOverlay({ itemName, status, onRetry }: UploadOverlayProps) {
  const { t } = useTranslation();

  if (status.state === 'failed') {
    return (
      <Touchable
        aria-label={t('media.retryUpload', { name: itemName })}
        className="absolute inset-0 items-center justify-center gap-1 rounded-thumbnail border-2 border-danger bg-photoPill pt-3"
        onPress={onRetry}
      >
        <Icon icon={RotateCw} color="onPhoto" />
        <Text variant="badge" color="onPhoto" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('common.retry')}
        </Text>
      </Touchable>
    );
  }

  if (status.state === 'uploaded') {
    return (
      <View
        accessible
        role="img"
        aria-label={t('media.uploaded', { name: itemName })}
        className="absolute bottom-2 right-2 h-5 w-5 items-center justify-center rounded-full bg-accent"
      >
        <Icon icon={Check} size={13} color="onAccent" />
      </View>
    );
  }

  const percent = Math.round(status.progress * 100);
  return (
    <Progress.Root asChild value={percent} aria-label={t('media.uploading', { name: itemName })}>
      <View className="absolute inset-x-2 bottom-2 h-2.5 rounded-full bg-photoPill p-0.5">
        <View
          className="h-full min-w-1.5 rounded-full bg-accent"
          style={{ width: `${percent}%` }}
        />
      </View>
    </Progress.Root>
  );
}
