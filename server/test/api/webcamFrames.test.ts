import { gzipSync } from 'node:zlib';
import { HOUR_MS, MINUTE_MS } from '@staulotse/core/duration';
import { startLoopbackServer } from '@staulotse/dev/stack/loopbackServer';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { requestJson, sendRequest } from '../requests';
import {
  IMAGE_PATH,
  WEBCAM_ID,
  buildStation,
  createImage,
  installManualClock,
  runCatalogueSync,
  runWorkerTask,
  startScriptedProviders,
} from '../webcamProviders';

const FRAME_A = await createImage('red');
const FRAME_B = await createImage('blue');

let providers;
let clock;
let startedAt;

beforeEach(async () => {
  clock = installManualClock();
  startedAt = new Date().toISOString();
  providers = await startScriptedProviders();
  await runCatalogueSync('regional');
});

async function getDetail() {
  return (await requestJson('GET', `/webcams/${WEBCAM_ID}`)).body;
}

async function downloadImage(version) {
  const response = await sendRequest('GET', `/webcams/${WEBCAM_ID}/image?v=${version}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Views the webcam after `delayMs`, when its provider responds with `imageResponse`. */
function viewWebcam(imageResponse, delayMs = 0) {
  providers.responses[IMAGE_PATH] = imageResponse;
  clock.advanceTime(delayMs);
  return getDetail();
}

function createResponder(status, headers, body) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

/** Resolves with the provider's pending response to the next image request. */
function interceptImageRequest() {
  return new Promise((resolve) => {
    providers.responses[IMAGE_PATH] = (_request, response) => resolve(response);
  });
}

describe('imageTakenAt', () => {
  it('acceptance check 6: reopening after the source moved from A to B gives B with its time', async () => {
    await downloadImage((await viewWebcam(FRAME_A)).imageTakenAt);
    const { imageTakenAt } = await viewWebcam(FRAME_B, 10_000);

    expect(imageTakenAt).toBe(new Date().toISOString());
    expect(await downloadImage(imageTakenAt)).toEqual(FRAME_B);
  });

  it('does not move during 11 minutes of the same bytes with a rename at minute 9', async () => {
    await viewWebcam(FRAME_A);
    await viewWebcam(FRAME_A, 9 * MINUTE_MS);
    providers.responses['/regional/json'] = [buildStation({ STATIONSNAME: 'Puchenau West' })];
    await runWorkerTask('syncWebcamCatalogues');

    expect(await viewWebcam(FRAME_A, 2 * MINUTE_MS)).toMatchObject({
      name: 'B127 Puchenau West',
      imageTakenAt: startedAt,
      isSourceAvailable: true,
    });
  });

  it("is the Last-Modified of a webcam's first frame", async () => {
    const lastModified = new Date(Date.now() - HOUR_MS);
    const responder = createResponder(
      200,
      { 'Last-Modified': lastModified.toUTCString() },
      FRAME_A,
    );

    expect((await viewWebcam(responder)).imageTakenAt).toBe(lastModified.toISOString());
  });

  it.each([
    ['uses a Last-Modified between two fetches', FRAME_B, 20_000, 20_000],
    ['ignores a Last-Modified before the previous fetch', FRAME_B, -HOUR_MS, MINUTE_MS],
    ['ignores a Last-Modified in the future', FRAME_B, HOUR_MS, MINUTE_MS],
    ['ignores an invalid Last-Modified', FRAME_B, NaN, MINUTE_MS],
    ['ignores a new Last-Modified of the same bytes', FRAME_A, 20_000, 0],
  ])('%s', async (_title, frame, headerOffsetMs, expectedOffsetMs) => {
    await viewWebcam(FRAME_A);
    const headers = { 'Last-Modified': new Date(Date.now() + headerOffsetMs).toUTCString() };
    const { imageTakenAt } = await viewWebcam(createResponder(200, headers, frame), MINUTE_MS);

    expect(Date.parse(imageTakenAt) - Date.parse(startedAt)).toBe(expectedOffsetMs);
  });
});

describe('upstream requests', () => {
  it.each([
    [2999, 1],
    [3000, 2],
  ])('two views %i ms apart cause %i', async (delayMs, expectedCount) => {
    await viewWebcam(FRAME_A);
    await viewWebcam(FRAME_A, delayMs);

    expect(providers.listRequests(IMAGE_PATH)).toHaveLength(expectedCount);
  });

  it('200 concurrent viewers cause one request', async () => {
    providers.responses[IMAGE_PATH] = FRAME_A;
    await Promise.all(Array.from({ length: 200 }, getDetail));

    expect(providers.listRequests(IMAGE_PATH)).toHaveLength(1);
  });

  it('a redirect within the origin is followed', async () => {
    providers.responses['/moved'] = FRAME_A;

    expect((await viewWebcam(createResponder(302, { Location: '/moved' }))).imageTakenAt).toBe(
      startedAt,
    );
  });

  it('a redirect to another origin is a failure', async () => {
    const handleRequest = vi.fn(createResponder(200, {}, FRAME_A));
    const otherServer = await startLoopbackServer(handleRequest);
    onTestFinished(otherServer.stop);
    const detail = await viewWebcam(createResponder(302, { Location: otherServer.origin }));

    expect(handleRequest).not.toHaveBeenCalled();
    expect(detail.isSourceAvailable).toBe(false);
  });
});

describe('with a stored frame', async () => {
  const oversizedImage = Buffer.concat([FRAME_B, Buffer.alloc(9_000_000)]);

  beforeEach(() => viewWebcam(FRAME_A));

  it.each([
    ['status 500', createResponder(500, {}, FRAME_B)],
    ['an empty body', Buffer.alloc(0)],
    ['HTML declared as JPEG', createResponder(200, { 'Content-Type': 'image/jpeg' }, '<html>')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', FRAME_B.subarray(0, FRAME_B.length / 2)],
    ['too many bytes', oversizedImage],
    [
      'too many bytes in gzip',
      createResponder(200, { 'Content-Encoding': 'gzip' }, gzipSync(oversizedImage)),
    ],
    ['too many pixels', await createImage('blue', { width: 6000, height: 4500 })],
    ['a redirect loop', createResponder(302, { Location: IMAGE_PATH })],
    ['a closed connection', (request) => request.socket.destroy()],
  ])('%s keeps the frame and marks the source unavailable', async (_title, imageResponse) => {
    expect(await viewWebcam(imageResponse, 5000)).toMatchObject({
      imageTakenAt: startedAt,
      isSourceAvailable: false,
    });
    expect(await downloadImage(startedAt)).toEqual(FRAME_A);
  });

  it('the source is available again after a successful fetch', async () => {
    await viewWebcam(createResponder(500), 5000);

    expect((await viewWebcam(FRAME_A, 5000)).isSourceAvailable).toBe(true);
  });

  it('a body that stalls is a failure after the timeout', async () => {
    clock.advanceTime(5 * MINUTE_MS);
    const refresh = runWorkerTask('refreshWebcamFrames');
    (await interceptImageRequest()).write(FRAME_B.subarray(0, 100));
    clock.expireTimeouts(8000);
    await refresh;

    expect((await getDetail()).isSourceAvailable).toBe(false);
  });

  it('a viewer of a slow provider gets the stored frame, and the new one at a later poll', async () => {
    clock.advanceTime(5000);
    const pendingDetail = getDetail();
    const providerResponse = await interceptImageRequest();
    clock.expireTimeouts(1500);
    expect(await pendingDetail).toMatchObject({ imageTakenAt: startedAt, isSourceAvailable: true });

    providerResponse.end(FRAME_B);
    await expect
      .poll(getDetail, { timeout: 20_000 })
      .not.toMatchObject({ imageTakenAt: startedAt });
  });

  it('a second viewer does not wait for the fetch of the first', async () => {
    clock.advanceTime(5000);
    const firstDetail = getDetail();
    const providerResponse = await interceptImageRequest();

    expect((await getDetail()).imageTakenAt).toBe(startedAt);

    providerResponse.end(FRAME_B);
    expect((await firstDetail).imageTakenAt).toBe(new Date().toISOString());
  });

  it('a slow fetch does not replace the frame of a later fetch', async () => {
    clock.advanceTime(5 * MINUTE_MS);
    const slowRefresh = runWorkerTask('refreshWebcamFrames');
    const slowResponse = await interceptImageRequest();
    const { imageTakenAt } = await viewWebcam(FRAME_B, 3000);
    slowResponse.end(await createImage('green'));
    await slowRefresh;

    expect(await downloadImage(imageTakenAt)).toEqual(FRAME_B);
  });

  it('a version that another process stored is not answered from memory', async () => {
    await downloadImage(startedAt);
    providers.responses[IMAGE_PATH] = FRAME_B;
    vi.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await runWorkerTask('refreshWebcamFrames');

    expect(await downloadImage(new Date().toISOString())).toEqual(FRAME_B);
  });
});
