import { webcamSourceSchema } from '@staulotse/core/schemas/webcam';
import { refreshUnwatchedFrames } from '../../lib/webcams/backgroundRefresh';
import { syncCatalogue } from '../../lib/webcams/syncCatalogue';
import type { ScheduledTask } from '../scheduledTask';

export default {
  schedule: '0 * * * *',
  runsAtStartup: true,
  runTask: async (now, signal) => {
    await Promise.all(
      webcamSourceSchema.options.map(async (source) => {
        await syncCatalogue(source, now, signal);
        // A new webcam would otherwise have no thumbnail for up to 5 minutes.
        await refreshUnwatchedFrames(source, signal);
      }),
    );
  },
} satisfies ScheduledTask;
