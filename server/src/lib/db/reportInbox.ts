import {
  MAX_LISTED_REPORT_COUNT,
  type FinalReportState,
  type StoredReportState,
} from '@staulotse/core/schemas/admin/report';
import type { JamReport } from '@staulotse/core/schemas/report';
import sql, { empty } from 'sql-template-tag';
import { runQuery, type QueryFunction } from './client';
import { REPORT_COLUMNS } from './jamReports';

export interface UnreviewedReportCounts {
  unreviewedReportCount: number;
  outdatedReportCount: number;
}

/** An omitted property matches every report. */
export interface ReportFilter {
  reportIds?: readonly string[];
  receivedUntil?: Date;
}

export function listNewestReports(state?: StoredReportState): Promise<JamReport[]> {
  return runQuery(sql`
    SELECT ${REPORT_COLUMNS} FROM jam_reports ${state ? sql`WHERE state = ${state}` : empty}
    ORDER BY received_at DESC, id LIMIT ${MAX_LISTED_REPORT_COUNT}`);
}

/** A report counts as outdated if it was received no later than `outdatedUntil`. */
export async function countUnreviewedReports(outdatedUntil: Date): Promise<UnreviewedReportCounts> {
  const [counts] = await runQuery<UnreviewedReportCounts>(sql`
    SELECT count(*) AS "unreviewedReportCount",
      count(*) FILTER (WHERE received_at <= ${outdatedUntil}) AS "outdatedReportCount"
    FROM jam_reports WHERE state = 'received'`);
  return counts;
}

/** Returns undefined if no report has `reportId`. */
export async function updateReportState(
  reportId: string,
  state: FinalReportState,
  runInTransaction: QueryFunction,
): Promise<JamReport | undefined> {
  const [report] = await runInTransaction<JamReport>(
    sql`UPDATE jam_reports SET state = ${state} WHERE id = ${reportId} RETURNING ${REPORT_COLUMNS}`,
  );
  return report;
}

/** Moves the matching reports from `received` to `state` and returns their number. */
export async function updateUnreviewedReports(
  { reportIds, receivedUntil }: ReportFilter,
  state: FinalReportState,
  runInTransaction: QueryFunction,
): Promise<number> {
  const [{ count }] = await runInTransaction<{ count: number }>(sql`
    WITH updated_reports AS (
      UPDATE jam_reports SET state = ${state} WHERE state = 'received'
        ${reportIds ? sql`AND id = ANY(${reportIds})` : empty}
        ${receivedUntil ? sql`AND received_at <= ${receivedUntil}` : empty}
      RETURNING id)
    SELECT count(*) FROM updated_reports`);
  return count;
}
