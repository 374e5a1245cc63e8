import { MINUTE_MS } from './duration';
import { getViennaDateTime, type ViennaDateTime } from './viennaTime';

const STEP_DURATION_MS = 15 * MINUTE_MS;
const STEP_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** The index of the departure's step in the result of `listStepsAround`. */
export const DEPARTURE_STEP_INDEX = STEP_OFFSETS.indexOf(0);

/** A full quarter of an hour, with its Vienna wall-clock time. */
export interface DelayStep extends ViennaDateTime {
  instant: Date;
}

/** Identifies a step within any week. */
export type WeeklyStep = Pick<DelayStep, 'weekday' | 'time'>;

export function findNearestStep(time: Date): DelayStep {
  const instant = new Date(Math.round(time.getTime() / STEP_DURATION_MS) * STEP_DURATION_MS);
  return { instant, ...getViennaDateTime(instant) };
}

/**
 * Returns the steps from one hour before `departsAt` to one hour after it. They advance in elapsed
 * time, so their weekday changes at midnight and their time follows a daylight-saving transition.
 */
export function listStepsAround(departsAt: string): DelayStep[] {
  return STEP_OFFSETS.map((offset) =>
    findNearestStep(new Date(Date.parse(departsAt) + offset * STEP_DURATION_MS)),
  );
}

export function isSameWeeklyStep(left: WeeklyStep, right: WeeklyStep): boolean {
  return left.weekday === right.weekday && left.time === right.time;
}
