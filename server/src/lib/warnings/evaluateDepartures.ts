import { indexById } from '@staulotse/core/collections';
import { indexFreshStatuses } from '@staulotse/core/delay';
import {
  createWarningEvaluator,
  type TrafficSnapshot,
  type Warning,
} from '@staulotse/core/warnings';
import { listUpcomingDepartureTimes } from '@staulotse/core/warningSchedule';
import {
  findDueDepartures,
  paginateDepartingRouteIds,
  type DueDeparture,
} from '../db/dueDepartures';
import { listSegments } from '../db/segments';
import { listStatuses } from '../db/segmentStatuses';
import { listUnexpiredSpeedChecks } from '../db/speedChecks';
import { insertPendingWarnings, type NewWarning } from '../db/warningQueue';
import { listPublicHolidays } from '../publicHolidays';

export async function loadTrafficSnapshot(now: Date): Promise<TrafficSnapshot> {
  return {
    segmentsById: indexById(await listSegments()),
    freshStatuses: indexFreshStatuses(await listStatuses(), now),
    speedChecks: await listUnexpiredSpeedChecks(now),
    holidayDates: await listPublicHolidays(now),
  };
}

function selectNewWarnings(departure: DueDeparture, warnings: Warning[]): NewWarning[] {
  const { userId, slotId, routeVersion, loggedKinds } = departure;
  return warnings
    .filter(({ kind }) => !loggedKinds.includes(kind))
    .map(({ kind, payload }) => ({ userId, slotId, routeVersion, kind, payload }));
}

/**
 * Evaluates the departures that are due at `now`, the earliest first. For each batch of departures
 * with new warnings, it stores them as `pending` and yields their ids.
 */
export async function* evaluateDepartures(
  traffic: TrafficSnapshot,
  now: Date,
  batchSize: number,
): AsyncGenerator<{ departsAt: Date; warningIds: number[] }> {
  for (const departureTime of listUpcomingDepartureTimes(now)) {
    const { departsAt } = departureTime;
    const evaluateTrip = createWarningEvaluator(traffic, departsAt);
    for await (const routeIds of paginateDepartingRouteIds(departureTime, batchSize)) {
      const departures = await findDueDepartures(routeIds, departureTime);
      const warnings = departures.flatMap((departure) =>
        selectNewWarnings(departure, evaluateTrip(departure)),
      );
      if (warnings.length === 0) continue;
      yield { departsAt, warningIds: await insertPendingWarnings(warnings, departureTime, now) };
    }
  }
}
