import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@staulotse/core/duration';
import { buildMotorwaySegments, buildRoute, buildStatus } from '@staulotse/dev/testing/builders';
import { buildNotice, buildTypicalDelay } from '@staulotse/dev/testing/weekBuilders';
import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import * as segmentTitleModule from '@/components/SegmentTitle';
import { createMockApi } from '../mockApi';
import { advanceTime, renderApp, setOnline } from '../renderApp';

const NOW = new Date('2027-03-01T06:42+01:00');
// One polling interval plus the delay of the one retry.
const FAILED_POLL_MS = MINUTE_MS + 2000;
const CACHE_KEY = 'staulotse.query-cache';
const USER_DATA_KEY = 'staulotse.user-data';
const PORTAL_PAGE = '<!doctype html><title>Accept the terms to continue</title>';

function renderHome(feeds = {}) {
  const statuses = [
    buildStatus({ segmentId: 'south-1', delayMin: 4 }),
    buildStatus({ segmentId: 'south-2', delayMin: 7 }),
    buildStatus({ segmentId: 'north-3', delayMin: 25 }),
  ];
  const api = createMockApi({ statuses, notices: [buildNotice()], ...feeds });
  api.mock
    .onPost('/typical-delay')
    .reply(200, buildTypicalDelay('2027-03-01T07:15+01:00', Array(9).fill(3)));
  return renderApp({ api, userData: { route: buildRoute() } });
}

/** Fills the storage, replaces the value of `key` while the app is closed and restarts offline. */
async function restartWithStoredValue(key, replaceValue) {
  const app = await renderHome();
  await setOnline(app.services, false);
  await advanceTime(2000);
  await AsyncStorage.setItem(key, replaceValue(await AsyncStorage.getItem(key)));
  await app.restartApp();
  return app;
}

function restartWithQueryState(queryName, stateOverrides) {
  return restartWithStoredValue(CACHE_KEY, (json) => {
    const cache = JSON.parse(json);
    const query = cache.clientState.queries.find(({ queryKey }) => queryKey[0] === queryName);
    query.state = stateOverrides && { ...query.state, ...stateOverrides };
    return JSON.stringify(cache);
  });
}

function replaceAllResponses(api, status, body) {
  api.mock.resetHandlers();
  api.mock.onAny().reply(status, body);
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('corrupt storage', () => {
  const wrongFields = {
    route: 7,
    settings: [],
    favouriteWebcamIds: 'x',
    acknowledgements: 7,
    failedResources: {},
    reports: [null, {}],
    cooldown: 'x',
    retryAfter: [],
  };
  const corruptValues = [
    ['invalid JSON', '{"state":{"rou'],
    ['null', 'null'],
    ['an array', '[1]'],
    ['a newer format version', '{"version":99,"state":{},"buster":"99","timestamp":1}'],
    [
      'fields of the wrong type',
      JSON.stringify({
        version: 1,
        state: wrongFields,
        buster: '1',
        timestamp: 1,
        clientState: { queries: [null, {}] },
      }),
    ],
  ];

  // The persistence libraries log each value that they discard.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    console.error.mockRestore();
    console.warn.mockRestore();
  });

  describe.each([CACHE_KEY, 'staulotse.account-sync', 'staulotse.reports'])('%s', (key) => {
    it.each(corruptValues)('keeps the route when the value is %s', async (_description, value) => {
      const { services } = await restartWithStoredValue(key, () => value);

      await setOnline(services, true);

      expect(screen.getByText('11 min')).toBeVisible();
    });
  });

  it.each(corruptValues)(
    'starts onboarding when the user data is %s',
    async (_description, value) => {
      await restartWithStoredValue(USER_DATA_KEY, () => value);

      expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
    },
  );

  it('keeps the route when only the settings are corrupt', async () => {
    await renderApp({ userData: { route: buildRoute(), settings: 'x' } });

    expect(screen.getByText('To work')).toBeVisible();
  });

  it.each([
    ['statuses', 'no state', null],
    ['statuses', 'rows of the wrong type', { data: { etag: null, rows: [7] } }],
    ['statuses', 'a timestamp that is not a date', { dataUpdatedAt: 1e20 }],
    [
      'notices',
      'a row without segmentIds',
      {
        data: {
          etag: null,
          rows: [buildNotice({ segmentIds: undefined, validTo: '2099-01-01T00:00:00Z' })],
        },
      },
    ],
    ['typical-delay', 'steps of the wrong type', { data: { steps: 'x' } }],
  ])('keeps the other queries when %s has %s', async (queryName, _description, stateOverrides) => {
    await restartWithQueryState(queryName, stateOverrides);

    expect(screen.getByText('Treffling – Dornach')).toBeVisible();
  });
});

