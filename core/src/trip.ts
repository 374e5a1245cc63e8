import { findItemsByIds } from './collections';
import type { RoutePlan } from './routePath';
import type { LocalRoute, Trip } from './schemas/route';
import type { Segment } from './schemas/segment';

export interface TripPlan extends RoutePlan {
  /** In driving order. Unlike `segments`, it includes ids that `segmentsById` lacks. */
  segmentIds: string[];
}

/** The return trip is the route reversed through each segment's opposite, where it has one. */
export function planTrip(
  route: Pick<LocalRoute, 'start' | 'end' | 'segmentIds'>,
  trip: Trip,
  segmentsById: ReadonlyMap<string, Segment>,
): TripPlan {
  const isReturn = trip === 'return';
  const segmentIds = isReturn
    ? route.segmentIds.map((id) => segmentsById.get(id)?.oppositeSegmentId ?? id).reverse()
    : route.segmentIds;
  return {
    start: isReturn ? route.end : route.start,
    end: isReturn ? route.start : route.end,
    segmentIds,
    segments: findItemsByIds(segmentIds, segmentsById),
  };
}
