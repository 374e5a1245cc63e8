import { calculateBearingDeg, calculateDistanceM, decodePath, moveCoordinate } from './geometry';
import type { Coordinate } from './schemas/common';
import type { Segment } from './schemas/segment';

/** Drops vertices closer than `minSpacingM` to the last one kept; an offset would loop at them. */
function thinPath(path: Coordinate[], minSpacingM: number): Coordinate[] {
  const keptPoints = [path[0]];
  for (const point of path.slice(1, -1)) {
    if (calculateDistanceM(keptPoints[keptPoints.length - 1], point) >= minSpacingM)
      keptPoints.push(point);
  }
  return [...keptPoints, path[path.length - 1]];
}

/**
 * Returns the path to draw. A segment with an opposite moves `offsetM` to the right of its
 * direction of travel, so both directions stay visible and selectable where they share a line.
 */
export function calculateOffsetPath(segment: Segment, offsetM: number): Coordinate[] {
  const fullPath = decodePath(segment.geometry);
  if (segment.oppositeSegmentId === null) return fullPath;
  if (fullPath.length === 1) {
    // A hotspot has no bearing, so the pins of a pair are placed side by side.
    const bearingDeg = segment.id < segment.oppositeSegmentId ? 90 : 270;
    return [moveCoordinate(fullPath[0], 3 * offsetM, bearingDeg)];
  }
  const path = thinPath(fullPath, 2 * offsetM);
  return path.map((point, index) => {
    const bearingDeg = calculateBearingDeg(path[index - 1] ?? point, path[index + 1] ?? point);
    return moveCoordinate(point, offsetM, bearingDeg + 90);
  });
}
