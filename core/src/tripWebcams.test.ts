import {
  buildMotorwaySegments,
  buildRoute,
  buildSegment,
  buildWebcam,
  DORNACH,
  HAFENSTRASSE,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { calculateBearingDeg, interpolatePath, moveCoordinate } from './geometry';
import { planTrip } from './trip';
import { findTripWebcams } from './tripWebcams';

const SEGMENTS_BY_ID = indexById([
  ...buildMotorwaySegments(),
  buildSegment({ id: 'two-way', path: [TREFFLING, DORNACH] }),
  buildSegment({ id: 'hotspot', path: [VOEST] }),
]);

/** Builds a webcam `offsetM` after Treffling and `distanceM` beside the road to Dornach. */
function buildRoadsideWebcam(id, offsetM, distanceM = 20) {
  const roadPoint = interpolatePath([TREFFLING, DORNACH], offsetM);
  const bearingDeg = calculateBearingDeg(TREFFLING, DORNACH) + 90;
  return buildWebcam({ id, ...moveCoordinate(roadPoint, distanceM, bearingDeg) });
}

const WEBCAMS = [
  buildRoadsideWebcam('second', 2000),
  buildWebcam({ id: 'third', ...HAFENSTRASSE }),
  buildRoadsideWebcam('first', 500),
];

function findWebcamIds(webcams, { trip = 'outbound', ...route } = {}) {
  const plan = planTrip(buildRoute(route), trip, SEGMENTS_BY_ID);
  return findTripWebcams(webcams, plan).map((webcam) => webcam.id);
}

it('includes a webcam at 295 m and excludes one at 305 m', () => {
  const webcams = [buildRoadsideWebcam('near', 900, 295), buildRoadsideWebcam('far', 900, 305)];

  expect(findWebcamIds(webcams)).toEqual(['near']);
});

it('sorts the webcams in driving order', () => {
  expect(findWebcamIds(WEBCAMS)).toEqual(['first', 'second', 'third']);
});

it('reverses the order on the return trip', () => {
  expect(findWebcamIds(WEBCAMS, { trip: 'return' })).toEqual(['third', 'second', 'first']);
});

it('reverses the order within a section that has no opposite', () => {
  expect(findWebcamIds(WEBCAMS, { trip: 'return', segmentIds: ['two-way'] })).toEqual([
    'second',
    'first',
  ]);
});

it('lists a webcam at the junction of two sections once', () => {
  expect(findWebcamIds([buildWebcam({ id: 'junction', ...DORNACH })])).toEqual(['junction']);
});

it('includes a webcam at a hotspot', () => {
  const webcams = [buildWebcam({ id: 'voest', ...moveCoordinate(VOEST, 100, 0) })];

  expect(findWebcamIds(webcams, { segmentIds: ['hotspot'] })).toEqual(['voest']);
});

it('excludes a webcam that is near only a straight connector', () => {
  expect(findWebcamIds(WEBCAMS, { segmentIds: ['south-2'] })).toEqual(['third']);
});

it('excludes an inactive webcam', () => {
  expect(findWebcamIds([buildWebcam({ active: false })])).toEqual([]);
});
