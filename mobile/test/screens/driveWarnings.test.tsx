import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { DEFAULT_SETTINGS } from '@staulotse/core/schemas/profile';
import { FAKE_ANNOUNCEMENT_DURATION_MS } from '@staulotse/dev/fakes/driveServices';
import { buildHazardSpot, buildSegment, buildSpeedCheck } from '@staulotse/dev/testing/builders';
import { buildApproachFix, buildFollowingHazardSpot } from '@staulotse/dev/testing/fixes';
import { getLocales } from 'expo-localization';
import { act, screen } from 'expo-router/testing-library';
import { openDrive } from '../drive';
import { createMockApi } from '../mockApi';
import { advanceTime, openTab, pressControl, setForeground, setOnline } from '../renderApp';

const HAZARD_POSITION = { lat: 48.28, lng: 14.3 };
const WARNING_TEXT = 'Caution, in 500 metres: Tunnel Niedernhart.';

describe('a warning', () => {
  it('acceptance check 11: a tone plays at under 500 m, once', async () => {
    const { driveTo, getPlayback } = await openDrive();

    await driveTo(501);
    expect(getPlayback().announcements).toEqual([]);

    for (const distanceM of [499, 300, 100, -100]) {
      await driveTo(distanceM);
      await advanceTime(FAKE_ANNOUNCEMENT_DURATION_MS);
    }
    expect(getPlayback().announcements).toEqual([
      { hasTone: true, text: WARNING_TEXT, language: 'en' },
    ]);
  });

  it('follows the hazardDistanceM setting', async () => {
    const settings = { ...DEFAULT_SETTINGS, hazardDistanceM: 1000 };
    const { driveTo, listSpokenTexts } = await openDrive({ userData: { settings } });

    await driveTo(990);

    expect(listSpokenTexts()).toEqual(['Caution, in 1000 metres: Tunnel Niedernhart.']);
  });

  it("is spoken in the user's language", async () => {
    const { driveTo, getPlayback } = await openDrive();
    await setForeground(false);
    getLocales.mockReturnValueOnce([{ languageCode: 'de' }]);
    await setForeground(true);

    await driveTo(480);

    expect(getPlayback().announcements).toMatchObject([
      { text: 'Achtung, in 500 Metern: Tunnel Niedernhart.', language: 'de' },
    ]);
  });

  it('is given for a hazardous segment', async () => {
    const segments = [
      buildSegment({ name: 'Tunnel Niedernhart', hazard: true, path: [HAZARD_POSITION] }),
    ];
    const { driveTo, listSpokenTexts } = await openDrive({ feeds: { segments } });

    await driveTo(480);

    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });

  it('names no distance when the driver joins a hazardous section', async () => {
    const path = [HAZARD_POSITION, { lat: 48.3, lng: 14.3 }];
    const segments = [buildSegment({ name: 'Bindermichl – Voest', hazard: true, path })];
    const { driveTo, listSpokenTexts } = await openDrive({ feeds: { segments } });

    await driveTo(-900);

    expect(listSpokenTexts()).toEqual(['Caution on this section: Bindermichl – Voest.']);
  });

  it.each([
    [true, ['Speed check in 500 metres.']],
    [false, []],
  ])('for a speed check follows notifySpeedChecks: %s', async (notifySpeedChecks, expected) => {
    const { driveTo, listSpokenTexts } = await openDrive({
      feeds: { speedchecks: [buildSpeedCheck(HAZARD_POSITION)] },
      userData: { settings: { ...DEFAULT_SETTINGS, notifySpeedChecks } },
    });

    await driveTo(480);

    expect(listSpokenTexts()).toEqual(expected);
  });

  it('does not repeat after a GPS gap of 60 s and a fix 5 km away', async () => {
    const { driveTo, setFix, listSpokenTexts } = await openDrive();
    await driveTo(480);

    await setFix(null);
    await advanceTime(MINUTE_MS);
    expect(screen.getByLabelText('Speed unknown')).toHaveTextContent(/^–/);

    await driveTo(5000);
    await driveTo(300);
    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });

  it.each([
    ['Exit', 'button'],
    ['Warning sound', 'switch'],
  ])('stops when "%s" is pressed half a second into it', async (name, role) => {
    const { driveTo, getPlayback } = await openDrive();
    await driveTo(480);
    await advanceTime(500);
    expect(getPlayback().isPlaying).toBe(true);

    await pressControl(name, role);

    expect(getPlayback().isPlaying).toBe(false);
  });

  it('is only shown while the sound is off', async () => {
    const { driveTo, listSpokenTexts } = await openDrive();
    await pressControl('Warning sound', 'switch');

    await driveTo(480);

    expect(screen.getByText('Tunnel Niedernhart')).toBeOnTheScreen();
    expect(listSpokenTexts()).toEqual([]);
  });
});

