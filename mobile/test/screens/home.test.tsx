import { DAY_MS, MINUTE_MS } from '@staulotse/core/duration';
import {
  buildMotorwaySegments,
  buildRoute,
  buildSegment,
  buildSlot,
  buildSpeedCheck,
  buildStatus,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { getLocales } from 'expo-localization';
import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { colors } from '@/constants/theme';
import { getMapProps } from '../mapScreen';
import { createMockApi } from '../mockApi';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  setForeground,
  setOnline,
} from '../renderApp';

// Monday, 06:42 in Vienna.
const NOW = new Date('2027-03-01T05:42:00Z');

function renderHome({ route = buildRoute(), ...feeds } = {}) {
  const statuses = [
    buildStatus({ segmentId: 'south-1', delayMin: 4 }),
    buildStatus({ segmentId: 'south-2', delayMin: 7, delayType: 'accident' }),
  ];
  return renderApp({ userData: { route }, feeds: { statuses, ...feeds } });
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('delays', () => {
  it('acceptance check 3: delays of 4 and 7 min show two amber rows and a red total of 11', async () => {
    await renderHome();

    expect(screen.getByText('11 min')).toHaveStyle({ color: colors.delaySevere });
    expect(screen.getByText('4 min')).toHaveStyle({ color: colors.delayModerate });
    expect(screen.getByText('7 min')).toHaveStyle({ color: colors.delayModerate });
    expect(screen.getByText('Accident')).toBeVisible();
  });

  it('marks a hotspot on the map in its delay colour', async () => {
    await renderHome({ segments: [buildSegment({ id: 'south-1', path: [VOEST] })] });

    expect(getMapProps().markers[0]).toMatchObject({
      coordinate: VOEST,
      pin: { color: 'delayModerate' },
    });
  });

  it('says how many sections lack data', async () => {
    await renderHome({ statuses: [buildStatus({ delayMin: 4 })] });

    expect(screen.getByText('1 section without data')).toBeVisible();
  });

  it('shows no current data once the statuses have aged while offline', async () => {
    const { services } = await renderHome();
    await setOnline(services, false);

    await advanceTime(16 * MINUTE_MS);

    expect(screen.getByTestId('total-delay')).toHaveTextContent(/no current data/);
  });

  it('tells the commuter to edit a route with a deactivated segment', async () => {
    const segments = buildMotorwaySegments().map((segment) => ({
      ...segment,
      active: segment.id !== 'south-1',
    }));
    await renderHome({ segments, statuses: [] });

    expect(screen.getByText('No longer covered – edit your route')).toBeVisible();
  });

  it("lists the region's worst delays off the route", async () => {
    await renderHome({ statuses: [buildStatus({ segmentId: 'north-3', delayMin: 25 })] });

    expect(screen.getByText('Voest – Hafenstraße')).toBeVisible();
  });

  it('counts the speed checks on the route', async () => {
    await renderHome({
      speedchecks: [buildSpeedCheck(), buildSpeedCheck({ id: 'far', lat: 48.2 })],
    });

    expect(screen.getByLabelText('Speed checks: 1')).toBeVisible();
  });

  it('does not claim 0 speed checks from an outdated feed', async () => {
    const { services, restartApp } = await renderHome();
    await setOnline(services, false);

    await restartApp(16 * MINUTE_MS);

    expect(screen.getByLabelText('Speed checks: –')).toBeVisible();
  });

  it('does not show "no current data" during the first request', async () => {
    const api = createMockApi();
    api.mock.onGet('/statuses').reply(() => new Promise(() => {}));

    await renderApp({ api, userData: { route: buildRoute() } });

    expect(screen.queryAllByText('no current data')).toHaveLength(0);
  });

  it("uses the device's German locale", async () => {
    getLocales.mockReturnValueOnce([{ languageCode: 'tr' }, { languageCode: 'de' }]);
    await renderHome();

    expect(screen.getByLabelText('Nächste Abfahrt: Mo 07:15')).toBeVisible();
  });
});

describe('trips', () => {
  const route = buildRoute({
    slots: [buildSlot(), buildSlot({ id: 'evening:1', time: '16:30', trip: 'return' })],
  });

  it('shows the next departure', async () => {
    await renderHome({ route });

    expect(screen.getByText('Mon 07:15')).toBeVisible();
  });

  it('shows the return trip when it departs next', async () => {
    jest.setSystemTime(new Date('2027-03-01T12:00Z'));
    await renderHome({ route });

    expect(screen.getByText('Hafenstraße – Dornach')).toBeVisible();
  });

  it('does not total the outbound delays for a return trip whose segments are unknown', async () => {
    await renderHome({ route, segments: [] });

    await pressControl('Return', 'radio');

    expect(screen.getByTestId('total-delay')).toHaveTextContent(/no current data/);
  });

  it('switches to the other trip on request', async () => {
    await renderHome({ route });

    await pressControl('Return', 'radio');

    expect(screen.getByText('Mon 16:30')).toBeVisible();
  });
});

describe('cache', () => {
  it('shows the time of the data while offline', async () => {
    const { services } = await renderHome();

    await setOnline(services, false);

    expect(screen.getByText('Offline – data from 06:42')).toBeVisible();
  });

  it('draws the route after eight days without waiting for a response', async () => {
    const { api, restartApp } = await renderHome();
    api.mock.resetHandlers();
    api.mock.onAny().reply(() => new Promise(() => {}));

    await restartApp(8 * DAY_MS);

    expect(screen.getByText('Treffling – Dornach')).toBeVisible();
  });
});

describe('polling', () => {
  it('shows a changed status after 60 s', async () => {
    const { api } = await renderHome();
    api.feeds.statuses[0].delayMin = 6;

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('13 min')).toBeVisible();
  });

  it('shows a changed status on pull to refresh', async () => {
    const { api } = await renderHome();
    api.feeds.statuses[0].delayMin = 6;

    act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime();

    expect(screen.getByText('13 min')).toBeVisible();
  });

  it.each([
    ['another tab is open', () => openTab('Settings')],
    ['the app is in the background', () => setForeground(false)],
  ])('stops while %s', async (_description, hideHome) => {
    const { api } = await renderHome();
    await hideHome();

    await advanceTime(3 * MINUTE_MS);

    expect(api.listRequests('GET', '/statuses')).toHaveLength(1);
  });
});
