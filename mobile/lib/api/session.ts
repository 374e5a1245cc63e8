import { MINUTE_MS } from '@staulotse/core/duration';
import { credentialsSchema, type Credentials } from '@staulotse/core/schemas/profile';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import * as z from 'zod';
import type { Unsubscribe } from '../services/common';
import type { TokenStore } from '../services/device';
import { getErrorStatus } from './httpClient';

// A server that rejects every token must not make the phone create users in a loop.
const MIN_RENEWAL_INTERVAL_MS = MINUTE_MS;

/** The body of a 204 response. */
export const emptyResponseSchema = z.literal('').nullish();

/** The body of the API's own 401 response, unlike that of a proxy or a captive portal. */
const unauthorizedResponseSchema = z.object({
  error: z.object({ code: z.literal('unauthorized') }),
});

export interface Session {
  /** Signs in anonymously if no credentials are stored. */
  getUserId(): Promise<string>;
  /**
   * Sends a request with the bearer token. On 401 it signs in again and retries once. It rejects
   * if the body does not match `responseSchema`, as with a captive portal's HTML page.
   */
  sendRequest<Body>(config: AxiosRequestConfig, responseSchema: z.ZodType<Body>): Promise<Body>;
  /** Reports each newly created user. */
  onSignIn(listener: () => void): Unsubscribe;
  /**
   * Deletes the user on the server. From the call on, the session rejects every request and never
   * signs in, so that no new user receives the old data. If it rejects, the session works again.
   */
  deleteUser(): Promise<void>;
}

export function createSession(httpClient: AxiosInstance, tokenStore: TokenStore): Session {
  const signInListeners = new Set<() => void>();
  let currentCredentials: Promise<Credentials> | null = null;
  let renewedAtMs = 0;
  let userState: 'active' | 'deleting' | 'deleted' = 'active';

  function assertUserIsActive(): void {
    if (userState !== 'active') throw new Error(`userState must be active, got ${userState}`);
  }

  async function signInAnonymously(): Promise<Credentials> {
    const credentials = credentialsSchema.parse((await httpClient.post('/auth/anonymous')).data);
    await tokenStore.writeCredentials(credentials);
    signInListeners.forEach((listener) => listener());
    return credentials;
  }

  /** Shares `credentials` among all callers, and discards it if it rejects. */
  function cacheCredentials(credentials: Promise<Credentials>): Promise<Credentials> {
    currentCredentials = credentials;
    credentials.catch(() => {
      currentCredentials = null;
    });
    return credentials;
  }

  function getCredentials(): Promise<Credentials> {
    assertUserIsActive();
    return (
      currentCredentials ??
      cacheCredentials(tokenStore.readCredentials().then((stored) => stored ?? signInAnonymously()))
    );
  }

  /** Concurrent 401 responses to the same credentials share one sign-in. */
  function renewCredentials(rejectedCredentials: Promise<Credentials>): Promise<Credentials> {
    assertUserIsActive();
    const wasRenewedRecently = Math.abs(Date.now() - renewedAtMs) < MIN_RENEWAL_INTERVAL_MS;
    if (currentCredentials !== rejectedCredentials || wasRenewedRecently) return getCredentials();
    renewedAtMs = Date.now();
    return cacheCredentials(signInAnonymously());
  }

  function sendWithToken(
    config: AxiosRequestConfig,
    { token }: Credentials,
  ): Promise<AxiosResponse<unknown>> {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    return httpClient.request({ ...config, headers });
  }

  async function sendDeletionRequest(): Promise<void> {
    const credentials = await (currentCredentials ?? tokenStore.readCredentials());
    // A phone that has never signed in has no user on the server.
    if (!credentials) return;
    const request = { method: 'DELETE', url: '/me', validateStatus: () => true };
    const { status, data } = await sendWithToken(request, credentials);
    // The user is already gone if the response to an earlier deletion was lost.
    const isAlreadyDeleted = status === 401 && unauthorizedResponseSchema.safeParse(data).success;
    if (status !== 204 && !isAlreadyDeleted) {
      throw new Error(`DELETE /me must respond with status 204, got ${status}`);
    }
  }

  return {
    getUserId: async () => (await getCredentials()).userId,
    async sendRequest(config, responseSchema) {
      const credentials = getCredentials();
      const response = await sendWithToken(config, await credentials).catch(async (error) => {
        if (getErrorStatus(error) !== 401) throw error;
        return sendWithToken(config, await renewCredentials(credentials));
      });
      return responseSchema.parse(response.data);
    },
    onSignIn(listener) {
      signInListeners.add(listener);
      return () => signInListeners.delete(listener);
    },
    async deleteUser() {
      if (userState === 'deleted') return;
      assertUserIsActive();
      userState = 'deleting';
      try {
        await sendDeletionRequest();
        userState = 'deleted';
      } catch (error) {
        userState = 'active';
        throw error;
      }
    },
  };
}
