import type { Position } from '@/lib/geo/bounds';
import type { LocationService } from '@/services/location/types';

/** The user denies the permission, unless a test calls `allowOnRequest` or `grantPermission`. */
export function createFakeLocationService() {
  let devicePosition: Position | null = null;
  let isGranted = false;
  const service = {
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => (isGranted = devicePosition !== null)),
    getPosition: jest.fn(async () => {
      if (!isGranted || !devicePosition) throw new Error('getPosition requires the permission');
      return devicePosition;
    }),
  } satisfies LocationService;

  return {
    ...service,
    allowOnRequest(position: Position) {
      devicePosition = position;
    },
    grantPermission(position: Position) {
      devicePosition = position;
      isGranted = true;
    },
  };
}
