import { clamp } from 'date-fns/clamp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';
import type { JamReport, ReportInput } from './schemas/report';

export const REPORT_INTERVAL_MS = 3 * MINUTE_MS;
export const REPORT_DETAILS_WINDOW_MS = 2 * MINUTE_MS;
export const MAX_REPORTS_PER_HOUR = 20;
export const MAX_VOICE_DURATION_S = 60;
export const MAX_VOICE_BYTES = 1024 * 1024;
const VOICE_UPLOAD_RESERVE_MS = 20 * SECOND_MS;

export type ReportTimes = Pick<JamReport, 'createdAt' | 'receivedAt'>;

/**
 * Converts `createdAt` from the phone's clock to the server's, never later than `now`. The time
 * between `createdAt` and `sentAt` is correct even if the phone's clock is not.
 */
export function convertCreatedAt(
  { createdAt, sentAt }: Pick<ReportInput, 'createdAt' | 'sentAt'>,
  now: Date,
): Date {
  const clockOffsetMs = sentAt === undefined ? 0 : now.getTime() - Date.parse(sentAt);
  return clamp(Date.parse(createdAt) + clockOffsetMs, { start: 0, end: now });
}

/**
 * Returns how long the user must wait before a report with `createdAt` is accepted, or null if
 * it is accepted now. `otherReports` are the same user's stored reports.
 */
export function calculateReportRetryDelayMs(
  createdAt: Date,
  otherReports: readonly ReportTimes[],
  now: Date,
): number | null {
  const conflictTimesMs = otherReports
    .map((report) => Date.parse(report.createdAt))
    .filter((timeMs) => Math.abs(createdAt.getTime() - timeMs) < REPORT_INTERVAL_MS);
  if (conflictTimesMs.length > 0) {
    return Math.max(0, Math.max(...conflictTimesMs) + REPORT_INTERVAL_MS - now.getTime());
  }
  const lastHourTimesMs = otherReports
    .map((report) => Date.parse(report.receivedAt))
    .filter((timeMs) => now.getTime() - timeMs < HOUR_MS);
  if (lastHourTimesMs.length >= MAX_REPORTS_PER_HOUR) {
    return Math.min(...lastHourTimesMs) + HOUR_MS - now.getTime();
  }
  return null;
}

export function isDetailsWindowOpen(
  report: Pick<JamReport, 'state' | 'receivedAt'>,
  now: Date,
): boolean {
  const ageMs = now.getTime() - Date.parse(report.receivedAt);
  return report.state === 'received' && ageMs < REPORT_DETAILS_WINDOW_MS;
}

/** Returns the longest recording, in whole seconds, that leaves time to upload inside the window. */
export function calculateMaxRecordingMs(remainingWindowMs: number): number {
  const availableS = Math.floor((remainingWindowMs - VOICE_UPLOAD_RESERVE_MS) / SECOND_MS);
  return Math.max(0, Math.min(availableS, MAX_VOICE_DURATION_S)) * SECOND_MS;
}
