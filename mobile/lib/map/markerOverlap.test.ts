import { calculateDistanceM } from '@staulotse/core/geometry';
import { DORNACH, VOEST } from '@staulotse/dev/testing/builders';
import { shiftOverlappingMarkers } from './markerOverlap';
import { calculateMetersPerPoint } from './zoom';

const ZOOM = 12;
const PIN_SIZE = 28;

const buildMarker = (coordinate, size = PIN_SIZE) => ({ coordinate, pin: { size } });

function calculateDistancePoints(firstMarker, secondMarker) {
  return (
    calculateDistanceM(firstMarker.coordinate, secondMarker.coordinate) /
    calculateMetersPerPoint(ZOOM)
  );
}

it('keeps the coordinate of a marker without an overlap', () => {
  const [marker] = shiftOverlappingMarkers([buildMarker(DORNACH)], [buildMarker(VOEST)], ZOOM);

  expect(marker.coordinate).toBe(DORNACH);
});

it('shifts a marker clear of a fixed marker', () => {
  const fixedMarker = buildMarker(DORNACH);

  const [marker] = shiftOverlappingMarkers([buildMarker(DORNACH)], [fixedMarker], ZOOM);

  expect(calculateDistancePoints(marker, fixedMarker)).toBeGreaterThanOrEqual(PIN_SIZE);
});

it('does not shift two markers to the same position', () => {
  const marker = buildMarker(DORNACH);

  const shiftedMarkers = shiftOverlappingMarkers([marker, marker], [marker], ZOOM);

  expect(calculateDistancePoints(...shiftedMarkers)).toBeGreaterThanOrEqual(PIN_SIZE);
});

it('keeps the coordinate of a marker without a free position nearby', () => {
  const [marker] = shiftOverlappingMarkers(
    [buildMarker(DORNACH)],
    [buildMarker(DORNACH, 200)],
    ZOOM,
  );

  expect(marker.coordinate).toBe(DORNACH);
});
