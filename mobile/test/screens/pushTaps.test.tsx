import { SCRIPTED_MESSAGES } from '@staulotse/dev/fakes/pushGateway';
import { buildRoute, buildStatus } from '@staulotse/dev/testing/builders';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, createTestServices, openTab, pressControl, renderApp } from '../renderApp';

let services;

const renderHome = () => renderApp({ services, userData: { route: buildRoute() } });

async function deliverMessage(kind) {
  act(() => services.pushGateway.deliverMessage(SCRIPTED_MESSAGES[kind]));
  await advanceTime();
}

async function tapNotification() {
  act(() => services.pushGateway.tapNotification(SCRIPTED_MESSAGES.delay));
  await advanceTime();
}

async function openAbout() {
  await openTab('Settings');
  await pressControl('About Staulotse');
}

async function editRouteName() {
  await openTab('Settings');
  await pressControl('Manage route');
  fireEvent.changeText(screen.getByDisplayValue('To work'), 'Unsaved name');
}

beforeEach(() => {
  services = createTestServices();
  services.pushGateway.permission.setState({ state: 'granted' });
});

describe('a push in the foreground', () => {
  it('refreshes the delays on Home', async () => {
    const { api } = await renderHome();
    api.feeds.statuses = [buildStatus({ delayMin: 8 })];

    await deliverMessage('delay');

    expect(screen.getByTestId('total-delay')).toHaveTextContent(/8 min/);
  });

  it('refreshes the speed checks', async () => {
    const { api } = await renderHome();
    api.mock.resetHistory();

    await deliverMessage('speedcheck');

    expect(api.listRequests('GET', '/speedchecks')).toHaveLength(1);
  });

  it('does not navigate', async () => {
    await renderHome();
    await openTab('Settings');

    await deliverMessage('delay');

    expect(screen).toHavePathname('/settings');
  });
});

describe('a tap on a notification', () => {
  it('opens a refreshed Home from another tab', async () => {
    const { api } = await renderHome();
    await openTab('Settings');
    api.feeds.statuses = [buildStatus({ delayMin: 8 })];

    await tapNotification();

    expect(screen).toHavePathname('/');
    expect(screen.getByTestId('total-delay')).toHaveTextContent(/8 min/);
  });

  it('opens a refreshed Home from a cold start', async () => {
    const { api, restartApp } = await renderHome();
    screen.unmount();
    api.feeds.statuses = [buildStatus({ delayMin: 8 })];

    await tapNotification();
    await restartApp();

    expect(screen.getByTestId('total-delay')).toHaveTextContent(/8 min/);
  });

  it('opens Home from a sheet above another tab', async () => {
    await renderHome();
    await openAbout();

    await tapNotification();

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Quelle: ASFINAG', { includeHiddenElements: true })).toBeNull();
  });

  it('opens Home from a sheet a second time', async () => {
    await renderHome();
    await openAbout();
    await tapNotification();
    await openAbout();

    await tapNotification();

    expect(screen).toHavePathname('/');
  });

  it('keeps a route draft that the user does not discard', async () => {
    services.confirmDialog.getResponse = () => false;
    await renderHome();
    await editRouteName();

    await tapNotification();

    expect(screen.getByDisplayValue('Unsaved name')).toBeVisible();
  });

  it('opens Home once the user discards a route draft', async () => {
    await renderHome();
    await editRouteName();

    await tapNotification();

    expect(services.confirmDialog.requests).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  it('does not end a drive', async () => {
    services.locationService.permission.setState({ state: 'granted' });
    await renderHome();
    await openTab('Drive');

    await tapNotification();

    expect(screen).toHavePathname('/drive');
  });

  it('does not restart Onboarding', async () => {
    await renderApp({ services, userData: { hasCompletedOnboarding: false } });
    await pressControl('Get started');

    await tapNotification();

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  });
});
