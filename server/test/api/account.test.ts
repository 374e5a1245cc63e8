import { DEFAULT_SETTINGS } from '@staulotse/core/schemas/profile';
import { describe, expect, it } from 'vitest';
import { requestJson, signInCommuter } from '../requests';

describe('POST /auth/anonymous', () => {
  const signInFrom = (address) =>
    requestJson('POST', '/auth/anonymous', { headers: { 'X-Forwarded-For': address } });

  async function exhaustSignInLimit(address) {
    for (let index = 0; index < 300; index++) await signInFrom(address);
  }

  it('creates a user with the default settings', async () => {
    const { userId, token } = await signInCommuter();

    const { body } = await requestJson('GET', '/me', { token });

    expect(body).toMatchObject({ id: userId, pushEndpoint: null, ...DEFAULT_SETTINGS });
  });

  it('limits each client address to 300 sign-ins a minute', async () => {
    await exhaustSignInLimit('127.0.0.2');

    const limitedResponse = await signInFrom('127.0.0.2');

    expect(limitedResponse.status).toBe(429);
    expect(Number(limitedResponse.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await signInFrom('127.0.0.3')).status).toBe(201);
  });
});

describe('commuter authentication', () => {
  it.each([undefined, 'not-a-token'])('responds 401 to the token %s', async (token) => {
    expect((await requestJson('GET', '/me', { token })).status).toBe(401);
  });

  it('responds 401 to the token of a deleted user', async () => {
    const { token } = await signInCommuter();
    await requestJson('DELETE', '/me', { token });

    expect((await requestJson('GET', '/me', { token })).status).toBe(401);
  });

  it('forbids caching of a private response', async () => {
    const { headers } = await requestJson('GET', '/me', await signInCommuter());

    expect(headers.get('Cache-Control')).toBe('private, no-store');
  });
});

describe('PATCH /me', () => {
  it('changes only the fields in the body', async () => {
    const { token } = await signInCommuter();
    await requestJson('PATCH', '/me', { token, json: { leadMinutes: 45 } });
    await requestJson('PATCH', '/me', { token, json: { locale: 'en' } });

    const { body } = await requestJson('GET', '/me', { token });

    expect(body).toMatchObject({ leadMinutes: 45, locale: 'en', notifyDelays: true });
  });

  it('names the invalid parameter and its value', async () => {
    const { token } = await signInCommuter();

    const { body } = await requestJson('PATCH', '/me', { token, json: { leadMinutes: 7 } });

    expect(body.error).toEqual({
      code: 'invalid_input',
      message: 'leadMinutes must be a multiple of 5 between 5 and 120, got 7',
    });
  });

  it('moves a push endpoint to the last user who sent it', async () => {
    const [firstUser, secondUser] = [await signInCommuter(), await signInCommuter()];
    const json = { pushEndpoint: 'ios:abc123' };
    await requestJson('PATCH', '/me', { ...firstUser, json });
    await requestJson('PATCH', '/me', { ...secondUser, json });

    expect((await requestJson('GET', '/me', firstUser)).body.pushEndpoint).toBeNull();
    expect((await requestJson('GET', '/me', secondUser)).body.pushEndpoint).toBe('ios:abc123');
  });

  it.each([
    [400, 'application/json', '{"leadMinutes":'],
    [413, 'application/json', JSON.stringify({ padding: 'x'.repeat(70_000) })],
    [415, 'text/plain', '{}'],
  ])('responds %i to an unusable %s body', async (expectedStatus, mediaType, body) => {
    const { token } = await signInCommuter();
    const headers = { 'Content-Type': mediaType };

    expect((await requestJson('PATCH', '/me', { token, body, headers })).status).toBe(
      expectedStatus,
    );
  });
});
