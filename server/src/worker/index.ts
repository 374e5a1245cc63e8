import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { checkDatabaseConnection, closePool } from '../lib/db/client';
import { getErrorMessage } from '../lib/errors';
import { logger } from '../lib/logger';
import { checkConfigAtStartup } from '../lib/startup';
import { startWorker } from './startWorker';

const RESTART_DELAY_MS = 1000;

let isShuttingDown = false;
const shutdownRequest = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(
  () => {
    isShuttingDown = true;
  },
);

async function runWorker(): Promise<void> {
  const worker = await startWorker();
  logger.info('Worker started');
  await Promise.race([shutdownRequest, worker.completion]);
  if (isShuttingDown) await worker.stop();
}

checkConfigAtStartup();
await checkDatabaseConnection().catch((error) => {
  logger.fatal(getErrorMessage(error));
  process.exit(1);
});

// A database outage during a job ends the job runner.
while (!isShuttingDown) {
  await runWorker().catch((error) => {
    logger.error({ err: error }, `Job runner failed; restarting in ${RESTART_DELAY_MS} ms`);
    return sleep(RESTART_DELAY_MS);
  });
}
await closePool();
logger.info('Worker stopped');
