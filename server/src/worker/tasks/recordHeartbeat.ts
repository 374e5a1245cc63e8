import { recordHeartbeat } from '../../lib/db/workerHeartbeat';
import type { ScheduledTask } from '../scheduledTask';

export default {
  schedule: '* * * * *',
  runsAtStartup: true,
  runTask: recordHeartbeat,
} satisfies ScheduledTask;
