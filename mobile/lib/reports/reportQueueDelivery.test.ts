import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@staulotse/core/duration';
import { focusManager } from '@tanstack/react-query';
import { buildErrorResponse, dropRequest, dropResponse } from '@/test/mockReportApi';
import {
  createReportQueueFixture,
  readStoredQueue,
  REPORTS_STORAGE_KEY,
} from '@/test/reportQueueFixture';
import { showToast } from '../toast';
import { getRemainingMs } from './countdown';

jest.mock('../toast');

let fixture;

beforeEach(async () => {
  fixture = await createReportQueueFixture();
});

afterEach(() => fixture.stopRuntime());

it('drains more reports than the history holds, oldest first, after a restart', async () => {
  await fixture.setOnline(false);
  const ids = [];
  for (let index = 0; index < 7; index++) {
    ids.push(await fixture.enqueueReport());
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  }
  await fixture.restartRuntime();

  await fixture.setOnline(true);

  expect(fixture.server.reports.map(({ id }) => id)).toEqual(ids);
});

it.each([
  ['the backoff delay', () => jest.advanceTimersByTimeAsync(2000)],
  ['a launch', () => fixture.restartRuntime()],
  ['a return to the foreground', () => focusManager.onFocus()],
])('retries after %s', async (_, triggerRetry) => {
  fixture.server.interceptors.post = dropRequest;
  await fixture.enqueueReport();
  fixture.server.interceptors = {};

  await triggerRetry();
  await jest.advanceTimersByTimeAsync(0);

  expect(fixture.listStates()).toEqual(['received']);
});

it('shows the toast once while the phone is online and the server is down', async () => {
  fixture.server.interceptors.post = dropRequest;

  await fixture.enqueueReport();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(showToast.mock.calls).toEqual([['Will send when online']]);
});

it('keeps a report while the first sign-in is refused', async () => {
  await fixture.services.tokenStore.deleteCredentials();
  fixture.mock.onPost('/auth/anonymous').reply(() => buildErrorResponse(400));
  await fixture.restartRuntime();
  await fixture.enqueueReport();

  fixture.mock.onPost('/auth/anonymous').reply(201, { userId: 'user', token: 'token' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(fixture.listStates()).toEqual(['received']);
});

it.each([200, 400, 401, 403, 404, 409, 429, 511])(
  "keeps a report after a captive portal's page with status %i",
  async (status) => {
    fixture.server.interceptors.post = () => [status, '<html>Wi-Fi login</html>'];

    await fixture.enqueueReport();

    expect(fixture.listStates()).toEqual(['queued']);
  },
);

it('tells the user about a report that the API refuses permanently', async () => {
  fixture.server.interceptors.post = () => buildErrorResponse(400);

  await fixture.enqueueReport();

  expect(fixture.listStates()).toEqual(['failed']);
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('not accepted'), 'error');
});

it('restores a report that was in flight as queued', async () => {
  fixture.server.interceptors.post = () => new Promise(() => {});
  await fixture.enqueueReport();
  expect(fixture.listStates()).toEqual(['sent']);

  await fixture.setOnline(false);
  await fixture.restartRuntime();

  expect(fixture.listStates()).toEqual(['queued']);
});

it('delivers the other reports if a stored one is corrupt', async () => {
  await fixture.setOnline(false);
  await fixture.enqueueReport();
  const stored = await readStoredQueue();
  stored.state.reports.unshift({ id: 7 });
  await AsyncStorage.setItem(REPORTS_STORAGE_KEY, JSON.stringify(stored));

  await fixture.restartRuntime();
  await fixture.setOnline(true);

  expect(fixture.listStates()).toEqual(['received']);
});

describe('after a lost response', () => {
  beforeEach(async () => {
    fixture.server.interceptors.post = dropResponse;
    await fixture.enqueueReport();
    await jest.advanceTimersByTimeAsync(50_000);
    fixture.server.interceptors = {};
  });

  it('a restart within 3 minutes gives one record and the state received', async () => {
    await fixture.restartRuntime();

    expect(fixture.listStates()).toEqual(['received']);
    expect(fixture.server.reports).toHaveLength(1);
  });

  it('the details window runs from the first receipt', async () => {
    await fixture.restartRuntime();

    const [{ detailsWindow }] = fixture.listReports();
    expect(getRemainingMs(detailsWindow, Date.now())).toBe(70_000);
  });

  it("a new user treats the previous user's record as received", async () => {
    fixture.server.interceptors.post = (_, { headers }) =>
      buildErrorResponse(headers.Authorization === 'Bearer token-1' ? 401 : 409);

    await fixture.restartRuntime();

    expect(fixture.listReports()).toMatchObject([{ state: 'received', detailsWindow: null }]);
  });
});
