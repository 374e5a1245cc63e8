import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import type { AuditEntry } from '@staulotse/core/schemas/admin/audit';
import type { StoredReportState } from '@staulotse/core/schemas/admin/report';
import type { AttributedStatus } from '@staulotse/core/schemas/admin/status';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import type { TrafficNotice } from '@staulotse/core/schemas/notice';
import type { JamReport } from '@staulotse/core/schemas/report';
import type { Segment } from '@staulotse/core/schemas/segment';
import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import useSWR, { type SWRConfiguration, type SWRResponse } from 'swr';
import type { SystemState } from '../admin/systemState';
import type { Workload } from '../admin/workload';
import type { EditorWebcam } from '../db/webcams';
import { requestApi } from './requestApi';

const LIVE_POLLING = { refreshInterval: 2 * SECOND_MS };
const REGULAR_POLLING = { refreshInterval: 15 * SECOND_MS };
const SLOW_POLLING = { refreshInterval: MINUTE_MS };
const RETRY_DELAY_MS = 3 * SECOND_MS;

export const QUERY_DEFAULTS: SWRConfiguration = {
  fetcher: (path: string) => requestApi('GET', path),
  dedupingInterval: SECOND_MS,
  // SWR stops polling after an error, and its own retry delay grows to several minutes.
  onErrorRetry: (_error, _key, _config, revalidate, options) => {
    setTimeout(() => revalidate(options), RETRY_DELAY_MS);
  },
};

/** Also polls in a background tab, whose title shows the number of unreviewed reports. */
export function useWorkload(): SWRResponse<Workload> {
  return useSWR('/workload', {
    ...LIVE_POLLING,
    refreshWhenHidden: true,
    refreshWhenOffline: true,
  });
}

export function useReports(state: StoredReportState): SWRResponse<JamReport[]> {
  return useSWR(`/reports?state=${state}`, LIVE_POLLING);
}

export function useStatuses(): SWRResponse<AttributedStatus[]> {
  return useSWR('/statuses', LIVE_POLLING);
}

export function useSegments(): SWRResponse<Segment[]> {
  return useSWR('/segments', SLOW_POLLING);
}

export function useHazardSpots(): SWRResponse<HazardSpot[]> {
  return useSWR('/hazards', REGULAR_POLLING);
}

export function useSpeedChecks(): SWRResponse<SpeedCheck[]> {
  return useSWR('/speedchecks', REGULAR_POLLING);
}

export function useNotices(): SWRResponse<TrafficNotice[]> {
  return useSWR('/notices', REGULAR_POLLING);
}

export function useWebcams(): SWRResponse<EditorWebcam[]> {
  return useSWR('/webcams', REGULAR_POLLING);
}

export function useSystemState(): SWRResponse<SystemState> {
  return useSWR('/system', REGULAR_POLLING);
}

/** Without `beforeId`, returns the newest page. */
export function useAuditEntries(beforeId: number | undefined): SWRResponse<AuditEntry[]> {
  const path = beforeId === undefined ? '/audit' : `/audit?beforeId=${beforeId}`;
  return useSWR(path, { ...REGULAR_POLLING, keepPreviousData: true });
}
