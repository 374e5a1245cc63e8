import { buildInstant, buildWebcam } from '@staulotse/dev/testing/builders';
import { screen } from 'expo-router/testing-library';
import { createMockApi } from './mockApi';

const DETAIL_URL_PATTERN = /^\/webcams\/([^/]+)$/;
const IMAGE_URL_PATTERN = /\/api\/webcams\/([^/]+)\/image\?/;

/** Returns `webcam-1`, named "Camera 1", and its successors. */
export function buildWebcams(webcamCount) {
  return Array.from({ length: webcamCount }, (_, index) =>
    buildWebcam({ id: `webcam-${index + 1}`, name: `Camera ${index + 1}` }),
  );
}

/** Lists the content of each webcam image on the visible screen. */
export function listShownImages() {
  return screen
    .queryAllByLabelText('Webcam image')
    .map(({ props }) => atob(props.source[0].uri.split(',')[1]));
}

/**
 * Adds the webcam endpoints to `createMockApi`. An image's bytes are a text, at first "frame A".
 * Assign to an element of `webcams` to change that camera on the server.
 */
export function createMockWebcamApi(webcams, otherFeeds = {}) {
  const api = createMockApi({ webcams, ...otherFeeds });
  const imageResponse = { status: 200, mediaType: 'image/jpeg', latencyMs: 0 };
  let imageContent = 'frame A';

  const parseWebcamId = (url, pattern) => decodeURIComponent(url.match(pattern)[1]);
  const findWebcam = (url, pattern) => webcams.find(({ id }) => id === parseWebcamId(url, pattern));
  const listUrls = (pattern) =>
    api.mock.history.get.map(({ url }) => url).filter((url) => pattern.test(url));

  api.mock.onGet(DETAIL_URL_PATTERN).reply(({ url }) => {
    const webcam = findWebcam(url, DETAIL_URL_PATTERN);
    return webcam
      ? [200, { isSourceAvailable: true, ...webcam }]
      : [404, { error: { code: 'not_found', message: 'Unknown webcam' } }];
  });
  api.mock.onGet(IMAGE_URL_PATTERN).reply(async () => {
    const { status, mediaType, takenAt, latencyMs } = imageResponse;
    const response = [
      status,
      Buffer.from(imageContent),
      { 'content-type': mediaType, 'x-image-taken-at': takenAt },
    ];
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return response;
  });

  return {
    ...api,
    imageResponse,
    /** Gives every camera a new image with the current time. */
    publishFrame(content) {
      imageContent = content;
      for (const webcam of webcams) webcam.imageTakenAt = buildInstant(0);
    },
    listImageUrls: () => listUrls(IMAGE_URL_PATTERN),
    listPolledIds: () =>
      listUrls(DETAIL_URL_PATTERN).map((url) => parseWebcamId(url, DETAIL_URL_PATTERN)),
  };
}
