import { OUTDATED_REPORT_AGE_MS } from '@staulotse/core/reportGroups';
import { REPORT_DETAILS_WINDOW_MS } from '@staulotse/core/reportLimits';
import type {
  FinalReportState,
  GroupStateInput,
  PublicationInput,
  ReportUpdateResult,
} from '@staulotse/core/schemas/admin/report';
import type { JamReport } from '@staulotse/core/schemas/report';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { AuditedTransaction } from '../db/auditEntries';
import { updateReportState, updateUnreviewedReports, type ReportFilter } from '../db/reportInbox';
import { ApiError } from '../errors';
import { setStatus } from './statusChanges';

async function finalizeReports(
  filter: ReportFilter,
  state: FinalReportState,
  { runInTransaction, recordAuditEntry }: AuditedTransaction,
): Promise<ReportUpdateResult> {
  const updatedCount = await updateUnreviewedReports(filter, state, runInTransaction);
  if (updatedCount > 0) await recordAuditEntry(`report.${state}`, { count: updatedCount });
  return { updatedCount };
}

/** Sets the state of one report, whatever its current state and age. */
export async function setReportState(
  reportId: string,
  state: FinalReportState,
  { runInTransaction, recordAuditEntry }: AuditedTransaction,
): Promise<JamReport> {
  const report = await updateReportState(reportId, state, runInTransaction);
  if (!report) throw new ApiError('not_found', `No report has the id "${reportId}"`);
  await recordAuditEntry(`report.${state}`, { count: 1 });
  return report;
}

/** A review skips reports whose details window is open, because it would close that window. */
export function setGroupState(
  { reportIds, state }: GroupStateInput,
  transaction: AuditedTransaction,
): Promise<ReportUpdateResult> {
  const receivedUntil =
    state === 'reviewed' ? subMilliseconds(transaction.now, REPORT_DETAILS_WINDOW_MS) : undefined;
  return finalizeReports({ reportIds, receivedUntil }, state, transaction);
}

/** Sets a segment's status and reviews the reports that led to it. */
export async function publishReportedDelay(
  { segmentId, reportIds, ...statusInput }: PublicationInput,
  transaction: AuditedTransaction,
): Promise<ReportUpdateResult> {
  await setStatus(segmentId, statusInput, transaction);
  return setGroupState({ reportIds, state: 'reviewed' }, transaction);
}

export function reviewOutdatedReports(
  transaction: AuditedTransaction,
): Promise<ReportUpdateResult> {
  const receivedUntil = subMilliseconds(transaction.now, OUTDATED_REPORT_AGE_MS);
  return finalizeReports({ receivedUntil }, 'reviewed', transaction);
}
