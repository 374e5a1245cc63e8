import { SECOND_MS } from '@staulotse/core/duration';
import type { LocationFix } from '@staulotse/core/locationFix';
import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAvailability, LocationService } from '../services/locationService';
import { resolveWithinTimeout } from '../timeout';
import { convertLocation, watchFixes } from './locationTask';
import { convertPermissionResponse } from './permissions';

const CACHED_FIX_REQUIREMENTS = { maxAge: 15 * SECOND_MS, requiredAccuracy: 100 };
const FALLBACK_FIX_REQUIREMENTS = { maxAge: 30 * SECOND_MS };

async function readCurrentLocation(): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync(CACHED_FIX_REQUIREMENTS)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }))
  );
}

/** An idle receiver often needs longer than `timeoutMs`, and an older fix is better than none. */
async function getCurrentFix(timeoutMs: number): Promise<LocationFix | null> {
  const requests = [
    readCurrentLocation(),
    Location.getLastKnownPositionAsync(FALLBACK_FIX_REQUIREMENTS),
  ];
  // Both position calls reject without permission, and neither has a timeout option.
  const [currentLocation, fallbackLocation] = await Promise.all(
    requests.map((request) => resolveWithinTimeout(request, timeoutMs).catch(() => null)),
  );
  const location = currentLocation ?? fallbackLocation;
  return location && convertLocation(location);
}

async function getAvailability(): Promise<LocationAvailability> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  // An approximate permission still has the status `granted`.
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

export const locationService: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(convertPermissionResponse),
  getCurrentFix,
  getAvailability,
  // iOS has no public link to its location services.
  openServicesSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
  watchFixes,
};
