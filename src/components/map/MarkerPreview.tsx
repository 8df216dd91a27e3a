import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { EventPreviewCard } from '@/components/community/EventPreviewCard';
import type { Position } from '@/lib/geo/bounds';

import { SpotPreviewCard } from './SpotPreviewCard';

const ENTRANCE = FadeInDown.duration(200);

interface MarkerPreviewProps {
  marker: Schemas['Marker'];
  devicePosition: Position | null;
}

export function MarkerPreview({ marker, devicePosition }: MarkerPreviewProps) {
  return (
    <Animated.View entering={ENTRANCE}>
      {marker.kind === 'spot' ? (
        <SpotPreviewCard marker={marker} devicePosition={devicePosition} />
      ) : (
        <EventPreviewCard dynamicId={marker.id} />
      )}
    </Animated.View>
  );
}
