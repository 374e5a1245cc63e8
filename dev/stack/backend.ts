import { startFakePushRelay, type FakePushRelay } from '../upstreams/pushRelay';
import { startFakeWebcamPortals, type FakeWebcamPortals } from '../upstreams/webcamPortals';
import { DEV_AUTH_SECRET } from './environment';
import {
  resolveModulePath,
  startProcess,
  waitUntilServing,
  type ManagedProcess,
  type ProcessOptions,
} from './processes';

/** `production` runs the output of `npm run build`. */
export type ServerMode = 'development' | 'production';

type ServerProcessOptions = Pick<ProcessOptions, 'environment' | 'onOutputLine'>;

export interface Backend {
  origin: string;
  /** The configuration of both processes, for starting further ones. */
  environment: Record<string, string>;
  webProcess: ManagedProcess;
  workerProcess: ManagedProcess;
  pushRelay: FakePushRelay;
  webcamPortals: FakeWebcamPortals;
  waitUntilReady: () => Promise<void>;
  stop: () => Promise<void>;
}

export function startWebProcess(mode: ServerMode, options: ServerProcessOptions): ManagedProcess {
  // The development server listens on all interfaces so that a phone can reach it.
  const nextArguments = mode === 'development' ? ['dev'] : ['start', '--hostname', '127.0.0.1'];
  return startProcess({
    name: 'web',
    commandArguments: [resolveModulePath('next/dist/bin/next'), ...nextArguments],
    workingDirectory: 'server',
    ...options,
  });
}

export function startWorkerProcess(options: ServerProcessOptions): ManagedProcess {
  return startProcess({
    name: 'worker',
    commandArguments: ['--import', 'tsx', 'server/src/worker/index.ts'],
    ...options,
  });
}

/** Sets the variables that server code needs in this process and in its child processes. */
export function configureServerEnvironment(port: number): void {
  process.env.PORT = String(port);
  process.env.PUBLIC_URL = `http://localhost:${port}`;
  process.env.AUTH_SECRET ||= DEV_AUTH_SECRET;
}

/** Starts the fake upstreams, the web process and the worker on this process's `DATABASE_URL`. */
export async function startBackend(
  options: { mode: ServerMode; port: number } & ServerProcessOptions,
): Promise<Backend> {
  const { mode, port, onOutputLine } = options;
  configureServerEnvironment(port);
  const origin = `http://localhost:${port}`;
  const pushRelay = await startFakePushRelay();
  const webcamPortals = await startFakeWebcamPortals();
  const environment = {
    PUSH_RELAY_URL: pushRelay.origin,
    ...webcamPortals.environment,
    ...options.environment,
  };
  const webProcess = startWebProcess(mode, { environment, onOutputLine });
  const workerProcess = startWorkerProcess({ environment, onOutputLine });
  return {
    origin,
    environment,
    webProcess,
    workerProcess,
    pushRelay,
    webcamPortals,
    waitUntilReady: () => waitUntilServing(webProcess, `${origin}/api/health`),
    stop: async () => {
      await Promise.all([webProcess.stop(), workerProcess.stop()]);
      pushRelay.stop();
      webcamPortals.stop();
    },
  };
}
