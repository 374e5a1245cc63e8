import {
  buildMotorwaySegments,
  buildRoute,
  buildSegment,
  HAFENSTRASSE,
  TREFFLING,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { planTrip } from './trip';

const segmentsById = indexById([...buildMotorwaySegments(), buildSegment({ id: 'bridge' })]);

it('reverses the route through the opposites for the return trip', () => {
  expect(planTrip(buildRoute(), 'return', segmentsById)).toMatchObject({
    start: HAFENSTRASSE,
    end: TREFFLING,
    segmentIds: ['north-2', 'north-1'],
  });
});

it('keeps a segment without an opposite on the return trip', () => {
  const route = buildRoute({ segmentIds: ['south-1', 'bridge'] });

  expect(planTrip(route, 'return', segmentsById).segmentIds).toEqual(['bridge', 'north-1']);
});
