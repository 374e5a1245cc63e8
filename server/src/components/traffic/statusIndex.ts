import type { AttributedStatus } from '@staulotse/core/schemas/admin/status';

/** Statuses by segment id, stale ones included. */
export type StatusIndex = ReadonlyMap<string, AttributedStatus>;

export function indexStatuses(statuses: readonly AttributedStatus[]): StatusIndex {
  return new Map(statuses.map((status) => [status.segmentId, status]));
}
