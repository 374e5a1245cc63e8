import { listStepsAround } from '@staulotse/core/delaySteps';
import type { TrafficNotice } from '@staulotse/core/schemas/notice';
import type { TypicalDelay } from '@staulotse/core/schemas/typicalDelay';
import { buildInstant } from './builders';

export function buildNotice(overrides: Partial<TrafficNotice> = {}): TrafficNotice {
  return {
    id: 'notice-1',
    headline: 'Weekend closure',
    text: 'The bridge is closed in both directions.',
    validFrom: buildInstant(-60),
    validTo: buildInstant(60),
    segmentIds: [],
    ...overrides,
  };
}

/** `mediansMin` has one value for each of the nine steps around `departsAt`; null omits a step. */
export function buildTypicalDelay(departsAt: string, mediansMin: (number | null)[]): TypicalDelay {
  const steps = listStepsAround(departsAt).flatMap(({ weekday, time }, index) => {
    const medianDelayMin = mediansMin[index];
    return medianDelayMin === null ? [] : { weekday, time, medianDelayMin };
  });
  return { steps, missingSegmentCount: 0 };
}
