import type { AxiosRequestConfig } from 'axios';
import type { i18n as I18n } from 'i18next';
import * as z from 'zod';
import { combineSubscriptions } from '../lifecycle';
import { createRetryingTask } from '../retryingTask';
import type { Unsubscribe } from '../services/common';
import { loadPersistedStore, type PersistedStore } from '../stores/persistedStore';
import type { PhoneStorage } from '../stores/phoneStorage';
import type { UserData } from '../stores/userData';
import { emptyResponseSchema, type Session } from './session';

const RESOURCES = ['profile', 'route', 'favourites'] as const;
type Resource = (typeof RESOURCES)[number];

const syncStateSchema = z.object({
  /** Per resource, the user id and request body that the server acknowledged last. */
  acknowledgements: z.record(z.string(), z.string().nullable()).catch({}),
  failedResources: z.array(z.enum(RESOURCES)).catch([]),
});

const recordResponseSchema = z.object({ id: z.string() });

interface Upload {
  request: AxiosRequestConfig;
  responseSchema: z.ZodType;
}

export interface AccountSync {
  store: PersistedStore<z.infer<typeof syncStateSchema>>;
  start(): Unsubscribe;
}

function createUploads(userData: UserData, locale: string): Record<Resource, Upload> {
  const { settings, pushEndpoint, route, favouriteWebcamIds } = userData;
  return {
    profile: {
      request: { method: 'PATCH', url: '/me', data: { ...settings, locale, pushEndpoint } },
      responseSchema: recordResponseSchema,
    },
    route: route
      ? {
          request: { method: 'PUT', url: '/route', data: route },
          responseSchema: recordResponseSchema,
        }
      : { request: { method: 'DELETE', url: '/route' }, responseSchema: emptyResponseSchema },
    favourites: {
      request: { method: 'PUT', url: '/favourites', data: { webcamIds: favouriteWebcamIds } },
      responseSchema: z.array(z.unknown()),
    },
  };
}

/** Uploads each resource of `userData` that differs from what the current user's account holds. */
export async function loadAccountSync(dependencies: {
  userData: PersistedStore<UserData>;
  session: Session;
  storage: PhoneStorage;
  i18n: I18n;
}): Promise<AccountSync> {
  const { userData, session, storage, i18n } = dependencies;
  const store = await loadPersistedStore('account-sync', syncStateSchema, storage);

  function setAcknowledgement(resource: Resource, acknowledgement: string | null): Promise<void> {
    return store.setState(({ acknowledgements }) => ({
      acknowledgements: { ...acknowledgements, [resource]: acknowledgement },
    }));
  }

  async function uploadResource(resource: Resource): Promise<void> {
    const userId = await session.getUserId();
    const { request, responseSchema } = createUploads(userData.getState(), i18n.language)[resource];
    const acknowledgement = JSON.stringify([userId, request.data]);
    if (store.getState().acknowledgements[resource] === acknowledgement) return;
    // The server may commit the request and its response be lost; its state is then unknown.
    await setAcknowledgement(resource, null);
    await session.sendRequest(request, responseSchema);
    await setAcknowledgement(resource, acknowledgement);
  }

  const task = createRetryingTask(async () => {
    const results = await Promise.allSettled(RESOURCES.map(uploadResource));
    const failedResources = RESOURCES.filter((_, index) => results[index].status === 'rejected');
    await store.setState({ failedResources });
    if (failedResources.length > 0) throw new Error(`Upload failed: ${failedResources.join(', ')}`);
  });

  return {
    store,
    start() {
      // Each launch uploads the profile. That detects a deleted user and restores a push endpoint
      // that the server has dropped.
      void setAcknowledgement('profile', null);
      i18n.on('languageChanged', task.requestRun);
      return combineSubscriptions(
        task.start(),
        userData.subscribe(task.requestRun),
        session.onSignIn(task.requestRun),
        () => i18n.off('languageChanged', task.requestRun),
      );
    },
  };
}
