import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { findStoredThumbnail } from '@server/lib/db/webcamFrames';
import { setWebcamHidden } from '@server/lib/db/webcams';
import { requestJson, sendRequest } from '../requests';
import {
  IMAGE_PATH,
  WEBCAM_ID,
  buildStation,
  createImage,
  installManualClock,
  runWorkerTask,
  startScriptedProviders,
} from '../webcamProviders';

const DETAIL_URL = `/webcams/${WEBCAM_ID}`;
const IMAGE_URL = `${DETAIL_URL}/image`;
const PNG_FRAME = await createImage('red', { format: 'png' });

let providers;
let clock;

beforeEach(async () => {
  clock = installManualClock();
  providers = await startScriptedProviders();
  providers.responses['/regional/json'] = [buildStation({ KAM2_Freigabe: 1 })];
  providers.responses[IMAGE_PATH] = PNG_FRAME;
  await runWorkerTask('syncWebcamCatalogues');
});

it("serves the provider's bytes with their detected media type", async () => {
  const response = await sendRequest('GET', IMAGE_URL);

  expect(response.headers.get('Content-Type')).toBe('image/png');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(PNG_FRAME);
});

it('serves a JPEG thumbnail with the aspect ratio of the frame', async () => {
  const response = await sendRequest('GET', `${IMAGE_URL}?size=thumbnail`);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: 480,
    height: 270,
  });
});

it('allows two minutes of caching when v names the current frame', async () => {
  const { imageTakenAt } = (await requestJson('GET', DETAIL_URL)).body;
  const { headers } = await sendRequest(
    'GET',
    `${IMAGE_URL}?v=${encodeURIComponent(imageTakenAt)}`,
  );

  expect(headers.get('Cache-Control')).toBe('public, max-age=120, immutable');
});

it('states the time of the latest frame when v names an earlier one', async () => {
  const earlierTakenAt = (await requestJson('GET', DETAIL_URL)).body.imageTakenAt;
  providers.responses[IMAGE_PATH] = await createImage('blue');
  clock.advanceTime(5000);
  const latestTakenAt = (await requestJson('GET', DETAIL_URL)).body.imageTakenAt;

  const { headers } = await sendRequest('GET', `${IMAGE_URL}?v=${earlierTakenAt}`);

  expect(latestTakenAt).not.toBe(earlierTakenAt);
  expect(headers.get('X-Image-Taken-At')).toBe(latestTakenAt);
});

it("lets a shared cache refresh a webcam's detail in the background", async () => {
  const { headers } = await sendRequest('GET', DETAIL_URL);

  expect(headers.get('Cache-Control')).toBe(
    'public, max-age=0, s-maxage=1, stale-while-revalidate=2',
  );
});

it.each([IMAGE_URL, `${IMAGE_URL}?v=2020-01-01T00:00:00.000Z`, `${IMAGE_URL}?v=%00`])(
  'allows one second of shared caching for %s',
  async (url) => {
    const { headers } = await sendRequest('GET', url);

    expect(headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=1');
  },
);

it.each(['/webcams', DETAIL_URL, IMAGE_URL])(
  'responds 304 to the current ETag of %s',
  async (url) => {
    const etag = (await sendRequest('GET', url)).headers.get('ETag');

    expect((await sendRequest('GET', url, { headers: { 'If-None-Match': etag } })).status).toBe(
      304,
    );
  },
);

it.each([
  ['refreshes the frame for an image request without v', IMAGE_URL, 2],
  ['does not refresh the frame for an image request with v', `${IMAGE_URL}?v=1`, 1],
])('%s', async (_title, url, expectedRequestCount) => {
  clock.advanceTime(5000);
  await sendRequest('GET', url);

  expect(providers.listRequests(IMAGE_PATH)).toHaveLength(expectedRequestCount);
});

it.each([
  [404, '/webcams/unknown'],
  [404, '/webcams/unknown/image?v=1'],
  [404, '/webcams/%00'],
  [404, '/webcams/%00/image'],
  [400, `${IMAGE_URL}?size=huge`],
])('responds %i to %s', async (expectedStatus, url) => {
  expect((await sendRequest('GET', url)).status).toBe(expectedStatus);
});

it('responds 404 for a webcam that has never delivered a frame', async () => {
  expect((await sendRequest('GET', '/webcams/regional-7-2/image')).status).toBe(404);
});

it('reports a hidden webcam as inactive without asking its provider', async () => {
  await setWebcamHidden(WEBCAM_ID, true);
  clock.advanceTime(5000);

  expect((await requestJson('GET', DETAIL_URL)).body).toMatchObject({
    active: false,
    imageTakenAt: null,
  });
  expect(providers.listRequests(IMAGE_PATH)).toHaveLength(1);
});

it.each(['', '?v=1', '?size=thumbnail'])(
  'serves commuters no image%s of a hidden webcam',
  async (query) => {
    await setWebcamHidden(WEBCAM_ID, true);

    expect((await sendRequest('GET', IMAGE_URL + query)).status).toBe(404);
  },
);

it('keeps the thumbnail of a hidden webcam for editors', async () => {
  await setWebcamHidden(WEBCAM_ID, true);

  expect((await sharp(await findStoredThumbnail(WEBCAM_ID)).metadata()).format).toBe('jpeg');
});
