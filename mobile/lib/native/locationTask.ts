import { SECOND_MS } from '@staulotse/core/duration';
import { normalizeFix, type LocationFix } from '@staulotse/core/locationFix';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/constants/theme';
import type { Unsubscribe } from '../services/common';
import type { LocationWatch } from '../services/locationService';

const TASK_NAME = 'drive-location';
const START_RETRY_DELAY_MS = 2 * SECOND_MS;

// The task is global to the process, and so is its state.
let activeWatch: LocationWatch | null = null;
let lastSynchronization = Promise.resolve();

export function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return normalizeFix({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    headingDeg: coords.heading,
    timestampMs: timestamp,
  });
}

function startTask({ notification }: LocationWatch): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: SECOND_MS,
    // A distance filter or an automatic pause would stop the updates in a jam.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With a foreground service, Android needs only the while-in-use permission.
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      notificationColor: colors.accent,
      killServiceOnDestroy: true,
    },
  });
}

async function applyActiveWatch(): Promise<void> {
  if (activeWatch) {
    await startTask(activeWatch);
  } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/** Makes the native task match `activeWatch`. Runs in sequence, so no stop overtakes a start. */
function synchronizeTask(): void {
  lastSynchronization = lastSynchronization.then(applyActiveWatch).catch((error) => {
    console.warn(error);
    // Android refuses the start until the app is back in front, as after the permission prompt.
    if (activeWatch) setTimeout(synchronizeTask, START_RETRY_DELAY_MS);
  });
}

export function watchFixes(watch: LocationWatch): Unsubscribe {
  activeWatch = watch;
  synchronizeTask();
  return () => {
    activeWatch = null;
    synchronizeTask();
  };
}

/** Must run while the entry point loads, because the system can run the task without a screen. */
export function initializeLocationTask(): void {
  defineTask<{ locations?: Location.LocationObject[] }>(TASK_NAME, async ({ data }) => {
    // An error event has no `locations`. The older locations of a batch would warn too late.
    const location = data.locations?.at(-1);
    if (location) await activeWatch?.onFix(convertLocation(location));
  });
  // The system restores the task of a process that was killed during a drive.
  synchronizeTask();
}
