import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';

const MAX_SHORT_NAME_LENGTH = 16;
const SHORT_NAME_STYLE = { fontSize: 52, lineHeight: 66 };
const LONG_NAME_STYLE = { fontSize: 36, lineHeight: 46 };

interface OriginalNameSheetProps {
  spot: Schemas['SpotDetail'];
  onClose: () => void;
}

/** The untranslated name, large enough to read from the front seat of a taxi. */
export function OriginalNameSheet({ spot, onClose }: OriginalNameSheetProps) {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Sheet title={t('translation.originalName')} onClose={onClose}>
      <View className="gap-4 px-4">
        <Text color="textMuted">{t('translation.originalNameHint')}</Text>
        <View className="min-h-56 justify-center gap-3 rounded-card bg-surfaceRaised px-4 py-8">
          <Text
            selectable
            variant="display"
            className="text-center"
            accessibilityLanguage={spot.sourceLang}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={spot.name.length <= MAX_SHORT_NAME_LENGTH ? SHORT_NAME_STYLE : LONG_NAME_STYLE}
          >
            {spot.name}
          </Text>
          <Text variant="cardTitle" color="textMuted" className="text-center">
            {formatRegion(spot)}
          </Text>
        </View>
        <Button
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'translation.copied' : 'translation.copyName')}
          onPress={async () => setIsCopied(await setStringAsync(spot.name))}
        />
      </View>
    </Sheet>
  );
}
