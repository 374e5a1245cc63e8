import { MINUTE_MS } from '@staulotse/core/duration';
import type { WebcamSource } from '@staulotse/core/schemas/webcam';
import createConcurrencyLimit from 'p-limit';
import { listWebcamIdsByClaimAge, type ClaimPolicy } from '../db/webcamFrames';
import { logger } from '../logger';
import { refreshFrame } from './refreshFrame';

const CONCURRENT_FETCH_COUNT = 4;
/** Below the 5-minute schedule, so that runs do not overlap while a provider hangs. */
const MAX_RUN_DURATION_MS = 4 * MINUTE_MS;

// Editors need a current picture of a hidden webcam to decide whether to show it again.
const BACKGROUND_POLICY: ClaimPolicy = { minIntervalMs: MINUTE_MS, includesHidden: true };

/** Refreshes the webcams that nobody watches. The next run starts with any that this run skips. */
export async function refreshUnwatchedFrames(
  source: WebcamSource,
  signal: AbortSignal,
): Promise<void> {
  const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
  const webcamIds = await listWebcamIdsByClaimAge(source);
  let skippedCount = 0;
  await createConcurrencyLimit(CONCURRENT_FETCH_COUNT).map(webcamIds, async (webcamId) => {
    if (signal.aborted || performance.now() >= deadlineMs) skippedCount++;
    else await refreshFrame(webcamId, BACKGROUND_POLICY, signal);
  });
  if (skippedCount > 0) logger.warn({ source, skippedCount }, 'Webcam refresh ended early');
}
