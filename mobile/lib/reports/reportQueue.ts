import { REPORT_INTERVAL_MS } from '@staulotse/core/reportLimits';
import {
  jamReportSchema,
  type JamReport,
  type ReportLocation,
} from '@staulotse/core/schemas/report';
import { onlineManager } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Session } from '../api/session';
import { combineSubscriptions } from '../lifecycle';
import { createRetryingTask, RetryAfterError } from '../retryingTask';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/common';
import { loadPersistedStore, type PersistedStore } from '../stores/persistedStore';
import type { PhoneStorage } from '../stores/phoneStorage';
import { showToast } from '../toast';
import { getRemainingMs, type Countdown } from './countdown';
import {
  convertFixToLocation,
  createLocalReport,
  isPendingReport,
  reportQueueSchema,
  trimReportHistory,
  type LocalReport,
  type ReportDetails,
  type ReportQueueState,
} from './localReport';
import { postReport } from './postReport';
import { sendDetails, type DetailsOutcome } from './sendDetails';

const LOCATION_TIMEOUT_MS = 1000;

export interface ReportQueue {
  store: PersistedStore<ReportQueueState>;
  /**
   * Resolves once the report is stored on the phone. Without `knownLocation` it asks for a fix
   * before sending. It does nothing during the cooldown.
   */
  enqueueReport(knownLocation?: ReportLocation | null): Promise<void>;
  saveDetailsDraft(reportId: string, detailsDraft: ReportDetails): Promise<void>;
  addDetails(report: LocalReport, details: ReportDetails): Promise<DetailsOutcome>;
  closeDetailsWindow(reportId: string): Promise<void>;
  /** Deletes the voice files, unless the latest report can still receive details. */
  deleteExpiredRecordings(): void;
  /** Copies the states that the traffic desk has set, and returns the server's reports. */
  refreshReportStates(): Promise<JamReport[]>;
  /** The returned function stops every timer and request, and any further write to storage. */
  start(): Unsubscribe;
}

function createCooldown({ createdAt }: LocalReport): Countdown {
  return { startedAtMs: Date.parse(createdAt), durationMs: REPORT_INTERVAL_MS };
}

export async function loadReportQueue(dependencies: {
  services: Services;
  session: Session;
  storage: PhoneStorage;
  i18n: I18n;
}): Promise<ReportQueue> {
  const { services, session, storage, i18n } = dependencies;
  const { voiceRecorder } = services;
  const store = await loadPersistedStore('reports', reportQueueSchema, storage);
  const task = createRetryingTask(drainQueue);
  let abortController = new AbortController();
  let pendingLocation = Promise.resolve();
  let isQueuedToastDue = false;

  async function updateState(changes: Partial<ReportQueueState>): Promise<void> {
    if (!abortController.signal.aborted) await store.setState(changes);
  }

  function updateReport(id: string, changes: Partial<LocalReport>): Promise<void> {
    const { reports } = store.getState();
    return updateState({
      reports: reports.map((report) => (report.id === id ? { ...report, ...changes } : report)),
    });
  }

  async function extendCooldown(cooldown: Countdown): Promise<void> {
    const nowMs = Date.now();
    if (getRemainingMs(cooldown, nowMs) > getRemainingMs(store.getState().cooldown, nowMs)) {
      await updateState({ cooldown });
    }
  }

  /** Shows the toast at most once per tap, however many attempts fail. */
  function showQueuedToast(): void {
    if (isQueuedToastDue && !abortController.signal.aborted) {
      showToast(i18n.t('report.willSendWhenOnline'));
    }
    isQueuedToastDue = false;
  }

  async function attachLocation(id: string): Promise<void> {
    const fix = await services.locationService.getCurrentFix(LOCATION_TIMEOUT_MS);
    await updateReport(id, { location: convertFixToLocation(fix) });
  }

  async function deliverReport(report: LocalReport): Promise<void> {
    await updateReport(report.id, { state: 'sent' });
    try {
      const { changes, retryAfter } = await postReport(session, report, abortController.signal);
      await updateReport(report.id, changes);
      if (retryAfter) await updateState({ retryAfter });
      // After a 429 response, `createdAt` is later than the tap that started the cooldown.
      await extendCooldown(retryAfter ?? createCooldown(report));
      if (changes.state === 'failed') showToast(i18n.t('report.refused'), 'error');
    } catch (error) {
      await updateReport(report.id, { state: 'queued' });
      showQueuedToast();
      throw error;
    }
  }

  async function findNextReport(): Promise<LocalReport | undefined> {
    await pendingLocation;
    return store.getState().reports.find(isPendingReport);
  }

  async function drainQueue(): Promise<void> {
    let report = await findNextReport();
    while (report && !abortController.signal.aborted) {
      const retryDelayMs = getRemainingMs(store.getState().retryAfter, Date.now());
      if (retryDelayMs > 0) throw new RetryAfterError(retryDelayMs);
      await deliverReport(report);
      report = await findNextReport();
    }
  }

  async function enqueueReport(knownLocation: ReportLocation | null = null): Promise<void> {
    const now = new Date();
    const { reports, cooldown } = store.getState();
    // No `await` precedes the update, so the second call of a double tap sees the cooldown.
    if (getRemainingMs(cooldown, now.getTime()) > 0) return;
    const report = createLocalReport(services.createUuid(), now, knownLocation);
    const pendingWrite = updateState({
      reports: trimReportHistory([...reports, report]),
      cooldown: createCooldown(report),
    });
    if (!knownLocation) pendingLocation = pendingWrite.then(() => attachLocation(report.id));
    await pendingWrite;
    isQueuedToastDue = true;
    if (!onlineManager.isOnline()) showQueuedToast();
    task.requestRun();
  }

  function deleteExpiredRecordings(): void {
    const detailsWindow = store.getState().reports.at(-1)?.detailsWindow ?? null;
    if (getRemainingMs(detailsWindow, Date.now()) === 0) voiceRecorder.deleteRecordings();
  }

  return {
    store,
    enqueueReport,
    deleteExpiredRecordings,
    saveDetailsDraft: (reportId, detailsDraft) => updateReport(reportId, { detailsDraft }),
    async addDetails(report, details) {
      const request = { session, voiceRecorder, report, signal: abortController.signal };
      const { outcome, changes } = await sendDetails(request, details);
      await updateReport(report.id, changes);
      return outcome;
    },
    closeDetailsWindow: (reportId) => updateReport(reportId, { detailsWindow: null }),
    async refreshReportStates() {
      const request = { url: '/reports', signal: abortController.signal };
      const storedReports = await session.sendRequest(request, jamReportSchema.array());
      for (const report of store.getState().reports) {
        const state = storedReports.find(({ id }) => id === report.id)?.state ?? report.state;
        // A pending report needs its acknowledgement, which opens the details window.
        if (state !== report.state && !isPendingReport(report)) {
          await updateReport(report.id, { state });
        }
      }
      return storedReports;
    },
    start() {
      abortController = new AbortController();
      deleteExpiredRecordings();
      return combineSubscriptions(task.start(), () => abortController.abort());
    },
  };
}
