import { listStepsAround } from '@staulotse/core/delaySteps';
import type { TypicalDelay, TypicalDelayInput } from '@staulotse/core/schemas/typicalDelay';
import { calculateTypicalDelay } from '@staulotse/core/typicalDelay';
import { listDelayHistories } from '../db/delayHistory';

export async function loadTypicalDelay(
  { segmentIds, departsAt }: TypicalDelayInput,
  now: Date,
): Promise<TypicalDelay> {
  const histories = await listDelayHistories(segmentIds, listStepsAround(departsAt));
  return calculateTypicalDelay(segmentIds, histories, now);
}
