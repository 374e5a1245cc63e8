import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => {
  const addListener = () => ({ remove: jest.fn() });
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationReceivedListener: jest.fn(addListener),
    addNotificationResponseReceivedListener: jest.fn(addListener),
    addPushTokenListener: jest.fn(addListener),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const listener = jest.fn();
let gateway;

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

function buildNotification({ date = 1, content = {} } = {}) {
  return { date, request: { identifier: 'collapse-id', content } };
}

beforeEach(() => {
  jest.useFakeTimers();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  gateway = createPushGateway();
});

describe('getPermission', () => {
  it.each([
    ['before the first prompt', { granted: false, canAskAgain: true }, 'requestable'],
    ['after a final refusal', { granted: false, canAskAgain: false }, 'blocked'],
    ["with the app's notification switch off", { granted: true, canAskAgain: true }, 'blocked'],
  ])('converts the status "denied" %s', async (_situation, response, expectedState) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...response, status: 'denied' });

    expect(await gateway.getPermission()).toBe(expectedState);
  });
});

describe('register', () => {
  it('prefixes the token with the platform', async () => {
    expect(await gateway.register()).toBe(`${Platform.OS}:token`);
  });

  it('returns null without the permission, although the system would issue a token', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await gateway.register()).toBeNull();
  });

  it('returns null if the push service rejects', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    expect(await gateway.register()).toBeNull();
  });

  it('returns null if the push service does not respond within 10 s', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = gateway.register();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await registration).toBeNull();
  });
});

describe('onTap', () => {
  const emitTap = (notification) =>
    emitEvent(Notifications.addNotificationResponseReceivedListener, { notification });

  function launchFromTap() {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: buildNotification(),
    });
    gateway.onTap(listener);
  }

  it('reports the tap that launched the app', () => {
    launchFromTap();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the launching tap when it also arrives as an event', () => {
    launchFromTap();

    emitTap(buildNotification());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears the stored response of a reported tap', () => {
    gateway.onTap(listener);

    emitTap(buildNotification());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports taps on two pushes that share a collapse id', () => {
    gateway.onTap(listener);

    emitTap(buildNotification({ date: 1 }));
    emitTap(buildNotification({ date: 2 }));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

it('reports a rotated token without fetching it, which would emit the event again', () => {
  gateway.onEndpoint(listener);

  emitEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: 'rotated' });

  expect(listener).toHaveBeenCalledWith(`${Platform.OS}:rotated`);
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it.each([
  [
    { title: 'Speed check', body: 'A7', data: { kind: 'speedcheck' } },
    { title: 'Speed check', body: 'A7', kind: 'speedcheck' },
  ],
  [
    { title: null, body: null, data: null },
    { title: '', body: '', kind: 'delay' },
  ],
])('converts the foreground push %j', (content, expectedMessage) => {
  gateway.onMessage(listener);

  emitEvent(Notifications.addNotificationReceivedListener, buildNotification({ content }));

  expect(listener).toHaveBeenCalledWith(expectedMessage);
});

it('lets the system display a push in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification(buildNotification())).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('creates a high-importance channel for each kind, on Android only', async () => {
  const androidCalls = [
    ['delay', { name: 'Delays', importance: Notifications.AndroidImportance.HIGH }],
    ['speedcheck', { name: 'Speed checks', importance: Notifications.AndroidImportance.HIGH }],
  ];

  await gateway.createChannels({ delay: 'Delays', speedcheck: 'Speed checks' });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? androidCalls : [],
  );
});

it('dismisses the delivered notifications', async () => {
  await gateway.dismissNotifications();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it.each([
  ['onEndpoint', 'addPushTokenListener'],
  ['onMessage', 'addNotificationReceivedListener'],
  ['onTap', 'addNotificationResponseReceivedListener'],
])('removes the subscription of %s', (methodName, libraryFunctionName) => {
  const unsubscribe = gateway[methodName](listener);

  unsubscribe();

  expect(Notifications[libraryFunctionName].mock.results[0].value.remove).toHaveBeenCalled();
});
