import type { Position } from '@/lib/geo/bounds';

export interface LocationService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the user has not decided yet. */
  requestPermission(): Promise<boolean>;
  /** Needs the permission. Rejects if the device cannot determine its position. */
  getPosition(): Promise<Position>;
}
