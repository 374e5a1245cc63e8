import type { DriveHazard } from './driveHazards';
import { calculateAngleDeg, calculateBearingDeg, calculateDistanceM } from './geometry';
import { getTrustedHeadingDeg, isFixAccurate, isMoving, type LocationFix } from './locationFix';
import type { Coordinate } from './schemas/common';

const MAX_APPROACH_ANGLE_DEG = 45;
// Allows for a bend before a directional hazard, and still excludes a crossing road.
const MAX_DIRECTION_DEVIATION_DEG = 80;
const MAX_DISPLAY_DISTANCE_M = 5000;
const REARM_DISTANCE_M = 2000;
// A single outlier must not re-arm a hazard.
const REARM_FIX_COUNT = 3;
// A shorter displacement may be position noise.
const MIN_DISPLACEMENT_M = 50;

interface Heading {
  headingDeg: number | null;
  /** Where `headingDeg` was last determined. */
  origin: Coordinate;
}

interface WarnedHazard {
  /** Lets a hazard re-arm after it has left the feed. */
  position: Coordinate;
  distantFixCount: number;
}

interface DriveState {
  heading: Heading | null;
  warnedHazardsById: ReadonlyMap<string, WarnedHazard>;
}

export const INITIAL_DRIVE_STATE: DriveState = { heading: null, warnedHazardsById: new Map() };

export interface HazardApproach {
  hazard: DriveHazard;
  distanceM: number;
  /**
   * `near`: ahead, below the warning distance. `inside`: otherwise within the hazard's radius.
   * `distant`: ahead, beyond both.
   */
  phase: 'near' | 'inside' | 'distant';
}

interface DriveConditions {
  hazards: readonly DriveHazard[];
  hazardDistanceM: number;
  /** While false, a hazard stays armed: it is announced later if it is still `near`. */
  canWarn: boolean;
}

interface DriveStep {
  state: DriveState;
  displayedApproach: HazardApproach | null;
  /** The hazards to announce now, nearest first. */
  warnings: HazardApproach[];
}

function updateHeading(heading: Heading | null, fix: LocationFix): Heading {
  const headingDeg = getTrustedHeadingDeg(fix);
  if (headingDeg !== null || heading === null) return { headingDeg, origin: fix };

  const isCreeping = fix.speedMps !== null && !isMoving(fix);
  if (isCreeping && heading.headingDeg !== null) return heading;
  if (calculateDistanceM(heading.origin, fix) < MIN_DISPLACEMENT_M) return heading;
  return { headingDeg: calculateBearingDeg(heading.origin, fix), origin: fix };
}

function rearmDistantHazards(state: DriveState, fix: LocationFix): Map<string, WarnedHazard> {
  const warnedHazardsById = new Map<string, WarnedHazard>();
  for (const [id, warnedHazard] of state.warnedHazardsById) {
    const isDistant = calculateDistanceM(fix, warnedHazard.position) > REARM_DISTANCE_M;
    const distantFixCount = isDistant ? warnedHazard.distantFixCount + 1 : 0;
    if (distantFixCount < REARM_FIX_COUNT) {
      warnedHazardsById.set(id, { position: warnedHazard.position, distantFixCount });
    }
  }
  return warnedHazardsById;
}

/** Returns the hazards that concern a driver at `position`, nearest first. */
function findApproaches(
  position: Coordinate,
  headingDeg: number,
  { hazards, hazardDistanceM }: DriveConditions,
): HazardApproach[] {
  function classifyHazard(hazard: DriveHazard): HazardApproach | null {
    const deviationDeg = calculateAngleDeg(headingDeg, hazard.bearingDeg ?? headingDeg);
    if (deviationDeg > MAX_DIRECTION_DEVIATION_DEG) return null;
    const distanceM = calculateDistanceM(position, hazard);
    if (distanceM > MAX_DISPLAY_DISTANCE_M) return null;

    const approachAngleDeg = calculateAngleDeg(headingDeg, calculateBearingDeg(position, hazard));
    const isAhead = approachAngleDeg <= MAX_APPROACH_ANGLE_DEG;
    if (isAhead && distanceM < hazardDistanceM) return { hazard, distanceM, phase: 'near' };
    if (distanceM <= hazard.radiusM) return { hazard, distanceM, phase: 'inside' };
    return isAhead ? { hazard, distanceM, phase: 'distant' } : null;
  }

  return hazards
    .map(classifyHazard)
    .filter((approach) => approach !== null)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** The transition function of a drive. An inaccurate fix leaves `state` unchanged. */
export function advanceDrive(
  state: DriveState,
  fix: LocationFix,
  conditions: DriveConditions,
): DriveStep {
  if (!isFixAccurate(fix)) return { state, displayedApproach: null, warnings: [] };

  const heading = updateHeading(state.heading, fix);
  const approaches =
    heading.headingDeg === null ? [] : findApproaches(fix, heading.headingDeg, conditions);
  const nearApproaches = approaches.filter(({ phase }) => phase === 'near');
  const insideApproach = approaches.find(({ phase }) => phase === 'inside');

  const warnedHazardsById = rearmDistantHazards(state, fix);
  const warnings = conditions.canWarn
    ? nearApproaches.filter(({ hazard }) => !warnedHazardsById.has(hazard.id))
    : [];
  for (const { hazard } of warnings) {
    warnedHazardsById.set(hazard.id, { position: hazard, distantFixCount: 0 });
  }

  return {
    state: { heading, warnedHazardsById },
    displayedApproach: nearApproaches[0] ?? insideApproach ?? approaches[0] ?? null,
    warnings,
  };
}
