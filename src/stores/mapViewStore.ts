import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getBoundsCenter, type Bounds, type Position } from '@/lib/geo/bounds';

import { createPersistOptions } from './deviceStorage';

export type MapDestination =
  | { kind: 'bounds'; bounds: Bounds }
  | { kind: 'position'; lat: number; lng: number; selectedId?: string };

interface MapViewState {
  lastViewport: Bounds | null;
  /** Where the Map moves when it is next shown. The Map clears it. */
  destination: MapDestination | null;
}

export const useMapViewStore = create<MapViewState>()(
  persist((): MapViewState => ({ lastViewport: null, destination: null }), {
    ...createPersistOptions<MapViewState>('mapView'),
    partialize: ({ lastViewport }) => ({ lastViewport }),
  }),
);

export function setMapDestination(destination: MapDestination): void {
  useMapViewStore.setState({ destination });
}

/** The centre of the last viewed region, or null before the Map was first opened. */
export function findLastMapCenter(): Position | null {
  const { lastViewport } = useMapViewStore.getState();
  return lastViewport && getBoundsCenter(lastViewport);
}
