import { MINUTE_MS } from './duration';
import { LEAD_MINUTES_RANGE } from './schemas/profile';
import { getViennaDateTime, resolveViennaInstant, type ViennaDateTime } from './viennaTime';

/** The occurrence of every slot with this `weekday` and `time` on the Vienna date `date`. */
export interface DepartureTime extends ViennaDateTime {
  departsAt: Date;
  /** The departure is due for each user whose `leadMinutes` is at least this. */
  minutesUntilDeparture: number;
}

/**
 * Returns the slot times that depart at `instant`: normally one, none in the hour that daylight
 * saving repeats, and two in the hour after the skipped one.
 */
function listSlotTimesAt(instant: Date): ViennaDateTime[] {
  const { date, time, weekday } = getViennaDateTime(instant);
  const candidateTimes = time.startsWith('03:') ? [time.replace('03:', '02:'), time] : [time];
  return candidateTimes
    .filter((slotTime) => resolveViennaInstant(date, slotTime).getTime() === instant.getTime())
    .map((slotTime) => ({ date, time: slotTime, weekday }));
}

/** Lists the departure times after `now` and within the longest lead time, the earliest first. */
export function listUpcomingDepartureTimes(now: Date): DepartureTime[] {
  const minuteStartMs = Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS;
  return Array.from({ length: LEAD_MINUTES_RANGE.maximum }, (_, index) => index + 1).flatMap(
    (minutesUntilDeparture) => {
      const departsAt = new Date(minuteStartMs + minutesUntilDeparture * MINUTE_MS);
      return listSlotTimesAt(departsAt).map((slotTime) => ({
        ...slotTime,
        departsAt,
        minutesUntilDeparture,
      }));
    },
  );
}
