import { addCalendarDays, getViennaDateTime } from '@staulotse/core/viennaTime';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';

interface HistoryRange {
  weekCount: number;
  /** The first and the last step of each day, as HH:MM. */
  firstTime: string;
  lastTime: string;
}

const DEMO_RANGE: HistoryRange = { weekCount: 4, firstTime: '05:00', lastTime: '21:00' };

/**
 * Replaces the delay history of all segments with rush hours around 07:20 and 16:40, up to
 * yesterday. The samples are built once for each of 4 severities and shared among the segments.
 */
export async function replaceDelayHistory(range: HistoryRange, now: Date): Promise<void> {
  const { weekCount, firstTime, lastTime } = range;
  const firstDate = addCalendarDays(getViennaDateTime(now).date, -7 * weekCount);
  await runQuery(sql`TRUNCATE delay_history`);
  await runQuery(sql`
    WITH steps AS (
      SELECT date, date_part('isodow', date) AS weekday, to_char(wall_clock, 'HH24:MI') AS time,
        date_part('epoch', wall_clock::time) / 3600 AS hour, 1 + 0.2 * sin(day_index) AS day_factor
      FROM generate_series(0, ${7 * weekCount - 1}::integer) AS day_index,
        LATERAL (SELECT ${firstDate}::date + day_index AS date) AS day,
        generate_series(date + ${firstTime}::time, date + ${lastTime}::time, '15 minutes') AS wall_clock
    ), samples AS MATERIALIZED (
      SELECT weekday, time, severity, jsonb_object_agg(date, round(
        (3 + severity) * day_factor * CASE WHEN weekday <= 5 THEN 1 ELSE 0.2 END
        * (exp(-(((hour - 7.33) / 0.65) ^ 2)) + exp(-(((hour - 16.67) / 0.8) ^ 2)))
      )::integer) AS delay_min_by_date
      FROM steps, generate_series(0, 3) AS severity
      GROUP BY weekday, time, severity
    )
    INSERT INTO delay_history (weekday, time, segment_id, delay_min_by_date)
    SELECT weekday, time, id, delay_min_by_date
    FROM samples JOIN segments ON ascii(md5(id)) % 4 = severity
    ORDER BY weekday, time`);
}

/** Seeds `DEMO_RANGE`, at most once a day. */
export async function seedDelayHistory(now: Date): Promise<void> {
  const yesterday = addCalendarDays(getViennaDateTime(now).date, -1);
  const recentRows = await runQuery(
    sql`SELECT 1 FROM delay_history WHERE time = ${DEMO_RANGE.firstTime} AND delay_min_by_date ? ${yesterday} LIMIT 1`,
  );
  if (recentRows.length > 0) return;
  await replaceDelayHistory(DEMO_RANGE, now);
}
