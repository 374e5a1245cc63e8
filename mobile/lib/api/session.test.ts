import { fakeTokenStore } from '@staulotse/dev/fakes/device';
import * as z from 'zod';
import { createDeferred } from '@/test/deferred';
import { createMockApi } from '@/test/mockApi';
import { createHttpClient } from './httpClient';
import { createSession } from './session';

const UNAUTHORIZED_RESPONSE = [401, { error: { code: 'unauthorized', message: 'User deleted' } }];

let api;
let session;

const uploadRoute = () => session.sendRequest({ method: 'PUT', url: '/route' }, z.unknown());
const countSignIns = () => api.listRequests('POST', '/auth/anonymous').length;

beforeEach(() => {
  jest.useFakeTimers();
  api = createMockApi();
  session = createSession(createHttpClient('http://server.test'), fakeTokenStore);
});

describe('deleteUser after the sign-in', () => {
  beforeEach(() => session.getUserId());

  it("accepts the API's 401 response without creating a user", async () => {
    api.mock.onDelete('/me').reply(...UNAUTHORIZED_RESPONSE);

    await session.deleteUser();

    expect(countSignIns()).toBe(1);
  });

  it.each([
    [200, '<html>Wi-Fi login</html>'],
    [200, ''],
    [401, '<html>Wi-Fi login</html>'],
    [503, { error: { code: 'unavailable' } }],
  ])('rejects the response %i %j', async (status, body) => {
    api.mock.onDelete('/me').reply(status, body);

    await expect(session.deleteUser()).rejects.toThrow(`got ${status}`);
  });

  it('leaves the session usable if it fails', async () => {
    api.mock.onDelete('/me').timeout();

    await expect(session.deleteUser()).rejects.toThrow('timeout');

    expect(await uploadRoute()).toEqual({ id: 'route' });
  });

  it('makes the session reject later requests', async () => {
    await session.deleteUser();

    await expect(uploadRoute()).rejects.toThrow('got deleted');
  });

  it('prevents a sign-in by a concurrent request that receives a 401 first', async () => {
    const uploadResponse = createDeferred();
    api.mock.onPut('/route').reply(() => uploadResponse.promise);
    api.mock.onDelete('/me').reply(() => createDeferred().promise);
    const upload = uploadRoute();

    void session.deleteUser();
    uploadResponse.resolve(UNAUTHORIZED_RESPONSE);

    await expect(upload).rejects.toThrow('got deleting');
    expect(countSignIns()).toBe(1);
  });
});

describe('deleteUser before the sign-in', () => {
  it('makes no request', async () => {
    await session.deleteUser();

    expect([...api.mock.history.post, ...api.mock.history.delete]).toEqual([]);
  });

  it('deletes the user that a sign-in in flight creates', async () => {
    const signInResponse = createDeferred();
    api.mock.onPost('/auth/anonymous').reply(() => signInResponse.promise);
    void session.getUserId();

    const deletion = session.deleteUser();
    await jest.advanceTimersByTimeAsync(0);
    signInResponse.resolve([201, { userId: 'late-user', token: 'late-token' }]);
    await deletion;

    expect(api.listRequests('DELETE', '/me')[0].headers.Authorization).toBe('Bearer late-token');
  });
});
