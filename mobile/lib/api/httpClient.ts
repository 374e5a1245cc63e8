import { SECOND_MS } from '@staulotse/core/duration';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

// The instance has no default Content-Type: a JSON default would turn FormData into JSON.
export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: `${serverUrl}/api`, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the HTTP status of a failed request, or undefined if there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
