import {
  buildInstant,
  buildMotorwaySegments,
  buildSegment,
  buildSpeedCheck,
  HAFENSTRASSE,
  VOEST,
} from '@staulotse/dev/testing/builders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { moveCoordinate } from './geometry';
import { buildRoutePath } from './routePath';
import {
  createSpeedCheckFinder,
  findSpeedChecksNearPath,
  isSpeedCheckValidForDeparture,
} from './speedChecks';

const DEPARTURE = new Date('2027-03-01T06:15Z');

it.each([
  [199, 1],
  [201, 0],
])('finds a speed check %i m from the path %i times', (distanceM, expectedCount) => {
  const path = [moveCoordinate(VOEST, 1000, 180), moveCoordinate(VOEST, 1000, 0)];
  const speedCheck = buildSpeedCheck(moveCoordinate(VOEST, distanceM, 90));

  expect(findSpeedChecksNearPath([speedCheck], path)).toHaveLength(expectedCount);
});

it.each([
  [-60, -1, false],
  [-60, 0, true],
  [120, 180, true],
  [121, 180, false],
])(
  'counts a validity from %i to %i min after departure: %s',
  (fromMinutes, toMinutes, expected) => {
    const speedCheck = buildSpeedCheck({
      validFrom: buildInstant(fromMinutes, DEPARTURE),
      validTo: buildInstant(toMinutes, DEPARTURE),
    });

    expect(isSpeedCheckValidForDeparture(speedCheck, DEPARTURE)).toBe(expected);
  },
);

it('finds the same speed checks with cached sections as on the whole path', () => {
  const coordinateArbitrary = fc
    .tuple(fc.nat(5000), fc.nat(359))
    .map(([distanceM, bearingDeg]) => moveCoordinate(HAFENSTRASSE, distanceM, bearingDeg));
  const segments = [...buildMotorwaySegments(), buildSegment(), buildSegment({ path: [VOEST] })];
  const planArbitrary = fc.record({
    start: coordinateArbitrary,
    end: coordinateArbitrary,
    segments: fc.shuffledSubarray(segments, { minLength: 1 }),
  });
  const speedChecks = fc
    .sample(coordinateArbitrary, { numRuns: 200, seed: 1 })
    .map((coordinate) => buildSpeedCheck(coordinate));
  const findSpeedChecks = createSpeedCheckFinder(speedChecks);

  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const expected = findSpeedChecksNearPath(speedChecks, buildRoutePath(plan));
      expect(new Set(findSpeedChecks(plan))).toEqual(new Set(expected));
    }),
    { seed: 2 },
  );
});

it('finds a speed check near a route that is a single point', () => {
  const findSpeedChecks = createSpeedCheckFinder([buildSpeedCheck(VOEST)]);

  expect(
    findSpeedChecks({ start: VOEST, end: VOEST, segments: [buildSegment({ path: [VOEST] })] }),
  ).toHaveLength(1);
});
