import { subDays } from 'date-fns/subDays';
import { deleteAuditEntriesBefore } from '../../lib/db/auditEntries';
import { deleteExpiredEditorSessions } from '../../lib/db/editors';
import { deleteSpeedChecksExpiredBefore } from '../../lib/db/speedChecks';
import { deleteNoticesExpiredBefore } from '../../lib/db/trafficNotices';
import type { ScheduledTask } from '../scheduledTask';

const RETENTION_DAYS = 365;

export default {
  schedule: '40 2 * * *',
  runTask: async (now) => {
    const cutoff = subDays(now, RETENTION_DAYS);
    await deleteAuditEntriesBefore(cutoff);
    await deleteSpeedChecksExpiredBefore(cutoff);
    await deleteNoticesExpiredBefore(cutoff);
    await deleteExpiredEditorSessions(now);
  },
} satisfies ScheduledTask;