describe('dense hazards', () => {
  it('share one announcement when they are due at the same fix', async () => {
    const hazards = [0, 5, 10].map(buildFollowingHazardSpot);
    const { driveTo, listSpokenTexts } = await openDrive({ feeds: { hazards } });

    await driveTo(480);
    await advanceTime(3 * FAKE_ANNOUNCEMENT_DURATION_MS);

    expect(listSpokenTexts()).toEqual([
      'Caution, in 500 metres: Hazard at 0. 2 more just after it.',
    ]);
  });

  it('are announced after the current speech, at their distance then and only if still ahead', async () => {
    const hazards = [0, 50, 400].map(buildFollowingHazardSpot);
    const { driveTo, listSpokenTexts } = await openDrive({ feeds: { hazards } });

    for (const distanceM of [480, 50, -100]) await driveTo(distanceM);
    await advanceTime(3 * FAKE_ANNOUNCEMENT_DURATION_MS);

    expect(listSpokenTexts()).toEqual([
      'Caution, in 500 metres: Hazard at 0.',
      'Caution, in 300 metres: Hazard at 400.',
    ]);
  });
});

describe('offline', () => {
  it('warns from the hazards that an earlier launch cached', async () => {
    const { services, restartApp, driveTo, listSpokenTexts } = await openDrive();
    await setOnline(services, false);
    await restartApp();
    await openTab('Drive');

    await driveTo(480);

    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
    expect(screen.getByText('Offline – using saved hazards')).toBeOnTheScreen();
  });
});

describe('in the background', () => {
  async function openBackgroundDrive(options) {
    const drive = await openDrive(options);
    await drive.driveTo(3000);
    await setForeground(false);
    return drive;
  }

  /** No timer runs during `durationMs`, as on a locked Android phone. */
  async function deliverFixAfter(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await advanceTime(SECOND_MS);
  }

  it('starts the warning before any render or timer and resolves at its end', async () => {
    const { getActiveWatch, listSpokenTexts } = await openBackgroundDrive();
    const onTaskEnd = jest.fn();

    act(() => {
      getActiveWatch().onFix(buildApproachFix(480)).then(onTaskEnd);
      expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
    });
    await advanceTime(FAKE_ANNOUNCEMENT_DURATION_MS - 100);
    expect(onTaskEnd).not.toHaveBeenCalled();

    await advanceTime(100);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('warns about a hazard that was published during the drive', async () => {
    const { api, driveTo, listSpokenTexts } = await openBackgroundDrive({ feeds: {} });

    api.feeds.hazards = [buildHazardSpot()];
    await deliverFixAfter(6 * MINUTE_MS);
    await driveTo(480);

    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });

  it('refreshes again after a failed refresh', async () => {
    const { api, driveTo, listSpokenTexts } = await openBackgroundDrive({ feeds: {} });
    api.mock.onGet('/hazards').networkError();
    await deliverFixAfter(6 * MINUTE_MS);

    api.mock.onGet('/hazards').reply(200, [buildHazardSpot()]);
    await deliverFixAfter(MINUTE_MS);
    await driveTo(480);

    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });

  it('loads the hazards although the request failed just before the phone was locked', async () => {
    const api = createMockApi();
    api.mock.onGet('/hazards').networkError();
    const { driveTo, listSpokenTexts } = await openBackgroundDrive({ api });
    await advanceTime(5 * SECOND_MS);

    api.mock.onGet('/hazards').reply(200, [buildHazardSpot()]);
    await deliverFixAfter(MINUTE_MS);
    await driveTo(480);

    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });

  it('refreshes after a reconnect although the app started offline', async () => {
    const { api, services, restartApp, driveTo, listSpokenTexts } = await openDrive({ feeds: {} });
    await setOnline(services, false);
    await restartApp();
    await openTab('Drive');
    await setForeground(false);

    api.feeds.hazards = [buildHazardSpot()];
    await setOnline(services, true);
    await driveTo(480);
    await deliverFixAfter(MINUTE_MS);

    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });

  it('warns at once while a refresh is pending', async () => {
    const { api, driveTo, listSpokenTexts } = await openBackgroundDrive();
    api.mock.onGet('/hazards').reply(() => new Promise(() => {}));
    await deliverFixAfter(6 * MINUTE_MS);

    await driveTo(480);

    expect(api.listRequests('GET', '/hazards')).toHaveLength(2);
    expect(listSpokenTexts()).toEqual([WARNING_TEXT]);
  });
});
