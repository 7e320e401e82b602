import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationService } from '../services/LocationService';

export function createLocationService(): LocationService {
  return {
    hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

    async getCurrentCoordinates() {
      const { coords } = await getCurrentPositionAsync({
        // A higher accuracy waits for GPS, which is slow or unavailable indoors.
        accuracy: Accuracy.Balanced,
        // By default, Android opens a system dialog when its network provider is off.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
