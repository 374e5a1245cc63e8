import { HOUR_MS } from '@staulotse/core/duration';
import { REPORT_INTERVAL_MS, type ReportTimes } from '@staulotse/core/reportLimits';
import type { JamReport, ReportInput } from '@staulotse/core/schemas/report';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import sql from 'sql-template-tag';
import { runQuery, type QueryFunction } from './client';

const MAX_RECENT_REPORT_COUNT = 20;

export const REPORT_COLUMNS = sql`
  id, user_id AS "userId", created_at AS "createdAt", received_at AS "receivedAt", lat, lng,
  accuracy_m AS "accuracyM", heading_deg AS "headingDeg", category, voice_key AS "voiceKey",
  voice_duration_s AS "voiceDurationS", state`;

/** Returns the user's report, if it exists, and locks it until the transaction ends. */
export async function lockUserReport(
  userId: string,
  reportId: string,
  runInTransaction: QueryFunction,
): Promise<JamReport | undefined> {
  const [report] = await runInTransaction<JamReport>(sql`
    SELECT ${REPORT_COLUMNS} FROM jam_reports WHERE id = ${reportId} AND user_id = ${userId}
    FOR NO KEY UPDATE`);
  return report;
}

/** Lists the user's latest reports, newest first. */
export function listRecentReports(userId: string): Promise<JamReport[]> {
  return runQuery(sql`
    SELECT ${REPORT_COLUMNS} FROM jam_reports WHERE user_id = ${userId}
    ORDER BY created_at DESC LIMIT ${MAX_RECENT_REPORT_COUNT}`);
}

/** Lists the user's reports that count toward a limit for a new report with `createdAt`. */
export function listLimitingReports(
  { userId, createdAt, now }: { userId: string; createdAt: Date; now: Date },
  runInTransaction: QueryFunction,
): Promise<ReportTimes[]> {
  return runInTransaction(sql`
    SELECT created_at AS "createdAt", received_at AS "receivedAt" FROM jam_reports
    WHERE user_id = ${userId} AND (
      received_at > ${subMilliseconds(now, HOUR_MS)} OR
      created_at BETWEEN ${subMilliseconds(createdAt, REPORT_INTERVAL_MS)}
        AND ${addMilliseconds(createdAt, REPORT_INTERVAL_MS)})`);
}

/** Returns undefined if a report with the same id exists. */
export async function insertReport(
  report: ReportInput & { userId: string; receivedAt: string },
  runInTransaction: QueryFunction,
): Promise<JamReport | undefined> {
  const [insertedReport] = await runInTransaction<JamReport>(sql`
    INSERT INTO jam_reports (id, user_id, created_at, received_at, lat, lng, accuracy_m, heading_deg)
    VALUES (${report.id}, ${report.userId}, ${report.createdAt}, ${report.receivedAt},
      ${report.lat}, ${report.lng}, ${report.accuracyM}, ${report.headingDeg})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${REPORT_COLUMNS}`);
  return insertedReport;
}

export async function updateReportDetails(
  { id, category, voiceKey, voiceDurationS }: JamReport,
  runInTransaction: QueryFunction,
): Promise<void> {
  await runInTransaction(sql`
    UPDATE jam_reports
    SET category = ${category}, voice_key = ${voiceKey}, voice_duration_s = ${voiceDurationS}
    WHERE id = ${id}`);
}

export async function deleteReportsReceivedBefore(cutoff: Date): Promise<void> {
  await runQuery(sql`DELETE FROM jam_reports WHERE received_at < ${cutoff}`);
}
