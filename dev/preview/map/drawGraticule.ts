import type { Map as LeafletMap } from 'leaflet';

import { wrapLongitude } from '@/lib/geo/bounds';
import type { MapColors } from '@/theme/mapColors';

const STEPS_IN_DEGREES = [
  0.0002, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5,
];
const MIN_LINE_SPACING = 80;
const LABEL_OFFSET = 5;

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function formatDegrees(degrees: number, positiveLetter: string, negativeLetter: string): string {
  return `${Number(Math.abs(degrees).toFixed(4))}° ${degrees < 0 ? negativeLetter : positiveLetter}`;
}

/** Draws labelled parallels and meridians, which give scale where the map has no other detail. */
export function drawGraticule(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  colors: MapColors,
  labelTop: number,
): void {
  const bounds = map.getBounds();
  const size = map.getSize();
  const minStep = ((bounds.getEast() - bounds.getWest()) / size.x) * MIN_LINE_SPACING;
  const step = STEPS_IN_DEGREES.find((candidate) => candidate >= minStep) ?? minStep;
  const drawLine = (x: number, y: number, width: number, height: number) => {
    context.fillStyle = colors.boundary;
    context.globalAlpha = 0.6;
    context.fillRect(Math.round(x), Math.round(y), width, height);
    context.fillStyle = colors.label;
    context.globalAlpha = 0.8;
  };

  context.textAlign = 'left';
  for (const lng of listMultiples(step, bounds.getWest(), bounds.getEast())) {
    const { x } = map.latLngToContainerPoint([0, lng]);
    drawLine(x, 0, 1, size.y);
    context.fillText(formatDegrees(wrapLongitude(lng), 'E', 'W'), x + LABEL_OFFSET, labelTop + 16);
  }
  for (const lat of listMultiples(step, bounds.getSouth(), bounds.getNorth())) {
    const { y } = map.latLngToContainerPoint([lat, 0]);
    drawLine(0, y, size.x, 1);
    if (y > labelTop + 36) {
      context.fillText(formatDegrees(lat, 'N', 'S'), LABEL_OFFSET * 2, y - LABEL_OFFSET);
    }
  }
  context.globalAlpha = 1;
}
