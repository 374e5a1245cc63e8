import { SECOND_MS } from '@staulotse/core/duration';
import type { LocationFix } from '@staulotse/core/locationFix';
import { createStore, type StoreApi } from 'zustand';
import type {
  LocationAvailability,
  LocationService,
  LocationWatch,
} from '@/lib/services/locationService';
import { createFakePermissionService, type FakePermissionService } from './permission';

/** On the A7 between Hafenstraße and Voest, southbound. */
export const DEFAULT_FAKE_FIX = {
  lat: 48.304,
  lng: 14.3125,
  accuracyM: 8,
  speedMps: 5,
  headingDeg: 160,
};

export type FakeFix = Omit<LocationFix, 'timestampMs'>;

interface ReceiverState {
  /** Null simulates a receiver that does not respond. */
  fix: FakeFix | null;
}

interface SystemState {
  availability: LocationAvailability;
  activeWatch: LocationWatch | null;
}

export interface FakeLocationService extends LocationService, FakePermissionService {
  /** A watch receives `fix` whenever it is set, and again every second. */
  receiver: StoreApi<ReceiverState>;
  system: StoreApi<SystemState>;
}

export function createFakeLocationService(): FakeLocationService {
  const permissionService = createFakePermissionService();
  const receiver = createStore<ReceiverState>(() => ({ fix: DEFAULT_FAKE_FIX }));
  const system = createStore<SystemState>(() => ({ availability: 'precise', activeWatch: null }));

  function readFix(): LocationFix | null {
    const { fix } = receiver.getState();
    if (!fix || system.getState().availability === 'servicesOff') return null;
    return { ...fix, timestampMs: Date.now() };
  }

  return {
    ...permissionService,
    receiver,
    system,
    async getCurrentFix(timeoutMs) {
      if ((await permissionService.getPermission()) !== 'granted') return null;
      return readFix() ?? new Promise((resolve) => setTimeout(() => resolve(null), timeoutMs));
    },
    getAvailability: async () => system.getState().availability,
    // Simulates a user who turns the services on there.
    openServicesSettings: async () => system.setState({ availability: 'precise' }),
    watchFixes(watch) {
      function deliverFix(): void {
        const fix = readFix();
        if (fix) void watch.onFix(fix);
      }

      system.setState({ activeWatch: watch });
      const timer = setInterval(deliverFix, SECOND_MS);
      const unsubscribe = receiver.subscribe(deliverFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
        system.setState({ activeWatch: null });
      };
    },
  };
}
