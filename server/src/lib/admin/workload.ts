import { OUTDATED_REPORT_AGE_MS } from '@staulotse/core/reportGroups';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { countUnreviewedReports, type UnreviewedReportCounts } from '../db/reportInbox';
import { countExpiringStatuses } from '../db/segmentStatuses';

export interface Workload extends UnreviewedReportCounts {
  expiringStatusCount: number;
}

export async function getWorkload(now: Date): Promise<Workload> {
  const [reportCounts, expiringStatusCount] = await Promise.all([
    countUnreviewedReports(subMilliseconds(now, OUTDATED_REPORT_AGE_MS)),
    countExpiringStatuses(now),
  ]);
  return { ...reportCounts, expiringStatusCount };
}
