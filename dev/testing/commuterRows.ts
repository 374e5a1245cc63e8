import { randomUUID } from 'node:crypto';
import { encodePath } from '@staulotse/core/geometry';
import type { Locale } from '@staulotse/core/schemas/profile';
import type { LocalRoute } from '@staulotse/core/schemas/route';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';

export interface CommuterRow {
  pushEndpoint: string;
  locale: Locale;
  leadMinutes: number;
  route: LocalRoute;
}

/** Stores many users with their routes in one statement. Each polyline is a straight line. */
export async function storeCommuters(commuters: readonly CommuterRow[]): Promise<void> {
  const rows = commuters.map(({ route, ...profile }) => ({
    ...profile,
    ...route,
    userId: randomUUID(),
    routeId: randomUUID(),
    coordinates: [route.start.lat, route.start.lng, route.end.lat, route.end.lng],
    polyline: encodePath([route.start, route.end]),
  }));
  await runQuery(sql`
    WITH commuters AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS commuter (
        "userId" uuid, "routeId" uuid, "pushEndpoint" text, locale text, "leadMinutes" integer,
        name text, coordinates double precision[], "segmentIds" text[], polyline text, slots json)
    ), inserted_users AS (
      INSERT INTO users (id, push_endpoint, locale, lead_minutes)
      SELECT "userId", "pushEndpoint", locale, "leadMinutes" FROM commuters
    ), inserted_routes AS (
      INSERT INTO routes
        (id, user_id, name, start_lat, start_lng, end_lat, end_lng, segment_ids, polyline)
      SELECT "routeId", "userId", name, coordinates[1], coordinates[2], coordinates[3],
        coordinates[4], "segmentIds", polyline
      FROM commuters
    )
    INSERT INTO departure_slots (route_id, id, weekday, time, active, trip)
    SELECT "routeId", slot.id, weekday, time, active, trip
    FROM commuters, json_populate_recordset(NULL::departure_slots, slots) AS slot`);
}
