import { buildMotorwaySegments, HAFENSTRASSE, VOEST } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { interpolatePath, moveCoordinate } from './geometry';
import { createSegmentLocator } from './nearestSegment';

const locateSegment = createSegmentLocator(buildMotorwaySegments());

it.each([
  [170, 'south-3'],
  [350, 'north-3'],
])('matches heading %i to %s', (headingDeg, expectedId) => {
  expect(locateSegment(interpolatePath([HAFENSTRASSE, VOEST], 1500), headingDeg).id).toBe(
    expectedId,
  );
});

it('matches no segment beyond 500 m', () => {
  expect(locateSegment(moveCoordinate(VOEST, 510, 170), null)).toBeNull();
});
