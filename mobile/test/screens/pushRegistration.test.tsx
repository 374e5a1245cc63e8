import { getLocales } from 'expo-localization';
import { act, screen } from 'expo-router/testing-library';
import { createDeferred } from '../deferred';
import {
  advanceTime,
  createTestServices,
  pressControl,
  renderApp,
  setForeground,
  setOnline,
} from '../renderApp';
import { readUserData } from '../storage';

const WARNINGS_OFF_TEXT = 'Warnings off – allow notifications';

let services;
let pushGateway;

function renderSettings(permissionState, userData) {
  pushGateway.permission.setState({ state: permissionState });
  return renderApp({ initialUrl: '/settings', services, userData });
}

async function changePermissionInSystemSettings(state) {
  await setForeground(false);
  pushGateway.permission.setState({ state });
  await setForeground(true);
}

const getUploadedEndpoint = (api) => api.listRequests('PATCH', '/me').at(-1).body.pushEndpoint;

beforeEach(() => {
  services = createTestServices();
  pushGateway = services.pushGateway;
  pushGateway.pushService.setState({ token: 'current' });
});

describe('the push endpoint', () => {
  it('is replaced at launch', async () => {
    const { api } = await renderSettings('granted', { pushEndpoint: 'android:previous' });

    expect(getUploadedEndpoint(api)).toBe('android:current');
  });

  it('is uploaded once Onboarding obtains the permission', async () => {
    const { api } = await renderApp({ services, userData: { hasCompletedOnboarding: false } });
    await pressControl('Get started');

    await pressControl('Allow notifications');

    expect(getUploadedEndpoint(api)).toBe('android:current');
  });

  it('follows a token rotation', async () => {
    const { api } = await renderSettings('granted');

    await act(async () => pushGateway.pushService.setState({ token: 'rotated' }));
    await advanceTime();

    expect(getUploadedEndpoint(api)).toBe('android:rotated');
  });

  it('is kept if the registration fails behind a captive portal', async () => {
    pushGateway.pushService.setState({ isAvailable: false });

    const { api } = await renderSettings('granted', { pushEndpoint: 'android:previous' });

    expect(getUploadedEndpoint(api)).toBe('android:previous');
  });

  it('is erased when the permission is revoked', async () => {
    const { api } = await renderSettings('granted');

    await changePermissionInSystemSettings('blocked');

    expect(getUploadedEndpoint(api)).toBeNull();
  });

  it('is erased when the permission is revoked while offline', async () => {
    await renderSettings('granted');
    await setOnline(services, false);

    await changePermissionInSystemSettings('blocked');

    expect((await readUserData()).pushEndpoint).toBeNull();
  });

  it('is not restored by a registration that finishes after the revocation', async () => {
    const slowRegistration = createDeferred();
    jest.spyOn(pushGateway, 'register').mockReturnValueOnce(slowRegistration.promise);
    const { api } = await renderSettings('granted');
    await changePermissionInSystemSettings('blocked');

    slowRegistration.resolve('android:late');
    await advanceTime();

    expect(getUploadedEndpoint(api)).toBeNull();
  });
});

describe('an offline launch', () => {
  beforeEach(() => {
    services.networkMonitor.connection.setState({ isOnline: false });
    pushGateway.pushService.setState({ isAvailable: false });
  });

  it('keeps warnings on with the stored endpoint', async () => {
    await renderSettings('granted', { pushEndpoint: 'android:previous' });

    expect((await readUserData()).pushEndpoint).toBe('android:previous');
    expect(screen.queryByText(WARNINGS_OFF_TEXT)).toBeNull();
  });

  it('registers on reconnect', async () => {
    const { api } = await renderSettings('granted');

    pushGateway.pushService.setState({ isAvailable: true });
    await setOnline(services, true);

    expect(getUploadedEndpoint(api)).toBe('android:current');
  });
});

describe('the notification channels', () => {
  it("are named in the user's language", async () => {
    getLocales.mockReturnValueOnce([{ languageCode: 'de' }]);

    await renderSettings('granted');

    expect(pushGateway.notificationCenter.getState().channelNames).toEqual({
      delay: 'Verzögerungen',
      speedcheck: 'Radarkontrollen',
    });
  });

  it('exist before the prompt appears', async () => {
    jest.spyOn(pushGateway, 'createChannels').mockReturnValue(createDeferred().promise);
    await renderSettings('requestable');

    await pressControl(WARNINGS_OFF_TEXT);

    expect(await pushGateway.getPermission()).toBe('requestable');
  });
});

describe('"Warnings off"', () => {
  it('is absent after a successful registration', async () => {
    await renderSettings('granted');

    expect(screen.queryByText(WARNINGS_OFF_TEXT)).toBeNull();
  });

  it('clears when the user accepts its prompt', async () => {
    await renderSettings('requestable');

    await pressControl(WARNINGS_OFF_TEXT);

    expect(screen.queryByText(WARNINGS_OFF_TEXT)).toBeNull();
  });

  it('opens the system settings once the prompt can no longer appear', async () => {
    services.openSystemSettings = jest.fn();
    await renderSettings('blocked');

    await pressControl(WARNINGS_OFF_TEXT);

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('clears on return from the system settings', async () => {
    await renderSettings('blocked');

    await changePermissionInSystemSettings('granted');

    expect(screen.queryByText(WARNINGS_OFF_TEXT)).toBeNull();
  });

  it('appears if the registration fails although the permission is granted', async () => {
    pushGateway.pushService.setState({ isAvailable: false });

    await renderSettings('granted');

    expect(screen.getByText(WARNINGS_OFF_TEXT)).toBeVisible();
  });

  it('repeats a failed registration', async () => {
    pushGateway.pushService.setState({ isAvailable: false });
    const { api } = await renderSettings('granted');
    pushGateway.pushService.setState({ isAvailable: true });

    await pressControl(WARNINGS_OFF_TEXT);

    expect(getUploadedEndpoint(api)).toBe('android:current');
  });
});
