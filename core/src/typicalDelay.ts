import { groupItems } from './collections';
import type { WeeklyStep } from './delaySteps';
import type { TypicalDelay } from './schemas/typicalDelay';
import { addCalendarDays, getViennaDateTime } from './viennaTime';

export const HISTORY_WEEK_COUNT = 8;
const MIN_DAY_COUNT = 3;

/** The samples of one segment at one step of the week. */
export interface DelayHistory extends WeeklyStep {
  segmentId: string;
  /** The keys are Vienna dates. A day without a fresh status has no entry. */
  delayMinByDate: Record<string, number>;
}

/** Returns the Vienna date `HISTORY_WEEK_COUNT` weeks before `now`. */
export function getHistoryStartDate(now: Date): string {
  return addCalendarDays(getViennaDateTime(now).date, -7 * HISTORY_WEEK_COUNT);
}

function listSampleDates({ delayMinByDate }: DelayHistory, startDate: string): string[] {
  return Object.keys(delayMinByDate).filter((date) => date >= startDate);
}

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Skips a day on which any segment lacks a sample, because a gap would count as 0 min. */
function listDailyTotalsMin(stepHistories: readonly DelayHistory[], startDate: string): number[] {
  return listSampleDates(stepHistories[0], startDate)
    .filter((date) => stepHistories.every(({ delayMinByDate }) => date in delayMinByDate))
    .map((date) => stepHistories.reduce((sum, history) => sum + history.delayMinByDate[date], 0));
}

/**
 * Returns, per step of `histories`, the median of the route's daily totals. The sum of the
 * segments' medians would be 0 for a jam that is on a different segment each day.
 *
 * All steps total the same segments, so that they are comparable: those that have
 * `MIN_DAY_COUNT` days of samples at one step or more.
 */
export function calculateTypicalDelay(
  segmentIds: readonly string[],
  histories: readonly DelayHistory[],
  now: Date,
): TypicalDelay {
  const startDate = getHistoryStartDate(now);
  const coveredSegmentIds = new Set(
    histories
      .filter((history) => listSampleDates(history, startDate).length >= MIN_DAY_COUNT)
      .map((history) => history.segmentId),
  );
  const historiesByStep = groupItems(
    histories.filter((history) => coveredSegmentIds.has(history.segmentId)),
    ({ weekday, time }) => `${weekday} ${time}`,
  );
  const steps = [...historiesByStep.values()]
    .filter((stepHistories) => stepHistories.length === coveredSegmentIds.size)
    .flatMap((stepHistories) => {
      const { weekday, time } = stepHistories[0];
      const totalsMin = listDailyTotalsMin(stepHistories, startDate);
      if (totalsMin.length < MIN_DAY_COUNT) return [];
      return { weekday, time, medianDelayMin: Math.round(calculateMedian(totalsMin)) };
    });
  return { steps, missingSegmentCount: segmentIds.length - coveredSegmentIds.size };
}
