import { encodePath } from '@staulotse/core/geometry';
import { buildRoutePath } from '@staulotse/core/routePath';
import type { Route, RouteInput } from '@staulotse/core/schemas/route';
import { planTrip } from '@staulotse/core/trip';
import { upsertRoute } from '../db/routes';
import { requireSegments } from '../db/segments';

/** Inactive segments are accepted, because the phone uploads its stored route after a sign-in. */
export async function saveRoute(userId: string, input: RouteInput): Promise<Route> {
  const segmentsById = await requireSegments(input.segmentIds);
  const polyline = encodePath(buildRoutePath(planTrip(input, 'outbound', segmentsById)));
  return upsertRoute(userId, input, polyline);
}
