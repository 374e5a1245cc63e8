import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { initializeLocationTask, watchFixes } from './locationTask';

let mockIsTaskRegistered;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: async () => mockIsTaskRegistered,
  startLocationUpdatesAsync: jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    mockIsTaskRegistered = true;
  }),
  stopLocationUpdatesAsync: jest.fn(async () => {
    mockIsTaskRegistered = false;
  }),
}));

const watch = { notification: { title: 'Drive', body: 'Running' }, onFix: jest.fn() };

function runTask(data, error = null) {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask({ data, error });
}

function buildLocation(latitude) {
  return {
    coords: { latitude, longitude: 14.3, accuracy: 5, speed: 25, heading: 0 },
    timestamp: 0,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockIsTaskRegistered = false;
});

describe('at launch', () => {
  it('stops a task that an earlier process left behind', async () => {
    mockIsTaskRegistered = true;

    initializeLocationTask();
    await jest.runAllTimersAsync();

    expect(mockIsTaskRegistered).toBe(false);
  });

  it('does not stop an unregistered task, which would throw', async () => {
    initializeLocationTask();
    await jest.runAllTimersAsync();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('a watch', () => {
  let stopWatch;

  async function startWatch(durationMs = 100) {
    initializeLocationTask();
    await jest.runAllTimersAsync();
    stopWatch = watchFixes(watch);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  afterEach(async () => {
    stopWatch();
    await jest.runAllTimersAsync();
  });

  it('runs in a foreground service that ends with the app', async () => {
    await startWatch();

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toMatchObject({
      notificationTitle: 'Drive',
      killServiceOnDestroy: true,
    });
  });

  it('requests updates that continue while the car stands', async () => {
    await startWatch();

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('receives the newest location of a batch', async () => {
    await startWatch();

    await runTask({ locations: [buildLocation(48.27), buildLocation(48.28)] });

    expect(watch.onFix.mock.calls).toMatchObject([[{ lat: 48.28 }]]);
  });

  it('receives nothing from an error event', async () => {
    await startWatch();

    await runTask({}, { code: 0, message: 'kCLErrorDomain' });

    expect(watch.onFix).not.toHaveBeenCalled();
  });

  it('keeps the task running until onFix has settled, so that Android runs timers', async () => {
    const onTaskEnd = jest.fn();
    watch.onFix.mockReturnValueOnce(new Promise(() => {}));
    await startWatch();

    runTask({ locations: [buildLocation(48.28)] }).then(onTaskEnd);
    await jest.runAllTimersAsync();

    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  it('leaves no task behind when it is stopped during the start', async () => {
    await startWatch(50);

    stopWatch();
    await jest.runAllTimersAsync();

    expect(mockIsTaskRegistered).toBe(false);
  });

  it('retries a start that the system refused', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('app is in the background'));

    await startWatch(3000);

    expect(mockIsTaskRegistered).toBe(true);
  });
});
