import { HOUR_MS, MINUTE_MS } from '@staulotse/core/duration';
import { DEFAULT_FAKE_FIX } from '@staulotse/dev/fakes/locationService';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { buildErrorResponse, dropRequest } from '../mockReportApi';
import { advanceTime, openTab, pressControl, setOnline } from '../renderApp';
import { renderReportScreen } from '../reportScreen';

const getReportButton = () => screen.getByRole('button', { name: 'Report jam' });

describe('sending', () => {
  it('acceptance check 7: an offline report shows the toast and is received after reconnecting', async () => {
    const { services, server } = await renderReportScreen();
    await setOnline(services, false);
    await pressControl('Report jam');
    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();

    await setOnline(services, true);

    expect(screen.getByText('Report received')).toBeOnTheScreen();
    expect(server.reports).toMatchObject([{ state: 'received', lat: DEFAULT_FAKE_FIX.lat }]);
  });

  it.each([
    ['reviewed', 'Confirmed by the traffic desk'],
    ['rejected', 'Not confirmed by the traffic desk'],
  ])('shows the state %s as "%s"', async (state, expectedText) => {
    const { server } = await renderReportScreen();
    await pressControl('Report jam');

    server.reports[0].state = state;
    await advanceTime(30_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

  it('announces the receipt and the confirmation once each', async () => {
    const { server } = await renderReportScreen();
    await pressControl('Report jam');

    server.reports[0].state = 'reviewed';
    await advanceTime(MINUTE_MS);

    expect(listAnnouncements()).toEqual(['Report received', 'Confirmed by the traffic desk']);
  });

  it('does not announce each failed attempt', async () => {
    const { server } = await renderReportScreen();
    server.interceptors.post = dropRequest;

    await pressControl('Report jam');
    await advanceTime(MINUTE_MS);

    expect(listAnnouncements()).toEqual(['Will send when online']);
  });
});

describe('location', () => {
  it.each([
    ['on a section', DEFAULT_FAKE_FIX, 'Near A7 Hafenstraße – Voest'],
    [
      'in the opposite direction',
      { ...DEFAULT_FAKE_FIX, headingDeg: 340 },
      'Near A7 Voest – Hafenstraße',
    ],
    ['far from any section', { ...DEFAULT_FAKE_FIX, lat: 47 }, 'Your location is sent along'],
    [
      'that is approximate',
      { ...DEFAULT_FAKE_FIX, accuracyM: 2000 },
      'Your location is sent along',
    ],
    ['that is missing', null, 'No GPS signal – you can still report'],
  ])('describes a fix %s', async (_, fix, expectedText) => {
    await renderReportScreen({ receiver: { fix } });
    await advanceTime(10_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('notes that a report was sent without the permission', async () => {
    await renderReportScreen({ locationPermission: 'blocked' });

    await pressControl('Report jam');

    expect(screen.getByText('Sent without location')).toBeOnTheScreen();
  });

  it('does not say "sent" before the acknowledgement', async () => {
    const { server } = await renderReportScreen({ locationPermission: 'blocked' });
    server.interceptors.post = () => new Promise(() => {});

    await pressControl('Report jam');

    expect(screen.queryByText('Sent without location')).toBeNull();
  });

  it('requests the permission from the pill', async () => {
    await renderReportScreen({ locationPermission: 'requestable' });

    await pressControl('Location is off – tap to allow');

    expect(screen.getByText('Near A7 Hafenstraße – Voest')).toBeOnTheScreen();
  });

  it('does not read the location while another tab is open', async () => {
    const { services } = await renderReportScreen();
    await openTab('Home');
    const getCurrentFix = jest.spyOn(services.locationService, 'getCurrentFix');

    await advanceTime(MINUTE_MS);

    expect(getCurrentFix).not.toHaveBeenCalled();
  });
});

describe('countdowns', () => {
  it('acceptance check 9: within 3 minutes the button is disabled and shows a countdown', async () => {
    const { server } = await renderReportScreen();
    await pressControl('Report jam');
    await advanceTime(19_000);

    await pressControl('Report jam');

    expect(getReportButton()).toBeDisabled();
    expect(screen.getByText('2:41')).toBeOnTheScreen();
    expect(server.requestLog).toEqual(['post']);
  });

  it('enables the button after 3 minutes', async () => {
    await renderReportScreen();
    await pressControl('Report jam');

    await advanceTime(3 * MINUTE_MS + 250);

    expect(getReportButton()).toBeEnabled();
  });

  it('keeps both countdowns across a tab change', async () => {
    await renderReportScreen();
    await pressControl('Report jam');

    await openTab('Home');
    await advanceTime(30_000);
    await openTab('Report');

    expect(screen.getByText('2:30')).toBeOnTheScreen();
    expect(screen.getByText('1:30 left')).toBeOnTheScreen();
  });

  it.each([-10, 0, 10])(
    "keeps both countdowns across a restart, with the server's clock %i minutes ahead",
    async (offsetMinutes) => {
      const { server, restartApp } = await renderReportScreen();
      server.clockOffsetMs = offsetMinutes * MINUTE_MS;
      await pressControl('Report jam');

      await restartApp(29_000);

      expect(screen.getByText('2:30')).toBeOnTheScreen();
      expect(screen.getByText('1:30 left')).toBeOnTheScreen();
    },
  );

  it('does not block the button when the clock is set back', async () => {
    const { restartApp } = await renderReportScreen();
    await pressControl('Report jam');

    await restartApp(-HOUR_MS);

    expect(getReportButton()).toBeEnabled();
  });

  it('counts down to the Retry-After of a 429 response', async () => {
    const { server } = await renderReportScreen();
    server.interceptors.post = () => buildErrorResponse(429, { 'retry-after': '600' });

    await pressControl('Report jam');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });
});
