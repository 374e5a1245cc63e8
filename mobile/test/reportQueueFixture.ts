import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeServices } from '@staulotse/dev/fakes';
import { loadRuntime } from '@/lib/runtime';
import { createMockReportApi } from './mockReportApi';

export const REPORTS_STORAGE_KEY = 'staulotse.reports';

export async function readStoredQueue() {
  return JSON.parse(await AsyncStorage.getItem(REPORTS_STORAGE_KEY));
}

/** Starts a runtime without screens on fake timers, with fake services and a mocked API. */
export async function createReportQueueFixture() {
  jest.useFakeTimers();
  const services = createFakeServices('http://server.test');
  services.locationService.permission.setState({ state: 'granted' });

  const fixture = {
    ...createMockReportApi(),
    services,
    queue: null,
    stopRuntime: null,
    async restartRuntime() {
      fixture.stopRuntime?.();
      const runtime = await loadRuntime(services);
      fixture.queue = runtime.reportQueue;
      fixture.stopRuntime = runtime.start();
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Returns the new report's id. */
    async enqueueReport() {
      await fixture.queue.enqueueReport();
      await jest.advanceTimersByTimeAsync(0);
      return fixture.listReports().at(-1).id;
    },
    async setOnline(isOnline) {
      services.networkMonitor.connection.setState({ isOnline });
      await jest.advanceTimersByTimeAsync(0);
    },
    listReports: () => fixture.queue.store.getState().reports,
    listStates: () => fixture.listReports().map(({ state }) => state),
  };
  await fixture.restartRuntime();
  return fixture;
}
