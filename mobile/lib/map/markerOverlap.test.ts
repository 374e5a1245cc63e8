import { calculateDistanceM } from '@staulotse/core/geometry';
import { DORNACH, VOEST } from '@staulotse/dev/testing/builders';
import { arrangeMarkers } from './markerOverlap';
import { calculateMetersPerPoint } from './zoom';

const ZOOM = 12;
const PIN_SIZE = 28;

function buildMarker(coordinate, overrides) {
  return { coordinate, pin: { size: PIN_SIZE, icon: 'car' }, onPress: jest.fn(), ...overrides };
}

function calculateDistancePoints(firstMarker, secondMarker) {
  return (
    calculateDistanceM(firstMarker.coordinate, secondMarker.coordinate) /
    calculateMetersPerPoint(ZOOM)
  );
}

it('keeps the coordinates of markers without an overlap', () => {
  const [incident, webcam] = [buildMarker(DORNACH), buildMarker(VOEST)];

  expect(arrangeMarkers([incident], [webcam], ZOOM)).toEqual([incident, webcam]);
});

it('shifts the second of two traffic markers clear of the first', () => {
  const markers = arrangeMarkers([buildMarker(DORNACH), buildMarker(DORNACH)], [], ZOOM);

  expect(markers[0].coordinate).toBe(DORNACH);
  expect(calculateDistancePoints(...markers)).toBeGreaterThanOrEqual(PIN_SIZE);
});

it('does not shift two markers to the same position', () => {
  const marker = buildMarker(DORNACH);

  const [, ...shiftedMarkers] = arrangeMarkers([marker], [marker, marker], ZOOM);

  expect(calculateDistancePoints(...shiftedMarkers)).toBeGreaterThanOrEqual(PIN_SIZE);
});

it('omits a traffic marker that would have to move too far', () => {
  const incidents = [buildMarker(DORNACH), buildMarker(VOEST)];

  expect(arrangeMarkers(incidents, [], 7)).toEqual([incidents[0]]);
});

it('shifts a webcam marker at any zoom', () => {
  expect(arrangeMarkers([buildMarker(DORNACH)], [buildMarker(VOEST)], 7)).toHaveLength(2);
});

it.each([
  [12, 1],
  [14, 2],
])('shows a covered dot only after zooming in: zoom %i has %i markers', (zoom, expectedCount) => {
  const dot = buildMarker(DORNACH, { pin: { size: 14 } });

  expect(arrangeMarkers([buildMarker(DORNACH), dot], [], zoom)).toHaveLength(expectedCount);
});

it("does not shift a traffic marker for the user's position", () => {
  const markers = [buildMarker(DORNACH, { onPress: undefined }), buildMarker(DORNACH)];

  expect(arrangeMarkers(markers, [], ZOOM)).toEqual(expect.arrayContaining(markers));
});
