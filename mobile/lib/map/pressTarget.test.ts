import { moveCoordinate } from '@staulotse/core/geometry';
import { DORNACH } from '@staulotse/dev/testing/builders';
import { findPressTarget } from './pressTarget';
import { calculateMetersPerPoint } from './zoom';

const ZOOM = 12;

function buildMarker(distancePoints) {
  const coordinate = moveCoordinate(DORNACH, distancePoints * calculateMetersPerPoint(ZOOM), 90);
  return { coordinate, onPress: jest.fn() };
}

function buildLine(distancePoints) {
  const { coordinate, onPress } = buildMarker(distancePoints);
  return {
    path: [0, 180].map((bearingDeg) => moveCoordinate(coordinate, 5000, bearingDeg)),
    onPress,
  };
}

const findTarget = (shapes) =>
  findPressTarget({ lines: [], markers: [], ...shapes }, DORNACH, ZOOM);

it('finds a marker within half a touch target', () => {
  const marker = buildMarker(21);

  expect(findTarget({ markers: [marker] })).toBe(marker);
});

it('finds nothing beyond half a touch target', () => {
  expect(findTarget({ markers: [buildMarker(23)], lines: [buildLine(23)] })).toBeUndefined();
});

it('finds the nearer of two lines', () => {
  const lines = [buildLine(16), buildLine(10)];

  expect(findTarget({ lines })).toBe(lines[1]);
});

it('prefers a marker to a nearer line', () => {
  const marker = buildMarker(18);

  expect(findTarget({ markers: [marker], lines: [buildLine(8)] })).toBe(marker);
});

it('skips a marker without onPress', () => {
  expect(findTarget({ markers: [{ coordinate: DORNACH }] })).toBeUndefined();
});
