import { SECOND_MS } from '@staulotse/core/duration';
import type * as z from 'zod';
import { readLimitedBody } from '../http/limitedBody';
import { ProviderError } from './provider';

const MAX_BODY_BYTES = 8 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const CATALOGUE_TIMEOUT_MS = 20 * SECOND_MS;

interface ProviderRequest {
  /** Names the resource in error messages, because `url` can hold a credential. */
  resourceName: string;
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

interface ProviderResponse {
  headers: Headers;
  body: Buffer;
}

/** Follows redirects only within the origin of `url`, and rejects any status but 2xx. */
async function fetchWithinOrigin({ url, headers, signal }: ProviderRequest): Promise<Response> {
  let requestUrl = new URL(url);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await fetch(requestUrl, { headers, signal, redirect: 'manual' });
    if (response.ok) return response;
    await response.body?.cancel();
    const location = response.headers.get('Location');
    if (!REDIRECT_STATUSES.includes(response.status) || !location) {
      throw new ProviderError(`HTTP status ${response.status}`);
    }
    const redirectUrl = new URL(location, requestUrl);
    if (redirectUrl.origin !== requestUrl.origin) {
      throw new ProviderError('redirect to another origin');
    }
    requestUrl = redirectUrl;
  }
  throw new ProviderError(`more than ${MAX_REDIRECT_COUNT} redirects`);
}

/** Uses only the code of an error of `fetch`, because its message can quote the URL. */
function describeFailure(error: unknown): string {
  if (error instanceof ProviderError) return error.message;
  const { cause } = error as { cause?: { code?: string } };
  return `network error (${cause?.code ?? 'no code'})`;
}

/** Throws a `ProviderError`, or the reason of `request.signal`. `timeoutMs` includes the body. */
export async function fetchFromProvider(
  request: ProviderRequest,
  timeoutMs: number,
): Promise<ProviderResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const signal = request.signal ? AbortSignal.any([request.signal, timeoutSignal]) : timeoutSignal;
  try {
    const response = await fetchWithinOrigin({ ...request, signal });
    const body = await readLimitedBody(response.body, MAX_BODY_BYTES);
    if (!body) throw new ProviderError(`body exceeds ${MAX_BODY_BYTES} bytes`);
    return { headers: response.headers, body };
  } catch (error) {
    request.signal?.throwIfAborted();
    const reason = timeoutSignal.aborted ? `timeout after ${timeoutMs} ms` : describeFailure(error);
    throw new ProviderError(`${request.resourceName} request failed: ${reason}`);
  }
}

function parseJsonOrUndefined(body: Buffer): unknown {
  try {
    // TextDecoder removes a byte order mark.
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

export async function fetchProviderJson<Output>(
  request: ProviderRequest,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const { body } = await fetchFromProvider(request, CATALOGUE_TIMEOUT_MS);
  const result = schema.safeParse(parseJsonOrUndefined(body));
  if (result.success) return result.data;
  throw new ProviderError(`${request.resourceName} is not JSON of the expected format`);
}
