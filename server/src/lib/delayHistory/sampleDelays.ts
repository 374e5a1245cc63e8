import { isStatusStale } from '@staulotse/core/delay';
import { findNearestStep } from '@staulotse/core/delaySteps';
import { getHistoryStartDate } from '@staulotse/core/typicalDelay';
import { deleteDelaySamples, insertDelaySamples } from '../db/delayHistory';
import { listStatuses } from '../db/segmentStatuses';

/** Stores the fresh statuses at the step nearest to `now` and deletes that step's expired samples. */
export async function sampleDelays(now: Date): Promise<void> {
  const step = findNearestStep(now);
  const freshStatuses = (await listStatuses()).filter((status) => !isStatusStale(status, now));
  await deleteDelaySamples(step, getHistoryStartDate(step.instant));
  await insertDelaySamples(step, freshStatuses);
}
