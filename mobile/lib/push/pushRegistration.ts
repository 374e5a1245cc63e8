import { onlineManager } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { combineSubscriptions, subscribeToForeground, subscribeToReconnect } from '../lifecycle';
import type { PermissionService, Unsubscribe } from '../services/common';
import type { PushGateway } from '../services/pushGateway';
import type { PersistedStore } from '../stores/persistedStore';
import type { UserData } from '../stores/userData';

/** Its `requestPermission` creates the channels before the prompt and registers after it. */
export interface PushRegistration extends PermissionService {
  /** `hasFailed` is true if the last registration failed although the permission is granted. */
  store: StoreApi<{ hasFailed: boolean }>;
  /** Registers now, on each return to the foreground and on each reconnect. */
  start(): Unsubscribe;
}

/** Keeps `userData.pushEndpoint` current, from where `accountSync` uploads it. */
export function createPushRegistration(dependencies: {
  pushGateway: PushGateway;
  userData: PersistedStore<UserData>;
  i18n: I18n;
}): PushRegistration {
  const { pushGateway, userData, i18n } = dependencies;
  const store = createStore(() => ({ hasFailed: false }));

  function createChannels(): Promise<void> {
    return pushGateway.createChannels(i18n.t('settings.warningKinds', { returnObjects: true }));
  }

  async function applyEndpoint(endpoint: string | null): Promise<void> {
    // The user can revoke the permission during a slow registration, so it is read afterwards.
    const isGranted = (await pushGateway.getPermission()) === 'granted';
    const storedEndpoint = userData.getState().pushEndpoint;
    const isRegisteredOffline = storedEndpoint !== null && !onlineManager.isOnline();
    store.setState({ hasFailed: isGranted && endpoint === null && !isRegisteredOffline });
    // A failure does not invalidate `storedEndpoint`. The server drops it if it is dead.
    const pushEndpoint = isGranted ? (endpoint ?? storedEndpoint) : null;
    if (pushEndpoint !== storedEndpoint) await userData.setState({ pushEndpoint });
  }

  async function registerEndpoint(): Promise<void> {
    // Android 12 and earlier have no prompt, and the channel names follow the current language.
    await createChannels();
    await applyEndpoint(await pushGateway.register());
  }

  return {
    store,
    getPermission: () => pushGateway.getPermission(),
    async requestPermission() {
      await createChannels();
      const permission = await pushGateway.requestPermission();
      void registerEndpoint();
      return permission;
    },
    start() {
      void registerEndpoint();
      return combineSubscriptions(
        pushGateway.onEndpoint(applyEndpoint),
        subscribeToForeground(registerEndpoint),
        subscribeToReconnect(registerEndpoint),
      );
    },
  };
}
