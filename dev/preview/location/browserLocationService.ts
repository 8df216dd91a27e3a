import type { LocationService } from '@/services/location/types';

const POSITION_TIMEOUT_MS = 10_000;

async function getPermissionState(): Promise<PermissionState> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

export const browserLocationService: LocationService = {
  hasPermission: async () => (await getPermissionState()) === 'granted',
  // A browser prompts when the position is read.
  requestPermission: async () => (await getPermissionState()) !== 'denied',
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
