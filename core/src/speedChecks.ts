import { HOUR_MS } from './duration';
import { calculateBounds, calculateDistanceToPathM, isInsideBounds } from './geometry';
import { memoizeByIdentity } from './memoize';
import { buildRouteLegs, type RoutePlan } from './routePath';
import type { Coordinate } from './schemas/common';
import type { SpeedCheck } from './schemas/speedCheck';

const SPEED_CHECK_ROUTE_DISTANCE_M = 200;
const SPEED_CHECK_LOOKAHEAD_MS = 2 * HOUR_MS;

/** True when `speedCheck` is valid at any time from `departsAt` to two hours after it. */
export function isSpeedCheckValidForDeparture(speedCheck: SpeedCheck, departsAt: Date): boolean {
  return (
    Date.parse(speedCheck.validFrom) <= departsAt.getTime() + SPEED_CHECK_LOOKAHEAD_MS &&
    Date.parse(speedCheck.validTo) >= departsAt.getTime()
  );
}

export function findSpeedChecksNearPath(
  speedChecks: readonly SpeedCheck[],
  path: readonly Coordinate[],
): SpeedCheck[] {
  const searchBounds = calculateBounds(path, 2 * SPEED_CHECK_ROUTE_DISTANCE_M);
  return speedChecks.filter(
    (speedCheck) =>
      isInsideBounds(speedCheck, searchBounds) &&
      calculateDistanceToPathM(speedCheck, path) <= SPEED_CHECK_ROUTE_DISTANCE_M,
  );
}

/**
 * Equivalent to `findSpeedChecksNearPath` on the path of each plan, for many plans: a section is
 * searched only once. The result is in the order of the plan's legs.
 */
export function createSpeedCheckFinder(
  speedChecks: readonly SpeedCheck[],
): (plan: RoutePlan) => SpeedCheck[] {
  const findNearPath = (path: Coordinate[]): SpeedCheck[] =>
    findSpeedChecksNearPath(speedChecks, path);
  const findNearSection = memoizeByIdentity(findNearPath);
  return (plan) => {
    const legs = buildRouteLegs(plan);
    // A route that starts and ends on its only hotspot has no leg.
    if (legs.length === 0) return findNearPath([plan.start]);
    const matches = legs.flatMap(({ kind, path }) =>
      kind === 'section' ? findNearSection(path) : findNearPath(path),
    );
    return [...new Set(matches)];
  };
}
