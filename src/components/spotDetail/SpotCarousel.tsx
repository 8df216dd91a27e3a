import { ScrollView, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SpotCover } from '@/components/spots/SpotCover';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatSpotLocation } from '@/hooks/spots/useFormatSpotLocation';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';

interface SpotCarouselProps {
  title: string;
  action: { label: string; onPress: () => void };
  spots: Schemas['SpotListItem'][];
}

export function SpotCarousel({ title, action, spots }: SpotCarouselProps) {
  const formatSpotLocation = useFormatSpotLocation();
  const openSpot = useOpenSpot();
  if (spots.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} action={action} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2.5 px-4"
      >
        {spots.map((spot) => (
          <Touchable
            key={spot.id}
            role="link"
            className="w-[150px]"
            onPress={() => openSpot(spot.id)}
          >
            <View className="mb-2 h-[100px] overflow-hidden rounded-thumbnail bg-surfaceRaised">
              <SpotCover spot={spot} size="thumbnail" />
            </View>
            <Text variant="secondaryStrong" numberOfLines={1}>
              {spot.name}
            </Text>
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {formatSpotLocation(spot)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
