import { MINUTE_MS } from '@staulotse/core/duration';
import {
  calculateReportRetryDelayMs,
  convertCreatedAt,
  MAX_REPORTS_PER_HOUR,
  REPORT_INTERVAL_MS,
} from '@staulotse/core/reportLimits';
import type { JamReport, ReportInput } from '@staulotse/core/schemas/report';
import { runTransaction } from '../db/client';
import { insertReport, listLimitingReports, lockUserReport } from '../db/jamReports';
import { lockUser } from '../db/users';
import { ApiError, RateLimitError } from '../errors';

const LIMIT_MESSAGE =
  `A user may send one report per ${REPORT_INTERVAL_MS / MINUTE_MS} minutes ` +
  `and ${MAX_REPORTS_PER_HOUR} per hour`;

/** Stores a report once. A repeated id returns the stored report, whatever the limits say. */
export function receiveReport(
  userId: string,
  input: ReportInput,
  now: Date,
): Promise<{ report: JamReport; isNew: boolean }> {
  return runTransaction(async (runInTransaction) => {
    await lockUser(userId, runInTransaction);
    const storedReport = await lockUserReport(userId, input.id, runInTransaction);
    if (storedReport) return { report: storedReport, isNew: false };

    const createdAt = convertCreatedAt(input, now);
    const otherReports = await listLimitingReports({ userId, createdAt, now }, runInTransaction);
    const retryDelayMs = calculateReportRetryDelayMs(createdAt, otherReports, now);
    if (retryDelayMs !== null) throw new RateLimitError(LIMIT_MESSAGE, retryDelayMs);

    const report = await insertReport(
      { ...input, userId, createdAt: createdAt.toISOString(), receivedAt: now.toISOString() },
      runInTransaction,
    );
    if (!report) throw new ApiError('conflict', `id ${input.id} is already in use`);
    return { report, isNew: true };
  });
}
