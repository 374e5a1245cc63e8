import { calendarDateSchema } from '@staulotse/core/schemas/common';
import { getViennaDateTime, resolveViennaInstant } from '@staulotse/core/viennaTime';

/** Accepts a decimal comma and a trailing `unit`. Returns null for blank and NaN for other text. */
export function parseNumberText(text: string, unit = ''): number | null {
  const trimmedText = text.trim().toLowerCase();
  if (trimmedText === '') return null;
  const [, digits, suffix] = trimmedText.match(/^([+-]?\d+(?:[.,]\d*)?)\s*(.*)$/) ?? [];
  return suffix === '' || suffix === unit ? Number(digits.replace(',', '.')) : NaN;
}

/** Like `parseNumberText`, but reads the separator in "1.000" or "1,000" as grouping thousands. */
export function parseIntegerText(text: string, unit = ''): number | null {
  return parseNumberText(text.trim().replace(/^([1-9]\d{0,2})[.,\s](\d{3})(?!\d)/, '$1$2'), unit);
}

/** Formats `instant` in Vienna time as the value of a `datetime-local` input. */
export function formatDateTimeInput(instant: string): string {
  const { date, time } = getViennaDateTime(instant);
  return `${date}T${time}`;
}

/** Reads the value of a `datetime-local` input as Vienna time. Returns null if it is incomplete. */
export function parseDateTimeInput(text: string): string | null {
  const [date, time] = text.split('T');
  const isComplete = calendarDateSchema.safeParse(date).success;
  return isComplete ? resolveViennaInstant(date, time).toISOString() : null;
}
