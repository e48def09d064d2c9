import * as Location from 'expo-location';
import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 40, longitude: -75 } });
});

afterEach(() => jest.useRealTimers());

test('returns the current position', async () => {
  expect(await location.getPosition({ canPrompt: true })).toEqual({ lat: 40, lng: -75 });
});

test('prefers a recent position to waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 30, longitude: -97 },
  });

  expect(await location.getPosition({ canPrompt: false })).toEqual({ lat: 30, lng: -97 });
});

test('shows no system dialog when canPrompt is false', async () => {
  await location.getPosition({ canPrompt: false });

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('returns null when permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition({ canPrompt: true })).toBeNull();
});

test('returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition({ canPrompt: true })).toBeNull();
});

test('returns null when the fix times out', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = location.getPosition({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toBeNull();
});
