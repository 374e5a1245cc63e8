import { groupItems } from '@staulotse/core/collections';
import { DAY_MS } from '@staulotse/core/duration';
import type { WarningKind } from '@staulotse/core/schemas/warning';
import sql from 'sql-template-tag';
import type { PushFailureReason } from '../push/pushSender';
import { runQuery, type QueryFunction } from './client';

const RETENTION_MS = 30 * DAY_MS;

type WarningState = 'pending' | 'sending' | 'sent' | 'failed';

type WarningFailureReason =
  | PushFailureReason
  /** The worker ended or lost the database before it recorded the relay's response. */
  | 'worker_interrupted'
  /** The departure passed before any attempt to send the warning. */
  | 'expired';

export interface WarningSummary {
  counts: Record<WarningKind, Record<WarningState, number>>;
  /** The most frequent first. Includes the last failure of each warning that awaits a retry. */
  failureReasons: { reason: WarningFailureReason; count: number }[];
}

interface WarningGroup {
  kind: WarningKind;
  state: WarningState;
  reason: WarningFailureReason | null;
  count: number;
}

/** Summarizes the warnings created in the 24 hours before `now`. */
export async function summarizeWarnings(now: Date): Promise<WarningSummary> {
  const groups = await runQuery<WarningGroup>(sql`
    SELECT kind, state, failure_reason AS reason, count(*) FROM warnings
    WHERE created_at > ${new Date(now.getTime() - DAY_MS)}
    GROUP BY kind, state, failure_reason ORDER BY failure_reason`);

  const zeroCounts = { pending: 0, sending: 0, sent: 0, failed: 0 };
  const counts = { delay: { ...zeroCounts }, speedcheck: { ...zeroCounts } };
  for (const { kind, state, count } of groups) counts[kind][state] += count;

  const failureReasons = [...groupItems(groups, (group) => group.reason)]
    .flatMap(([reason, reasonGroups]) =>
      reason ? { reason, count: reasonGroups.reduce((sum, { count }) => sum + count, 0) } : [],
    )
    .sort((left, right) => right.count - left.count);
  return { counts, failureReasons };
}

/** Skips each kind and date that `newUserId` already has, which could violate a unique key. */
export async function reassignWarnings(
  previousUserId: string,
  newUserId: string,
  runInTransaction: QueryFunction,
): Promise<void> {
  await runInTransaction(sql`
    UPDATE warnings SET user_id = ${newUserId}
    WHERE user_id = ${previousUserId} AND (kind, departure_date) NOT IN (
      SELECT kind, departure_date FROM warnings WHERE user_id = ${newUserId})`);
}

export async function pruneWarningLog(now: Date): Promise<void> {
  await runQuery(
    sql`DELETE FROM warnings WHERE created_at < ${new Date(now.getTime() - RETENTION_MS)}`,
  );
}
