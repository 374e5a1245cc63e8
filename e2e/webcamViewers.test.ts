import getPort from 'get-port';
import { startWebProcess } from '../dev/stack/backend';
import { waitUntilServing } from '../dev/stack/processes';
import { expect, test } from './support/fixtures';

const WEBCAM_PATH = '/api/webcams/regional-106-4';
const UPSTREAM_PATH = '/regional/106/KAM4';
const VIEWER_COUNT = 200;
const FETCH_INTERVAL_MS = 3000;

let secondOrigin;
let secondProcess;

test.beforeAll(async ({ backend }) => {
  const port = await getPort();
  secondOrigin = `http://localhost:${port}`;
  secondProcess = startWebProcess('production', {
    environment: { ...backend.environment, PORT: String(port) },
  });
  await waitUntilServing(secondProcess, secondOrigin + WEBCAM_PATH);
});

test.afterAll(() => secondProcess.stop());

test('200 viewers on two web processes cause one upstream request per 3 s', async ({ backend }) => {
  const origins = [backend.origin, secondOrigin];
  const pollWebcam = async (_, viewerIndex) =>
    (await fetch(origins[viewerIndex % 2] + WEBCAM_PATH)).json();
  const startedAtMs = Date.now();
  let upstreamRequestCount = 0;
  backend.webcamPortals.server.on('request', ({ url }) => {
    if (url === UPSTREAM_PATH) upstreamRequestCount++;
  });

  while (upstreamRequestCount < 6) {
    await Promise.all(Array.from({ length: VIEWER_COUNT }, pollWebcam));
  }

  // One more request can belong to a claim from just before the count started.
  const intervalCount = Math.ceil((Date.now() - startedAtMs) / FETCH_INTERVAL_MS);
  expect(upstreamRequestCount).toBeLessThanOrEqual(intervalCount + 1);
});
