import { Bounds, type Map as LeafletMap } from 'leaflet';

import type { MapColors } from '@/theme/mapColors';
import { fontFamilies } from '@/theme/tokens';

import type { Atlas } from './atlas';
import { drawGraticule } from './drawGraticule';
import { drawTownLabels, MIN_TOWN_LABEL_ZOOM, type TownLabel } from './townLabels';

/** From here on the atlas's coastlines are off by more than the view is wide. */
export const MIN_STREET_ZOOM = 11;
const MIN_COUNTRY_LABEL_ZOOM = 3;
const SPARSE_TOWN_COUNT = 5;
const WORLD_SIZE = 256;
const ANTARCTIC_FADE_START = 208;

function drawCountries(
  context: CanvasRenderingContext2D,
  { land, boundaries }: Atlas,
  view: Bounds,
  scale: number,
  colors: MapColors,
): void {
  const { x: left, y: top } = view.getTopLeft();
  context.save();
  context.scale(scale, scale);
  context.translate(-left, -top);
  context.lineWidth = 1 / scale;
  context.fillStyle = colors.land;
  for (const { path } of land.filter(({ bounds }) => bounds.intersects(view))) {
    context.fill(path, 'evenodd');
  }
  context.strokeStyle = colors.boundary;
  for (const { path } of boundaries.filter(({ bounds }) => bounds.intersects(view))) {
    context.stroke(path);
  }
  // The projection cuts Antarctica off in a straight line, which the gradient hides.
  const gradient = context.createLinearGradient(0, ANTARCTIC_FADE_START, 0, WORLD_SIZE);
  gradient.addColorStop(0, `${colors.water}00`);
  gradient.addColorStop(1, colors.water);
  context.fillStyle = gradient;
  context.fillRect(left, ANTARCTIC_FADE_START, view.getSize().x, WORLD_SIZE);
  context.restore();
}

function drawCountryLabels(
  context: CanvasRenderingContext2D,
  { labels }: Atlas,
  view: Bounds,
  scale: number,
): void {
  context.textAlign = 'center';
  for (const { name, bounds } of labels) {
    const text = name.toUpperCase();
    const center = bounds.getCenter();
    if (
      view.contains(center) &&
      context.measureText(text).width < bounds.getSize().x * scale * 0.6
    ) {
      const { x, y } = center.subtract(view.getTopLeft()).multiplyBy(scale);
      context.fillText(text, x, y);
    }
  }
}

interface BaseMapContent {
  atlas: Atlas;
  townLabels: TownLabel[];
  colors: MapColors;
  insetTop: number;
}

/** Draws what `map` shows onto `canvas`, which covers the map's container. */
export function drawBaseMap(
  canvas: HTMLCanvasElement,
  map: LeafletMap,
  { atlas, townLabels, colors, insetTop }: BaseMapContent,
): void {
  const size = map.getSize();
  const zoom = map.getZoom();
  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.font = `10px ${fontFamilies['inter-medium']}`;
  context.fillStyle = zoom < MIN_STREET_ZOOM ? colors.water : colors.land;
  context.fillRect(0, 0, size.x, size.y);

  if (zoom < MIN_STREET_ZOOM) {
    const scale = 2 ** zoom;
    const topLeft = map.getPixelBounds().getTopLeft().divideBy(scale);
    const worldIndex = Math.floor(topLeft.x / WORLD_SIZE);
    // The world repeats sideways, and shapes across the antimeridian reach into the next copy.
    const views = [-1, 0, 1, 2].map((offset) => {
      const origin = topLeft.subtract([(worldIndex + offset) * WORLD_SIZE, 0]);
      return new Bounds(origin, origin.add(size.divideBy(scale)));
    });
    views.forEach((view) => drawCountries(context, atlas, view, scale, colors));
    if (zoom >= MIN_COUNTRY_LABEL_ZOOM && zoom < MIN_TOWN_LABEL_ZOOM) {
      context.fillStyle = `${colors.label}99`;
      views.forEach((view) => drawCountryLabels(context, atlas, view, scale));
    }
  }
  const isSparse = zoom >= MIN_TOWN_LABEL_ZOOM && townLabels.length < SPARSE_TOWN_COUNT;
  if (zoom >= MIN_STREET_ZOOM || isSparse) drawGraticule(context, map, colors, insetTop);
  if (zoom >= MIN_TOWN_LABEL_ZOOM) drawTownLabels(context, map, townLabels, colors);
}
