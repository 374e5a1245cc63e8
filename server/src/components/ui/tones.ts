import { getDelayLevel } from '@staulotse/core/delay';

/** Each tone is also the name of a colour in globals.css. */
export const TONE_CLASS_NAMES = {
  neutral: 'bg-neutral/15 text-secondary',
  accent: 'bg-accent/12 text-accent',
  success: 'bg-success/12 text-success',
  warning: 'bg-warning/12 text-warning',
  danger: 'bg-danger/10 text-danger',
};
export type Tone = keyof typeof TONE_CLASS_NAMES;

const DELAY_TONES = {
  none: 'success',
  moderate: 'warning',
  severe: 'danger',
  unknown: 'neutral',
} as const;

export function getDelayTone(delayMin: number | null): Tone {
  return DELAY_TONES[getDelayLevel(delayMin)];
}
