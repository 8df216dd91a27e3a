import { divIcon, Marker, type LatLng } from 'leaflet';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { wrapLongitude } from '@/lib/geo/bounds';
import type { MapMarkerProps } from '@/services/map/types';

import { unwrapLongitude } from './camera';
import { LeafletMapContext } from './useLeafletMap';

const RAISED_Z_INDEX_OFFSET = 10_000;

export function LeafletMarker({
  position,
  size,
  label,
  isRaised,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const map = useContext(LeafletMapContext);
  const [content] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => onPress?.());
  const handleDragEnd = useEffectEvent(({ lat, lng }: LatLng) =>
    onDragEnd?.({ lat, lng: wrapLongitude(lng) }),
  );
  const { lat, lng } = position;
  const isPressable = onPress !== undefined;
  const isDraggable = onDragEnd !== undefined;

  useEffect(() => {
    if (!map) return;
    const marker = new Marker([lat, unwrapLongitude(map, lng)], {
      icon: divIcon({ html: content, iconSize: [size, size], className: '' }),
      interactive: isPressable || isDraggable,
      draggable: isDraggable,
      keyboard: isPressable,
      zIndexOffset: isRaised ? RAISED_Z_INDEX_OFFSET : 0,
    });
    const moveToVisibleWorld = () => marker.setLatLng([lat, unwrapLongitude(map, lng)]);
    marker.on('dragend', () => handleDragEnd(marker.getLatLng()));
    marker.on('click keypress', () => handlePress()).addTo(map);
    marker.getElement()?.setAttribute('role', isPressable ? 'button' : 'img');
    marker.getElement()?.setAttribute('aria-label', label);
    map.on('move', moveToVisibleWorld);
    return () => {
      map.off('move', moveToVisibleWorld);
      marker.remove();
    };
  }, [map, content, lat, lng, size, label, isRaised, isPressable, isDraggable]);

  return createPortal(children, content);
}
