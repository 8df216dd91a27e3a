import Supercluster from 'supercluster';

import type { Position } from './bounds';

/** Items that still overlap at this zoom level share a position: zooming cannot separate them. */
const MAX_CLUSTER_ZOOM = 18;
const CLUSTER_RADIUS = 48;
const TILE_SIZE = 256;

export interface Cluster<Item> extends Position {
  /** One item is a plain marker. */
  items: [Item, ...Item[]];
  sharesPosition: boolean;
}

/** Indexes `items` once and returns a function that groups them for a zoom level. */
export function createClusterer<Item extends Position>(items: readonly Item[]) {
  const index = new Supercluster<{ item: Item }>({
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
    const zoom = Math.min(Math.max(Math.round(zoomLevel), 0), MAX_CLUSTER_ZOOM);
    return index.getClusters([-180, -90, 180, 90], zoom).flatMap(({ geometry, properties }) => {
      if ('item' in properties) {
        const { item } = properties;
        return [{ lat: item.lat, lng: item.lng, items: [item], sharesPosition: false }];
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const [first, ...others] = leaves.map((leaf) => leaf.properties.item);
      const sharesPosition =
        index.getClusterExpansionZoom(properties.cluster_id) > MAX_CLUSTER_ZOOM;
      return first ? [{ lat, lng, items: [first, ...others], sharesPosition }] : [];
    });
  };
}
