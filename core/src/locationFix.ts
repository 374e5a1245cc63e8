import type { Coordinate } from './schemas/common';

// Android reports heading 0 when it is unknown, so a heading counts only from this speed.
const MIN_HEADING_SPEED_MPS = 2;
const MAX_ACCURACY_M = 50;
export const KMH_PER_MPS = 3.6;

/** A value that the device does not know is null. */
export interface LocationFix extends Coordinate {
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  timestampMs: number;
}

export function isMoving({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS;
}

export function getTrustedHeadingDeg(fix: LocationFix): number | null {
  return isMoving(fix) ? fix.headingDeg : null;
}

export function isFixAccurate({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

/** Returns the rounded speed, or null if it is unknown or `fix` is inaccurate. */
export function calculateSpeedKmh(fix: LocationFix): number | null {
  if (fix.speedMps === null || !isFixAccurate(fix)) return null;
  return Math.round(fix.speedMps * KMH_PER_MPS);
}

function discardNegativeValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** iOS reports an unknown value as negative, and Android an unknown accuracy as 0. */
export function normalizeFix(rawFix: LocationFix): LocationFix {
  return {
    ...rawFix,
    accuracyM: discardNegativeValue(rawFix.accuracyM) || null,
    speedMps: discardNegativeValue(rawFix.speedMps),
    headingDeg: discardNegativeValue(rawFix.headingDeg),
    timestampMs: Math.round(rawFix.timestampMs),
  };
}
