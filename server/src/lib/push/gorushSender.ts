import { groupItems } from '@staulotse/core/collections';
import { SECOND_MS } from '@staulotse/core/duration';
import * as z from 'zod';
import { buildGorushNotification, parsePushEndpoint } from './gorushNotification';
import { readGorushResponse } from './gorushResponse';
import type { PushMessage, PushOutcome, PushResult, PushSender } from './pushSender';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The errors of `fetch` that occur before any byte of the request is sent. */
const connectionErrorSchema = z.object({
  cause: z.object({
    code: z.enum([
      'ECONNREFUSED',
      'EHOSTUNREACH',
      'ENETUNREACH',
      'ENOTFOUND',
      'EAI_AGAIN',
      'UND_ERR_CONNECT_TIMEOUT',
    ]),
  }),
});

interface GorushOptions {
  relayUrl: string;
  iosTopic: string;
  timeoutMs?: number;
}

function classifyRequestError(error: unknown): PushOutcome {
  return connectionErrorSchema.safeParse(error).success
    ? { state: 'pending', failureReason: 'relay_unreachable' }
    : { state: 'failed', failureReason: 'relay_no_response' };
}

export function createGorushSender(options: GorushOptions): PushSender {
  const { relayUrl, iosTopic, timeoutMs = REQUEST_TIMEOUT_MS } = options;

  async function sendRequest(messages: PushMessage[], now: Date): Promise<PushResult[]> {
    const notifications = messages.map((message) =>
      buildGorushNotification(message, iosTopic, now),
    );
    try {
      const response = await fetch(`${relayUrl}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const getOutcome = await readGorushResponse(response, messages.length);
      return messages.map(({ id }) => ({ id, ...getOutcome(id) }));
    } catch (error) {
      return messages.map(({ id }) => ({ id, ...classifyRequestError(error) }));
    }
  }

  return {
    sendPushes: async (messages, now) => {
      // One request per platform, because only its `counts` reveals that the platform is disabled.
      const groups = groupItems(
        messages,
        (message) => parsePushEndpoint(message.pushEndpoint).platform,
      );
      const results = await Promise.all(
        [...groups.values()].map((group) => sendRequest(group, now)),
      );
      return results.flat();
    },
  };
}
