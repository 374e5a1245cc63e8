import { SECOND_MS } from '@staulotse/core/duration';
import {
  calculateBearingDeg,
  calculatePathLengthM,
  interpolatePath,
} from '@staulotse/core/geometry';
import { KMH_PER_MPS, type LocationFix } from '@staulotse/core/locationFix';
import type { Coordinate } from '@staulotse/core/schemas/common';
import { DEMO_ROADS } from '../seed/demoRoads';

/** The demo network's A7, southbound. */
export const DEMO_MOTORWAY_PATH: Coordinate[] = DEMO_ROADS.filter(({ road }) => road === 'A7')
  .flatMap(({ waypoints }) => waypoints)
  .map(([lat, lng]) => ({ lat, lng }));

/** Returns one fix for each second of a drive along `path` that starts now. */
export function simulateDrive(path: readonly Coordinate[], speedKmh: number): LocationFix[] {
  const speedMps = speedKmh / KMH_PER_MPS;
  const durationS = Math.floor(calculatePathLengthM(path) / speedMps);
  const startedAtMs = Date.now();
  return Array.from({ length: durationS }, (_, elapsedS) => {
    const position = interpolatePath(path, elapsedS * speedMps);
    const nextPosition = interpolatePath(path, (elapsedS + 1) * speedMps);
    return {
      ...position,
      accuracyM: 5,
      speedMps,
      headingDeg: calculateBearingDeg(position, nextPosition),
      timestampMs: startedAtMs + elapsedS * SECOND_MS,
    };
  });
}
