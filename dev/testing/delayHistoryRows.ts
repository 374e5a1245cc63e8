import { findNearestStep } from '@staulotse/core/delaySteps';
import {
  addCalendarDays,
  getViennaDateTime,
  resolveViennaInstant,
} from '@staulotse/core/viennaTime';
import { insertDelaySamples } from '@server/lib/db/delayHistory';

/** Stores `delaysMin` at the Vienna weekday and time of `instant`, one per preceding week. */
export async function storeWeeklySamples(
  segmentId: string,
  instant: Date,
  delaysMin: number[],
): Promise<void> {
  const { date, time } = getViennaDateTime(instant);
  for (const [index, delayMin] of delaysMin.entries()) {
    const sampledAt = resolveViennaInstant(addCalendarDays(date, -7 * (index + 1)), time);
    await insertDelaySamples(findNearestStep(sampledAt), [{ segmentId, delayMin }]);
  }
}
