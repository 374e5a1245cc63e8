import type { DelayStep, WeeklyStep } from '@staulotse/core/delaySteps';
import type { SegmentStatus } from '@staulotse/core/schemas/status';
import type { DelayHistory } from '@staulotse/core/typicalDelay';
import sql from 'sql-template-tag';
import { runQuery } from './client';

/** A segment that already has a sample for the date and time of `step` keeps it. */
export async function insertDelaySamples(
  { weekday, time, date }: DelayStep,
  samples: readonly Pick<SegmentStatus, 'segmentId' | 'delayMin'>[],
): Promise<void> {
  await runQuery(sql`
    INSERT INTO delay_history (weekday, time, segment_id, delay_min_by_date)
    SELECT ${weekday}, ${time}, "segmentId", jsonb_build_object(${date}::text, "delayMin")
    FROM json_to_recordset(${JSON.stringify(samples)}) AS sample ("segmentId" text, "delayMin" integer)
    ON CONFLICT (weekday, time, segment_id) DO UPDATE
    SET delay_min_by_date = excluded.delay_min_by_date || delay_history.delay_min_by_date`);
}

/** Deletes every segment's samples of `step` up to and including `lastDate`. */
export async function deleteDelaySamples(step: WeeklyStep, lastDate: string): Promise<void> {
  await runQuery(sql`
    UPDATE delay_history SET delay_min_by_date = delay_min_by_date - ARRAY(
      SELECT sample_date FROM jsonb_object_keys(delay_min_by_date) AS sample_date
      WHERE sample_date::date <= ${lastDate})
    WHERE weekday = ${step.weekday} AND time = ${step.time}`);
}

/** Lists the histories of the active segments among `segmentIds`, in the order of `steps`. */
export function listDelayHistories(
  segmentIds: readonly string[],
  steps: readonly DelayStep[],
): Promise<DelayHistory[]> {
  // GROUP BY merges the two occurrences of a time at the end of daylight saving. LIMIT keeps the
  // lateral subquery a primary key lookup; without it, the planner may scan the whole table.
  return runQuery(sql`
    WITH steps AS (
      SELECT weekday, time, min(instant) AS instant FROM json_to_recordset(${JSON.stringify(steps)})
        AS step (weekday smallint, time text, instant timestamptz)
      GROUP BY weekday, time)
    SELECT weekday, time, id AS "segmentId", delay_min_by_date AS "delayMinByDate"
    FROM steps, segments, LATERAL (
      SELECT delay_min_by_date FROM delay_history
      WHERE weekday = steps.weekday AND time = steps.time AND segment_id = segments.id LIMIT 1
    ) AS history
    WHERE active AND id = ANY(${segmentIds})
    ORDER BY instant`);
}
