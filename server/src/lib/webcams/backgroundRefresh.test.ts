import { MINUTE_MS } from '@staulotse/core/duration';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  createImage,
  installManualClock,
  runWorkerTask,
  startScriptedProviders,
} from '../../../test/webcamProviders';
import {
  getWebcamDetail,
  listWebcamsForEditors,
  replaceCatalogue,
  setWebcamHidden,
} from '../db/webcams';

const FRAME = await createImage('red');
const WEBCAM_COUNT_PER_PROVIDER = 10;
const POLL_OPTIONS = { timeout: 20_000 };

let providers;
let clock;

beforeEach(async () => {
  clock = installManualClock();
  providers = await startScriptedProviders();
  for (const source of ['motorway', 'regional']) {
    const entries = Array.from({ length: WEBCAM_COUNT_PER_PROVIDER }, (_, index) => ({
      id: `${source}-${index}`,
      name: 'Webcam',
      lat: 48.3,
      lng: 14.3,
      upstreamPath: `/image?index=${index}`,
    }));
    await replaceCatalogue(source, entries);
  }
  providers.responses['/image'] = FRAME;
  providers.responses['/regional/image'] = FRAME;
});

async function countWebcamsWithFrame(source) {
  const webcams = await listWebcamsForEditors();
  return webcams.filter((webcam) => webcam.source === source && webcam.imageTakenAt).length;
}

/** Starts a run in which the motorway provider hangs. Returns a function that aborts the run. */
async function startHangingRun() {
  providers.responses['/image'] = () => {};
  const controller = new AbortController();
  const run = runWorkerTask('refreshWebcamFrames', controller.signal);
  await expect.poll(() => providers.listRequests('/image'), POLL_OPTIONS).toHaveLength(4);
  return () => {
    controller.abort();
    return run;
  };
}

it('fetches each webcam once when two workers run at once', async () => {
  const { refreshUnwatchedFrames } = await import('./backgroundRefresh');
  const { signal } = new AbortController();
  await Promise.all([1, 2].map(() => refreshUnwatchedFrames('regional', signal)));

  expect(providers.listRequests('/regional/image')).toHaveLength(WEBCAM_COUNT_PER_PROVIDER);
});

it('refreshes a hidden webcam', async () => {
  await setWebcamHidden('regional-0', true);
  await runWorkerTask('refreshWebcamFrames');

  expect(await countWebcamsWithFrame('regional')).toBe(WEBCAM_COUNT_PER_PROVIDER);
});

it('does not refresh a webcam that has left its catalogue', async () => {
  await replaceCatalogue('regional', []);
  await runWorkerTask('refreshWebcamFrames');

  expect(providers.listRequests('/regional/image')).toEqual([]);
});

it('refreshes one provider while the other hangs', async () => {
  const abortRun = await startHangingRun();

  await expect
    .poll(() => countWebcamsWithFrame('regional'), POLL_OPTIONS)
    .toBe(WEBCAM_COUNT_PER_PROVIDER);
  await abortRun();
});

it('starts no fetch after the abort signal', async () => {
  const abortRun = await startHangingRun();
  await abortRun();

  expect(providers.listRequests('/image')).toHaveLength(4);
});

it('does not count an aborted fetch as a failure of the source', async () => {
  const abortRun = await startHangingRun();
  await abortRun();

  expect((await getWebcamDetail('motorway-0')).isSourceAvailable).toBe(true);
});

it('ends a run after 4 minutes and continues with the skipped webcams in the next', async () => {
  let elapsedMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  providers.responses['/image'] = (_request, response) => {
    elapsedMs += 4 * MINUTE_MS;
    response.end(FRAME);
  };
  await runWorkerTask('refreshWebcamFrames');
  clock.advanceTime(5 * MINUTE_MS);
  await runWorkerTask('refreshWebcamFrames');

  expect(await countWebcamsWithFrame('motorway')).toBe(8);
});
