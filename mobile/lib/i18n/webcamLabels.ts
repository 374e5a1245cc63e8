import { DAY_MS, HOUR_MS, MINUTE_MS } from '@staulotse/core/duration';
import { calculateImageAgeMs } from '@staulotse/core/webcamFreshness';
import type { TFunction } from 'i18next';
import { formatTimestamp } from './formatting';

/** Formats like `formatTimestamp` but with seconds, because frames are seconds apart. */
export function formatImageTime(imageTakenAt: string, now: Date): string {
  const seconds = String(new Date(imageTakenAt).getUTCSeconds()).padStart(2, '0');
  return formatTimestamp(imageTakenAt, now).replace(/\d\d:\d\d/, (time) => `${time}:${seconds}`);
}

export function formatImageAge(imageTakenAt: string, now: Date, t: TFunction): string {
  const ageMs = calculateImageAgeMs(imageTakenAt, now);
  if (ageMs < MINUTE_MS) return t('webcams.age.now');
  if (ageMs < HOUR_MS) return t('webcams.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('webcams.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('webcams.age.days', { count: Math.floor(ageMs / DAY_MS) });
}
