import { splitIntoBatches } from '@staulotse/core/collections';
import type {
  FinalReportState,
  GroupStateInput,
  PublicationInput,
  ReportUpdateResult,
} from '@staulotse/core/schemas/admin/report';
import {
  MAX_BULK_TARGET_COUNT,
  type BulkStatusInput,
  type BulkStatusResult,
  type StatusInput,
} from '@staulotse/core/schemas/admin/status';
import { mutate } from 'swr';
import type { ImportResult } from '../segments/importSegments';
import { requestApi } from './requestApi';

export type CollectionPath = '/hazards' | '/speedchecks' | '/notices' | '/segments';

export const SEGMENT_FILE_PATH = '/segments.geojson';
const TRAFFIC_PATHS = ['/statuses', '/reports', '/workload'];

/** Settles after the queries of `paths` have reloaded. A conflict needs the reload too. */
function reloadAfter<Result>(change: Promise<Result>, paths: readonly string[]): Promise<Result> {
  return change.finally(() => mutate((key) => paths.some((path) => String(key).startsWith(path))));
}

function buildRecordPath(collectionPath: string, id: string): string {
  return `${collectionPath}/${encodeURIComponent(id)}`;
}

export function saveStatus(segmentId: string, input: StatusInput): Promise<void> {
  const path = buildRecordPath('/statuses', segmentId);
  return reloadAfter(requestApi('PUT', path, input), TRAFFIC_PATHS);
}

async function sendStatusBatches({ action, targets }: BulkStatusInput): Promise<BulkStatusResult> {
  const total: BulkStatusResult = {
    updatedCount: 0,
    conflictSegmentIds: [],
    skippedSegmentIds: [],
  };
  for (const batchTargets of splitIntoBatches(targets, MAX_BULK_TARGET_COUNT)) {
    const batch = { action, targets: batchTargets };
    const result = await requestApi<BulkStatusResult>('PATCH', '/statuses', batch);
    total.updatedCount += result.updatedCount;
    total.conflictSegmentIds.push(...result.conflictSegmentIds);
    total.skippedSegmentIds.push(...result.skippedSegmentIds);
  }
  return total;
}

export function saveStatusesInBulk(input: BulkStatusInput): Promise<BulkStatusResult> {
  return reloadAfter(sendStatusBatches(input), TRAFFIC_PATHS);
}

export function publishDelay(input: PublicationInput): Promise<ReportUpdateResult> {
  return reloadAfter(requestApi('POST', '/reports/publish', input), TRAFFIC_PATHS);
}

export function saveReportState(reportId: string, state: FinalReportState): Promise<void> {
  return reloadAfter(requestApi('PATCH', `/reports/${reportId}`, { state }), TRAFFIC_PATHS);
}

export function saveGroupState(input: GroupStateInput): Promise<ReportUpdateResult> {
  return reloadAfter(requestApi('PATCH', '/reports', input), TRAFFIC_PATHS);
}

export function reviewOutdatedReports(): Promise<ReportUpdateResult> {
  return reloadAfter(requestApi('POST', '/reports/review-outdated'), TRAFFIC_PATHS);
}

export function createRecord(path: CollectionPath, input: object): Promise<void> {
  return reloadAfter(requestApi('POST', path, input), [path]);
}

export function updateRecord(
  path: CollectionPath | '/webcams',
  id: string,
  patch: object,
): Promise<void> {
  return reloadAfter(requestApi('PATCH', buildRecordPath(path, id), patch), [path]);
}

export function deleteRecord(path: CollectionPath, id: string): Promise<void> {
  return reloadAfter(requestApi('DELETE', buildRecordPath(path, id)), [path]);
}

export function uploadSegmentFile(file: File): Promise<ImportResult> {
  return reloadAfter(requestApi('POST', SEGMENT_FILE_PATH, file), ['/segments']);
}
