import createConcurrencyLimit from 'p-limit';
import { getConfig } from '../../lib/config';
import { createGorushSender } from '../../lib/push/gorushSender';
import { sendDueWarnings } from '../../lib/warnings/sendDueWarnings';
import type { ScheduledTask } from '../scheduledTask';

// With one run at a time, a process has one batch in flight and a slow relay cannot occupy all of
// its job slots. A run that outlasts its minute stops for the next one, which has newer traffic.
const runExclusively = createConcurrencyLimit(1);

function sendWarnings(now: Date, signal: AbortSignal): Promise<void> {
  const { PUSH_RELAY_URL: relayUrl, PUSH_IOS_TOPIC: iosTopic } = getConfig();
  const startedAtMs = performance.now();
  return runExclusively(() =>
    sendDueWarnings({
      sender: relayUrl ? createGorushSender({ relayUrl, iosTopic }) : null,
      getCurrentTime: () => new Date(now.getTime() + (performance.now() - startedAtMs)),
      shouldStop: () => signal.aborted || runExclusively.pendingCount > 0,
    }),
  );
}

export default {
  schedule: '* * * * *',
  runsAtStartup: true,
  runTask: sendWarnings,
} satisfies ScheduledTask;
