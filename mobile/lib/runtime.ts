import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { Image } from 'expo-image';
import type { i18n as I18n } from 'i18next';
import { loadAccountSync, type AccountSync } from './api/accountSync';
import { createHttpClient } from './api/httpClient';
import { loadQueryCache } from './api/queryCache';
import { createSession, type Session } from './api/session';
import { createI18n, trackDeviceLocale } from './i18n';
import { trackDeviceState } from './lifecycle';
import { createPushRegistration, type PushRegistration } from './push/pushRegistration';
import { loadReportQueue, type ReportQueue } from './reports/reportQueue';
import type { Services } from './services';
import type { Unsubscribe } from './services/common';
import { loadPersistedStore, type PersistedStore } from './stores/persistedStore';
import { createPhoneStorage } from './stores/phoneStorage';
import { userDataSchema, type UserData } from './stores/userData';
import { showToast } from './toast';

/** The app's long-lived objects. None of them is a module-level singleton. */
export interface Runtime {
  services: Services;
  i18n: I18n;
  httpClient: AxiosInstance;
  session: Session;
  queryClient: QueryClient;
  userData: PersistedStore<UserData>;
  accountSync: AccountSync;
  pushRegistration: PushRegistration;
  reportQueue: ReportQueue;
  /** Starts the background work and returns a function that stops it. */
  start(): Unsubscribe;
  /** Stops the background work and erases the phone's data. The runtime must then be replaced. */
  eraseLocalData(): Promise<void>;
}

/** Reads the phone's storage. It makes no request. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const i18n = createI18n();
  const storage = createPhoneStorage(() => showToast(i18n.t('common.storageFailed'), 'error'));
  const httpClient = createHttpClient(services.serverUrl);
  const session = createSession(httpClient, services.tokenStore);
  const [queryCache, userData, reportQueue] = await Promise.all([
    loadQueryCache(storage),
    loadPersistedStore('user-data', userDataSchema, storage),
    loadReportQueue({ services, session, storage, i18n }),
  ]);
  const accountSync = await loadAccountSync({ userData, session, storage, i18n });
  const { pushGateway } = services;
  const pushRegistration = createPushRegistration({ pushGateway, userData, i18n });
  let subscriptions: Unsubscribe[] = [];

  function stopBackgroundWork(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  return {
    services,
    i18n,
    httpClient,
    session,
    queryClient: queryCache.queryClient,
    userData,
    accountSync,
    pushRegistration,
    reportQueue,
    start() {
      subscriptions = [
        trackDeviceState(services.networkMonitor),
        trackDeviceLocale(i18n),
        queryCache.start(),
        accountSync.start(),
        pushRegistration.start(),
        reportQueue.start(),
      ];
      return stopBackgroundWork;
    },
    async eraseLocalData() {
      stopBackgroundWork();
      await Promise.all([
        storage.destroy(),
        services.tokenStore.deleteCredentials(),
        pushGateway.dismissNotifications(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
    },
  };
}
