import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createEditor } from '@server/lib/auth/editorAccounts';
import { runQuery } from '@server/lib/db/client';
import { ANNA, requestSignIn, signInNewEditor } from '../../editorRequests';
import { API_ROUTES, requestJson, signInCommuter } from '../../requests';

const WRITE_PATH = '/reports/review-outdated';
const WRONG_LOGIN = { ...ANNA, password: 'wrong-password' };

const protectedRoutes = API_ROUTES.filter(
  ({ path }) => path.startsWith('/admin/') && path !== '/admin/auth/sign-in/email',
);
const endpoints = [];
for (const { path, loadModule } of protectedRoutes) {
  for (const method of Object.keys(await loadModule())) {
    endpoints.push([method, path.replace(/\[\w+\]/g, 'some-id')]);
  }
}

async function failSignIn(attemptCount, headers) {
  for (let index = 0; index < attemptCount; index++) await requestSignIn(WRONG_LOGIN, headers);
}

describe('every admin endpoint', () => {
  it.each(endpoints)('%s %s refuses a request without a session', async (method, path) => {
    expect((await requestJson(method, path)).status).toBe(401);
  });

  it.each(endpoints)("%s %s refuses a commuter's token", async (method, path) => {
    const { token } = await signInCommuter();
    const headers = { Cookie: `better-auth.session_token=${token}` };

    expect((await requestJson(method, path, { token, headers })).status).toBe(401);
  });

  it.each(endpoints.filter(([method]) => method !== 'GET'))(
    '%s %s refuses a foreign Origin',
    async (method, path) => {
      const headers = { Origin: 'https://other.example' };

      expect((await requestJson(method, path, { headers })).status).toBe(403);
    },
  );
});

describe("a write with an editor's cookie", () => {
  it.each([
    {},
    { Origin: 'http://localhost:3000', 'Sec-Fetch-Site': 'same-origin' },
    { Origin: 'http://127.0.0.1:3000', Host: '127.0.0.1:3000' },
  ])('is accepted with the headers %j', async (headers) => {
    const { request } = await signInNewEditor();

    expect((await request('POST', WRITE_PATH, undefined, headers)).status).toBe(200);
  });

  it.each([
    { Origin: 'https://other.example' },
    { Origin: 'http://localhost:8082', Host: 'localhost:3000' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
  ])('is refused with the headers %j', async (headers) => {
    const { request } = await signInNewEditor();

    expect((await request('POST', WRITE_PATH, undefined, headers)).status).toBe(403);
  });
});

describe('sign-in', () => {
  it('sets an HttpOnly, SameSite cookie', async () => {
    await createEditor(ANNA, ANNA.password);

    expect((await requestSignIn(ANNA)).headers.get('Set-Cookie')).toMatch(/HttpOnly; SameSite=Lax/);
  });

  it('ignores the case of the email and spaces around it', async () => {
    await createEditor(ANNA, ANNA.password);

    expect((await requestSignIn({ ...ANNA, email: ' Anna@Example.com ' })).status).toBe(200);
  });

  it.each([
    ['a wrong password', WRONG_LOGIN],
    ['an overlong password', { ...ANNA, password: 'x'.repeat(5000) }],
    ['an unknown email', { ...ANNA, email: 'unknown@example.com' }],
  ])('gives the same error for %s', async (_, login) => {
    await createEditor(ANNA, ANNA.password);

    expect((await requestSignIn(login)).body.error).toEqual({
      code: 'unauthorized',
      message: 'email or password is incorrect',
    });
  });

  it('refuses a foreign Origin', async () => {
    expect((await requestSignIn(ANNA, { Origin: 'https://other.example' })).status).toBe(403);
  });

  it('refuses the correct password after 10 failed attempts', async () => {
    await createEditor(ANNA, ANNA.password);
    await failSignIn(10);

    expect((await requestSignIn(ANNA)).status).toBe(429);
  });

  it("is not blocked by another address's failed attempts", async () => {
    await createEditor(ANNA, ANNA.password);
    await failSignIn(60, { 'X-Forwarded-For': '192.0.2.1' });

    expect((await requestSignIn(ANNA)).status).toBe(200);
  });

  it('resets the count of failed attempts when it succeeds', async () => {
    await createEditor(ANNA, ANNA.password);
    await failSignIn(9);
    await requestSignIn(ANNA);

    expect((await requestSignIn(ANNA)).status).toBe(200);
  });

  it('has no sign-up counterpart', async () => {
    const response = await requestJson('POST', '/admin/auth/sign-up/email', { json: ANNA });

    expect(response.status).toBe(404);
  });
});

describe('a session', () => {
  it('ends with the sign-out', async () => {
    const { request } = await signInNewEditor();
    await request('POST', '/auth/sign-out');

    expect((await request('GET', '/statuses')).status).toBe(401);
  });

  it('ends at its expiry', async () => {
    const { request } = await signInNewEditor();
    await runQuery(sql`UPDATE editor_sessions SET "expiresAt" = now() - interval '1 minute'`);

    expect((await request('GET', '/statuses')).status).toBe(401);
  });

  it('has its cookie renewed while it is in use', async () => {
    const { request } = await signInNewEditor();
    await runQuery(sql`UPDATE editor_sessions SET "expiresAt" = now() + interval '1 hour'`);

    expect((await request('GET', '/statuses')).headers.get('Set-Cookie')).toMatch('Max-Age=604800');
  });
});
