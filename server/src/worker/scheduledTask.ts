import { readdir } from 'node:fs/promises';

const TASKS_DIRECTORY_URL = new URL('./tasks/', import.meta.url);

/** The default export of each file in `tasks/`. Any number of workers may run a task at once. */
export interface ScheduledTask {
  /** Crontab pattern in UTC. */
  schedule: string;
  /** Also runs the task whenever a worker starts. */
  runsAtStartup?: boolean;
  /** `signal` aborts when the worker shuts down. */
  runTask: (now: Date, signal: AbortSignal) => Promise<void>;
}

/** Loads the tasks of `tasks/`. A task's name is its file name without the extension. */
export async function loadScheduledTasks(): Promise<(ScheduledTask & { name: string })[]> {
  const fileNames = await readdir(TASKS_DIRECTORY_URL);
  const taskFileNames = fileNames.filter((fileName) => /^\w+\.ts$/.test(fileName));
  return Promise.all(
    taskFileNames.map(async (fileName) => {
      const taskModule: { default: ScheduledTask } = await import(
        new URL(fileName, TASKS_DIRECTORY_URL).href
      );
      return { ...taskModule.default, name: fileName.replace('.ts', '') };
    }),
  );
}
