import { NativeMapMarker } from './NativeMapMarker';
import { NativeMapSurface } from './NativeMapSurface';
import type { MapService } from './types';

export const nativeMapService: MapService = { Surface: NativeMapSurface, Marker: NativeMapMarker };
