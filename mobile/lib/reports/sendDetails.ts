import { SECOND_MS } from '@staulotse/core/duration';
import {
  jamReportSchema,
  voiceUploadSchema,
  type VoiceUpload,
} from '@staulotse/core/schemas/report';
import { HttpStatusCode } from 'axios';
import type { Session } from '../api/session';
import type { VoiceRecorder, VoiceRecording } from '../services/voiceRecorder';
import { getApiErrorResponse } from './apiErrorResponse';
import { getRemainingMs } from './countdown';
import type { LocalReport, ReportDetails } from './localReport';

const MAX_UPLOAD_ATTEMPT_COUNT = 3;
const MAX_UPLOAD_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_RETRY_DELAY_MS = SECOND_MS;
const MIN_RETRY_WINDOW_MS = 5 * SECOND_MS;

export type DetailsOutcome = 'added' | 'voiceFailed' | 'failed' | 'closed';

interface DetailsRequest {
  session: Session;
  voiceRecorder: VoiceRecorder;
  report: LocalReport;
  signal: AbortSignal;
}

interface DetailsResult {
  outcome: DetailsOutcome;
  changes: Partial<LocalReport>;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Resolves to undefined if every attempt fails. It leaves time in the window for the patch. */
async function uploadVoice(
  { session, voiceRecorder, report, signal }: DetailsRequest,
  recording: VoiceRecording,
): Promise<VoiceUpload | undefined> {
  const getWindowMs = (): number => getRemainingMs(report.detailsWindow, Date.now());
  const data = new FormData();
  data.append('voice', voiceRecorder.createFormPart(recording));
  for (let attemptCount = 1; ; attemptCount++) {
    // axios treats a timeout of 0 as none.
    const timeout = Math.min(Math.ceil(getWindowMs() / 2) || 1, MAX_UPLOAD_TIMEOUT_MS);
    const request = { method: 'POST', url: `/reports/${report.id}/voice`, data, timeout, signal };
    const upload = await session.sendRequest(request, voiceUploadSchema).catch(() => undefined);
    const canRetry = attemptCount < MAX_UPLOAD_ATTEMPT_COUNT && getWindowMs() > MIN_RETRY_WINDOW_MS;
    if (upload || !canRetry || signal.aborted) return upload;
    await waitForDelay(UPLOAD_RETRY_DELAY_MS, signal);
  }
}

/** Uploads the recording and then patches the report. A failed upload still sends the category. */
export async function sendDetails(
  detailsRequest: DetailsRequest,
  { category, recording }: ReportDetails,
): Promise<DetailsResult> {
  const { session, report, signal } = detailsRequest;
  const upload = recording && (await uploadVoice(detailsRequest, recording));
  const hasVoiceFailed = recording !== undefined && upload === undefined;
  if (hasVoiceFailed && !category) return { outcome: 'voiceFailed', changes: { hasVoiceFailed } };

  const url = `/reports/${report.id}`;
  const request = { method: 'PATCH', url, data: { category, voiceKey: upload?.voiceKey }, signal };
  try {
    const storedReport = await session.sendRequest(request, jamReportSchema);
    const { voiceDurationS } = storedReport;
    const changes = { category: storedReport.category, voiceDurationS, hasVoiceFailed };
    if (hasVoiceFailed) return { outcome: 'voiceFailed', changes };
    return { outcome: 'added', changes: { ...changes, detailsWindow: null } };
  } catch (error) {
    const status = getApiErrorResponse(error, url)?.status;
    // 404 means that the report belongs to the phone's previous user.
    return status === HttpStatusCode.Conflict || status === HttpStatusCode.NotFound
      ? { outcome: 'closed', changes: { hasVoiceFailed, detailsWindow: null } }
      : { outcome: 'failed', changes: { hasVoiceFailed } };
  }
}
