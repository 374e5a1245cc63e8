import type { CommuterTrip } from '@staulotse/core/warnings';
import type { DepartureTime } from '@staulotse/core/warningSchedule';
import sql from 'sql-template-tag';
import { runQuery } from './client';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const WARNING_SETTINGS_COLUMNS = sql`
  notify_delays AS "notifyDelays", notify_speed_checks AS "notifySpeedChecks",
  warnings_paused_until AS "warningsPausedUntil", skip_public_holidays AS "skipPublicHolidays"`;

export interface DueDeparture extends CommuterTrip {
  userId: string;
  slotId: string;
  /** `routes.updated_at` as text, which keeps its microseconds. */
  routeVersion: string;
  /** The kinds of warning that the log already holds for this departure. */
  loggedKinds: string[];
}

/** Yields the ids of the routes with an active slot at `weekday` and `time`, page by page. */
export async function* paginateDepartingRouteIds(
  { weekday, time }: DepartureTime,
  pageSize: number,
): AsyncGenerator<string[]> {
  let routeIds: string[] = [];
  do {
    const rows = await runQuery<{ routeId: string }>(sql`
      SELECT route_id AS "routeId" FROM departure_slots
      WHERE active AND weekday = ${weekday} AND time = ${time}
        AND route_id > ${routeIds.at(-1) ?? NIL_UUID}
      ORDER BY route_id LIMIT ${pageSize}`);
    routeIds = rows.map(({ routeId }) => routeId);
    if (routeIds.length > 0) yield routeIds;
  } while (routeIds.length === pageSize);
}

/** Returns the departures of `routeIds` whose user has a push endpoint and is within the lead time. */
export function findDueDepartures(
  routeIds: readonly string[],
  { date, weekday, time, minutesUntilDeparture }: DepartureTime,
): Promise<DueDeparture[]> {
  // LIMIT keeps the lateral subquery an index lookup per route. Without it, the planner may scan
  // whole tables for every batch.
  return runQuery(sql`
    SELECT departure.* FROM unnest(${routeIds}::uuid[]) AS batch (route_id), LATERAL (
      SELECT users.id AS "userId", slot.id AS "slotId", slot.trip, locale,
        ${WARNING_SETTINGS_COLUMNS},
        json_build_object('lat', start_lat, 'lng', start_lng) AS start,
        json_build_object('lat', end_lat, 'lng', end_lng) AS "end",
        to_json(segment_ids) AS "segmentIds", routes.updated_at::text AS "routeVersion",
        to_json(ARRAY(
          SELECT kind FROM warnings
          WHERE user_id = users.id AND slot_id = slot.id AND departure_date = ${date}
        )) AS "loggedKinds"
      FROM routes
      JOIN users ON users.id = routes.user_id
      JOIN departure_slots AS slot ON slot.route_id = routes.id
      WHERE routes.id = batch.route_id
        AND slot.active AND slot.weekday = ${weekday} AND slot.time = ${time}
        AND push_endpoint IS NOT NULL AND lead_minutes >= ${minutesUntilDeparture}
      LIMIT 1
    ) AS departure`);
}
