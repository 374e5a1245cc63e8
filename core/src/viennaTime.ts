import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS, HOUR_MS } from './duration';

export const VIENNA_TIME_ZONE = 'Europe/Vienna';

export interface ViennaDateTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:MM */
  time: string;
  /** 1 is Monday, 7 is Sunday. */
  weekday: number;
}

// date-fns-tz's wall-clock conversions depend on the host time zone near a daylight-saving
// transition. Its UTC offset does not, so every conversion here derives from the offset.
function getViennaOffsetMs(timestampMs: number): number {
  return Number(formatInTimeZone(new Date(timestampMs), VIENNA_TIME_ZONE, 'x')) * HOUR_MS;
}

export function getWeekday(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay() || 7;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(`${date}T00:00:00Z`) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getViennaDateTime(instant: Date | string): ViennaDateTime {
  const timestampMs = new Date(instant).getTime();
  const wallClock = new Date(timestampMs + getViennaOffsetMs(timestampMs)).toISOString();
  const date = wallClock.slice(0, 10);
  return { date, time: wallClock.slice(11, 16), weekday: getWeekday(date) };
}

/**
 * Returns the instant of `time` on `date` in Vienna. A time that daylight saving skips moves
 * forward by one hour; a repeated time resolves to its first occurrence.
 */
export function resolveViennaInstant(date: string, time: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const previousOffsetMs = getViennaOffsetMs(wallClockMs - DAY_MS);
  const nextOffsetMs = getViennaOffsetMs(wallClockMs + DAY_MS);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getViennaOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? previousOffsetMs));
}
