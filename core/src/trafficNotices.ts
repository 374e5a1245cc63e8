import type { TrafficNotice } from './schemas/notice';
import type { LocalRoute } from './schemas/route';
import type { Segment } from './schemas/segment';
import { planTrip } from './trip';

export interface RankedNotice extends TrafficNotice {
  /** True when the notice names a segment of the outbound trip or of the return trip. */
  isOnRoute: boolean;
}

/**
 * Returns the notices that have not expired, those on `route` first and otherwise the newest
 * first. The server sends no notice before its `validFrom`, so only `validTo` is checked.
 */
export function rankCurrentNotices(
  notices: readonly TrafficNotice[],
  route: LocalRoute | null,
  segmentsById: ReadonlyMap<string, Segment>,
  now: Date,
): RankedNotice[] {
  const routeSegmentIds = new Set(
    route ? [...route.segmentIds, ...planTrip(route, 'return', segmentsById).segmentIds] : [],
  );
  return notices
    .filter((notice) => Date.parse(notice.validTo) >= now.getTime())
    .map((notice) => ({
      ...notice,
      isOnRoute: notice.segmentIds.some((segmentId) => routeSegmentIds.has(segmentId)),
    }))
    .sort(
      (left, right) =>
        Number(right.isOnRoute) - Number(left.isOnRoute) ||
        Date.parse(right.validFrom) - Date.parse(left.validFrom),
    );
}
