import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import path from 'node:path';
import { createProxyServer } from 'httpxy';
import serveDirectory from 'sirv';
import type { Backend } from './backend';
import { REPOSITORY_DIRECTORY } from './environment';
import { startLoopbackServer, type LoopbackServer } from './loopbackServer';

const PREVIEW_EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview/dist');

interface PreviewGatewayOptions {
  backend: Backend;
  port?: number;
  /** Without it, the gateway serves the output of `npm run preview:export`. */
  metroOrigin?: string;
}

/**
 * Serves the preview, `/api/` and the fake relay's `/relay/` from one origin, so that the server
 * needs no CORS headers for the browser.
 */
export async function startPreviewGateway(options: PreviewGatewayOptions): Promise<LoopbackServer> {
  const { backend, port, metroOrigin } = options;
  const proxy = createProxyServer({});
  const serveExport = serveDirectory(PREVIEW_EXPORT_DIRECTORY, { single: true, dev: true });

  function findTargetOrigin(requestPath: string): string | undefined {
    if (requestPath.startsWith('/api/')) return backend.origin;
    return requestPath.startsWith('/relay/') ? backend.pushRelay.origin : metroOrigin;
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const target = findTargetOrigin(request.url ?? '/');
    if (target) proxy.web(request, response, { target }).catch(() => response.destroy());
    else serveExport(request, response);
  }

  const gateway = await startLoopbackServer(handleRequest, port);
  gateway.server.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, { target: metroOrigin }, head).catch(() => socket.destroy());
  });
  return gateway;
}
