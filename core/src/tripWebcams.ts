import {
  calculateBounds,
  decodePath,
  interpolatePath,
  isInsideBounds,
  projectOntoPath,
} from './geometry';
import { buildRoutePath, type RoutePlan } from './routePath';
import type { Coordinate } from './schemas/common';
import type { Webcam } from './schemas/webcam';

const MAX_WEBCAM_DISTANCE_M = 300;

/** Returns the active webcams within 300 m of a segment of `plan`, in driving order. */
export function findTripWebcams(webcams: readonly Webcam[], plan: RoutePlan): Webcam[] {
  const routePath = buildRoutePath(plan);
  const segmentShapes = plan.segments
    .map((segment) => decodePath(segment.geometry))
    .map((path) => ({ path, bounds: calculateBounds(path, 2 * MAX_WEBCAM_DISTANCE_M) }));

  // `routePath` has the driving direction, but its straight connectors are not roads. A webcam is
  // therefore matched to a segment first, and only that point is located on `routePath`.
  function findNearestSegmentPoint(webcam: Webcam): Coordinate | undefined {
    const nearestMatch = segmentShapes
      .filter(({ bounds }) => isInsideBounds(webcam, bounds))
      .map(({ path }) => ({ path, ...projectOntoPath(webcam, path) }))
      .filter(({ distanceM }) => distanceM <= MAX_WEBCAM_DISTANCE_M)
      .sort((left, right) => left.distanceM - right.distanceM)
      .at(0);
    return nearestMatch && interpolatePath(nearestMatch.path, nearestMatch.offsetM);
  }

  return webcams
    .filter((webcam) => webcam.active)
    .flatMap((webcam) => {
      const point = findNearestSegmentPoint(webcam);
      return point ? { webcam, offsetM: projectOntoPath(point, routePath).offsetM } : [];
    })
    .sort((left, right) => left.offsetM - right.offsetM)
    .map(({ webcam }) => webcam);
}
