import type { LocationFix } from '@staulotse/core/locationFix';
import type { PermissionService, Unsubscribe } from './common';

export type LocationAvailability = 'precise' | 'approximate' | 'servicesOff';

export interface LocationWatch {
  /** Android shows it for as long as the watch runs. */
  notification: { title: string; body: string };
  /** In the background, timers run only until the returned promise settles. */
  onFix(fix: LocationFix): Promise<void>;
}

export interface LocationService extends PermissionService {
  /** Resolves within `timeoutMs`: null without permission or without a recent fix. */
  getCurrentFix(timeoutMs: number): Promise<LocationFix | null>;
  /** `precise` and `approximate` are meaningful only while the permission is granted. */
  getAvailability(): Promise<LocationAvailability>;
  /** Opens the system settings as close to the location services switch as the platform allows. */
  openServicesSettings(): Promise<void>;
  /** Delivers about one fix a second, in the background too. Only one watch may run at a time. */
  watchFixes(watch: LocationWatch): Unsubscribe;
}
