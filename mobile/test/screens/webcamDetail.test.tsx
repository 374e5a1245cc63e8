import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { buildWebcam } from '@staulotse/dev/testing/builders';
import { screen } from 'expo-router/testing-library';
import { getMapProps } from '../mapScreen';
import { buildWebcams, createMockWebcamApi, listShownImages } from '../mockWebcamApi';
import { advanceTime, pressControl, renderApp, setForeground, setOnline } from '../renderApp';
import { readUserData } from '../storage';

// 06:42:00 in Vienna.
const NOW = new Date('2027-03-01T05:42:00Z');

async function openDetail(overrides) {
  const webcam = buildWebcam(overrides);
  const app = await renderApp({ initialUrl: '/map', api: createMockWebcamApi([webcam]) });
  await pressControl('Webcam: A7 Dornach');
  return { ...app, webcam };
}

function expectFrame(content, time) {
  expect(listShownImages()).toEqual([content]);
  expect(screen.getByText(`Image from ${time}`)).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it("marks the camera's position on a map", async () => {
  const webcam = buildWebcam();

  await renderApp({ initialUrl: `/webcam/${webcam.id}`, api: createMockWebcamApi([webcam]) });

  expect(getMapProps().markers).toMatchObject([
    { coordinate: { lat: webcam.lat, lng: webcam.lng } },
  ]);
});

describe('frames', () => {
  it.each([
    ['motorway', 'Quelle: ASFINAG'],
    ['regional', 'Quelle: Land Oberösterreich'],
  ])('credits the %s source', async (source, expectedCredit) => {
    await openDetail({ source });

    expect(screen.getByText(expectedCredit)).toBeOnTheScreen();
  });

  it('acceptance check 6: the timestamp advances within 10 s when the source updates', async () => {
    const { api } = await openDetail();
    await advanceTime(3 * SECOND_MS);

    api.publishFrame('frame B');
    await advanceTime(7 * SECOND_MS);

    expectFrame('frame B', '06:42:03');
  });

  it("shows the image's own time when the server sends a later frame than requested", async () => {
    const { api } = await openDetail();
    api.publishFrame('frame C');

    api.imageResponse.takenAt = '2027-03-01T05:42:05.000Z';
    await advanceTime(5 * SECOND_MS);

    expectFrame('frame C', '06:42:05');
  });

  it('keeps the image view mounted between frames', async () => {
    const { api } = await openDetail();
    const imageView = screen.getByLabelText('Webcam image');

    api.publishFrame('frame B');
    await advanceTime(5 * SECOND_MS);

    expect(imageView).toBeOnTheScreen();
  });

  it('passes every byte of a large image to the image view', async () => {
    const { api } = await openDetail();
    const bytes = Buffer.from(Array.from({ length: 300_001 }, (_, index) => index % 256));

    api.publishFrame(bytes);
    await advanceTime(5 * SECOND_MS);

    expect(Buffer.from(listShownImages()[0], 'latin1').equals(bytes)).toBe(true);
  });

  it('downloads an unchanged frame only once', async () => {
    const { api } = await openDetail();

    await advanceTime(20 * SECOND_MS);

    expect(api.listPolledIds()).toHaveLength(5);
    expect(api.listImageUrls()).toHaveLength(1);
  });

  it('keeps the time and shows "Stale image" after 11 min of one frame, despite a rename at minute 9', async () => {
    const { webcam } = await openDetail();

    await advanceTime(9 * MINUTE_MS);
    expect(screen.queryByText('Stale image')).toBeNull();
    webcam.name = 'A7 Dornach Nord';
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('A7 Dornach Nord')).toBeOnTheScreen();
    expect(screen.getByText('Stale image')).toBeOnTheScreen();
    expectFrame('frame A', '06:42:00');
  });

  it("shows frame B with B's time when the source changed while the screen was closed", async () => {
    const { api } = await openDetail();
    await pressControl('Done');
    await advanceTime(2 * SECOND_MS);
    api.publishFrame('frame B');

    await pressControl('Webcam: A7 Dornach');

    expectFrame('frame B', '06:42:02');
  });
});

