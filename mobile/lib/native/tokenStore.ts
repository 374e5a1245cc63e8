import AsyncStorage from '@react-native-async-storage/async-storage';
import { credentialsSchema, type Credentials } from '@staulotse/core/schemas/profile';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services/device';

const CREDENTIALS_KEY = 'staulotse.credentials';
// The iOS keychain can outlive an uninstall and AsyncStorage cannot, so credentials without this
// marker belong to an earlier installation.
const INSTALL_MARKER_KEY = 'staulotse.install-marker';
// Drive mode makes requests while the screen is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A corrupt value can never be used, so it counts as no credentials. */
function parseCredentials(json: string): Credentials | null {
  try {
    return credentialsSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export const tokenStore: TokenStore = {
  async readCredentials() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) return null;
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, STORE_OPTIONS);
    return json === null ? null : parseCredentials(json);
  },
  async writeCredentials(credentials) {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, '1');
  },
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, STORE_OPTIONS),
};
