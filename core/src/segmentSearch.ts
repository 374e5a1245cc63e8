import { calculateDistanceM, decodePath, projectOntoPath } from './geometry';
import { inferRouteEndpoints, isOnSelectedSection } from './routePath';
import type { Coordinate } from './schemas/common';
import type { Segment } from './schemas/segment';
import { filterBySearchQuery } from './textSearch';

// Sections of different roads end on different ramps of their junction.
const JUNCTION_DISTANCE_M = 700;
const START_SUGGESTION_COUNT = 4;
/** The word that lists show before a segment's `direction`, in each language. */
const DIRECTION_PREFIX_PATTERN = /\b(richtung|towards)\b/gi;

/** A segment that matches only through its direction comes after the others. */
export function searchSegments(segments: readonly Segment[], query: string): Segment[] {
  const searchTerms = query.replace(DIRECTION_PREFIX_PATTERN, '');
  const nameMatches = filterBySearchQuery(segments, searchTerms, ({ road, name }) =>
    [road, name].join(' '),
  );
  const allMatches = filterBySearchQuery(segments, searchTerms, ({ road, name, direction }) =>
    [road, name, direction].join(' '),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}

function calculateEntryDistanceM(segment: Segment, from: Coordinate): number {
  const path = decodePath(segment.geometry);
  const entries = segment.oppositeSegmentId === null ? [path[0], path[path.length - 1]] : [path[0]];
  return Math.min(...entries.map((entry) => calculateDistanceM(from, entry)));
}

function rankByDistance(
  segments: readonly Segment[],
  getDistanceM: (segment: Segment) => number,
): Segment[] {
  return segments
    .map((segment) => ({ segment, distanceM: getDistanceM(segment) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ segment }) => segment);
}

/**
 * Returns the unselected segments that continue from the last of `selectedSegments` and the
 * hotspots on the last section, nearest first. With nothing selected, it returns the segments
 * nearest to `start`.
 */
export function suggestNextSegments(
  segments: readonly Segment[],
  selectedSegments: readonly Segment[],
  start: Coordinate | null,
): Segment[] {
  if (selectedSegments.length === 0) {
    if (!start) return [];
    return rankByDistance(
      segments,
      ({ geometry }) => projectOntoPath(start, decodePath(geometry)).distanceM,
    ).slice(0, START_SUGGESTION_COUNT);
  }
  const excludedIds = new Set(
    selectedSegments.flatMap(({ id, oppositeSegmentId }) => [id, oppositeSegmentId]),
  );
  const exitPoint = inferRouteEndpoints(selectedSegments, start).end;
  const lastSections = selectedSegments.filter(({ kind }) => kind === 'section').slice(-1);
  const candidates = segments
    .filter(({ id }) => !excludedIds.has(id))
    .filter(
      (segment) =>
        calculateEntryDistanceM(segment, exitPoint) <= JUNCTION_DISTANCE_M ||
        (segment.kind === 'hotspot' && isOnSelectedSection(segment, lastSections)),
    );
  return rankByDistance(candidates, (segment) => calculateEntryDistanceM(segment, exitPoint));
}
