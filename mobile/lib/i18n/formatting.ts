import { getViennaDateTime } from '@staulotse/core/viennaTime';
import type { TFunction } from 'i18next';

/** Formats "2027-03-01" as "01.03.2027". */
export function formatCalendarDate(date: string): string {
  return date.split('-').reverse().join('.');
}

/** Formats `instant` in Vienna time as "06:42", with its date unless that is the date of `now`. */
export function formatTimestamp(instant: Date | string, now: Date): string {
  const { date, time } = getViennaDateTime(instant);
  return date === getViennaDateTime(now).date ? time : `${time} (${formatCalendarDate(date)})`;
}

/** Formats `instant` in Vienna time as "Mon 07:15". */
export function formatWeekdayTime(instant: Date | string, t: TFunction): string {
  const { weekday, time } = getViennaDateTime(instant);
  return `${t('common.shortWeekdays', { returnObjects: true })[weekday - 1]} ${time}`;
}
