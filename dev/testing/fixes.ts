import { moveCoordinate } from '@staulotse/core/geometry';
import type { LocationFix } from '@staulotse/core/locationFix';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import { buildHazardSpot } from './builders';

/** A fix at 90 km/h northbound, `distanceM` south of the default hazard spot (north if negative). */
export function buildApproachFix(
  distanceM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...moveCoordinate(buildHazardSpot(), distanceM, 180),
    accuracyM: 5,
    speedMps: 25,
    headingDeg: 0,
    timestampMs: 0,
    ...overrides,
  };
}

/** A hazard spot `offsetM` north of the default one. */
export function buildFollowingHazardSpot(offsetM: number): HazardSpot {
  return buildHazardSpot({
    ...moveCoordinate(buildHazardSpot(), offsetM, 0),
    id: `hazard-at-${offsetM}`,
    description: `Hazard at ${offsetM}`,
  });
}
