import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS, MINUTE_MS } from '@staulotse/core/duration';
import { createFakeServices } from '@staulotse/dev/fakes';
import * as fc from 'fast-check';
import {
  buildErrorResponse,
  createMockReportApi,
  dropRequest,
  dropResponse,
} from '@/test/mockReportApi';
import { loadRuntime } from '../runtime';

jest.mock('../toast');

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

const NETWORK_CONDITIONS = {
  healthy: undefined,
  dropRequest,
  dropResponse,
  delayRequest: (handleRequest) => waitForDelay(8000).then(handleRequest),
  delayResponse: (handleRequest) =>
    Promise.resolve(handleRequest()).finally(() => waitForDelay(8000)),
  captivePortal: () => [403, '<html></html>'],
  unavailable: () => buildErrorResponse(503),
  rateLimit: () => buildErrorResponse(429, { 'retry-after': '40' }),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('tap', 'tap', 'disconnect', 'reconnect', 'restart', 'storeOtherReport'),
  networkCondition: fc.constantFrom(...Object.keys(NETWORK_CONDITIONS)),
  durationMs: fc.constantFrom(0, 500, 5000, MINUTE_MS, 3 * MINUTE_MS, 4 * MINUTE_MS),
});

/** Runs `steps` and then a healthy network. Returns the ids that were created and those stored. */
async function runScenario(steps, clockOffsetMs) {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date('2027-03-01T06:00:00Z') });
  const { server, receiveReport } = createMockReportApi();
  server.clockOffsetMs = clockOffsetMs;
  const services = createFakeServices('http://server.test');
  const createUuid = jest.spyOn(services, 'createUuid');
  const otherReportIds = [];
  let runtime;
  let stopRuntime;

  const actions = {
    tap: () => runtime.reportQueue.enqueueReport(),
    disconnect: () => services.networkMonitor.connection.setState({ isOnline: false }),
    reconnect: () => services.networkMonitor.connection.setState({ isOnline: true }),
    async restart() {
      stopRuntime?.();
      runtime = await loadRuntime(services);
      stopRuntime = runtime.start();
    },
    // A report that the phone does not know makes the server's own 3-minute limit respond 429.
    storeOtherReport() {
      const createdAt = new Date().toISOString();
      otherReportIds.push(crypto.randomUUID());
      receiveReport({ id: otherReportIds.at(-1), createdAt, sentAt: createdAt });
    },
  };

  await actions.restart();
  const finalStep = { action: 'reconnect', networkCondition: 'healthy', durationMs: 3 * HOUR_MS };
  for (const { action, networkCondition, durationMs } of [...steps, finalStep]) {
    server.interceptors.post = NETWORK_CONDITIONS[networkCondition];
    await actions[action]();
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  stopRuntime();

  return {
    createdIds: createUuid.mock.results.map(({ value }) => value),
    storedIds: server.reports.map(({ id }) => id).filter((id) => !otherReportIds.includes(id)),
  };
}

it('loses, duplicates and reorders no report over disconnects, lost responses, 429s and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    fc.integer({ min: -10 * MINUTE_MS, max: 10 * MINUTE_MS }),
    async (steps, clockOffsetMs) => {
      const { createdIds, storedIds } = await runScenario(steps, clockOffsetMs);

      expect(storedIds).toEqual(createdIds);
    },
  );

  await fc.assert(property, { seed: 4020, numRuns: 150 });
});
