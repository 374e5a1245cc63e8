import type { IncomingMessage, ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import type { WarningKind } from '@staulotse/core/schemas/warning';
import * as z from 'zod';
import { startLoopbackServer, type LoopbackServer } from '../stack/loopbackServer';
import {
  countTargets,
  exceedsPayloadLimit,
  PLATFORM_NAMES,
  pushRequestSchema,
  type GorushNotification,
} from './gorushProtocol';

const MAX_STORED_TOKEN_COUNT = 5000;
const MAX_STORED_PUSHES_PER_TOKEN = 20;

interface RelayedPush {
  title: string;
  body: string;
  kind: WarningKind;
}

/** Tests set these fields to inject faults. */
interface RelayFaults {
  /** The error text of APNs or FCM for a token. */
  errorsByToken: Map<string, string>;
  disabledPlatform?: 'ios' | 'android';
  /** Replaces the response to a request whose pushes the relay has accepted. */
  overrideResponse?: (response: ServerResponse) => void;
}

export interface FakePushRelay extends LoopbackServer {
  faults: RelayFaults;
  getAcceptedCount: () => number;
  /** Returns and removes the pushes accepted for `token`, which has no platform prefix. */
  takePushes: (token: string) => RelayedPush[];
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(body));
}

/**
 * Serves `POST /api/push` like gorush in synchronous mode, and `GET /relay/pushes?token=TOKEN`
 * for the preview. `onAccept` receives each accepted notification as it was sent.
 */
export async function startFakePushRelay(
  onAccept?: (notification: GorushNotification) => void,
): Promise<FakePushRelay> {
  const faults: RelayFaults = { errorsByToken: new Map() };
  const pushesByToken = new Map<string, RelayedPush[]>();
  let acceptedCount = 0;

  function takePushes(token: string): RelayedPush[] {
    const pushes = pushesByToken.get(token) ?? [];
    pushesByToken.delete(token);
    return pushes;
  }

  function storePush(token: string, push: RelayedPush): void {
    pushesByToken.set(token, [...takePushes(token), push].slice(-MAX_STORED_PUSHES_PER_TOKEN));
    if (pushesByToken.size > MAX_STORED_TOKEN_COUNT) {
      const [oldestToken] = pushesByToken.keys();
      pushesByToken.delete(oldestToken);
    }
  }

  /** Returns gorush's log entries for the tokens that failed. */
  function deliverNotification(notification: GorushNotification): object[] {
    const { notif_id, tokens, title, message, data } = notification;
    const platform = PLATFORM_NAMES[notification.platform];
    return tokens.flatMap((token) => {
      const error = exceedsPayloadLimit(notification)
        ? 'PayloadTooLarge'
        : faults.errorsByToken.get(token);
      if (error) {
        const maskedToken = '*'.repeat(token.length);
        return { notif_id, type: 'failed-push', platform, token: maskedToken, message, error };
      }
      storePush(token, { title, body: message, kind: data.body.kind });
      acceptedCount++;
      onAccept?.(notification);
      return [];
    });
  }

  async function handlePush(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { data, error } = pushRequestSchema.safeParse(await readJson(request).catch(() => null));
    if (error) return sendJson(response, 400, { code: 400, message: z.prettifyError(error) });
    const notifications = data.notifications.filter(
      ({ platform }) => PLATFORM_NAMES[platform] !== faults.disabledPlatform,
    );
    const logs = notifications.flatMap(deliverNotification);
    const counts = notifications.reduce((sum, notification) => sum + countTargets(notification), 0);
    if (faults.overrideResponse) faults.overrideResponse(response);
    else sendJson(response, 200, { success: 'ok', counts, logs });
  }

  const server = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(`http://localhost${request.url}`);
    switch (`${request.method} ${pathname}`) {
      case 'POST /api/push':
        return handlePush(request, response);
      case 'GET /relay/pushes':
        return sendJson(response, 200, takePushes(searchParams.get('token') ?? ''));
      default:
        return response.writeHead(404).end();
    }
  });
  return { ...server, faults, takePushes, getAcceptedCount: () => acceptedCount };
}
