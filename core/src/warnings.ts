import {
  calculateRouteDelay,
  rankDelayedSegments,
  type DelayedSegment,
  type FreshStatusIndex,
} from './delay';
import type { Locale, Settings } from './schemas/profile';
import type { LocalRoute, Trip } from './schemas/route';
import type { Segment } from './schemas/segment';
import type { SpeedCheck } from './schemas/speedCheck';
import { warningKindSchema, type WarningKind } from './schemas/warning';
import { createSpeedCheckFinder, isSpeedCheckValidForDeparture } from './speedChecks';
import { planTrip, type TripPlan } from './trip';
import { getViennaDateTime } from './viennaTime';
import { findPauseReason } from './warningPause';
import { formatDelayWarning, formatSpeedCheckWarning, type WarningText } from './warningTexts';

const WARNING_DELAY_MIN = 5;

export type WarningSettings = Pick<
  Settings,
  'notifyDelays' | 'notifySpeedChecks' | 'warningsPausedUntil' | 'skipPublicHolidays'
>;

export interface CommuterTrip
  extends WarningSettings, Pick<LocalRoute, 'start' | 'end' | 'segmentIds'> {
  trip: Trip;
  locale: Locale;
}

export interface TrafficSnapshot {
  segmentsById: ReadonlyMap<string, Segment>;
  freshStatuses: FreshStatusIndex;
  speedChecks: readonly SpeedCheck[];
  holidayDates: readonly string[];
}

export interface Warning {
  kind: WarningKind;
  payload: WarningText;
}

/** True when the user accepts a warning of `kind` for a departure on the Vienna date `date`. */
export function isWarningEnabled(
  settings: WarningSettings,
  kind: WarningKind,
  date: string,
  holidayDates: readonly string[],
): boolean {
  const isKindEnabled = kind === 'delay' ? settings.notifyDelays : settings.notifySpeedChecks;
  return isKindEnabled && findPauseReason(settings, date, holidayDates) === null;
}

/** Returns the segment with the longest delay and, unless that is one, the first accident. */
function selectListedSegments(
  segments: readonly Segment[],
  freshStatuses: FreshStatusIndex,
): DelayedSegment[] {
  const longestDelays = rankDelayedSegments(segments, freshStatuses).slice(0, 1);
  if (longestDelays[0]?.status.delayType === 'accident') return longestDelays;
  const accidents = segments.flatMap((segment) => {
    const status = freshStatuses.get(segment.id);
    return status?.delayType === 'accident' ? { segment, status } : [];
  });
  return [...longestDelays, ...accidents.slice(0, 1)];
}

/** Returns a function that lists the warnings for a trip that departs at `departsAt`. */
export function createWarningEvaluator(
  { segmentsById, freshStatuses, speedChecks, holidayDates }: TrafficSnapshot,
  departsAt: Date,
): (commuterTrip: CommuterTrip) => Warning[] {
  const { date, time } = getViennaDateTime(departsAt);
  const findSpeedChecks = createSpeedCheckFinder(
    speedChecks.filter((speedCheck) => isSpeedCheckValidForDeparture(speedCheck, departsAt)),
  );

  function evaluateDelay(plan: TripPlan, locale: Locale): WarningText | null {
    const segments = plan.segments.filter((segment) => segment.active);
    const routeDelay = calculateRouteDelay(
      segments.map(({ id }) => id),
      freshStatuses,
    );
    const totalDelayMin = routeDelay.totalDelayMin ?? 0;
    const hasAccident = routeDelay.statuses.some(({ delayType }) => delayType === 'accident');
    if (totalDelayMin < WARNING_DELAY_MIN && !hasAccident) return null;
    const listedSegments = selectListedSegments(segments, freshStatuses);
    return formatDelayWarning(locale, time, totalDelayMin, listedSegments);
  }

  function evaluateSpeedChecks(plan: TripPlan, locale: Locale): WarningText | null {
    const matches = findSpeedChecks(plan);
    return matches.length > 0 ? formatSpeedCheckWarning(locale, time, matches) : null;
  }

  const evaluatorsByKind = { delay: evaluateDelay, speedcheck: evaluateSpeedChecks };
  return (commuterTrip) => {
    const plan = planTrip(commuterTrip, commuterTrip.trip, segmentsById);
    return warningKindSchema.options
      .filter((kind) => isWarningEnabled(commuterTrip, kind, date, holidayDates))
      .flatMap((kind) => {
        const payload = evaluatorsByKind[kind](plan, commuterTrip.locale);
        return payload ? { kind, payload } : [];
      });
  };
}
