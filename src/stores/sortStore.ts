import { create } from 'zustand';

export type SpotOrder =
  | { sort: 'newest' | 'saveCount' }
  | { sort: 'nearest'; lat: number; lng: number; originName?: string };

/** The order of Discover's spot list. `originName` is set unless the origin is the device. */
export const useSortStore = create<{ order: SpotOrder }>()(() => ({ order: { sort: 'newest' } }));

export function setSpotOrder(order: SpotOrder): void {
  useSortStore.setState({ order });
}

export function convertOrderToQuery(order: SpotOrder) {
  return order.sort === 'nearest' ? { sort: order.sort, lat: order.lat, lng: order.lng } : order;
}
