import { subDays } from 'date-fns/subDays';
import { deleteReportsReceivedBefore } from '../../lib/db/jamReports';
import { deleteVoiceMessagesUploadedBefore } from '../../lib/db/voiceMessages';
import type { ScheduledTask } from '../scheduledTask';

const VOICE_RETENTION_DAYS = 30;
const REPORT_RETENTION_DAYS = 90;

export default {
  schedule: '20 * * * *',
  async runTask(now) {
    await deleteVoiceMessagesUploadedBefore(subDays(now, VOICE_RETENTION_DAYS));
    await deleteReportsReceivedBefore(subDays(now, REPORT_RETENTION_DAYS));
  },
} satisfies ScheduledTask;
