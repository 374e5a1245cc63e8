import { SECOND_MS } from '@staulotse/core/duration';
import { REPORT_DETAILS_WINDOW_MS, REPORT_INTERVAL_MS } from '@staulotse/core/reportLimits';
import { jamReportSchema, type JamReport } from '@staulotse/core/schemas/report';
import { HttpStatusCode, type AxiosResponse } from 'axios';
import type { Session } from '../api/session';
import { getApiErrorResponse } from './apiErrorResponse';
import type { Countdown } from './countdown';
import type { LocalReport } from './localReport';

const REPORTS_URL = '/reports';

interface PostResult {
  changes: Partial<LocalReport>;
  /** Set after a 429 response. */
  retryAfter?: Countdown;
}

function handleAcknowledgement(report: LocalReport, storedReport: JamReport): PostResult {
  // The two clocks can differ by minutes, but the time from the tap to the receipt is the same on
  // both. That also holds when a retry is acknowledged long after the receipt.
  const deliveryTimeMs = Date.parse(storedReport.receivedAt) - Date.parse(storedReport.createdAt);
  const startedAtMs = Math.min(Date.parse(report.createdAt) + deliveryTimeMs, Date.now());
  const detailsWindow = { startedAtMs, durationMs: REPORT_DETAILS_WINDOW_MS };
  return { changes: { state: storedReport.state, detailsWindow } };
}

/**
 * The 3-minute limit compares `createdAt`, so it would refuse the unchanged report for ever.
 * `createdAt` advances by at most one interval per response, so that an old jam does not look
 * current. A longer `Retry-After` comes from the hourly limit, which ignores `createdAt`.
 */
function handleRateLimit(report: LocalReport, response: AxiosResponse): PostResult {
  const durationMs = (Number(response.headers['retry-after']) || 1) * SECOND_MS;
  const retryAfter = { startedAtMs: Date.now(), durationMs };
  const maxShiftMs = durationMs <= REPORT_INTERVAL_MS ? REPORT_INTERVAL_MS : 0;
  const createdAtMs = Math.min(
    Date.parse(report.createdAt) + maxShiftMs,
    retryAfter.startedAtMs + durationMs,
  );
  return {
    changes: { state: 'queued', createdAt: new Date(createdAtMs).toISOString() },
    retryAfter,
  };
}

/** Posts `report` once. It rejects if the outcome is unknown; the caller must then retry. */
export async function postReport(
  session: Session,
  report: LocalReport,
  signal: AbortSignal,
): Promise<PostResult> {
  const { id, createdAt, location } = report;
  const { lat = null, lng = null, accuracyM = null, headingDeg = null } = location ?? {};
  const data = { id, createdAt, sentAt: new Date().toISOString(), lat, lng, accuracyM, headingDeg };
  try {
    const request = { method: 'POST', url: REPORTS_URL, data, signal };
    return handleAcknowledgement(report, await session.sendRequest(request, jamReportSchema));
  } catch (error) {
    const response = getApiErrorResponse(error, REPORTS_URL);
    switch (response?.status) {
      case HttpStatusCode.TooManyRequests:
        return handleRateLimit(report, response);
      case HttpStatusCode.Conflict:
        // An attempt whose response was lost stored the report before the phone became a new user.
        return { changes: { state: 'received' } };
      case HttpStatusCode.BadRequest:
      case HttpStatusCode.PayloadTooLarge:
      case HttpStatusCode.UnsupportedMediaType:
        return { changes: { state: 'failed' } };
      default:
        throw error;
    }
  }
}