describe.each([
  ["a captive portal's HTML page", 200, PORTAL_PAGE],
  ['a server error', 503, undefined],
])('%s', (_description, status, body) => {
  it('keeps the data on screen and shows the offline banner', async () => {
    const { api } = await renderHome();
    replaceAllResponses(api, status, body);

    await advanceTime(FAILED_POLL_MS);

    expect(screen.getByText('Offline – data from 06:42')).toBeVisible();
    expect(screen.getByText('11 min')).toBeVisible();
  });

  it('does not erase the persisted cache', async () => {
    const { api, restartApp } = await renderHome();
    replaceAllResponses(api, status, body);
    // A launch revalidates every query, so each one fails before the second restart.
    await restartApp();
    await advanceTime(FAILED_POLL_MS);

    await restartApp();

    expect(screen.getByText('11 min')).toBeVisible();
    expect(screen.getByLabelText(/07:15: 3 min/)).toBeVisible();
  });
});

describe('a newer server', () => {
  it('shows an unknown delayType as a disruption', async () => {
    await renderHome({ statuses: [buildStatus({ delayMin: 4, delayType: 'landslide' })] });

    expect(screen.getByText('Disruption')).toBeVisible();
  });

  it('keeps a segment of an unknown kind in the persisted cache', async () => {
    const segments = buildMotorwaySegments().map((segment) => ({ ...segment, kind: 'ferry' }));
    const { services, restartApp } = await renderHome({ segments });
    await setOnline(services, false);

    await restartApp();

    expect(screen.getByText('Treffling – Dornach')).toBeVisible();
  });

  it('drops only the invalid row of a feed', async () => {
    await renderHome({ statuses: [buildStatus({ delayMin: 4 }), { segmentId: 'south-2' }] });

    expect(screen.getByTestId('total-delay')).toHaveTextContent(/4 min/);
  });

  it('keeps the cached rows when no row is valid', async () => {
    const { api } = await renderHome();
    api.feeds.statuses = [{ format: 2 }];

    await advanceTime(FAILED_POLL_MS);

    expect(screen.getByText('11 min')).toBeVisible();
  });
});

describe('an unchanged status poll', () => {
  it('transfers no body', async () => {
    const { api } = await renderHome();

    await advanceTime(MINUTE_MS);

    expect(api.feedStatusCodes.statuses).toEqual([200, 304]);
  });

  it('re-renders no row', async () => {
    const renderRowTitle = jest.spyOn(segmentTitleModule, 'SegmentTitle');
    await renderHome();
    renderRowTitle.mockClear();

    await advanceTime(MINUTE_MS);

    expect(renderRowTitle).not.toHaveBeenCalled();
  });
});

it('re-renders only the row whose status has changed', async () => {
  const renderRowTitle = jest.spyOn(segmentTitleModule, 'SegmentTitle');
  const { api } = await renderHome();
  renderRowTitle.mockClear();
  api.feeds.statuses[0].delayMin = 6;

  await advanceTime(MINUTE_MS);

  expect(renderRowTitle.mock.calls.map(([{ segment }]) => segment.id)).toEqual(['south-1']);
});

it('ends pull to refresh when the connection is lost during it', async () => {
  const { api, services } = await renderHome();
  replaceAllResponses(api, 503);
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await setOnline(services, false);
  await advanceTime(2000);

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
