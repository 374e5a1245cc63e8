import { startLoopbackServer } from '@staulotse/dev/stack/loopbackServer';
import { startFakeWebcamPortals } from '@staulotse/dev/upstreams/webcamPortals';
import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';

export const WEBCAM_ID = 'regional-7-1';
export const IMAGE_PATH = '/regional/7/KAM1';

export function buildStation(overrides = {}) {
  return {
    STATIONSADRESSE: 7,
    STATIONSNAME: 'Puchenau',
    STRASSE: 'B127',
    KAM1_Freigabe: 1,
    KAM2_Freigabe: 0,
    ...overrides,
  };
}

export function buildFeature(stationId, geometry = { x: 14.24, y: 48.31 }) {
  return { attributes: { STATIONSADRESSE: stationId }, geometry };
}

export function createImage(background, { format = 'jpeg', width = 1280, height = 720 } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

export function stubEnvironment(environment) {
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  vi.resetModules();
}

export async function startDemoPortals() {
  const portals = await startFakeWebcamPortals();
  onTestFinished(portals.stop);
  stubEnvironment(portals.environment);
  return portals;
}

/**
 * Configures both providers as one loopback server. `responses` maps a path to a Buffer, a JSON
 * value or a request listener. At first the catalogues hold only the webcam `WEBCAM_ID`.
 */
export async function startScriptedProviders() {
  const requests = [];
  const responses = {
    '/regional/json': [buildStation()],
    '/layer/query': { features: [buildFeature(7), buildFeature(8)] },
    '/motorway/list': [],
  };
  const { origin, stop } = await startLoopbackServer((request, response) => {
    requests.push(request);
    const script = responses[request.url.split('?')[0]];
    if (script === undefined) response.writeHead(404).end();
    else if (typeof script === 'function') script(request, response);
    else response.end(Buffer.isBuffer(script) ? script : JSON.stringify(script));
  });
  onTestFinished(stop);
  stubEnvironment({
    REGIONAL_WEBCAM_BASE_URL: `${origin}/regional`,
    REGIONAL_WEBCAM_LAYER_URL: `${origin}/layer`,
    MOTORWAY_WEBCAM_LIST_URL: `${origin}/motorway/list`,
    MOTORWAY_WEBCAM_IMAGE_ORIGIN: origin,
    MOTORWAY_WEBCAM_USERNAME: 'partner',
    MOTORWAY_WEBCAM_PASSWORD: 'secret',
  });
  const listRequests = (path) => requests.filter(({ url }) => url.startsWith(path));
  return { origin, responses, listRequests };
}

// The imports are dynamic, because a module reads the configuration only once.
export async function runCatalogueSync(source, signal = new AbortController().signal) {
  const { syncCatalogue } = await import('@server/lib/webcams/syncCatalogue');
  await syncCatalogue(source, new Date(), signal);
}

export async function runWorkerTask(name, signal = new AbortController().signal) {
  const { default: task } = await import(`../src/worker/tasks/${name}.ts`);
  await task.runTask(new Date(), signal);
}

/** Stops the clock, so that only the test advances it or expires an `AbortSignal.timeout`. */
export function installManualClock() {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-11T06:00:00Z') });
  onTestFinished(() => vi.useRealTimers());
  const timeouts = [];
  vi.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
    const controller = new AbortController();
    timeouts.push({ timeoutMs, controller });
    return controller.signal;
  });
  return {
    /** Also discards the in-memory snapshots, which expire by the monotonic clock. */
    advanceTime(durationMs) {
      vi.setSystemTime(Date.now() + durationMs);
      vi.resetModules();
    },
    expireTimeouts(maxTimeoutMs) {
      for (const { timeoutMs, controller } of timeouts) {
        if (timeoutMs <= maxTimeoutMs) controller.abort();
      }
    },
  };
}
