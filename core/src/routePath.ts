import { calculateDistanceM, calculateDistanceToPathM, decodePath } from './geometry';
import { memoizeByIdentity } from './memoize';
import type { Coordinate } from './schemas/common';
import type { Segment } from './schemas/segment';

const HOTSPOT_ON_SECTION_DISTANCE_M = 100;

export interface RouteLeg {
  /** A connector is a straight line between two points that no section covers. */
  kind: 'section' | 'connector';
  /** Every route over a section shares one array, so it must not be mutated. */
  path: Coordinate[];
}

export interface RoutePlan {
  start: Coordinate;
  end: Coordinate;
  segments: readonly Segment[];
}

// Thousands of routes share each segment, so what depends on segments alone is computed once.
const getSegmentPath = memoizeByIdentity((segment: Segment) => decodePath(segment.geometry));
const getReversedSegmentPath = memoizeByIdentity((segment: Segment) =>
  [...getSegmentPath(segment)].reverse(),
);
const getHotspotPredicate = memoizeByIdentity((section: Segment) =>
  memoizeByIdentity((hotspot: Segment) => {
    const distanceM = calculateDistanceToPathM(getSegmentPath(hotspot)[0], getSegmentPath(section));
    return distanceM <= HOTSPOT_ON_SECTION_DISTANCE_M;
  }),
);

export function isOnSelectedSection(hotspot: Segment, segments: readonly Segment[]): boolean {
  return segments.some((segment) => {
    const containsHotspot = getHotspotPredicate(segment);
    return segment.kind === 'section' && containsHotspot(hotspot);
  });
}

/** Omits each hotspot that lies on a selected section, so that the line never doubles back. */
function omitCoveredHotspots(segments: readonly Segment[]): Segment[] {
  return segments.filter(
    (segment) => segment.kind === 'section' || !isOnSelectedSection(segment, segments),
  );
}

function getLastPoint(path: readonly Coordinate[]): Coordinate {
  return path[path.length - 1];
}

/** A segment without an opposite serves both directions, so it is entered at its nearer end. */
function orientSegmentPath(segment: Segment, from: Coordinate): Coordinate[] {
  const path = getSegmentPath(segment);
  const isLastPointNearer =
    calculateDistanceM(from, getLastPoint(path)) < calculateDistanceM(from, path[0]);
  return segment.oppositeSegmentId === null && isLastPointNearer
    ? getReversedSegmentPath(segment)
    : path;
}

/** A first segment without an opposite is entered at the end farther from the second segment. */
function inferStart([firstSegment, secondSegment]: readonly Segment[]): Coordinate {
  if (firstSegment.oppositeSegmentId !== null || !secondSegment)
    return getSegmentPath(firstSegment)[0];
  return getLastPoint(orientSegmentPath(firstSegment, getSegmentPath(secondSegment)[0]));
}

/** Returns the legs from `start` through `segments` to `end`. Consecutive legs share a point. */
export function buildRouteLegs({ start, end, segments }: RoutePlan): RouteLeg[] {
  const legs: RouteLeg[] = [];
  let position = start;
  for (const segment of omitCoveredHotspots(segments)) {
    const path = orientSegmentPath(segment, position);
    legs.push({ kind: 'connector', path: [position, path[0]] });
    if (segment.kind === 'section') legs.push({ kind: 'section', path });
    position = getLastPoint(path);
  }
  legs.push({ kind: 'connector', path: [position, end] });
  return legs.filter(
    ({ kind, path }) => kind === 'section' || calculateDistanceM(path[0], path[1]) > 0,
  );
}

export function buildRoutePath(plan: RoutePlan): Coordinate[] {
  return [plan.start, ...buildRouteLegs(plan).flatMap((leg) => leg.path.slice(1))];
}

/** Returns where a drive over the non-empty `segments` begins and ends. */
export function inferRouteEndpoints(
  segments: readonly Segment[],
  knownStart: Coordinate | null,
): Pick<RoutePlan, 'start' | 'end'> {
  const start = knownStart ?? inferStart(omitCoveredHotspots(segments));
  let end = start;
  for (const segment of omitCoveredHotspots(segments))
    end = getLastPoint(orientSegmentPath(segment, end));
  return { start, end };
}
