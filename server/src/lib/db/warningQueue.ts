import { MINUTE_MS } from '@staulotse/core/duration';
import type { Warning, WarningSettings } from '@staulotse/core/warnings';
import type { DepartureTime } from '@staulotse/core/warningSchedule';
import sql from 'sql-template-tag';
import type { PushResult } from '../push/pushSender';
import { runQuery } from './client';
import { WARNING_SETTINGS_COLUMNS, type DueDeparture } from './dueDepartures';

// Well above the relay's request timeout, so that only an abandoned claim reaches it.
const CLAIM_TIMEOUT_MS = MINUTE_MS;

export type NewWarning = Warning & Pick<DueDeparture, 'userId' | 'slotId' | 'routeVersion'>;

/** A warning with its user's state at the time of the claim. */
export interface ClaimedWarning extends Warning, WarningSettings {
  id: number;
  departureDate: string;
  departsAt: string;
  pushEndpoint: string | null;
  isRouteUnchanged: boolean;
}

/** Inserts each warning that violates no unique key as `pending`, and returns the new ids. */
export async function insertPendingWarnings(
  warnings: readonly NewWarning[],
  { date, departsAt }: DepartureTime,
  now: Date,
): Promise<number[]> {
  // The join and its lock skip a user who is deleted meanwhile, who would otherwise fail the whole
  // statement. The fixed order prevents a deadlock between two workers.
  const rows = await runQuery<{ id: number }>(sql`
    INSERT INTO warnings
      (user_id, slot_id, kind, route_version, payload, departure_date, departs_at, created_at)
    SELECT warning.*, ${date}, ${departsAt}, ${now}
    FROM jsonb_to_recordset(${JSON.stringify(warnings)}) AS warning
      ("userId" uuid, "slotId" text, kind text, "routeVersion" timestamptz, payload jsonb),
      LATERAL (SELECT FROM users WHERE id = warning."userId" FOR KEY SHARE) AS owner
    ORDER BY warning."userId", warning.kind
    ON CONFLICT DO NOTHING RETURNING id`);
  return rows.map(({ id }) => id);
}

/**
 * Moves the warnings to `sending`, except those that another run has deleted meanwhile. Only the
 * run that inserted a warning knows its id, so no warning is claimed twice.
 */
export function claimWarnings(ids: readonly number[], now: Date): Promise<ClaimedWarning[]> {
  return runQuery(sql`
    UPDATE warnings SET state = 'sending', claimed_at = ${now} FROM users
    WHERE warnings.id = ANY(${ids}) AND users.id = user_id
    RETURNING warnings.id, kind, payload, departure_date AS "departureDate",
      departs_at AS "departsAt", push_endpoint AS "pushEndpoint", ${WARNING_SETTINGS_COLUMNS},
      (SELECT updated_at FROM routes WHERE user_id = users.id) IS NOT DISTINCT FROM route_version
        AS "isRouteUnchanged"`);
}

export async function deleteWarnings(ids: readonly number[]): Promise<void> {
  await runQuery(sql`DELETE FROM warnings WHERE id = ANY(${ids})`);
}

export async function recordPushResults(results: readonly PushResult[], now: Date): Promise<void> {
  const resultsById = Object.fromEntries(results.map((result) => [result.id, result]));
  await runQuery(sql`
    UPDATE warnings SET (state, failure_reason, sent_at) = (
      SELECT state, "failureReason", CASE state WHEN 'sent' THEN ${now}::timestamptz END
      FROM jsonb_to_record(${JSON.stringify(resultsById)}::jsonb -> id::text)
        AS result (state text, "failureReason" text))
    WHERE id = ANY(${Object.keys(resultsById)})`);
}

/** Fails each warning whose claim was abandoned. The relay may have it, so it is never retried. */
export async function failInterruptedWarnings(now: Date): Promise<number> {
  const rows = await runQuery(sql`
    UPDATE warnings SET state = 'failed', failure_reason = 'worker_interrupted'
    WHERE id IN (
      SELECT id FROM warnings
      WHERE state = 'sending' AND claimed_at < ${new Date(now.getTime() - CLAIM_TIMEOUT_MS)}
      FOR UPDATE SKIP LOCKED)
    RETURNING id`);
  return rows.length;
}

/** Fails each pending warning whose departure has passed, keeping its last failure reason. */
export async function failOverdueWarnings(now: Date): Promise<void> {
  await runQuery(sql`
    UPDATE warnings SET state = 'failed', failure_reason = coalesce(failure_reason, 'expired')
    WHERE id IN (
      SELECT id FROM warnings WHERE state = 'pending' AND departs_at <= ${now}
      FOR UPDATE SKIP LOCKED)`);
}

export async function deleteUpcomingPendingWarnings(now: Date): Promise<void> {
  await runQuery(sql`
    DELETE FROM warnings WHERE id IN (
      SELECT id FROM warnings WHERE state = 'pending' AND departs_at > ${now}
      FOR UPDATE SKIP LOCKED)`);
}
