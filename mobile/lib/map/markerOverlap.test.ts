import { calculateDistanceM } from '@staulotse/core/geometry';
import { DORNACH, VOEST } from '@staulotse/dev/testing/builders';
import { separateMarkers } from './markerOverlap';
import { calculateMetersPerPoint } from './zoom';

const ZOOM = 12;
const PIN_SIZE = 28;

const buildMarker = (coordinate) => ({ coordinate, pin: { size: PIN_SIZE } });

function calculateDistancePoints(firstMarker, secondMarker) {
  return (
    calculateDistanceM(firstMarker.coordinate, secondMarker.coordinate) /
    calculateMetersPerPoint(ZOOM)
  );
}

it('keeps the coordinates of markers without an overlap', () => {
  const markers = [buildMarker(DORNACH), buildMarker(VOEST)];

  expect(separateMarkers(markers, { zoom: ZOOM })).toEqual(markers);
});

it('shifts a marker clear of a fixed marker', () => {
  const fixedMarker = buildMarker(DORNACH);

  const [marker] = separateMarkers([buildMarker(DORNACH)], {
    zoom: ZOOM,
    fixedMarkers: [fixedMarker],
  });

  expect(calculateDistancePoints(marker, fixedMarker)).toBeGreaterThanOrEqual(PIN_SIZE);
});

it('does not shift two markers to the same position', () => {
  const marker = buildMarker(DORNACH);

  const shiftedMarkers = separateMarkers([marker, marker], { zoom: ZOOM, fixedMarkers: [marker] });

  expect(calculateDistancePoints(...shiftedMarkers)).toBeGreaterThanOrEqual(PIN_SIZE);
});

it('omits the later marker if no position within maxShiftM is free', () => {
  const markers = [buildMarker(DORNACH), buildMarker(VOEST)];

  expect(separateMarkers(markers, { zoom: 7, maxShiftM: 1000 })).toEqual([markers[0]]);
});
