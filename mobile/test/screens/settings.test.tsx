import { DEFAULT_SETTINGS } from '@staulotse/core/schemas/profile';
import { buildRoute, buildSlot } from '@staulotse/dev/testing/builders';
import Constants from 'expo-constants';
import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressControl, renderApp, setOnline } from '../renderApp';

const NOT_SYNCED_TEXT = 'Changes apply to your warnings once Staulotse can reach the server.';
const NO_DEPARTURE_TEXT = 'Warnings need a route with a departure time.';

function renderSettings({ settings, route, feeds } = {}) {
  const userData = { route, settings: { ...DEFAULT_SETTINGS, ...settings } };
  return renderApp({ initialUrl: '/settings', userData, feeds });
}

const getUploadedProfile = (api) => api.listRequests('PATCH', '/me').at(-1).body;

async function setSwitch(name, value) {
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await advanceTime();
}

// 00:30 on 2027-03-26 in Vienna, while the UTC date is still 2027-03-25.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-25T23:30:00Z') }));

describe('lead time', () => {
  it.each([
    ['Increase lead time', 35],
    ['Decrease lead time', 25],
  ])('"%s" changes the default to %i min', async (buttonName, expectedMinutes) => {
    const { api } = await renderSettings();

    await pressControl(buttonName);

    expect(screen.getByText(`${expectedMinutes} min`)).toBeVisible();
    expect(getUploadedProfile(api).leadMinutes).toBe(expectedMinutes);
  });

  it.each([
    ['Decrease lead time', 5],
    ['Increase lead time', 120],
  ])('"%s" is disabled at %i min', async (name, leadMinutes) => {
    await renderSettings({ settings: { leadMinutes } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('is kept across a restart', async () => {
    const { restartApp } = await renderSettings();
    await pressControl('Increase lead time');

    await restartApp();

    expect(screen.getByText('35 min')).toBeVisible();
  });
});

it.each([
  ['Delays', 'notifyDelays', false],
  ['Speed checks', 'notifySpeedChecks', false],
  ['Sound', 'driveSound', false],
  ['Skip public holidays', 'skipPublicHolidays', true],
])('the switch "%s" changes only %s', async (switchName, field, value) => {
  const { api } = await renderSettings();

  await setSwitch(switchName, value);

  expect(getUploadedProfile(api)).toMatchObject({ ...DEFAULT_SETTINGS, [field]: value });
});

it('changes the hazard warning distance', async () => {
  const { api } = await renderSettings();

  await pressControl('1000 m', 'radio');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('1000 m');
  expect(getUploadedProfile(api).hazardDistanceM).toBe(1000);
});

it('plays a test warning', async () => {
  const { services } = await renderSettings();

  await pressControl('Play test warning');

  expect(services.hazardAudioPlayer.playback.getState().announcements).toHaveLength(1);
});

describe('synchronization', () => {
  it('uploads an offline change on reconnect', async () => {
    const { api, services } = await renderSettings();
    await setOnline(services, false);
    await setSwitch('Delays', false);

    await setOnline(services, true);

    expect(getUploadedProfile(api).notifyDelays).toBe(false);
  });

  it('explains that changes wait while the phone is offline', async () => {
    const { services } = await renderSettings();

    await setOnline(services, false);

    expect(screen.getByText(NOT_SYNCED_TEXT)).toBeVisible();
  });

  it('reports a failed upload', async () => {
    const { api } = await renderSettings();
    api.mock.onPatch('/me').reply(503);

    await setSwitch('Delays', false);

    expect(screen.getByText(NOT_SYNCED_TEXT)).toBeVisible();
  });
});

describe('pause', () => {
  const renderPausedUntil = (warningsPausedUntil) =>
    renderSettings({ settings: { warningsPausedUntil } });

  it("ends one week after Vienna's current date by default", async () => {
    const { api } = await renderSettings();

    await setSwitch('Pause warnings', true);

    expect(getUploadedProfile(api).warningsPausedUntil).toBe('2027-04-02');
  });

  it('ends on the picked date', async () => {
    const { api } = await renderPausedUntil('2027-04-02');

    fireEvent.changeText(screen.getByLabelText('Pause warnings until'), '2027-04-30');
    await advanceTime();

    expect(getUploadedProfile(api).warningsPausedUntil).toBe('2027-04-30');
  });

  it('includes its last date and names the following one', async () => {
    await renderPausedUntil('2027-03-26');

    expect(screen.getByText('Back on from 27.03.2027')).toBeVisible();
  });

  it('shows no end date once that date has passed', async () => {
    await renderPausedUntil('2027-03-25');

    expect(screen.queryByLabelText('Pause warnings until')).toBeNull();
  });

  it('can be ended early', async () => {
    const { api } = await renderPausedUntil('2027-04-02');

    await setSwitch('Pause warnings', false);

    expect(getUploadedProfile(api).warningsPausedUntil).toBeNull();
  });
});

it.each([
  [['2027-01-06', '2027-03-29', '2027-05-01'], 'Next: 29.03.2027'],
  [[], 'Austrian public holidays'],
])('describes the holidays %j as "%s"', async (holidays, expectedText) => {
  await renderSettings({ feeds: { holidays } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('route', () => {
  it('opens in the Route Editor', async () => {
    await renderSettings({ route: buildRoute() });

    await pressControl('Manage route');

    expect(screen.getByDisplayValue('To work')).toBeVisible();
  });

  it.each([
    ['is missing', null],
    ['has no active departure', buildRoute({ slots: [buildSlot({ active: false })] })],
  ])('is requested for warnings if it %s', async (_situation, route) => {
    await renderSettings({ route });

    expect(screen.getByText(NO_DEPARTURE_TEXT)).toBeVisible();
  });

  it('is not requested if it has an active departure', async () => {
    await renderSettings({ route: buildRoute() });

    expect(screen.queryByText(NO_DEPARTURE_TEXT)).toBeNull();
  });
});

describe('About', () => {
  beforeEach(async () => {
    Constants.expoConfig.version = '1.2.3';
    await renderSettings();
    await pressControl('About Staulotse');
  });

  it.each([
    'Version 1.2.3',
    'Quelle: Land Oberösterreich',
    '© OpenStreetMap contributors',
    '90 days',
  ])('shows "%s"', (text) => {
    expect(screen.getByText(text)).toBeVisible();
  });

  it('closes to Settings', async () => {
    await pressControl('Done');

    expect(screen).toHavePathname('/settings');
  });
});
