import { createHash } from 'node:crypto';
import { SECOND_MS } from '@staulotse/core/duration';
import createConcurrencyLimit from 'p-limit';
import {
  claimFetch,
  recordFetchFailure,
  recordUnchangedFrame,
  storeFrame,
  type ClaimPolicy,
  type FetchClaim,
  type Frame,
} from '../db/webcamFrames';
import { logger } from '../logger';
import { findConfiguredProvider } from './configuredProviders';
import { decodeFrame } from './frameImage';
import { ProviderError } from './provider';
import { fetchFromProvider } from './providerHttp';

const IMAGE_TIMEOUT_MS = 8 * SECOND_MS;
// sharp shares libuv's four threads with the token check, which a burst of frames would delay.
const MAX_CONCURRENT_DECODE_COUNT = 2;

const scheduleDecode = createConcurrencyLimit(MAX_CONCURRENT_DECODE_COUNT);

/**
 * A changed frame appeared between the previous successful fetch and this one. `Last-Modified`
 * counts only inside that interval, so a provider's wrong clock cannot make a live camera stale.
 */
function estimateTakenAt(headers: Headers, { lastSuccessAt, claimedAt }: FetchClaim): Date {
  const lastModified = new Date(headers.get('Last-Modified') ?? claimedAt);
  const fetchedAt = new Date(claimedAt);
  const isPlausible = lastModified > new Date(lastSuccessAt ?? 0) && lastModified < fetchedAt;
  return isPlausible ? lastModified : fetchedAt;
}

/** Returns null if the provider still serves the stored frame. */
async function fetchChangedFrame(claim: FetchClaim, signal?: AbortSignal): Promise<Frame | null> {
  const provider = findConfiguredProvider(claim.source);
  if (!provider) throw new ProviderError(`Provider "${claim.source}" is not configured`);
  const { headers, body } = await fetchFromProvider(
    { resourceName: 'Image', url: provider.imageBaseUrl + claim.upstreamPath, signal },
    IMAGE_TIMEOUT_MS,
  );
  const contentHash = createHash('sha256').update(body).digest('base64url');
  if (contentHash === claim.storedContentHash) return null;
  const takenAt = estimateTakenAt(headers, claim);
  return { takenAt, contentHash, content: body, ...(await scheduleDecode(decodeFrame, body)) };
}

/** Fetches the webcam's frame if `policy` grants a claim. A provider's fault keeps the stored frame. */
export async function refreshFrame(
  webcamId: string,
  policy: ClaimPolicy,
  signal?: AbortSignal,
): Promise<void> {
  const claim = await claimFetch(webcamId, policy, new Date());
  if (!claim) return;
  try {
    const frame = await fetchChangedFrame(claim, signal);
    await (frame ? storeFrame(claim, frame) : recordUnchangedFrame(claim));
  } catch (error) {
    if (signal?.aborted) return;
    if (!(error instanceof ProviderError)) throw error;
    if (claim.isSourceAvailable) {
      logger.warn({ webcamId, reason: error.message }, 'Webcam became unavailable');
    }
    await recordFetchFailure(claim);
  }
}
