import { isStatusStale, STATUS_MAX_AGE_MS } from './delay';
import { HOUR_MS, MINUTE_MS } from './duration';
import type { SegmentStatus } from './schemas/status';

export const STATUS_EXPIRING_AGE_MS = STATUS_MAX_AGE_MS - 5 * MINUTE_MS;
const MAX_CONFIRMABLE_AGE_MS = HOUR_MS;

const EXPIRY_STATE_ORDER = ['expiring', 'fresh', 'expired', 'unset'] as const;
export type ExpiryState = (typeof EXPIRY_STATE_ORDER)[number];

export function calculateStatusAgeMs(status: SegmentStatus, now: Date): number {
  return now.getTime() - Date.parse(status.updatedAt);
}

export function getExpiryState(status: SegmentStatus | undefined, now: Date): ExpiryState {
  if (!status) return 'unset';
  if (isStatusStale(status, now)) return 'expired';
  return calculateStatusAgeMs(status, now) >= STATUS_EXPIRING_AGE_MS ? 'expiring' : 'fresh';
}

/** The age limit keeps a bulk confirmation from publishing yesterday's accident again. */
export function isStatusConfirmable(status: SegmentStatus, now: Date): boolean {
  return calculateStatusAgeMs(status, now) <= MAX_CONFIRMABLE_AGE_MS;
}

/** Orders current statuses by time to expiry, then expired ones newest first, then unset ones. */
export function compareByExpiry(
  left: SegmentStatus | undefined,
  right: SegmentStatus | undefined,
  now: Date,
): number {
  const leftState = getExpiryState(left, now);
  const rightState = getExpiryState(right, now);
  if (!left || !right || leftState !== rightState) {
    return EXPIRY_STATE_ORDER.indexOf(leftState) - EXPIRY_STATE_ORDER.indexOf(rightState);
  }
  const differenceMs = Date.parse(left.updatedAt) - Date.parse(right.updatedAt);
  return leftState === 'expired' ? -differenceMs : differenceMs;
}
