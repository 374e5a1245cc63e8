import { indexById } from '@staulotse/core/collections';
import type { WebcamSource } from '@staulotse/core/schemas/webcam';
import { runTransaction } from '../db/client';
import { recordSyncFailure, recordSyncSuccess } from '../db/webcamProviders';
import { replaceCatalogue, type CatalogueEntry } from '../db/webcams';
import { logger } from '../logger';
import { findConfiguredProvider } from './configuredProviders';
import { ProviderError, type WebcamProvider } from './provider';

async function fetchUniqueEntries(
  provider: WebcamProvider,
  signal: AbortSignal,
): Promise<CatalogueEntry[]> {
  const entries = await provider.fetchCatalogue(signal);
  if (entries.length === 0) throw new ProviderError('Catalogue has no valid webcam in the region');
  return [...indexById(entries).values()];
}

/**
 * A provider's fault is recorded and changes no webcam. The webcams of a provider that is not
 * configured become inactive.
 */
export async function syncCatalogue(
  source: WebcamSource,
  now: Date,
  signal: AbortSignal,
): Promise<void> {
  const provider = findConfiguredProvider(source);
  if (!provider) return replaceCatalogue(source, []);
  try {
    const entries = await fetchUniqueEntries(provider, signal);
    await runTransaction(async (runInTransaction) => {
      await recordSyncSuccess(source, now, runInTransaction);
      await replaceCatalogue(source, entries, runInTransaction);
    });
    logger.info({ source, webcamCount: entries.length }, 'Webcam catalogue synced');
  } catch (error) {
    if (signal.aborted) return;
    if (!(error instanceof ProviderError)) throw error;
    logger.warn({ source, reason: error.message }, 'Webcam catalogue sync failed');
    await recordSyncFailure(source, error.message, now);
  }
}
