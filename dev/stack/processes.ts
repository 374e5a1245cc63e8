import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import waitUntil from 'p-wait-for';
import { OFFLINE_ENVIRONMENT, REPOSITORY_DIRECTORY } from './environment';

const STOP_TIMEOUT_MS = 15_000;
const STARTUP_TIMEOUT_MS = 180_000;

export const resolveModulePath = createRequire(import.meta.url).resolve;

export interface ProcessOptions {
  name: string;
  /** Node.js by default. */
  executablePath?: string;
  commandArguments: string[];
  /** Relative to the repository root. */
  workingDirectory?: string;
  environment?: Record<string, string>;
  /** Receives each line of standard output and standard error. By default it is printed. */
  onOutputLine?: (line: string) => void;
}

export interface ManagedProcess {
  name: string;
  child: ChildProcess;
  exited: Promise<unknown>;
  /** Sends SIGTERM, and SIGKILL after a timeout. */
  stop: () => Promise<void>;
}

export function startProcess(options: ProcessOptions): ManagedProcess {
  const { name, onOutputLine = (line) => console.log(`[${name}] ${line}`) } = options;
  const child = spawn(options.executablePath ?? process.execPath, options.commandArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, options.workingDirectory ?? ''),
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', onOutputLine);
  }
  const exited = once(child, 'exit');
  return {
    name,
    child,
    exited,
    stop: async () => {
      child.kill('SIGTERM');
      const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
  };
}

/** Resolves once `url` responds without an error, and rejects if the process exits before that. */
export async function waitUntilServing(
  { name, child }: ManagedProcess,
  url: string,
): Promise<void> {
  await waitUntil(
    async () => {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`Process "${name}" exited before ${url} responded`);
      }
      const response = await fetch(url, { redirect: 'manual' }).catch(() => undefined);
      return response !== undefined && response.status < 400;
    },
    { interval: 200, timeout: STARTUP_TIMEOUT_MS },
  );
}
