import type { Settings } from './schemas/profile';

export type PauseReason = 'pausedUntil' | 'publicHoliday';

/** Returns why a departure on the Vienna date `date` gets no warning, or null if it gets one. */
export function findPauseReason(
  settings: Pick<Settings, 'warningsPausedUntil' | 'skipPublicHolidays'>,
  date: string,
  holidayDates: readonly string[],
): PauseReason | null {
  const { warningsPausedUntil, skipPublicHolidays } = settings;
  if (warningsPausedUntil !== null && date <= warningsPausedUntil) return 'pausedUntil';
  return skipPublicHolidays && holidayDates.includes(date) ? 'publicHoliday' : null;
}
