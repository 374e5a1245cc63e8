import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';

export const POLLING_INTERVALS_MS = {
  statuses: MINUTE_MS,
  speedchecks: MINUTE_MS,
  hazards: 5 * MINUTE_MS,
  notices: 5 * MINUTE_MS,
  webcams: 5 * MINUTE_MS,
  segments: 5 * MINUTE_MS,
  holidays: DAY_MS,
  typicalDelay: HOUR_MS,
  webcamFrame: 5 * SECOND_MS,
  /** Every mounted card of the grid polls. */
  webcamGridFrame: 30 * SECOND_MS,
  recentReports: 30 * SECOND_MS,
  reportLocation: 10 * SECOND_MS,
  /** Android's quick settings switch location services while the app stays in the foreground. */
  locationAvailability: 3 * SECOND_MS,
  /** How often time-dependent values, such as staleness, are recalculated. */
  clock: 10 * SECOND_MS,
} as const;
