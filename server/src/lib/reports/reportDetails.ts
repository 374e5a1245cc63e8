import { MINUTE_MS } from '@staulotse/core/duration';
import { isDetailsWindowOpen, REPORT_DETAILS_WINDOW_MS } from '@staulotse/core/reportLimits';
import type { JamReport, ReportPatch, VoiceUpload } from '@staulotse/core/schemas/report';
import { runTransaction, type QueryFunction } from '../db/client';
import { lockUserReport, updateReportDetails } from '../db/jamReports';
import { findVoiceUpload, upsertVoiceMessage, type VoiceMessage } from '../db/voiceMessages';
import { ApiError } from '../errors';

interface DetailsRequest {
  userId: string;
  reportId: string;
  now: Date;
}

/** The lock keeps an editor from changing the state between this check and the commit. */
async function lockEditableReport(
  { userId, reportId, now }: DetailsRequest,
  runInTransaction: QueryFunction,
): Promise<JamReport> {
  const report = await lockUserReport(userId, reportId, runInTransaction);
  if (!report) throw new ApiError('not_found', `The user has no report with the id ${reportId}`);
  if (!isDetailsWindowOpen(report, now)) {
    throw new ApiError(
      'conflict',
      `Details require state received and a receivedAt within the last ` +
        `${REPORT_DETAILS_WINDOW_MS / MINUTE_MS} minutes, got ${report.state} and ${report.receivedAt}`,
    );
  }
  return report;
}

/** Stores the report's upload. If the earlier upload was attached, its replacement is too. */
export function storeVoiceMessage(
  request: DetailsRequest,
  voiceMessage: VoiceMessage,
): Promise<VoiceUpload> {
  return runTransaction(async (runInTransaction) => {
    const report = await lockEditableReport(request, runInTransaction);
    const upload = await upsertVoiceMessage(
      { ...voiceMessage, reportId: report.id, uploadedAt: request.now },
      runInTransaction,
    );
    if (report.voiceKey) await updateReportDetails({ ...report, ...upload }, runInTransaction);
    return upload;
  });
}

export function patchReport(request: DetailsRequest, patch: ReportPatch): Promise<JamReport> {
  return runTransaction(async (runInTransaction) => {
    const report = await lockEditableReport(request, runInTransaction);
    const upload = patch.voiceKey ? await findVoiceUpload(report.id, runInTransaction) : undefined;
    if (patch.voiceKey && upload?.voiceKey !== patch.voiceKey) {
      throw new ApiError(
        'invalid_input',
        `voiceKey must be the key of this report's upload, got ${JSON.stringify(patch.voiceKey)}`,
      );
    }
    const patchedReport = { ...report, ...upload, category: patch.category ?? report.category };
    await updateReportDetails(patchedReport, runInTransaction);
    return patchedReport;
  });
}
