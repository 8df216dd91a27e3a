import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { SpotTranslationState } from '@/hooks/translation/useSpotTranslation';

import { OriginalNameSheet } from './OriginalNameSheet';

/** The line under a spot's title: its region and, under a translated title, its original name. */
export function SpotSubtitle({ translation }: { translation: SpotTranslationState }) {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { originalSpot: spot, status } = translation;
  if (status !== 'translated') {
    return (
      <Text selectable variant="secondary" color="onPhotoMuted">
        {formatRegion(spot)}
      </Text>
    );
  }
  return (
    <>
      {/* The negative margin cancels the padding, so the touch target moves nothing. */}
      <Touchable
        accessibilityHint={t('translation.enlargeName')}
        className="-my-3.5 flex-row items-center gap-2 py-3.5"
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="secondary" color="onPhotoMuted" className="shrink">
          <Text variant="secondaryStrong" color="onPhoto">
            {spot.name}
          </Text>
          {` · ${formatRegion(spot)}`}
        </Text>
        <Icon icon={Maximize2} size={14} color="onPhoto" />
      </Touchable>
      {isSheetOpen && <OriginalNameSheet spot={spot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
