import Supercluster from 'supercluster';

import {
  convertToLongitudeSpan,
  getBoundsCenter,
  getEnclosingBounds,
  getLongitudeSpan,
  padBounds,
  scaleBounds,
  type Bounds,
  type Position,
} from './bounds';

/** Items that still overlap at this zoom level share a position: zooming cannot separate them. */
const MAX_CLUSTER_ZOOM = 18;
const CLUSTER_RADIUS = 46;
const TILE_SIZE = 256;
const MIN_EXPANSION_RADIUS_METERS = 150;
// Keeps a map that rounds its zoom level above the level at which a cluster splits.
const EXPANSION_ZOOM_MARGIN = 0.2;

export interface Cluster<Item> extends Position {
  /** One item is a plain marker. */
  items: [Item, ...Item[]];
  /** The zoom level at which the cluster splits, or null if its items share a position. */
  expansionZoom: number | null;
}

/** Returns the Web Mercator zoom level at which `lngSpan` degrees are `viewWidth` points wide. */
export function getZoomLevel(lngSpan: number, viewWidth: number): number {
  return Math.log2((viewWidth * 360) / (TILE_SIZE * lngSpan));
}

/** Returns bounds around `items`, narrowed if a portrait view would stay below `expansionZoom`. */
export function getExpansionBounds(
  items: readonly Position[],
  expansionZoom: number,
  viewWidth: number,
): Bounds {
  const bounds = padBounds(getEnclosingBounds(items), MIN_EXPANSION_RADIUS_METERS);
  // Mercator stretches latitudes, so a tall box may decide the zoom level instead of its width.
  const heightAsLngSpan = convertToLongitudeSpan(
    bounds.north - bounds.south,
    getBoundsCenter(bounds).lat,
  );
  const fittedZoom = getZoomLevel(Math.max(getLongitudeSpan(bounds), heightAsLngSpan), viewWidth);
  const excessZoom = fittedZoom - expansionZoom - EXPANSION_ZOOM_MARGIN;
  return scaleBounds(bounds, Math.min(2 ** excessZoom, 1));
}

/** Indexes `items` once and returns a function that groups them for a zoom level. */
export function createClusterer<Item extends Position>(items: readonly Item[]) {
  const index = new Supercluster<{ item: Item }, Record<never, never>>({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );

  return function listClusters(zoomLevel: number): Cluster<Item>[] {
    const zoom = Math.min(Math.max(Math.floor(zoomLevel), 0), MAX_CLUSTER_ZOOM);
    const features = index.getClusters([-180, -90, 180, 90], zoom);
    return features.flatMap(({ geometry, properties }): Cluster<Item>[] => {
      if ('item' in properties) {
        const { item } = properties;
        return [{ lat: item.lat, lng: item.lng, items: [item], expansionZoom: null }];
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const [first, ...others] = leaves.map((leaf) => leaf.properties.item);
      const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
      const expansionZoom = splitZoom > MAX_CLUSTER_ZOOM ? null : splitZoom;
      return first ? [{ lat, lng, items: [first, ...others], expansionZoom }] : [];
    });
  };
}