describe('on a link that takes 12 s per frame', () => {
  async function startSlowDownload() {
    const { api } = await openDetail();
    api.imageResponse.latencyMs = 12 * SECOND_MS;
    await advanceTime(4 * SECOND_MS);
    api.publishFrame('frame B');
    await advanceTime(6 * SECOND_MS);
    return api;
  }

  it('keeps the previous time until the new image has arrived', async () => {
    await startSlowDownload();

    expectFrame('frame A', '06:42:00');
  });

  it('completes a download although the source has a newer frame', async () => {
    const api = await startSlowDownload();

    api.publishFrame('frame C');
    await advanceTime(8 * SECOND_MS);

    expectFrame('frame B', '06:42:04');
  });
});

describe('failures', () => {
  function failNextImage(api, imageResponse) {
    Object.assign(api.imageResponse, imageResponse);
    api.publishFrame('frame B');
  }

  it.each([
    ['the source is down', ({ webcam }) => (webcam.isSourceAvailable = false)],
    ['the server is unreachable', ({ api }) => api.mock.resetHandlers()],
    ['the image request fails', ({ api }) => failNextImage(api, { status: 500 })],
    ['the image is an HTML page', ({ api }) => failNextImage(api, { mediaType: 'text/html' })],
  ])(
    'keeps the last image and shows "Camera unavailable" when %s',
    async (_cause, causeFailure) => {
      const app = await openDetail();
      await advanceTime(2 * SECOND_MS);

      causeFailure(app);
      await advanceTime(5 * SECOND_MS);

      expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
      expectFrame('frame A', '06:42:00');
    },
  );

  it('recovers with the next successful poll', async () => {
    const { api } = await openDetail();
    failNextImage(api, { status: 500 });
    await advanceTime(5 * SECOND_MS);

    api.imageResponse.status = 200;
    await advanceTime(5 * SECOND_MS);

    expect(screen.queryByText('Camera unavailable')).toBeNull();
    expect(listShownImages()).toEqual(['frame B']);
  });

  it('shows no time for a camera that never had an image', async () => {
    await openDetail({ imageTakenAt: null, isSourceAvailable: false });

    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/^Image from/)).toBeNull();
  });

  it('shows "Camera removed" for a link to an unknown camera', async () => {
    await renderApp({ initialUrl: '/webcam/unknown', api: createMockWebcamApi([]) });

    expect(screen.getByText('Camera removed')).toBeOnTheScreen();
  });
});

describe.each([
  ['closed', (_app, isPaused) => pressControl(isPaused ? 'Done' : 'Webcam: A7 Dornach')],
  ['in the background', (_app, isPaused) => setForeground(!isPaused)],
  ['offline', ({ services }, isPaused) => setOnline(services, !isPaused)],
])('while %s', (_condition, setPaused) => {
  it('makes no request', async () => {
    const app = await openDetail();

    await setPaused(app, true);
    await advanceTime(30 * SECOND_MS);

    expect(app.api.listPolledIds()).toHaveLength(1);
  });

  it('loads a missed frame as soon as that ends', async () => {
    const app = await openDetail();
    await setPaused(app, true);
    app.api.publishFrame('frame B');

    await setPaused(app, false);

    expect(listShownImages()).toEqual(['frame B']);
  });
});

describe('star', () => {
  it('acceptance check 5: a 13th favourite shows "Limit reached" and the count stays at 12', async () => {
    const webcams = buildWebcams(13);
    const favouriteWebcamIds = webcams.slice(0, 12).map(({ id }) => id);
    await renderApp({
      initialUrl: '/webcam/webcam-13',
      api: createMockWebcamApi(webcams),
      userData: { favouriteWebcamIds },
    });

    await pressControl('Add to favourites');

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect((await readUserData()).favouriteWebcamIds).toEqual(favouriteWebcamIds);
  });

  it('removes a favourite on the second tap', async () => {
    await openDetail();

    await pressControl('Add to favourites');
    await pressControl('Remove from favourites');

    expect((await readUserData()).favouriteWebcamIds).toEqual([]);
  });

  it('uploads an offline edit on reconnect', async () => {
    const { api, services } = await openDetail();
    await setOnline(services, false);
    await pressControl('Add to favourites');
    api.mock.resetHistory();

    await setOnline(services, true);

    expect(api.listRequests('PUT', '/favourites').at(-1).body).toEqual({ webcamIds: ['webcam-1'] });
  });
});
