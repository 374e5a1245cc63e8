import { STATUS_MAX_AGE_MS } from '@staulotse/core/delay';
import type { AttributedStatus } from '@staulotse/core/schemas/admin/status';
import type { SegmentStatus } from '@staulotse/core/schemas/status';
import { STATUS_EXPIRING_AGE_MS } from '@staulotse/core/statusExpiry';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import sql from 'sql-template-tag';
import { runQuery, type QueryFunction } from './client';

const STATUS_COLUMNS = sql`
  segment_id AS "segmentId", delay_min AS "delayMin", delay_type AS "delayType",
  updated_at AS "updatedAt"`;
const ATTRIBUTED_STATUS_COLUMNS = sql`${STATUS_COLUMNS}, updated_by AS "updatedBy"`;
const ACTIVE_STATUSES = sql`
  segment_statuses JOIN segments ON segments.id = segment_id AND segments.active`;

/** Lists the statuses of active segments, stale ones included. */
export function listStatuses(): Promise<SegmentStatus[]> {
  return runQuery(sql`SELECT ${STATUS_COLUMNS} FROM ${ACTIVE_STATUSES} ORDER BY segment_id`);
}

/** Like `listStatuses`, with the editors' names, which are not public. */
export function listAttributedStatuses(): Promise<AttributedStatus[]> {
  return runQuery(
    sql`SELECT ${ATTRIBUTED_STATUS_COLUMNS} FROM ${ACTIVE_STATUSES} ORDER BY segment_id`,
  );
}

export async function countExpiringStatuses(now: Date): Promise<number> {
  const [{ count }] = await runQuery<{ count: number }>(sql`
    SELECT count(*) FROM ${ACTIVE_STATUSES}
    WHERE updated_at BETWEEN ${subMilliseconds(now, STATUS_MAX_AGE_MS)}
      AND ${subMilliseconds(now, STATUS_EXPIRING_AGE_MS)}`);
  return count;
}

/**
 * Serializes editors' status changes until the transaction ends, and returns the statuses of
 * `segmentIds` by segment id. Row locks would not cover a status that does not exist yet.
 */
export async function lockStatuses(
  segmentIds: readonly string[],
  runInTransaction: QueryFunction,
): Promise<Map<string, SegmentStatus>> {
  await runInTransaction(
    sql`SELECT pg_advisory_xact_lock(hashtextextended('segment_statuses', 0))`,
  );
  const statuses = await runInTransaction<SegmentStatus>(
    sql`SELECT ${STATUS_COLUMNS} FROM segment_statuses WHERE segment_id = ANY(${segmentIds})`,
  );
  return new Map(statuses.map((status) => [status.segmentId, status]));
}

/** `updatedAt` is a status's version, so each write advances it by at least 1 ms. */
export function upsertStatuses(
  statuses: readonly AttributedStatus[],
  runInTransaction: QueryFunction,
): Promise<AttributedStatus[]> {
  return runInTransaction(sql`
    INSERT INTO segment_statuses (segment_id, delay_min, delay_type, updated_at, updated_by)
    SELECT * FROM json_to_recordset(${JSON.stringify(statuses)}) AS status (
      "segmentId" text, "delayMin" integer, "delayType" text, "updatedAt" timestamptz,
      "updatedBy" text)
    ON CONFLICT (segment_id) DO UPDATE SET
      delay_min = excluded.delay_min, delay_type = excluded.delay_type,
      updated_at = greatest(excluded.updated_at, segment_statuses.updated_at + interval '1 ms'),
      updated_by = excluded.updated_by
    RETURNING ${ATTRIBUTED_STATUS_COLUMNS}`);
}
