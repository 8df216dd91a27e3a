import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { Bounds, Position } from '@/lib/geo/bounds';
import type { MapMarkerProps, MapService, MapSurfaceProps } from '@/services/map/types';

function FakeMarker({ label, onPress, children }: MapMarkerProps) {
  return (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
      {children}
    </Pressable>
  );
}

/** Shows every marker as a button, and moves to requested bounds at once. */
export function createFakeMapService() {
  let interactiveMap: MapSurfaceProps | undefined;

  function FakeSurface(props: MapSurfaceProps) {
    const reportBounds = useEffectEvent((bounds: Bounds) => props.onBoundsChange?.(bounds));
    useEffect(() => {
      if (!props.isStatic) interactiveMap = props;
    });
    useEffect(() => reportBounds(props.requestedBounds), [props.requestedBounds]);
    return <View aria-label={props.label}>{props.children}</View>;
  }

  return {
    ...({ Surface: FakeSurface, Marker: FakeMarker } satisfies MapService),
    getRequestedBounds: () => interactiveMap?.requestedBounds,
    panTo: (bounds: Bounds) => act(() => interactiveMap?.onBoundsChange?.(bounds)),
    pressAt: (position: Position) => act(() => interactiveMap?.onPress?.(position)),
  };
}
