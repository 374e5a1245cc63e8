import { DAY_MS, HOUR_MS, MINUTE_MS } from '@staulotse/core/duration';
import type { ValidityPeriod } from '@staulotse/core/schemas/admin/records';
import { importFailureSchema } from '@staulotse/core/schemas/admin/segment';
import type { DelayInput } from '@staulotse/core/schemas/admin/status';
import { getViennaDateTime, VIENNA_TIME_ZONE } from '@staulotse/core/viennaTime';
import type { TFunction } from 'i18next';
import { RequestError } from '../browser/requestApi';

const DATE_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: VIENNA_TIME_ZONE,
};

export function formatAge(instant: string, now: Date, t: TFunction): string {
  const ageMs = now.getTime() - Date.parse(instant);
  if (ageMs < MINUTE_MS) return t('common.age.now');
  if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** Formats `instant` in Vienna time, such as "Fri 8 Jan, 07:15". */
export function formatDateTime(instant: string, t: TFunction): string {
  const date = new Date(instant).toLocaleDateString(t('common.languageTag'), DATE_FORMAT);
  return `${date}, ${getViennaDateTime(instant).time}`;
}

/** Omits the second date if the period ends on the day on which it begins. */
export function formatPeriod({ validFrom, validTo }: ValidityPeriod, t: TFunction): string {
  const end = getViennaDateTime(validTo);
  const isSameDay = getViennaDateTime(validFrom).date === end.date;
  return `${formatDateTime(validFrom, t)} – ${isSameDay ? end.time : formatDateTime(validTo, t)}`;
}

export function formatDelay({ delayMin, delayType }: DelayInput, t: TFunction): string {
  const minutes = t('common.minutes', { minutes: delayMin });
  return delayType ? `${minutes} (${t(`common.delayTypes.${delayType}`)})` : minutes;
}

function formatInvalidInput({ message, details }: RequestError, t: TFunction): string {
  const { reason, feature } = importFailureSchema.safeParse(details).data ?? {};
  if (!reason) return t('common.errors.invalidInput', { cause: message });
  const cause = t(`segments.importFailures.${reason}`);
  return feature ? t('segments.featureFailure', { feature, cause }) : cause;
}

/** `conflictMessage` explains what a 409 response means for the failed request. */
export function formatRequestError(error: unknown, t: TFunction, conflictMessage?: string): string {
  if (!(error instanceof RequestError)) return t('common.errors.network');
  switch (error.status) {
    case 400:
      return formatInvalidInput(error, t);
    case 401:
      return t('common.errors.sessionEnded');
    case 403:
      return t('common.errors.foreignOrigin');
    case 404:
      return t('common.errors.notFound');
    case 409:
      return conflictMessage ?? error.message;
    case 413:
      return t('common.errors.tooLarge');
    case 429:
      return t('common.errors.rateLimited');
    default:
      return t('common.errors.server');
  }
}
