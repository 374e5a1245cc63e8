import { splitIntoBatches } from '@staulotse/core/collections';
import {
  deleteUpcomingPendingWarnings,
  failInterruptedWarnings,
  failOverdueWarnings,
} from '../db/warningQueue';
import { logger } from '../logger';
import type { PushResult, PushSender } from '../push/pushSender';
import { deliverWarnings } from './deliverWarnings';
import { evaluateDepartures, loadTrafficSnapshot } from './evaluateDepartures';

const EVALUATION_BATCH_SIZE = 1000;
// gorush's limit per request, and the most that a killed worker can lose.
const MAX_DELIVERY_BATCH_SIZE = 100;

interface WarningRunOptions {
  /** Null when no relay is configured. Nothing is evaluated or logged then. */
  sender: PushSender | null;
  /** Called again for each batch, so that a long run sends nothing after departure. */
  getCurrentTime: () => Date;
  /** Ends the run before the next batch. The next run handles the remaining departures. */
  shouldStop?: () => boolean;
  batchSize?: number;
}

function isRelayFailure({ failureReason }: PushResult): boolean {
  return failureReason?.startsWith('relay_') ?? false;
}

async function resolveUnfinishedWarnings(now: Date): Promise<void> {
  const interruptedCount = await failInterruptedWarnings(now);
  if (interruptedCount > 0) {
    logger.error({ interruptedCount }, 'Warning delivery was interrupted; its outcome is unknown');
  }
  await failOverdueWarnings(now);
  // The evaluation creates them again if they still apply, so a retry reports the current traffic.
  await deleteUpcomingPendingWarnings(now);
}

/** Evaluates the due departures and sends their warnings. Any number of runs may overlap. */
export async function sendDueWarnings(options: WarningRunOptions): Promise<void> {
  const { sender, getCurrentTime, shouldStop, batchSize = EVALUATION_BATCH_SIZE } = options;
  const startedAt = getCurrentTime();
  await resolveUnfinishedWarnings(startedAt);
  if (!sender) return;

  const traffic = await loadTrafficSnapshot(startedAt);
  const { holidayDates } = traffic;
  const deliveryBatchSize = Math.min(batchSize, MAX_DELIVERY_BATCH_SIZE);
  const outcomeCounts: Record<string, number> = {};
  // A failing relay can lose every batch it gets, so the rest stays pending until the next run.
  let hasRelayFailed = false;

  for await (const { departsAt, warningIds } of evaluateDepartures(traffic, startedAt, batchSize)) {
    for (const batch of splitIntoBatches(warningIds, deliveryBatchSize)) {
      const now = getCurrentTime();
      if (hasRelayFailed || departsAt <= now || shouldStop?.()) break;
      const results = await deliverWarnings(batch, { sender, holidayDates, now });
      hasRelayFailed = results.some(isRelayFailure);
      for (const outcome of results.map(({ state, failureReason }) => failureReason ?? state)) {
        outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
      }
    }
    if (shouldStop?.()) break;
  }

  if (hasRelayFailed) {
    logger.error({ outcomeCounts }, 'Push relay failed; delivery is postponed');
  } else if (Object.keys(outcomeCounts).length > 0) {
    logger.info({ outcomeCounts }, 'Warning run finished');
  }
}
