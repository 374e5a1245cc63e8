import { SECOND_MS } from '@staulotse/core/duration';
import * as z from 'zod';

/** A period on the phone's clock. Null means that none is running. */
export const countdownSchema = z
  .object({ startedAtMs: z.number(), durationMs: z.number() })
  .nullable()
  .catch(null);
export type Countdown = z.infer<typeof countdownSchema>;

/** A countdown that starts after `nowMs` has ended, because the clock has been set back since. */
export function getRemainingMs(countdown: Countdown, nowMs: number): number {
  if (!countdown || nowMs < countdown.startedAtMs) return 0;
  return Math.max(0, countdown.startedAtMs + countdown.durationMs - nowMs);
}

/** Formats 161,000 ms as "2:41". */
export function formatDuration(durationMs: number): string {
  const durationS = Math.round(durationMs / SECOND_MS);
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}
