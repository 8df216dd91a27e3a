import type { MapService } from '@/services/map/types';

import { LeafletMarker } from './LeafletMarker';
import { LeafletSurface } from './LeafletSurface';

export const browserMapService: MapService = { Surface: LeafletSurface, Marker: LeafletMarker };
