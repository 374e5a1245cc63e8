import type { AttributedStatus } from '@staulotse/core/schemas/admin/status';
import type { Segment } from '@staulotse/core/schemas/segment';
import { searchSegments } from '@staulotse/core/segmentSearch';
import {
  compareByExpiry,
  getExpiryState,
  isStatusConfirmable,
  type ExpiryState,
} from '@staulotse/core/statusExpiry';
import type { StatusIndex } from '../traffic/statusIndex';

export interface StatusRowData {
  segment: Segment;
  status: AttributedStatus | undefined;
  expiryState: ExpiryState;
  /** True while commuters see the status. */
  isCurrent: boolean;
  isConfirmable: boolean;
}

export const STATUS_FILTERS = {
  all: () => true,
  expiring: ({ expiryState }) => expiryState === 'expiring',
  delayed: ({ isCurrent, status }) => isCurrent && Boolean(status?.delayMin || status?.delayType),
  missing: ({ isCurrent }) => !isCurrent,
} satisfies Record<string, (row: StatusRowData) => boolean>;
export type StatusFilterName = keyof typeof STATUS_FILTERS;

/** Returns a row for each active segment that matches `query`, the next to expire first. */
export function buildStatusRows(
  segments: readonly Segment[],
  statusIndex: StatusIndex,
  query: string,
  now: Date,
): StatusRowData[] {
  return searchSegments(segments, query)
    .filter((segment) => segment.active)
    .map((segment) => {
      const status = statusIndex.get(segment.id);
      const expiryState = getExpiryState(status, now);
      return {
        segment,
        status,
        expiryState,
        isCurrent: expiryState === 'fresh' || expiryState === 'expiring',
        isConfirmable: status !== undefined && isStatusConfirmable(status, now),
      };
    })
    .sort((left, right) => compareByExpiry(left.status, right.status, now));
}
