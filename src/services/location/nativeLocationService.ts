import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from './types';

// A cached fix is instant, but a pin that is placed from it must still be where the user stands.
const CACHED_FIX_LIMITS = { maxAge: 15_000, requiredAccuracy: 25 };

export const nativeLocationService: LocationService = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(CACHED_FIX_LIMITS)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
