import type { DeviceLocation } from '@fsc/screens/device/location';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** With no signal a new fix is slow, and the maps app that led here has often just made one. */
const RECENT_AND_CLOSE = { maxAge: 30_000, requiredAccuracy: 50 };

export const location: DeviceLocation = {
  isAllowed: async () => (await requestForegroundPermissionsAsync()).granted,
  async currentPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_AND_CLOSE)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
