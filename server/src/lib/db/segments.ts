import { indexById } from '@staulotse/core/collections';
import type { Segment } from '@staulotse/core/schemas/segment';
import sql from 'sql-template-tag';
import { ApiError } from '../errors';
import { runQuery, type QueryFunction } from './client';

const SEGMENT_COLUMNS = sql`
  id, kind, name, geometry, hazard, road, direction,
  opposite_segment_id AS "oppositeSegmentId", active`;

export function listSegments(runStatement: QueryFunction = runQuery): Promise<Segment[]> {
  return runStatement(sql`SELECT ${SEGMENT_COLUMNS} FROM segments ORDER BY road, name, id`);
}

export function findSegmentsByIds(
  segmentIds: readonly string[],
  runStatement: QueryFunction = runQuery,
): Promise<Segment[]> {
  return runStatement(sql`SELECT ${SEGMENT_COLUMNS} FROM segments WHERE id = ANY(${segmentIds})`);
}

/** Returns the segments by id, or throws a 400 error that names the first unknown id. */
export async function requireSegments(
  segmentIds: readonly string[],
  runStatement: QueryFunction = runQuery,
): Promise<Map<string, Segment>> {
  const segmentsById = indexById(await findSegmentsByIds(segmentIds, runStatement));
  const unknownId = segmentIds.find((id) => !segmentsById.has(id));
  if (unknownId !== undefined) {
    const message = `segmentIds must name existing segments, got "${unknownId}"`;
    throw new ApiError('invalid_input', message);
  }
  return segmentsById;
}

/** Serializes the writers of `segments` until the transaction ends. Readers are not blocked. */
export async function lockSegments(runInTransaction: QueryFunction): Promise<void> {
  await runInTransaction(sql`LOCK TABLE segments IN SHARE ROW EXCLUSIVE MODE`);
}

export async function upsertSegments(
  segments: readonly Segment[],
  runStatement: QueryFunction = runQuery,
): Promise<void> {
  await runStatement(sql`
    INSERT INTO segments (id, kind, name, geometry, hazard, road, direction, opposite_segment_id, active)
    SELECT * FROM json_to_recordset(${JSON.stringify(segments)}) AS segment (
      id text, kind text, name text, geometry text, hazard boolean, road text, direction text,
      "oppositeSegmentId" text, active boolean)
    ON CONFLICT (id) DO UPDATE SET
      kind = excluded.kind, name = excluded.name, geometry = excluded.geometry,
      hazard = excluded.hazard, road = excluded.road, direction = excluded.direction,
      opposite_segment_id = excluded.opposite_segment_id, active = excluded.active`);
}
