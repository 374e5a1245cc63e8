import { findItemsByIds } from './collections';
import { expandDepartureGroups, groupDepartureSlots, type DepartureGroup } from './departureGroups';
import { calculateDistanceM } from './geometry';
import { inferRouteEndpoints } from './routePath';
import type { Coordinate } from './schemas/common';
import { routeInputSchema, type LocalRoute } from './schemas/route';
import type { Segment } from './schemas/segment';

/** The Route Editor's form state. An endpoint that the user has not picked is null. */
export interface RouteDraft {
  name: string;
  start: Coordinate | null;
  end: Coordinate | null;
  segmentIds: string[];
  departureGroups: DepartureGroup[];
}

export interface RouteDraftErrors {
  name?: 'invalidName';
  segments?: 'noSegments' | 'tooManySegments';
  departures?: 'noWeekdays' | 'duplicateDeparture';
}

/** Returns null for an endpoint that was inferred, so that it follows later edits of the segments. */
function findPickedEndpoints(
  { start, end, segmentIds }: LocalRoute,
  segmentsById: ReadonlyMap<string, Segment>,
): Pick<RouteDraft, 'start' | 'end'> {
  const segments = findItemsByIds(segmentIds, segmentsById);
  if (segments.length === 0) return { start, end };
  const inferredStart = inferRouteEndpoints(segments, null).start;
  const inferredEnd = inferRouteEndpoints(segments, start).end;
  return {
    start: calculateDistanceM(start, inferredStart) > 0 ? start : null,
    end: calculateDistanceM(end, inferredEnd) > 0 ? end : null,
  };
}

export function createRouteDraft(
  route: LocalRoute | null,
  segmentsById: ReadonlyMap<string, Segment>,
  defaultName: string,
): RouteDraft {
  if (!route)
    return { name: defaultName, start: null, end: null, segmentIds: [], departureGroups: [] };
  const { slots, ...fields } = route;
  return {
    ...fields,
    ...findPickedEndpoints(route, segmentsById),
    departureGroups: groupDepartureSlots(slots),
  };
}

/** An endpoint that the user has not picked defaults to the end of the selected segments. */
export function resolveDraftEndpoints(
  { start, end, segmentIds }: RouteDraft,
  segmentsById: ReadonlyMap<string, Segment>,
): Pick<RouteDraft, 'start' | 'end'> {
  const segments = findItemsByIds(segmentIds, segmentsById);
  if (segments.length === 0) return { start, end };
  const inferredEndpoints = inferRouteEndpoints(segments, start);
  return { start: inferredEndpoints.start, end: end ?? inferredEndpoints.end };
}

/** Returns the route to store, or null together with an error for each invalid field. */
export function validateRouteDraft(
  draft: RouteDraft,
  segmentsById: ReadonlyMap<string, Segment>,
): { route: LocalRoute | null; errors: RouteDraftErrors } {
  const slots = expandDepartureGroups(draft.departureGroups);
  const result = routeInputSchema.safeParse({
    ...draft,
    ...resolveDraftEndpoints(draft, segmentsById),
    slots,
  });
  const invalidFields = new Set(result.error?.issues.map((issue) => issue.path[0]));

  const errors: RouteDraftErrors = {};
  if (invalidFields.has('name')) errors.name = 'invalidName';
  if (invalidFields.has('segmentIds')) {
    errors.segments = draft.segmentIds.length === 0 ? 'noSegments' : 'tooManySegments';
  }
  if (invalidFields.has('slots')) errors.departures = 'duplicateDeparture';
  if (draft.departureGroups.some((group) => group.weekdays.length === 0))
    errors.departures = 'noWeekdays';

  return { route: result.success && !errors.departures ? { ...result.data, slots } : null, errors };
}
