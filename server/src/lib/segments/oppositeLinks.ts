import type { Segment } from '@staulotse/core/schemas/segment';

/**
 * Returns the segments to write so that every opposite link is mutual: `changedSegments`, plus
 * each stored segment that gains or loses its link through them.
 */
export function completeOppositeLinks(
  changedSegments: readonly Segment[],
  storedSegments: readonly Segment[],
): Segment[] {
  const oppositeIds = new Map<string, string>();
  for (const { id, oppositeSegmentId } of changedSegments) {
    if (oppositeSegmentId) oppositeIds.set(id, oppositeSegmentId).set(oppositeSegmentId, id);
  }
  const changedIds = new Set(changedSegments.map(({ id }) => id));
  const relinkedIds = new Set<string | null>([...changedIds, ...oppositeIds.keys()]);
  const affectedSegments = storedSegments.filter(
    ({ id, oppositeSegmentId }) =>
      !changedIds.has(id) && (relinkedIds.has(id) || relinkedIds.has(oppositeSegmentId)),
  );
  return [...changedSegments, ...affectedSegments].map((segment) => ({
    ...segment,
    oppositeSegmentId: oppositeIds.get(segment.id) ?? null,
  }));
}
