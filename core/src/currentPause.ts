import { findNextDeparture } from './departures';
import type { Settings } from './schemas/profile';
import type { DepartureSlot } from './schemas/route';
import { getViennaDateTime } from './viennaTime';
import { findPauseReason, type PauseReason } from './warningPause';

interface WarningPause {
  reason: PauseReason;
  /** The last Vienna date without warnings for this `reason`. */
  lastDate: string;
}

/** Returns the pause that applies today or, failing that, to the next departure of `slots`. */
export function findCurrentPause(
  settings: Settings,
  slots: readonly DepartureSlot[],
  holidayDates: readonly string[],
  now: Date,
): WarningPause | null {
  const departure = findNextDeparture(slots, now);
  for (const instant of departure ? [now, departure.departsAt] : [now]) {
    const { date } = getViennaDateTime(instant);
    const reason = findPauseReason(settings, date, holidayDates);
    if (reason === 'publicHoliday') return { reason, lastDate: date };
    if (reason === 'pausedUntil') return { reason, lastDate: settings.warningsPausedUntil ?? date };
  }
  return null;
}
