import * as z from 'zod';
import { readLimitedBody } from '../http/limitedBody';
import { parseJson } from '../validation';
import type { PushOutcome } from './pushSender';

const MAX_RESPONSE_BYTES = 1024 * 1024;

const SENT: PushOutcome = { state: 'sent', failureReason: null };
const REFUSED: PushOutcome = { state: 'pending', failureReason: 'relay_refused' };
const INVALID_RESPONSE: PushOutcome = { state: 'failed', failureReason: 'relay_invalid_response' };

// gorush reports APNs' reason code, but only the message of an FCM error.
const UNREGISTERED_PATTERN =
  /unregistered|NotRegistered|^ExpiredToken$|Requested entity was not found/i;
const MISMATCH_PATTERN =
  /BadDeviceToken|DeviceTokenNotForTopic|SenderId mismatch|not a valid FCM registration token/i;
const QUEUE_ERROR_PATTERN = /^golang-queue: |^max capacity reached$/;

const responseSchema = z.object({
  success: z.literal('ok'),
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.string(), type: z.string(), error: z.string() })),
});

/** The size limit keeps an endless response from exhausting the worker's memory. */
function readJsonOrNull(response: Response): Promise<unknown> {
  return readLimitedBody(response.body, MAX_RESPONSE_BYTES)
    .then((body) => body && parseJson(body))
    .catch(() => null);
}

function classifyPushError(errorText: string): PushOutcome {
  if (QUEUE_ERROR_PATTERN.test(errorText)) return REFUSED;
  if (UNREGISTERED_PATTERN.test(errorText)) {
    return { state: 'failed', failureReason: 'endpoint_unregistered' };
  }
  const failureReason = MISMATCH_PATTERN.test(errorText) ? 'endpoint_mismatch' : 'provider_error';
  return { state: 'failed', failureReason };
}

/**
 * Reads gorush's response to `messageCount` notifications of one platform, and returns a function
 * that gives the outcome for a message id.
 */
export async function readGorushResponse(
  response: Response,
  messageCount: number,
): Promise<(id: number) => PushOutcome> {
  if (!response.ok) {
    await response.body?.cancel();
    // After any other server error, the relay may have sent some of the pushes.
    const isRefused = response.status < 500 || response.status === 503;
    return () => (isRefused ? REFUSED : INVALID_RESPONSE);
  }
  const { data } = responseSchema.safeParse(await readJsonOrNull(response));
  // gorush drops the notifications of a disabled platform without a log entry.
  if (data?.counts === 0) return () => ({ state: 'pending', failureReason: 'platform_disabled' });
  // `counts` can exceed messageCount, because gorush also counts the topic of an iOS notification.
  if (!data || data.counts < messageCount) return () => INVALID_RESPONSE;
  const failures = data.logs.filter(({ type }) => type === 'failed-push');
  return (id) => {
    const failure = failures.find(({ notif_id }) => notif_id === String(id));
    return failure ? classifyPushError(failure.error) : SENT;
  };
}
