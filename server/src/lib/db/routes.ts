import type { Route, RouteInput } from '@staulotse/core/schemas/route';
import sql from 'sql-template-tag';
import { ApiError } from '../errors';
import { runQuery, runTransaction, type QueryFunction } from './client';
import { lockUser } from './users';

/** Throws a 404 error if the user has no route. */
export async function getRoute(
  userId: string,
  runStatement: QueryFunction = runQuery,
): Promise<Route> {
  const [route] = await runStatement<Route>(sql`
    SELECT id, user_id AS "userId", name,
      json_build_object('lat', start_lat, 'lng', start_lng) AS start,
      json_build_object('lat', end_lat, 'lng', end_lng) AS "end",
      segment_ids AS "segmentIds", polyline, updated_at AS "updatedAt",
      (SELECT coalesce(json_agg(slot ORDER BY slot.time, slot.weekday), '[]')
       FROM (SELECT id, route_id AS "routeId", weekday, time, active, trip
             FROM departure_slots WHERE route_id = routes.id) AS slot) AS slots
    FROM routes WHERE user_id = ${userId}`);
  if (!route) throw new ApiError('not_found', 'The user has no route');
  return route;
}

/** Stores the user's one route and replaces its slots. A slot without an id gets a new one. */
export function upsertRoute(userId: string, input: RouteInput, polyline: string): Promise<Route> {
  const { name, start, end, segmentIds, slots } = input;
  return runTransaction(async (runInTransaction) => {
    await lockUser(userId, runInTransaction);
    const [{ routeId }] = await runInTransaction<{ routeId: string }>(sql`
      INSERT INTO routes (user_id, name, start_lat, start_lng, end_lat, end_lng, segment_ids, polyline)
      VALUES (${userId}, ${name}, ${start.lat}, ${start.lng}, ${end.lat}, ${end.lng},
        ${segmentIds}, ${polyline})
      ON CONFLICT (user_id) DO UPDATE SET
        name = excluded.name, start_lat = excluded.start_lat, start_lng = excluded.start_lng,
        end_lat = excluded.end_lat, end_lng = excluded.end_lng, segment_ids = excluded.segment_ids,
        polyline = excluded.polyline, updated_at = now()
      RETURNING id AS "routeId"`);
    await runInTransaction(sql`DELETE FROM departure_slots WHERE route_id = ${routeId}`);
    await runInTransaction(sql`
      INSERT INTO departure_slots (route_id, id, weekday, time, active, trip)
      SELECT ${routeId}, coalesce(id, gen_random_uuid()::text), weekday, time, active, trip
      FROM json_to_recordset(${JSON.stringify(slots)})
        AS slot (id text, weekday integer, time text, active boolean, trip text)`);
    return getRoute(userId, runInTransaction);
  });
}

export async function deleteRoute(userId: string): Promise<void> {
  await runQuery(sql`DELETE FROM routes WHERE user_id = ${userId}`);
}
