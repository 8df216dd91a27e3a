import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { useTheme } from '@/theme/theme';
import { spotTypeColors } from '@/theme/tokens';

import { SpotCover } from './SpotCover';

interface SpotRowProps {
  spot: Schemas['SpotSummary'] & Partial<Pick<Schemas['SpotListItem'], 'match' | 'distanceM'>>;
  /** Defaults to opening the spot. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function SpotRow({ spot, onPress, trailing }: SpotRowProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { formatCountry, formatMeters } = useFormatters();
  const openSpot = useOpenSpot();
  const match = spot.match ?? { text: spot.name, start: 0, end: 0 };
  const location =
    spot.distanceM == null ? formatCountry(spot.countryCode) : formatMeters(spot.distanceM);
  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        role={onPress ? 'button' : 'link'}
        className="flex-1 flex-row items-center gap-3 py-1.5"
        onPress={onPress ?? (() => openSpot(spot.id))}
      >
        <View className="h-14 w-14 overflow-hidden rounded-thumbnail bg-surfaceRaised">
          <SpotCover spot={spot} size="thumbnail" />
        </View>
        <View className="flex-1">
          <HighlightedText variant="bodyStrong" numberOfLines={2} match={match} />
          {match.text !== spot.name && (
            <Text variant="secondary" numberOfLines={1}>
              {spot.name}
            </Text>
          )}
          <View className="flex-row items-center gap-1.5">
            <Icon
              icon={spotTypeIcons[spot.type]}
              size={13}
              color="textMuted"
              tint={isDark ? spotTypeColors[spot.type] : undefined}
            />
            <Text variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
              {t(`spots.types.${spot.type}`)} · {location}
            </Text>
          </View>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
