import {
  anchorCamera,
  fitCamera,
  getViewport,
  projectCoordinate,
} from '@staulotse/dev/fakes/map/camera';
import { VOEST } from '@staulotse/dev/testing/builders';
import { calculatePanBounds } from './panBounds';

const SIZE = { width: 390, height: 800 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function calculateBoundsForPoint(point) {
  return calculatePanBounds([VOEST], getViewport(anchorCamera(VOEST, point, 12), SIZE));
}

it('moves a covered point straight up to the top quarter', () => {
  const camera = fitCamera(calculateBoundsForPoint({ x: 100, y: 700 }), SIZE, NO_INSETS);

  expect(projectCoordinate(VOEST, camera)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(200),
  });
});

it('leaves a point above the sheet where it is', () => {
  expect(calculateBoundsForPoint({ x: 100, y: 150 })).toBeNull();
});
