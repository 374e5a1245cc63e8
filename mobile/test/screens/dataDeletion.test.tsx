import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS } from '@staulotse/core/schemas/profile';
import { SCRIPTED_MESSAGES } from '@staulotse/dev/fakes/pushGateway';
import { buildRoute } from '@staulotse/dev/testing/builders';
import { Image } from 'expo-image';
import { screen } from 'expo-router/testing-library';
import { createDeferred } from '../deferred';
import { createMockApi } from '../mockApi';
import { advanceTime, openTab, pressControl, renderApp } from '../renderApp';

const USER_DATA = {
  route: buildRoute({ name: 'Private route' }),
  favouriteWebcamIds: ['private-webcam'],
  settings: { ...DEFAULT_SETTINGS, warningsPausedUntil: '2099-12-24' },
};
const OLD_DATA_PATTERN = /Private route|private-webcam|2099-12-24|user-1|token-1/;

let api;

const renderSettings = () => renderApp({ initialUrl: '/settings', userData: USER_DATA, api });
const deleteAllData = () => pressControl('Delete all data');

async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function listNewUserRequests() {
  return api.mock.history.filter(({ headers }) => headers.Authorization === 'Bearer token-2');
}

beforeEach(() => {
  api = createMockApi();
});

it('deletes nothing unless the user confirms', async () => {
  const { services } = await renderSettings();
  services.confirmDialog.getResponse = () => false;

  await deleteAllData();

  expect(api.listRequests('DELETE', '/me')).toEqual([]);
  expect(screen.getByText('Private route')).toBeVisible();
});

it('cannot be started again while the request is in flight', async () => {
  api.mock.onDelete('/me').reply(() => createDeferred().promise);
  await renderSettings();

  await deleteAllData();

  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
});

describe('a successful deletion', () => {
  it('deletes the current user on the server', async () => {
    await renderSettings();

    await deleteAllData();

    expect(api.listRequests('DELETE', '/me')).toMatchObject([
      { headers: { Authorization: 'Bearer token-1' } },
    ]);
  });

  it('returns to Onboarding with a confirmation', async () => {
    await renderSettings();

    await deleteAllData();

    expect(screen.getByText('Get started')).toBeVisible();
    expect(screen.getByText('Your data has been deleted.')).toBeOnTheScreen();
  });

  it('signs in a new anonymous user', async () => {
    const { services } = await renderSettings();

    await deleteAllData();

    expect(await services.tokenStore.readCredentials()).toMatchObject({ userId: 'user-2' });
  });

  it('uploads none of the old data for the new user', async () => {
    await renderSettings();

    await deleteAllData();
    await advanceTime(120_000);

    const requestBodies = listNewUserRequests().map(({ data }) => data);
    expect(requestBodies).not.toEqual([]);
    expect(requestBodies.join()).not.toMatch(OLD_DATA_PATTERN);
  });

  it('does not send a queued report for the new user', async () => {
    api.mock.onPost('/reports').reply(503);
    await renderSettings();
    await openTab('Report');
    await pressControl('Report jam');
    await openTab('Settings');

    await deleteAllData();
    api.mock.resetHistory();
    await advanceTime(120_000);

    expect(api.listRequests('POST', '/reports')).toEqual([]);
  });

  it('leaves nothing in storage, even if an upload is acknowledged afterwards', async () => {
    const uploadResponse = createDeferred();
    api.mock.onPut('/route').reply(() => uploadResponse.promise);
    await renderSettings();

    await deleteAllData();
    uploadResponse.resolve([200, { id: 'route' }]);
    await advanceTime(5000);

    expect(await dumpStorage()).not.toMatch(OLD_DATA_PATTERN);
  });

  it('removes a value that a screen stores during the erasure', async () => {
    const { services } = await renderSettings();
    const dismissal = createDeferred();
    jest.spyOn(services.pushGateway, 'dismissNotifications').mockReturnValueOnce(dismissal.promise);
    await deleteAllData();

    await AsyncStorage.setItem('staulotse.webcam-frame.private-webcam', '{}');
    dismissal.resolve();
    await advanceTime();

    expect(await dumpStorage()).not.toMatch(OLD_DATA_PATTERN);
  });

  it('deletes the token', async () => {
    const { services } = await renderSettings();
    const deleteCredentials = jest.spyOn(services.tokenStore, 'deleteCredentials');

    await deleteAllData();

    expect(deleteCredentials).toHaveBeenCalled();
  });

  it.each(['clearDiskCache', 'clearMemoryCache'])('calls Image.%s', async (methodName) => {
    const clearCache = jest.spyOn(Image, methodName);
    await renderSettings();

    await deleteAllData();

    expect(clearCache).toHaveBeenCalled();
  });

  it('dismisses the delivered notifications', async () => {
    const { notificationCenter } = (await renderSettings()).services.pushGateway;
    notificationCenter.setState({ notifications: [SCRIPTED_MESSAGES.delay] });

    await deleteAllData();

    expect(notificationCenter.getState().notifications).toEqual([]);
  });
});

it.each([
  ['a network error', (handler) => handler.networkError()],
  ["a captive portal's page", (handler) => handler.reply(200, '<html>Wi-Fi login</html>')],
])('reports %s and clears nothing', async (_failure, configureResponse) => {
  configureResponse(api.mock.onDelete('/me'));
  await renderSettings();
  await advanceTime(5000);
  const initialStorage = await dumpStorage();

  await deleteAllData();

  expect(screen.getByText(/^Could not delete your data/)).toBeOnTheScreen();
  expect(await dumpStorage()).toBe(initialStorage);
});

describe("a failure to erase the phone's storage", () => {
  beforeEach(async () => {
    await renderSettings();
    AsyncStorage.clear.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await deleteAllData();
  });

  it('is reported', () => {
    expect(screen.getByText(/but not from this phone/)).toBeOnTheScreen();
  });

  it('can be retried without the server', async () => {
    api.mock.onDelete('/me').networkError();

    await deleteAllData();

    expect(await dumpStorage()).not.toMatch(OLD_DATA_PATTERN);
  });
});
