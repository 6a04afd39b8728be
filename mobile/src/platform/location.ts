import type { Position } from '@evenkeel/domain/helpRequests';
import { MINUTE_MS, SECOND_MS } from '@evenkeel/domain/time';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { PermissionStatus } from './permissions';

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getLastKnownPosition(): Promise<Position | null>;
  /** May never settle, so nothing may wait for it. */
  getCurrentPosition(): Promise<Position>;
}

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

function toPosition({ coords, timestamp }: LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown accuracy as a negative value.
    accuracyM: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
    ageSec: Math.max(0, (Date.now() - timestamp) / SECOND_MS),
  };
}

export const expoLocation: LocationProvider = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getLastKnownPosition() {
    const location = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return location && toPosition(location);
  },
  getCurrentPosition: async () =>
    toPosition(
      await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
    ),
};
