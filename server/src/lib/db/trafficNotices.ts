import type { TrafficNotice } from '@staulotse/core/schemas/notice';
import sql from 'sql-template-tag';
import { runQuery } from './client';
import { defineRecordTable } from './recordTable';

export const trafficNoticeTable = defineRecordTable<TrafficNotice>('traffic_notices', {
  id: 'id',
  headline: 'headline',
  text: 'text',
  validFrom: 'valid_from',
  validTo: 'valid_to',
  segmentIds: 'segment_ids',
});

export function listCurrentNotices(now: Date): Promise<TrafficNotice[]> {
  return runQuery(sql`
    SELECT ${trafficNoticeTable.selectList} FROM traffic_notices
    WHERE ${now} BETWEEN valid_from AND valid_to ORDER BY valid_from DESC, id`);
}

/** Includes the notices whose validity begins after `now`. */
export function listUnexpiredNotices(now: Date): Promise<TrafficNotice[]> {
  return runQuery(sql`
    SELECT ${trafficNoticeTable.selectList} FROM traffic_notices
    WHERE valid_to >= ${now} ORDER BY valid_from, id`);
}

export async function deleteNoticesExpiredBefore(cutoff: Date): Promise<void> {
  await runQuery(sql`DELETE FROM traffic_notices WHERE valid_to < ${cutoff}`);
}
