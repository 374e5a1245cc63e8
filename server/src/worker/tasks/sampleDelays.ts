import { sampleDelays } from '../../lib/delayHistory/sampleDelays';
import type { ScheduledTask } from '../scheduledTask';

export default { schedule: '*/15 * * * *', runTask: sampleDelays } satisfies ScheduledTask;
