import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatSpotLocation } from '@/hooks/spots/useFormatSpotLocation';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';

import { SpotCover } from './SpotCover';
import { SpotTypeLine } from './SpotTypeLine';

interface SpotRowProps {
  spot: Schemas['SpotSummary'] & Partial<Pick<Schemas['SpotListItem'], 'match' | 'distanceM'>>;
  /** Defaults to opening the spot. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function SpotRow({ spot, onPress, trailing }: SpotRowProps) {
  const formatSpotLocation = useFormatSpotLocation();
  const openSpot = useOpenSpot();
  const match = spot.match ?? { text: spot.name, start: 0, end: 0 };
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
          <SpotTypeLine type={spot.type} detail={formatSpotLocation(spot)} />
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
