import { once } from 'node:events';
import { createServer } from 'node:http';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { findExecutable } from '../dev/stack/executables';
import { startNginx } from '../dev/stack/nginx';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  baseURL: async ({ backend }, provideFixture) => {
    const nginx = await startNginx(Number(new URL(backend.origin).port));
    await provideFixture(nginx.origin);
    await nginx.stop();
  },
});

test.skip(!findExecutable('nginx'), 'nginx is not installed');
test.use({ ignoreHTTPSErrors: true });

async function signIn(request) {
  const { userId, token } = await (await request.post('/api/auth/anonymous')).json();
  return { userId, headers: { Authorization: `Bearer ${token}` } };
}

test("nginx never serves one commuter's response to another", async ({ request }) => {
  for (const { userId, headers } of [await signIn(request), await signIn(request)]) {
    expect(await (await request.get('/api/me', { headers })).json()).toMatchObject({ id: userId });
  }
  expect((await request.get('/api/me')).status()).toBe(401);
});

test('nginx caches each encoding of a feed separately', async ({ request }) => {
  const getEncoding = async (acceptEncoding) => {
    const response = await request.get('/api/segments', {
      headers: { 'Accept-Encoding': acceptEncoding },
    });
    return response.headers()['content-encoding'];
  };

  expect(await getEncoding('gzip, br')).toBe('gzip');
  expect(await getEncoding('identity')).toBeUndefined();
});

test("nginx responds 304 to a feed's current ETag", async ({ request }) => {
  const { etag } = (await request.get('/api/segments')).headers();

  const response = await request.get('/api/segments', { headers: { 'If-None-Match': etag } });

  expect(response.status()).toBe(304);
});

test('nginx forwards one of the concurrent requests for a new frame', async ({ request }) => {
  let upstreamRequestCount = 0;
  const slowUpstream = createServer((_request, response) => {
    upstreamRequestCount++;
    setTimeout(() => response.setHeader('Cache-Control', 'max-age=120').end('frame'), 500);
  });
  await once(slowUpstream.listen(0, '127.0.0.1'), 'listening');
  const nginx = await startNginx(slowUpstream.address().port);

  const requestFrame = () => request.get(`${nginx.origin}/api/webcams/1/image?v=1`);
  await Promise.all(Array.from({ length: 20 }, requestFrame)).finally(() => {
    slowUpstream.close();
    return nginx.stop();
  });

  expect(upstreamRequestCount).toBe(1);
});

test("nginx refuses an oversized body in the API's error format", async ({ request }) => {
  const response = await request.put('/api/route', { data: { name: 'x'.repeat(70_000) } });

  expect(response.status()).toBe(413);
  expect((await response.json()).error.code).toBe('payload_too_large');
});

test("nginx replaces a client's X-Forwarded-For", async ({ request }) => {
  await request.post('/api/auth/anonymous', { headers: { 'X-Forwarded-For': '127.0.0.99' } });

  const keys = (await runQuery(sql`SELECT key FROM rate_limits`)).map(({ key }) => key);

  expect(keys).toContain('anonymous-sign-in:127.0.0.1');
  expect(keys).not.toContain('anonymous-sign-in:127.0.0.99');
});
