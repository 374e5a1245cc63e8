import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locationService } from './locationService';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
}));

const COORDS = { latitude: 48.28, longitude: 14.3, accuracy: 5, speed: 25, heading: 90 };
const LOCATION = { coords: COORDS, timestamp: 1000.4 };

describe('getCurrentFix', () => {
  beforeEach(() => Location.getLastKnownPositionAsync.mockResolvedValue(null));

  it('returns a cached fix of at most 15 s without starting the receiver', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(LOCATION);

    const fix = await locationService.getCurrentFix(1000);

    expect(fix).toEqual({
      lat: 48.28,
      lng: 14.3,
      accuracyM: 5,
      speedMps: 25,
      headingDeg: 90,
      timestampMs: 1000,
    });
    expect(Location.getLastKnownPositionAsync.mock.calls[0][0].maxAge).toBe(15_000);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('asks the receiver without a system dialog when nothing is cached', async () => {
    Location.getCurrentPositionAsync.mockResolvedValueOnce(LOCATION);

    expect(await locationService.getCurrentFix(1000)).toMatchObject({ lat: 48.28 });
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  it('converts the values that mean "unknown" to null', async () => {
    const coords = { ...COORDS, accuracy: 0, speed: -1, heading: -1 };
    Location.getLastKnownPositionAsync.mockResolvedValueOnce({ ...LOCATION, coords });

    expect(await locationService.getCurrentFix(1000)).toMatchObject({
      accuracyM: null,
      speedMps: null,
      headingDeg: null,
    });
  });

  it('returns an older cached fix when the receiver exceeds the timeout', async () => {
    Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
      maxAge >= 25_000 ? LOCATION : null,
    );
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

    expect(await locationService.getCurrentFix(1)).toMatchObject({ lat: 48.28 });
  });

  it('returns null when the receiver exceeds the timeout and nothing is cached', async () => {
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

    expect(await locationService.getCurrentFix(1)).toBeNull();
  });

  it('returns null without permission', async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('not authorized'));

    expect(await locationService.getCurrentFix(1000)).toBeNull();
  });
});

describe('getAvailability', () => {
  it.each([
    ['precise', { android: { accuracy: 'fine' } }],
    ['precise', { ios: { accuracy: 'full' } }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['approximate', { ios: { accuracy: 'reduced' } }],
  ])('is %s for the permission %j', async (expected, details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, ...details });

    expect(await locationService.getAvailability()).toBe(expected);
  });

  it('is servicesOff while location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    expect(await locationService.getAvailability()).toBe('servicesOff');
  });
});

it('opens the location settings on Android and the app settings on iOS', async () => {
  await locationService.openServicesSettings();

  expect(Platform.OS === 'android' ? sendIntent : openSettings).toHaveBeenCalledTimes(1);
});
