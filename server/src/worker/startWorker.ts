import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { checkDatabaseConnection, createPool } from '../lib/db/client';
import { logger } from '../lib/logger';
import { loadScheduledTasks, type ScheduledTask } from './scheduledTask';

const CONCURRENT_JOB_COUNT = 5;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export interface Worker {
  /** Settles when the job runner has ended, whether by `stop` or by a failure. */
  completion: Promise<void>;
  /** Aborts the tasks' signal and waits for the running jobs. */
  stop: () => Promise<void>;
}

/** A failed task is logged and not retried, because its next scheduled run does the same work. */
function createJobHandler({ runTask }: ScheduledTask): Task {
  return (_payload, { abortSignal, job }) =>
    runTask(new Date(), abortSignal).catch((error) =>
      logger.error({ err: error, task: job.task_identifier }, 'Task failed'),
    );
}

export async function startWorker(): Promise<Worker> {
  await checkDatabaseConnection();
  const tasks = await loadScheduledTasks();
  // graphile-worker needs pg's default type parsers, so it does not share the application's pool.
  const pgPool = createPool({ max: CONCURRENT_JOB_COUNT });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Without batching, a connection lost while a job's result is written is an unhandled
    // rejection. With it, the runner stops and `completion` settles.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(tasks.map((task) => [task.name, createJobHandler(task)])),
    // Jobs use no named queue, because a killed worker would keep that queue locked for 4 hours.
    // `jobKey` keeps at most one waiting job per task.
    parsedCronItems: parseCronItems(
      tasks.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
      })),
    ),
  });
  for (const { name } of tasks.filter((task) => task.runsAtStartup)) {
    await runner
      .addJob(name, {}, { maxAttempts: 1, jobKey: name })
      .catch((error) => logger.error({ err: error, task: name }, 'Startup job was not queued'));
  }
  const completion = runner.promise.finally(() => pgPool.end());
  return {
    completion,
    stop: async () => {
      await runner.stop();
      await completion;
    },
  };
}
