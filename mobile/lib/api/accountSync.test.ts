import { createFakeServices } from '@staulotse/dev/fakes';
import { buildRoute } from '@staulotse/dev/testing/builders';
import { createMockApi } from '@/test/mockApi';
import { storeUserData } from '@/test/storage';
import { loadRuntime } from '../runtime';

let api;
let services;
let stopRuntime;

async function startRuntime() {
  const runtime = await loadRuntime(services);
  stopRuntime = runtime.start();
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

async function editRoute(runtime, name) {
  await runtime.userData.setState({ route: buildRoute({ name }) });
  await jest.advanceTimersByTimeAsync(0);
}

const listUploadedRouteNames = () => api.listRequests('PUT', '/route').map(({ body }) => body.name);

function rejectFirstToken({ headers }) {
  return headers.Authorization === 'Bearer token-1' ? [401] : [200, { id: 'id' }];
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createMockApi();
  services = createFakeServices('http://server.test');
  await storeUserData({ route: buildRoute({ name: 'First' }) });
});

afterEach(() => stopRuntime());

it('uploads an offline edit on reconnect', async () => {
  services.networkMonitor.connection.setState({ isOnline: false });
  await editRoute(await startRuntime(), 'Second');

  services.networkMonitor.connection.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(listUploadedRouteNames()).toEqual(['Second']);
});

it('does not upload an unchanged route after a restart', async () => {
  await startRuntime();
  stopRuntime();

  await startRuntime();

  expect(listUploadedRouteNames()).toEqual(['First']);
});

it.each([
  [503, {}],
  [200, '<html>Wi-Fi login</html>'],
])('retries after the response %i %j', async (status, body) => {
  api.mock.onPut('/route').reply(status, body);
  await startRuntime();

  await jest.advanceTimersByTimeAsync(2000);

  expect(listUploadedRouteNames()).toEqual(['First', 'First']);
});

it('uploads a reverted edit whose response was lost', async () => {
  const runtime = await startRuntime();
  api.mock.onPut('/route').timeout();
  await editRoute(runtime, 'Second');

  await editRoute(runtime, 'First');

  expect(listUploadedRouteNames()).toEqual(['First', 'Second', 'First']);
});

it('uploads the route again for the new user after a 401', async () => {
  await startRuntime();
  stopRuntime();
  api.mock.onPatch('/me').reply(rejectFirstToken);

  await startRuntime();

  expect(api.listRequests('PUT', '/route').at(-1).headers.Authorization).toBe('Bearer token-2');
});

it('shares one sign-in among concurrent 401 responses', async () => {
  api.mock.onPatch('/me').reply(rejectFirstToken);
  api.mock.onPut('/route').reply(rejectFirstToken);

  await startRuntime();

  expect(api.listRequests('POST', '/auth/anonymous')).toHaveLength(2);
});

it('does not sign in repeatedly while the server rejects every token', async () => {
  api.mock.onPatch('/me').reply(401);

  await startRuntime();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(api.listRequests('POST', '/auth/anonymous')).toHaveLength(2);
});

it('creates no new user when the token store fails to read', async () => {
  services.tokenStore = {
    ...services.tokenStore,
    readCredentials: () => Promise.reject(new Error('locked')),
  };

  await startRuntime();

  expect(api.listRequests('POST', '/auth/anonymous')).toEqual([]);
});
