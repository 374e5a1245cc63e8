import * as SecureStore from 'expo-secure-store';
import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => '{"userId":"user","token":"token"}'),
  setItemAsync: jest.fn(),
}));

const CREDENTIALS = { userId: 'user', token: 'token' };

it('ignores credentials that an earlier installation left in the keychain', async () => {
  expect(await tokenStore.readCredentials()).toBeNull();
});

it('reads the credentials of this installation', async () => {
  await tokenStore.writeCredentials(CREDENTIALS);

  expect(await tokenStore.readCredentials()).toEqual(CREDENTIALS);
});

it('keeps the credentials readable while the screen is locked', async () => {
  await tokenStore.writeCredentials(CREDENTIALS);

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('treats a corrupt value as no credentials', async () => {
  await tokenStore.writeCredentials(CREDENTIALS);
  SecureStore.getItemAsync.mockResolvedValueOnce('{"userId":');

  expect(await tokenStore.readCredentials()).toBeNull();
});
