import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { Point } from '../../data/discover/search';
import { minuteMs } from '../../domain/time';

const maxPositionAgeMs = 10 * minuteMs;
const positionTimeoutMs = 8000;

/** `getCurrentPositionAsync` has no timeout option, and may wait indefinitely for a fix. */
function getPositionOrTimeout(mayShowUserSettingsDialog: boolean): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), positionTimeoutMs);
    getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  /**
   * The device's position. Null if permission is denied, location services are off or the fix
   * times out. System dialogs appear only when `canPrompt` is true.
   */
  async getPosition({ canPrompt }: { canPrompt: boolean }): Promise<Point | null> {
    try {
      const permission = await (canPrompt
        ? requestForegroundPermissionsAsync()
        : getForegroundPermissionsAsync());
      if (!permission.granted) return null;
      const position =
        (await getLastKnownPositionAsync({ maxAge: maxPositionAgeMs })) ??
        (await getPositionOrTimeout(canPrompt));
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    } catch {
      return null;
    }
  },
};
