import { MINUTE_MS } from './duration';

const IMAGE_MAX_AGE_MS = 10 * MINUTE_MS;

/** Returns 0 for an image from the future, which a phone with a slow clock receives. */
export function calculateImageAgeMs(imageTakenAt: string, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(imageTakenAt));
}

export function isImageStale(imageTakenAt: string, now: Date): boolean {
  return calculateImageAgeMs(imageTakenAt, now) > IMAGE_MAX_AGE_MS;
}
