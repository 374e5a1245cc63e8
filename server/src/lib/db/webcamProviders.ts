import type { WebcamSource } from '@staulotse/core/schemas/webcam';
import sql, { type Sql } from 'sql-template-tag';
import { runQuery, type QueryFunction } from './client';

/** The outcome of a provider's catalogue sync. */
export interface WebcamProviderState {
  source: WebcamSource;
  lastAttemptAt: string;
  lastSuccessAt: string | null;
  /** Null when the last attempt succeeded. Holds no URL and no credential. */
  lastError: string | null;
}

/** A provider has no state before its first sync. */
export function listWebcamProviderStates(): Promise<WebcamProviderState[]> {
  return runQuery(sql`
    SELECT source, last_attempt_at AS "lastAttemptAt", last_success_at AS "lastSuccessAt",
      last_error AS "lastError"
    FROM webcam_providers ORDER BY source`);
}

function buildStateUpsert(source: WebcamSource, errorMessage: string | null, now: Date): Sql {
  return sql`
    INSERT INTO webcam_providers (source, last_attempt_at, last_success_at, last_error)
    VALUES (${source}, ${now}, ${errorMessage === null ? now : null}, ${errorMessage})
    ON CONFLICT (source) DO UPDATE SET
      last_attempt_at = excluded.last_attempt_at, last_error = excluded.last_error,
      last_success_at = coalesce(excluded.last_success_at, webcam_providers.last_success_at)`;
}

/** Locks the provider's row until the transaction ends, which serializes concurrent syncs. */
export async function recordSyncSuccess(
  source: WebcamSource,
  now: Date,
  runInTransaction: QueryFunction,
): Promise<void> {
  await runInTransaction(buildStateUpsert(source, null, now));
}

export async function recordSyncFailure(
  source: WebcamSource,
  errorMessage: string,
  now: Date,
): Promise<void> {
  await runQuery(buildStateUpsert(source, errorMessage, now));
}
