import { DAY_MS, MINUTE_MS } from '@staulotse/core/duration';
import { DEFAULT_SETTINGS } from '@staulotse/core/schemas/profile';
import {
  buildInstant,
  buildRoute,
  buildSlot,
  buildWebcam,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { buildNotice, buildTypicalDelay } from '@staulotse/dev/testing/weekBuilders';
import { screen } from 'expo-router/testing-library';
import { createMockApi } from '../mockApi';
import { advanceTime, pressControl, renderApp, setOnline } from '../renderApp';

const NOW = new Date('2027-03-01T06:42+01:00');
const DEPARTS_AT = '2027-03-01T06:15:00.000Z';
const TYPICAL_DELAY = buildTypicalDelay(DEPARTS_AT, [null, 2, 4, 9, 12, 11, 9, 5, 3]);
const ADVICE = 'Leaving earlier, at 06:45, usually saves 8 min.';

function renderHome({ route = buildRoute(), settings, typicalDelay, initialUrl, ...feeds } = {}) {
  const api = createMockApi(feeds);
  if (typicalDelay) api.mock.onPost('/typical-delay').reply(200, typicalDelay);
  return renderApp({
    api,
    initialUrl,
    userData: { route, settings: { ...DEFAULT_SETTINGS, ...settings } },
  });
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('layout', () => {
  function buildContent() {
    return {
      typicalDelay: TYPICAL_DELAY,
      notices: [buildNotice()],
      settings: { warningsPausedUntil: '2027-03-12' },
    };
  }

  it('omits every widget that has nothing to show', async () => {
    await renderHome();

    expect(listHeadings()).toEqual(['To work', 'On your route', 'Favourite webcams']);
  });

  it('keeps the route and the favourites above the other widgets', async () => {
    await renderHome(buildContent());

    expect(listHeadings()).toEqual([
      'To work',
      'On your route',
      'Favourite webcams',
      'Warnings paused',
      'Typical delay',
      'Traffic news',
    ]);
  });

  it('shows no other widget without a route', async () => {
    await renderHome({ ...buildContent(), route: null });

    expect(listHeadings()).toEqual(['Favourite webcams']);
  });
});

describe('typical delay', () => {
  it('shows no value for a step without data', async () => {
    await renderHome({ typicalDelay: TYPICAL_DELAY });

    expect(screen.getByLabelText(/^06:15: no data, 06:30: 2 min/)).toBeVisible();
  });

  it('advises a better time', async () => {
    await renderHome({ typicalDelay: TYPICAL_DELAY });

    expect(screen.getByText(ADVICE)).toBeVisible();
  });

  it('removes the advice once its time has passed', async () => {
    await renderHome({ typicalDelay: TYPICAL_DELAY });

    await advanceTime(4 * MINUTE_MS);

    expect(screen.queryByText(/usually saves/)).toBeNull();
  });

  it('says how many sections the chart excludes', async () => {
    await renderHome({ typicalDelay: { ...TYPICAL_DELAY, missingSegmentCount: 1 } });

    expect(screen.getByText(/1 section without data/)).toBeVisible();
  });

  it('requests the segments and the departure of the selected trip', async () => {
    const slots = [buildSlot(), buildSlot({ id: 'evening:1', time: '16:30', trip: 'return' })];
    const { api } = await renderHome({ route: buildRoute({ slots }) });

    await pressControl('Return', 'radio');

    expect(api.listRequests('POST', '/typical-delay').map(({ body }) => body)).toEqual([
      { segmentIds: ['south-1', 'south-2'], departsAt: DEPARTS_AT },
      { segmentIds: ['north-2', 'north-1'], departsAt: '2027-03-01T15:30:00.000Z' },
    ]);
  });

  it("draws last week's chart after a restart while offline", async () => {
    const { services, restartApp } = await renderHome({ typicalDelay: TYPICAL_DELAY });
    await setOnline(services, false);

    await restartApp(7 * DAY_MS);

    expect(screen.getByText(ADVICE)).toBeVisible();
  });

  it('discards a cached chart after two weeks', async () => {
    const { services, restartApp } = await renderHome({ typicalDelay: TYPICAL_DELAY });
    await setOnline(services, false);

    await restartApp(15 * DAY_MS);

    expect(screen.queryByText('Typical delay')).toBeNull();
  });
});

describe('webcams on the route', () => {
  it('shows a webcam on the route that is not a favourite', async () => {
    await renderHome({ webcams: [buildWebcam()] });

    expect(screen.getByText('A7 Dornach')).toBeOnTheScreen();
  });

  it('is absent when all webcams are off the route', async () => {
    await renderHome({ webcams: [buildWebcam(VOEST)] });

    expect(screen.queryByText('Webcams on your route')).toBeNull();
  });
});

describe('paused warnings', () => {
  const pause = { settings: { warningsPausedUntil: '2027-03-12' } };
  const holiday = { settings: { skipPublicHolidays: true }, holidays: ['2027-03-01'] };

  it('shows the last date of the pause', async () => {
    await renderHome(pause);

    expect(screen.getByText(/up to and including Fri 12\.03\.2027/)).toBeVisible();
  });

  it('shows a skipped public holiday', async () => {
    await renderHome(holiday);

    expect(screen.getByText(/^Mon 01\.03\.2027 is a public holiday/)).toBeVisible();
  });

  it.each([
    ['Resume warnings', pause],
    ['Warn on holidays too', holiday],
  ])('"%s" uploads settings without the pause', async (buttonName, options) => {
    const { api } = await renderHome(options);

    await pressControl(buttonName);

    expect(api.listRequests('PATCH', '/me').at(-1).body).toMatchObject(DEFAULT_SETTINGS);
  });

  it('says that resuming while offline needs a connection', async () => {
    const { services } = await renderHome(pause);
    await setOnline(services, false);

    await pressControl('Resume warnings');

    expect(screen.getByText('The pause ends as soon as you are online')).toBeOnTheScreen();
  });
});

describe('traffic news', () => {
  it('lists an item on the route first', async () => {
    const notices = [
      buildNotice({ id: 'elsewhere', headline: 'Closure B1' }),
      buildNotice({ headline: 'Closure A7', segmentIds: ['south-1'] }),
    ];
    await renderHome({ notices });

    expect(screen.getAllByText(/^Closure/)[0]).toHaveTextContent('Closure A7');
  });

  it('opens an item with its text and its sections', async () => {
    await renderHome({ notices: [buildNotice({ segmentIds: ['north-3'] })] });

    await pressControl(/Weekend closure/);

    expect(screen.getByText('The bridge is closed in both directions.')).toBeVisible();
    expect(screen.getByText('Voest – Hafenstraße')).toBeVisible();
  });

  it('removes a cached item that expires while offline', async () => {
    const { services } = await renderHome({ notices: [buildNotice({ validTo: buildInstant(1) })] });
    await setOnline(services, false);

    await advanceTime(2 * MINUTE_MS);

    expect(screen.queryByText('Weekend closure')).toBeNull();
  });

  it('says that an opened item is no longer current', async () => {
    await renderHome({ initialUrl: '/notice/deleted' });

    expect(screen.getByText('This item is no longer current')).toBeVisible();
  });
});
