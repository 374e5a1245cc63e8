import { webcamSourceSchema } from '@staulotse/core/schemas/webcam';
import { refreshUnwatchedFrames } from '../../lib/webcams/backgroundRefresh';
import type { ScheduledTask } from '../scheduledTask';

export default {
  schedule: '*/5 * * * *',
  runTask: async (_now, signal) => {
    await Promise.all(
      webcamSourceSchema.options.map((source) => refreshUnwatchedFrames(source, signal)),
    );
  },
} satisfies ScheduledTask;
