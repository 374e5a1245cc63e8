import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  server: Server;
  origin: string;
  stop: () => void;
}

/** Listens on 127.0.0.1. Port 0 selects a free port. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    server,
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
