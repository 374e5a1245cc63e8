import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { buildInstant, buildWebcam } from '@staulotse/dev/testing/builders';
import { screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { buildWebcams, createMockWebcamApi, listShownImages } from '../mockWebcamApi';
import { advanceTime, openTab, pressControl, renderApp, setOnline } from '../renderApp';
import { readUserData } from '../storage';

const OFFLINE_FRAME_KEY = 'staulotse.webcam-frame.webcam-1';

async function renderFavourites(webcams, favouriteWebcamIds = webcams.map(({ id }) => id)) {
  const app = await renderApp({
    api: createMockWebcamApi(webcams),
    userData: { favouriteWebcamIds },
  });
  await advanceTime(SECOND_MS);
  return app;
}

async function listIdsOfNextPoll(api) {
  api.mock.resetHistory();
  await advanceTime(5 * SECOND_MS);
  return api.listPolledIds();
}

describe('carousel', () => {
  afterEach(() => View.prototype.measureInWindow.mockReset());

  it("shows a favourite's image with its age", async () => {
    await renderFavourites([buildWebcam({ imageTakenAt: buildInstant(-3.5) })]);

    expect(listShownImages()).toEqual(['frame A']);
    expect(screen.getByText('3 min ago')).toBeOnTheScreen();
  });

  it('requests the thumbnail with the image time as the cache-busting value', async () => {
    const { api } = await renderFavourites([
      buildWebcam({ imageTakenAt: '2027-01-04T06:00:00.000Z' }),
    ]);

    expect(api.listImageUrls()).toEqual([
      'http://server.test/api/webcams/webcam-1/image?v=2027-01-04T06%3A00%3A00.000Z&size=thumbnail',
    ]);
  });

  it('polls only the cards of the current page', async () => {
    const { api } = await renderFavourites(buildWebcams(12));

    expect(await listIdsOfNextPoll(api)).toEqual(['webcam-1', 'webcam-2']);
  });

  it('polls the next page after a page change', async () => {
    const { api } = await renderFavourites(buildWebcams(5));

    await pressControl('Next webcams');

    expect(await listIdsOfNextPoll(api)).toEqual(['webcam-3', 'webcam-4']);
  });

  it('stops polling while it is scrolled out of the window', async () => {
    View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 5000, 358, 200));

    const { api } = await renderFavourites(buildWebcams(2));

    expect(await listIdsOfNextPoll(api)).toEqual([]);
  });

  it('stops polling while another tab is open', async () => {
    const { api } = await renderFavourites(buildWebcams(2));

    await openTab('Map');

    expect(await listIdsOfNextPoll(api)).toEqual([]);
  });

  it('returns to the previous page when the last page loses its only card', async () => {
    await renderFavourites([...buildWebcams(2), buildWebcam({ id: 'inactive', active: false })]);
    await pressControl('Next webcams');
    await advanceTime(SECOND_MS);

    await pressControl('Remove A7 Dornach');

    expect(screen.getByRole('button', { name: 'Camera 1' })).toBeOnTheScreen();
  });
});

describe('removed camera', () => {
  it.each([
    ['is inactive', [buildWebcam({ active: false })]],
    ['the server does not know', []],
  ])('shows "Camera removed" for a favourite that %s', async (_description, webcams) => {
    await renderFavourites(webcams, ['webcam-1']);

    expect(screen.getByText('Camera removed')).toBeOnTheScreen();
  });

  it('removes the favourite with its action', async () => {
    await renderFavourites([buildWebcam({ active: false })]);

    await pressControl('Remove A7 Dornach');

    expect((await readUserData()).favouriteWebcamIds).toEqual([]);
    expect(screen.getByText('Mark webcams on the map')).toBeOnTheScreen();
  });
});

describe('offline picture', () => {
  it('shows the stored image with its own age after an offline launch', async () => {
    const { api, services, restartApp } = await renderFavourites([buildWebcam()]);
    await setOnline(services, false);
    api.publishFrame('frame B');

    await restartApp(30.5 * MINUTE_MS);

    expect(listShownImages()).toEqual(['frame A']);
    expect(screen.getByText('30 min ago')).toBeOnTheScreen();
  });

  it('stores an image of a favourite that was never in view', async () => {
    await renderFavourites(buildWebcams(3).reverse());

    expect(await AsyncStorage.getItem(OFFLINE_FRAME_KEY)).toContain(btoa('frame A'));
  });

  it.each([
    [10, 'frame A'],
    [60, 'frame B'],
  ])('after a new frame %i s later, stores %s', async (delaySeconds, expectedContent) => {
    const { api } = await renderFavourites([buildWebcam()]);
    await advanceTime(delaySeconds * SECOND_MS);

    api.publishFrame('frame B');
    await advanceTime(5 * SECOND_MS);

    expect(await AsyncStorage.getItem(OFFLINE_FRAME_KEY)).toContain(btoa(expectedContent));
  });

  it('replaces a corrupt stored image', async () => {
    await AsyncStorage.setItem(OFFLINE_FRAME_KEY, '{"dataUri":');

    await renderFavourites([buildWebcam()]);

    expect(await AsyncStorage.getItem(OFFLINE_FRAME_KEY)).toContain(btoa('frame A'));
  });

  it('deletes the stored image with the favourite', async () => {
    const webcam = buildWebcam();
    await renderFavourites([webcam]);
    webcam.active = false;
    await advanceTime(5 * SECOND_MS);

    await pressControl('Remove A7 Dornach');

    expect(await AsyncStorage.getItem(OFFLINE_FRAME_KEY)).toBeNull();
  });
});
