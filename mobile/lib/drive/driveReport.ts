import { SECOND_MS } from '@staulotse/core/duration';
import { onlineManager } from '@tanstack/react-query';
import {
  convertFixToLocation,
  isPendingReport,
  type ReportQueueState,
} from '../reports/localReport';
import type { ReportQueue } from '../reports/reportQueue';
import type { Runtime } from '../runtime';
import type { DriveSession } from './driveSession';

const DELIVERY_TIMEOUT_MS = 4 * SECOND_MS;

type ReportOutcome = 'queued' | 'received' | 'failed';

export function getLatestReportOutcome({ reports }: ReportQueueState): ReportOutcome {
  const report = reports.at(-1);
  if (!report || report.state === 'failed') return 'failed';
  return isPendingReport(report) ? 'queued' : 'received';
}

/** Resolves once the latest report has left the queue, or after `DELIVERY_TIMEOUT_MS`. */
function waitForDelivery({ store }: ReportQueue): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, DELIVERY_TIMEOUT_MS);
    const unsubscribe = store.subscribe((state) => {
      if (getLatestReportOutcome(state) !== 'queued') stopWaiting();
    });

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Reports a jam at the drive's position and speaks the outcome. */
export async function reportJamWhileDriving(
  { reportQueue, i18n }: Runtime,
  driveSession: DriveSession,
): Promise<void> {
  const { fix, headingDeg } = driveSession.reading.getState();
  const location = convertFixToLocation(fix);
  await reportQueue.enqueueReport(location && { ...location, headingDeg });
  if (onlineManager.isOnline()) await waitForDelivery(reportQueue);
  const outcome = getLatestReportOutcome(reportQueue.store.getState());
  await driveSession.speakMessage(i18n.t(`drive.speech.reportOutcomes.${outcome}`));
}
