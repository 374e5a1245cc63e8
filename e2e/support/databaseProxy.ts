import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy to the PostgreSQL server at `databaseUrl` whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;
  let refusedCount = 0;

  const server = createServer((socket) => {
    if (!isAvailable) {
      refusedCount += 1;
      return socket.resetAndDestroy();
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    cutConnections() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    acceptConnections() {
      isAvailable = true;
    },
    countRefusedConnections: () => refusedCount,
    stop: () => server.close(),
  };
}
