import { collectDriveHazards } from '@staulotse/core/driveHazards';
import { advanceDrive, INITIAL_DRIVE_STATE } from '@staulotse/core/driveTracker';
import type { LocationFix } from '@staulotse/core/locationFix';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';

interface ReplayedWarning<Fix> {
  fix: Fix;
  hazardId: string;
  distanceM: number;
}

/** Makes the app's calls for each fix, as if speech took no time. */
export function replayTrace<Fix extends LocationFix>(
  fixes: readonly Fix[],
  hazardSpots: readonly HazardSpot[],
  hazardDistanceM: number,
): ReplayedWarning<Fix>[] {
  let driveState = INITIAL_DRIVE_STATE;
  return fixes.flatMap((fix) => {
    const hazards = collectDriveHazards({ hazardSpots }, new Date(fix.timestampMs));
    const step = advanceDrive(driveState, fix, { hazards, hazardDistanceM, canWarn: true });
    driveState = step.state;
    return step.warnings.map(({ hazard, distanceM }) => ({ fix, hazardId: hazard.id, distanceM }));
  });
}
