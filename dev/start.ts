import getPort from 'get-port';
import { getErrorMessage } from '@server/lib/errors';
import { DEV_EDITOR } from './seed/editor';
import { seedDatabase } from './seed/seedDatabase';
import { startTrafficSimulator } from './seed/trafficSimulator';
import { configureServerEnvironment, startBackend } from './stack/backend';
import { prepareDatabase } from './stack/database';
import { getDevDatabaseUrl } from './stack/environment';
import { startPreviewGateway } from './stack/previewGateway';
import {
  resolveModulePath,
  startProcess,
  waitUntilServing,
  type ManagedProcess,
} from './stack/processes';

const stopFunctions: (() => unknown)[] = [];
let isStopping = false;

async function stopAndExit(exitCode: number, message?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (message) console.error(message);
  await Promise.all(stopFunctions.map((stop) => stop()));
  process.exit(exitCode);
}

function startMetro(name: string, workingDirectory: string, options: string[]): ManagedProcess {
  const metroProcess = startProcess({
    name,
    workingDirectory,
    commandArguments: [resolveModulePath('expo/bin/cli'), 'start', ...options],
    environment: { EXPO_PUBLIC_API_PORT: String(process.env.PORT) },
  });
  stopFunctions.push(metroProcess.stop);
  return metroProcess;
}

/** Requests the preview's bundle once, because the page stays blank during the first build. */
async function buildPreviewBundle(previewOrigin: string): Promise<void> {
  const html = await (await fetch(previewOrigin)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '/';
  await (await fetch(new URL(bundlePath, previewOrigin))).arrayBuffer();
}

async function runDevelopmentStack(): Promise<never> {
  const port = Number(process.env.PORT || 3000);
  configureServerEnvironment(port);
  await prepareDatabase(getDevDatabaseUrl());
  await seedDatabase(process.env.DEV_SEGMENTS_FILE);
  stopFunctions.push(await startTrafficSimulator());

  const backend = await startBackend({ mode: 'development', port });
  stopFunctions.push(backend.stop);
  const phonePort = await getPort({ port: 8081 });
  const phoneMetro = startMetro('phone', 'mobile', ['--dev-client', `--port=${phonePort}`]);
  const previewPort = await getPort();
  const previewMetro = startMetro('preview', 'dev/preview', [`--port=${previewPort}`]);
  const gateway = await startPreviewGateway({
    backend,
    port: await getPort({ port: Number(process.env.DEV_PREVIEW_PORT || 8082) }),
    metroOrigin: `http://localhost:${previewPort}`,
  });
  await Promise.all([backend.waitUntilReady(), waitUntilServing(previewMetro, gateway.origin)]);
  console.log('Building the preview…');
  await buildPreviewBundle(gateway.origin);

  console.log(`
Staulotse is running. Ctrl-C stops it.
  Browser preview  ${gateway.origin}
  Traffic desk     ${backend.origin}/admin  (${DEV_EDITOR.email} / ${DEV_EDITOR.password})
  API              ${backend.origin}/api
  Metro for phones http://localhost:${phonePort}
`);

  const processes = [backend.webProcess, backend.workerProcess, phoneMetro, previewMetro];
  const exitedName = await Promise.race(
    processes.map(({ exited, name }) => exited.then(() => name)),
  );
  throw new Error(`Process "${exitedName}" exited`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(0));
await runDevelopmentStack().catch((error) => stopAndExit(1, getErrorMessage(error)));
