import type { Credentials } from '@staulotse/core/schemas/profile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import type {
  ConfirmationRequest,
  ConfirmDialog,
  NetworkMonitor,
  TokenStore,
} from '@/lib/services/device';

const CREDENTIALS_KEY = 'fake-keychain.credentials';

export interface FakeNetworkMonitor extends NetworkMonitor {
  connection: StoreApi<{ isOnline: boolean }>;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const connection = createStore(() => ({ isOnline: true }));
  return {
    connection,
    subscribe(listener) {
      listener(connection.getState().isOnline);
      return connection.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}

export const fakeTokenStore: TokenStore = {
  readCredentials: async (): Promise<Credentials | null> =>
    JSON.parse((await AsyncStorage.getItem(CREDENTIALS_KEY)) ?? 'null'),
  writeCredentials: (credentials) =>
    AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
};

export interface FakeConfirmDialog extends ConfirmDialog {
  requests: ConfirmationRequest[];
  /** Replace it to change how the user responds. By default the user confirms. */
  getResponse(request: ConfirmationRequest): boolean;
}

export function createFakeConfirmDialog(): FakeConfirmDialog {
  const dialog: FakeConfirmDialog = {
    requests: [],
    getResponse: () => true,
    async requestConfirmation(request) {
      dialog.requests.push(request);
      return dialog.getResponse(request);
    },
  };
  return dialog;
}
