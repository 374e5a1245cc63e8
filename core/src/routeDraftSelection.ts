import { findItemsByIds } from './collections';
import { calculatePathLengthM } from './geometry';
import type { RouteDraft } from './routeDraft';
import { buildRouteLegs, inferRouteEndpoints } from './routePath';
import type { Segment } from './schemas/segment';

type DraftSelection = Pick<RouteDraft, 'start' | 'end' | 'segmentIds'>;

/** Returns the total length of the straight lines that join the endpoints and the segments. */
function calculateConnectorLengthM(
  { start, end, segmentIds }: DraftSelection,
  segmentsById: ReadonlyMap<string, Segment>,
): number {
  const segments = findItemsByIds(segmentIds, segmentsById);
  const endpoints = inferRouteEndpoints(segments, start);
  return buildRouteLegs({ start: endpoints.start, end: end ?? endpoints.end, segments })
    .filter(({ kind }) => kind === 'connector')
    .reduce((lengthM, { path }) => lengthM + calculatePathLengthM(path), 0);
}

/** Returns `ids` with `newId` at each possible index, the last index first. */
function listInsertions(ids: readonly string[], newId: string): string[][] {
  return Array.from({ length: ids.length + 1 }, (_, index) => [
    ...ids.slice(0, index),
    newId,
    ...ids.slice(index),
  ]).reverse();
}

/**
 * Returns the segment ids after a tap on `segment` on the map. The two directions of a road are too
 * close for a finger, so a new section gets the direction and the index with the shortest
 * connectors. A tap on the opposite of a selected segment replaces that segment.
 */
export function toggleTappedSegment(
  draft: DraftSelection,
  segment: Segment,
  segmentsById: ReadonlyMap<string, Segment>,
): string[] {
  const { segmentIds } = draft;
  if (segmentIds.includes(segment.id)) return segmentIds.filter((id) => id !== segment.id);

  const opposite = segment.oppositeSegmentId ? segmentsById.get(segment.oppositeSegmentId) : null;
  if (opposite && segmentIds.includes(opposite.id)) {
    return segmentIds.map((id) => (id === opposite.id ? segment.id : id));
  }

  // The geometry of a hotspot has no direction.
  const directions =
    segment.kind === 'section' && opposite?.active ? [segment, opposite] : [segment];
  const [bestCandidate] = directions
    .flatMap(({ id }) => listInsertions(segmentIds, id))
    .map((ids) => ({
      ids,
      lengthM: calculateConnectorLengthM({ ...draft, segmentIds: ids }, segmentsById),
    }))
    .sort((left, right) => left.lengthM - right.lengthM);
  return bestCandidate.ids;
}
