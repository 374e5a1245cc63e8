import { subscribe } from 'node:diagnostics_channel';
import type { Server, ServerResponse } from 'node:http';

/**
 * On SIGTERM, Next.js stops listening and waits for every connection to end. Node.js keeps serving
 * a keep-alive connection that was busy at that moment, so nginx could delay the exit indefinitely.
 * The diagnostics channel is used because `next start` does not expose its server.
 */
export function enableConnectionDraining(): void {
  subscribe('http.server.request.start', (message) => {
    const { server, response } = message as { server: Server; response: ServerResponse };
    if (!server.listening) response.setHeader('Connection', 'close');
  });
}
