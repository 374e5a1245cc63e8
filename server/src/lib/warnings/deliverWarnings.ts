import { isWarningEnabled } from '@staulotse/core/warnings';
import { removePushEndpoints } from '../db/users';
import {
  claimWarnings,
  deleteWarnings,
  recordPushResults,
  type ClaimedWarning,
} from '../db/warningQueue';
import type { PushMessage, PushResult, PushSender } from '../push/pushSender';

interface DeliveryContext {
  sender: PushSender;
  holidayDates: readonly string[];
  now: Date;
}

/** Returns null if a change by the user since the evaluation has cancelled the warning. */
function buildPushMessage(
  warning: ClaimedWarning,
  holidayDates: readonly string[],
): PushMessage | null {
  const { id, kind, payload, pushEndpoint, departureDate, departsAt } = warning;
  if (pushEndpoint === null || !warning.isRouteUnchanged) return null;
  if (!isWarningEnabled(warning, kind, departureDate, holidayDates)) return null;
  return { id, kind, pushEndpoint, ...payload, expiresAt: departsAt };
}

// `endpoint_mismatch` removes nothing: a wrong APNs environment gives it for every valid token.
async function removeUnregisteredEndpoints(
  messages: readonly PushMessage[],
  results: readonly PushResult[],
): Promise<void> {
  const unregisteredIds = results
    .filter(({ failureReason }) => failureReason === 'endpoint_unregistered')
    .map(({ id }) => id);
  if (unregisteredIds.length === 0) return;
  const unregisteredMessages = messages.filter(({ id }) => unregisteredIds.includes(id));
  await removePushEndpoints(unregisteredMessages.map(({ pushEndpoint }) => pushEndpoint));
}

/** Sends one batch of pending warnings. The claim commits first, so a crash never repeats a push. */
export async function deliverWarnings(
  warningIds: readonly number[],
  { sender, holidayDates, now }: DeliveryContext,
): Promise<PushResult[]> {
  const messages: PushMessage[] = [];
  const cancelledIds: number[] = [];
  for (const warning of await claimWarnings(warningIds, now)) {
    const message = buildPushMessage(warning, holidayDates);
    if (message) messages.push(message);
    else cancelledIds.push(warning.id);
  }
  if (cancelledIds.length > 0) await deleteWarnings(cancelledIds);

  const results = await sender.sendPushes(messages, now);
  await recordPushResults(results, now);
  await removeUnregisteredEndpoints(messages, results);
  return results;
}
