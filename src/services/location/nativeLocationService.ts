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
// The position is also read at launch, when Android must not ask to switch location on.
const CURRENT_FIX_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

export const nativeLocationService: LocationService = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(CACHED_FIX_LIMITS)) ??
      (await getCurrentPositionAsync(CURRENT_FIX_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
