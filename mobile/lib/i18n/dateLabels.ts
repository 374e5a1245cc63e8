import { getViennaDateTime, getWeekday } from '@staulotse/core/viennaTime';
import type { TFunction } from 'i18next';
import { formatCalendarDate } from './formatting';

/** Formats "2027-03-01" as "Mon 01.03.2027". */
export function formatWeekdayDate(date: string, t: TFunction): string {
  const weekdayNames = t('common.shortWeekdays', { returnObjects: true });
  return `${weekdayNames[getWeekday(date) - 1]}\u00a0${formatCalendarDate(date)}`;
}

/** Formats `instant` in Vienna time as "Mon 01.03.2027, 07:15". */
export function formatDateTime(instant: string, t: TFunction): string {
  const { date, time } = getViennaDateTime(instant);
  return `${formatWeekdayDate(date, t)}, ${time}`;
}
