import { once } from 'node:events';
import { SECOND_MS } from '@staulotse/core/duration';
import { LRUCache } from 'lru-cache';
import { findActiveImage, type ClaimPolicy, type ImageSize } from '../db/webcamFrames';
import { getWebcamDetail } from '../db/webcams';
import { ApiError } from '../errors';
import { createEtag } from '../http/feed';
import { logger } from '../logger';
import { refreshFrame } from './refreshFrame';

const VIEWER_POLICY: ClaimPolicy = { minIntervalMs: 3 * SECOND_MS, includesHidden: false };
const VIEWER_WAIT_TIMEOUT_MS = 1500;
const SNAPSHOT_TTL_MS = 500;
const MAX_SNAPSHOT_COUNT = 5000;
const MAX_SNAPSHOT_CACHE_BYTES = 32 * 1024 * 1024;

/** A response body that all viewers share. */
export interface WebcamSnapshot {
  imageTakenAt: string | null;
  mediaType: string;
  content: Buffer<ArrayBuffer>;
  etag: string;
}

// `forceFetch` runs one loader per key at a time, and caches no rejection.
const snapshotCache = new LRUCache<string, WebcamSnapshot, () => Promise<WebcamSnapshot>>({
  max: MAX_SNAPSHOT_COUNT,
  maxSize: MAX_SNAPSHOT_CACHE_BYTES,
  sizeCalculation: ({ content }) => content.length,
  ttl: SNAPSHOT_TTL_MS,
  // Without this, evicting or replacing a key rejects the requests that wait for its loader.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleSnapshot, { context: loadSnapshot }) => loadSnapshot(),
});

const refreshingWebcamIds = new Set<string>();

/** Resolves after `VIEWER_WAIT_TIMEOUT_MS` at the latest. A slower refresh continues. */
async function refreshForViewer(webcamId: string): Promise<void> {
  refreshingWebcamIds.add(webcamId);
  const refresh = refreshFrame(webcamId, VIEWER_POLICY)
    .catch((error: unknown) => logger.warn({ err: error }, 'Webcam refresh failed'))
    .finally(() => refreshingWebcamIds.delete(webcamId));
  await Promise.race([refresh, once(AbortSignal.timeout(VIEWER_WAIT_TIMEOUT_MS), 'abort')]);
}

async function loadDetailSnapshot(webcamId: string): Promise<WebcamSnapshot> {
  const detail = await getWebcamDetail(webcamId);
  const content = Buffer.from(JSON.stringify(detail));
  const { imageTakenAt } = detail;
  return { imageTakenAt, mediaType: 'application/json', content, etag: createEtag(content) };
}

async function loadImageSnapshot(webcamId: string, size: ImageSize): Promise<WebcamSnapshot> {
  const image = await findActiveImage(webcamId, size);
  if (!image) throw new ApiError('not_found', `Webcam ${JSON.stringify(webcamId)} has no image`);
  return { ...image, etag: createEtag(image.content) };
}

/**
 * Returns the `WebcamDetail` as JSON, or throws a 404 error. Only the request that starts a
 * refresh waits for it; concurrent requests get the stored state.
 */
export async function getDetailSnapshot(webcamId: string): Promise<WebcamSnapshot> {
  const cacheKey = JSON.stringify([webcamId]);
  if (snapshotCache.has(cacheKey) || refreshingWebcamIds.has(webcamId)) {
    return snapshotCache.forceFetch(cacheKey, { context: () => loadDetailSnapshot(webcamId) });
  }
  await refreshForViewer(webcamId);
  const snapshot = await loadDetailSnapshot(webcamId);
  snapshotCache.set(cacheKey, snapshot);
  return snapshot;
}

/**
 * Returns the frame whose `imageTakenAt` is `version`, or a later one. Without `version` it
 * refreshes the frame first. Throws a 404 error unless the webcam is active and has a frame.
 */
export async function getImageSnapshot(
  webcamId: string,
  size: ImageSize,
  version?: string,
): Promise<WebcamSnapshot> {
  // With the version in the key, a frame that another process has just announced is never
  // answered with this process's copy of the frame before it.
  const minVersion = version ?? (await getDetailSnapshot(webcamId)).imageTakenAt;
  const cacheKey = JSON.stringify([webcamId, size, minVersion]);
  return snapshotCache.forceFetch(cacheKey, { context: () => loadImageSnapshot(webcamId, size) });
}
