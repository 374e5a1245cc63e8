import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from './support/fixtures';

for (const path of ['/webcams/%E0%A4%A', '/webcams/100%/image', '/unknown/%ff', '/Statuses']) {
  test(`GET ${path} responds with the API's 404 error`, async ({ backend }) => {
    const response = await fetch(`${backend.origin}/api${path}`);

    expect(response.status).toBe(404);
    expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
  });
}

test('an id with a valid percent-escape reaches its handler decoded', async ({ backend }) => {
  const response = await fetch(`${backend.origin}/api/webcams/way%2F42`);

  expect((await response.json()).error.message).toBe('No webcam has the id "way/42"');
});

test('a connection serves the next request after an oversized chunked body', async ({
  backend,
}) => {
  const { hostname, port } = new URL(backend.origin);
  const chunk = ' '.repeat(2 * 1024 * 1024);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');

  socket.write(
    'POST /api/typical-delay HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n' +
      `Transfer-Encoding: chunked\r\n\r\n${chunk.length.toString(16)}\r\n${chunk}\r\n0\r\n\r\n`,
  );
  socket.write('GET /api/health HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\r\n');

  expect((await text(socket)).match(/HTTP\/1\.1 \d+/g)).toEqual(['HTTP/1.1 413', 'HTTP/1.1 200']);
});
