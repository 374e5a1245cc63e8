import type { HazardApproach } from '@staulotse/core/driveTracker';
import type { TFunction } from 'i18next';

const DISPLAYED_DISTANCE_STEP_M = 10;
const SPOKEN_DISTANCE_STEP_M = 50;

function roundDistanceM(distanceM: number, stepM: number): number {
  return Math.max(stepM, Math.round(distanceM / stepM) * stepM);
}

/** Formats a distance as "420 m" or "1.2 km". */
export function formatDistance(distanceM: number, t: TFunction): string {
  const meters = roundDistanceM(distanceM, DISPLAYED_DISTANCE_STEP_M);
  if (meters < 1000) return t('drive.distanceInMeters', { meters });
  const [kilometers, tenths] = (meters / 1000).toFixed(1).split('.');
  return t('drive.distanceInKilometers', { kilometers, tenths });
}

/** Names the first of the non-empty `warnings` and counts the others, so the speech stays short. */
export function formatSpokenWarning(warnings: readonly HazardApproach[], t: TFunction): string {
  const [{ hazard, distanceM, phase }, ...furtherWarnings] = warnings;
  const hazardKind = hazard.isSpeedCheck ? 'speedCheck' : 'hazard';
  const sentence = t(`drive.speech.${phase === 'onSection' ? phase : hazardKind}`, {
    distanceM: roundDistanceM(distanceM, SPOKEN_DISTANCE_STEP_M),
    name: hazard.description,
  });
  if (furtherWarnings.length === 0) return sentence;
  return `${sentence} ${t('drive.speech.furtherWarnings', { count: furtherWarnings.length })}`;
}
