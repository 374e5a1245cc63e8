import {
  EXPIRED_RECORD_LISTING_DAYS,
  hazardSpotInputSchema,
  speedCheckInputSchema,
  trafficNoticeInputSchema,
  type HazardSpotInput,
  type SpeedCheckInput,
  type TrafficNoticeInput,
} from '@staulotse/core/schemas/admin/records';
import { subDays } from 'date-fns/subDays';
import { hazardSpotTable, listHazardSpots } from '../db/hazardSpots';
import { requireSegments } from '../db/segments';
import { listUnexpiredSpeedChecks, speedCheckTable } from '../db/speedChecks';
import { listUnexpiredNotices, trafficNoticeTable } from '../db/trafficNotices';
import { createRecordHandlers } from './recordHandlers';

export const hazardSpotHandlers = createRecordHandlers<HazardSpotInput>({
  name: 'hazard',
  inputSchema: hazardSpotInputSchema,
  table: hazardSpotTable,
  listRecords: listHazardSpots,
  getSubject: ({ description }) => description,
});

export const speedCheckHandlers = createRecordHandlers<SpeedCheckInput>({
  name: 'speedCheck',
  inputSchema: speedCheckInputSchema,
  table: speedCheckTable,
  listRecords: (now) => listUnexpiredSpeedChecks(subDays(now, EXPIRED_RECORD_LISTING_DAYS)),
  getSubject: ({ roadName }) => roadName,
});

export const trafficNoticeHandlers = createRecordHandlers<TrafficNoticeInput>({
  name: 'notice',
  inputSchema: trafficNoticeInputSchema,
  table: trafficNoticeTable,
  listRecords: (now) => listUnexpiredNotices(subDays(now, EXPIRED_RECORD_LISTING_DAYS)),
  getSubject: ({ headline }) => headline,
  assertReferences: async ({ segmentIds }, runInTransaction) => {
    await requireSegments(segmentIds, runInTransaction);
  },
});
