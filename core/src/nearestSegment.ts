import {
  calculateAngleDeg,
  calculateBounds,
  decodePath,
  isInsideBounds,
  projectOntoPath,
} from './geometry';
import type { Coordinate } from './schemas/common';
import type { Segment } from './schemas/segment';

const MAX_MATCH_DISTANCE_M = 500;
// Exceeds the distance between two carriageways plus the GPS error, so the heading decides.
const WRONG_DIRECTION_PENALTY_M = 150;
const MAX_HEADING_DEVIATION_DEG = 70;

export type SegmentLocator = (coordinate: Coordinate, headingDeg: number | null) => Segment | null;

export function isHeadingAligned(headingDeg: number, bearingDeg: number): boolean {
  return calculateAngleDeg(headingDeg, bearingDeg) <= MAX_HEADING_DEVIATION_DEG;
}

/** Returns a function that finds the nearest active segment within 500 m of a coordinate. */
export function createSegmentLocator(segments: readonly Segment[]): SegmentLocator {
  const candidates = segments
    .filter((segment) => segment.active)
    .map((segment) => {
      const path = decodePath(segment.geometry);
      return { segment, path, bounds: calculateBounds(path, MAX_MATCH_DISTANCE_M) };
    });

  return (coordinate, headingDeg) => {
    let nearestSegment: Segment | null = null;
    let lowestCostM = Infinity;
    for (const { segment, path, bounds } of candidates) {
      if (!isInsideBounds(coordinate, bounds)) continue;
      const { distanceM, bearingDeg } = projectOntoPath(coordinate, path);
      const isWrongDirection =
        segment.oppositeSegmentId !== null &&
        headingDeg !== null &&
        bearingDeg !== null &&
        !isHeadingAligned(headingDeg, bearingDeg);
      const costM = distanceM + (isWrongDirection ? WRONG_DIRECTION_PENALTY_M : 0);
      if (distanceM <= MAX_MATCH_DISTANCE_M && costM < lowestCostM) {
        nearestSegment = segment;
        lowestCostM = costM;
      }
    }
    return nearestSegment;
  };
}
