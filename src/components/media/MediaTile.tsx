import { selectionAsync } from 'expo-haptics';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, type MenuAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { useDraftFileUri } from '@/hooks/media/useDraftFileUri';
import { useDraftUpload } from '@/hooks/media/useDraftUpload';
import type { DraftMedia } from '@/lib/media/draftMedia';

import { UploadOverlay } from './UploadOverlay';
import { VideoDurationBadge } from './VideoDurationBadge';
import { VideoThumbnail } from './VideoThumbnail';

const LONG_PRESS_DELAY_MS = 250;

interface MediaTileProps {
  item: DraftMedia;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function MediaTile({ item, index, itemCount, onMove, onRemove }: MediaTileProps) {
  const { t } = useTranslation();
  const uri = useDraftFileUri(item.fileName);
  const { status, retry } = useDraftUpload(item);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = t(`media.itemNames.${item.kind}`, { position: index + 1 });

  const moves = [
    { label: t('media.moveFirst'), icon: ArrowLeftToLine, targetIndex: 0, isShown: index > 1 },
    { label: t('media.moveEarlier'), icon: ArrowLeft, targetIndex: index - 1, isShown: index > 0 },
    {
      label: t('media.moveLater'),
      icon: ArrowRight,
      targetIndex: index + 1,
      isShown: index < itemCount - 1,
    },
  ];
  const actions: MenuAction[] = [
    ...moves
      .filter(({ isShown }) => isShown)
      .map(({ label, icon, targetIndex }) => ({ label, icon, onPress: () => onMove(targetIndex) })),
    { label: t('media.remove'), icon: Trash, isDestructive: true, onPress: onRemove },
  ];

  return (
    <View className="flex-1 overflow-hidden rounded-thumbnail bg-surfaceRaised">
      <Touchable
        aria-label={name}
        className="flex-1"
        onPress={() => setIsMenuOpen(true)}
        // Announces the drag that a long press starts, and keeps it from opening the menu.
        onLongPress={() => void selectionAsync()}
        delayLongPress={LONG_PRESS_DELAY_MS}
      >
        <View className="pointer-events-none flex-1" aria-hidden>
          {uri && (item.kind === 'image' ? <Photo uri={uri} /> : <VideoThumbnail uri={uri} />)}
          {status.state === 'uploaded' && <Photo uri={status.media.thumbnailUrl} />}
        </View>
        {item.kind === 'video' && (
          <View className="absolute left-1.5 top-1.5">
            <VideoDurationBadge durationSec={item.durationSec} />
          </View>
        )}
      </Touchable>
      <UploadOverlay itemName={name} status={status} onRetry={retry} />
      <Touchable
        aria-label={t('media.removeItem', { name })}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
        onPress={onRemove}
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-photoPill">
          <Icon icon={X} size={16} color="onPhoto" />
        </View>
      </Touchable>
      {isMenuOpen && (
        <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}
