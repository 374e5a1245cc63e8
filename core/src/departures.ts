import type { DepartureSlot } from './schemas/route';
import { addCalendarDays, getViennaDateTime, getWeekday, resolveViennaInstant } from './viennaTime';

const DAYS_PER_WEEK = 7;

export interface Departure {
  slot: DepartureSlot;
  departsAt: Date;
}

/** Returns the earliest departure of an active slot that is not before `now`. */
export function findNextDeparture(slots: readonly DepartureSlot[], now: Date): Departure | null {
  const today = getViennaDateTime(now).date;
  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const date = addCalendarDays(today, dayOffset);
    const departures = slots
      .filter((slot) => slot.active && slot.weekday === getWeekday(date))
      .map((slot) => ({ slot, departsAt: resolveViennaInstant(date, slot.time) }))
      .filter(({ departsAt }) => departsAt >= now)
      .sort((left, right) => left.departsAt.getTime() - right.departsAt.getTime());
    if (departures.length > 0) return departures[0];
  }
  return null;
}
