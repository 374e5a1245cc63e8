import { pruneWarningLog } from '../../lib/db/warningLog';
import type { ScheduledTask } from '../scheduledTask';

export default { schedule: '23 * * * *', runTask: pruneWarningLog } satisfies ScheduledTask;
