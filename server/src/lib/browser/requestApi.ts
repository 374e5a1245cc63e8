import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { errorResponseSchema } from '@staulotse/core/schemas/common';
import { buildLoginUrl, LOGIN_PATH } from '../admin/pagePaths';
import { synchronizeClock } from './serverClock';

export const ADMIN_API_PATH = '/api/admin';
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A response with an error status. A request that got no response rejects with another error. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly details: unknown,
  ) {
    super(message);
  }
}

async function createRequestError(response: Response): Promise<RequestError> {
  // A reverse proxy's error page is not JSON.
  const body = errorResponseSchema.safeParse(await response.json().catch(() => null)).data;
  return new RequestError(
    response.status,
    body?.error.message ?? response.statusText,
    body?.error.details,
  );
}

/** Sends `body` as JSON; a `File` must contain JSON. Opens the login if the session has ended. */
export async function requestApi<Result = void>(
  method: HttpMethod,
  path: string,
  body?: object,
): Promise<Result> {
  const isUpload = body instanceof File;
  const response = await fetch(ADMIN_API_PATH + path, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: isUpload ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
  });
  synchronizeClock(response);
  if (response.status === 401 && location.pathname !== LOGIN_PATH) {
    location.assign(buildLoginUrl(location.pathname));
  }
  if (!response.ok) throw await createRequestError(response);
  return response.status === 204 ? (undefined as Result) : response.json();
}
