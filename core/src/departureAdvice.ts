import {
  DEPARTURE_STEP_INDEX,
  isSameWeeklyStep,
  listStepsAround,
  type DelayStep,
} from './delaySteps';
import { MINUTE_MS } from './duration';
import type { TypicalDelay } from './schemas/typicalDelay';

const MAX_SHIFT_MS = 30 * MINUTE_MS;
const MIN_SAVING_MIN = 5;

export interface DepartureOption extends DelayStep {
  /** Null when the step has too little data. */
  medianDelayMin: number | null;
}

export interface DepartureAdvice {
  option: DepartureOption;
  /** Negative for a time before the planned departure. */
  shiftMs: number;
  savingMin: number;
}

/** Matches by weekday and time, so `typicalDelay` may be the response for an earlier week. */
export function listDepartureOptions(
  typicalDelay: TypicalDelay,
  departsAt: string,
): DepartureOption[] {
  return listStepsAround(departsAt).map((step) => ({
    ...step,
    medianDelayMin:
      typicalDelay.steps.find((other) => isSameWeeklyStep(step, other))?.medianDelayMin ?? null,
  }));
}

/**
 * Returns the option within 30 min of `departsAt` that saves the most, if it saves at least 5 min
 * and is not before `now`. Of equal savings the smaller shift wins, then the earlier time.
 */
export function findDepartureAdvice(
  options: readonly DepartureOption[],
  departsAt: string,
  now: Date,
): DepartureAdvice | null {
  const plannedDelayMin = options[DEPARTURE_STEP_INDEX].medianDelayMin;
  if (plannedDelayMin === null) return null;
  const candidates = options
    .flatMap((option) => {
      if (option.medianDelayMin === null || option.instant < now) return [];
      const shiftMs = option.instant.getTime() - Date.parse(departsAt);
      return { option, shiftMs, savingMin: plannedDelayMin - option.medianDelayMin };
    })
    .filter(
      ({ shiftMs, savingMin }) => Math.abs(shiftMs) <= MAX_SHIFT_MS && savingMin >= MIN_SAVING_MIN,
    )
    .sort(
      (left, right) =>
        right.savingMin - left.savingMin || Math.abs(left.shiftMs) - Math.abs(right.shiftMs),
    );
  return candidates[0] ?? null;
}
