import { Bounds as PixelBounds, type Map as LeafletMap } from 'leaflet';

import { httpClient } from '@/api/client';
import type { Position } from '@/lib/geo/bounds';
import type { MapColors } from '@/theme/mapColors';
import { fontFamilies } from '@/theme/tokens';

import { getVisibleBounds, unwrapLongitude } from './camera';

export interface TownLabel extends Position {
  name: string;
}

export const MIN_TOWN_LABEL_ZOOM = 5;
const LABEL_MARGIN = 22;

export async function loadTownLabels(map: LeafletMap, signal: AbortSignal): Promise<TownLabel[]> {
  const params = getVisibleBounds(map, { top: 0, bottom: 0 });
  return (await httpClient.get<TownLabel[]>('/dev/map-labels', { params, signal })).data;
}

/** Draws `labels` in order, and skips each one that would touch an earlier one. */
export function drawTownLabels(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  labels: TownLabel[],
  colors: MapColors,
): void {
  const occupiedAreas: PixelBounds[] = [];
  context.font = `11px ${fontFamilies['inter-medium']}`;
  context.textAlign = 'center';
  context.fillStyle = colors.label;
  for (const { name, lat, lng } of labels) {
    const point = map.latLngToContainerPoint([lat, unwrapLongitude(map, lng)]);
    const halfSize: [number, number] = [
      (context.measureText(name).width + LABEL_MARGIN) / 2,
      LABEL_MARGIN,
    ];
    const area = new PixelBounds(point.subtract(halfSize), point.add(halfSize));
    if (occupiedAreas.some((other) => other.overlaps(area))) continue;
    occupiedAreas.push(area);
    context.fillText(name, point.x, point.y - 7);
    context.beginPath();
    context.arc(point.x, point.y, 2, 0, 2 * Math.PI);
    context.fill();
  }
}
