import type { DriveHazard } from './driveHazards';
import {
  calculateAngleDeg,
  calculateBearingDeg,
  calculateDistanceM,
  calculateDistanceToPathM,
  calculatePathLengthM,
  projectOntoPath,
} from './geometry';
import { getTrustedHeadingDeg, isFixAccurate, isMoving, type LocationFix } from './locationFix';
import type { Coordinate } from './schemas/common';

const MAX_APPROACH_ANGLE_DEG = 45;
// Allows for a bend before a directional hazard, and still excludes a crossing road.
const MAX_DIRECTION_DEVIATION_DEG = 80;
// Covers the GPS error and the distance from a lane to the section's line.
const SECTION_TOLERANCE_M = 50;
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
  /** The hazard's point or section. It lets a hazard re-arm after it has left the feed. */
  path: readonly Coordinate[];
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
   * `onSection`: driving along its `sectionPath`; `distanceM` is 0. `near`: ahead, below the warning
   * distance. `inside`: otherwise within the hazard's radius. `distant`: ahead, beyond both.
   */
  phase: 'onSection' | 'near' | 'inside' | 'distant';
}

interface DriveConditions {
  hazards: readonly DriveHazard[];
  hazardDistanceM: number;
  /** While false, a hazard stays armed: it is announced later if it is still due. */
  canWarn: boolean;
}

interface DriveStep {
  state: DriveState;
  displayedApproach: HazardApproach | null;
  /** The hazards to announce now, nearest first. */
  warnings: HazardApproach[];
}

export function hasReachedHazard({ phase }: HazardApproach): boolean {
  return phase === 'onSection' || phase === 'inside';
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
    const isDistant = calculateDistanceToPathM(fix, warnedHazard.path) > REARM_DISTANCE_M;
    const distantFixCount = isDistant ? warnedHazard.distantFixCount + 1 : 0;
    if (distantFixCount < REARM_FIX_COUNT) {
      warnedHazardsById.set(id, { path: warnedHazard.path, distantFixCount });
    }
  }
  return warnedHazardsById;
}

function isOnSection(
  position: Coordinate,
  headingDeg: number,
  { sectionPath }: DriveHazard,
): boolean {
  if (!sectionPath || calculateDistanceToPathM(position, sectionPath) > SECTION_TOLERANCE_M) {
    return false;
  }
  const { offsetM, bearingDeg } = projectOntoPath(position, sectionPath);
  // A driver who turns in at the junction where the section ends does not use the section.
  const maxOffsetM = calculatePathLengthM(sectionPath) - SECTION_TOLERANCE_M;
  const deviationDeg = calculateAngleDeg(headingDeg, bearingDeg ?? headingDeg);
  return offsetM > 0 && offsetM < maxOffsetM && deviationDeg <= MAX_APPROACH_ANGLE_DEG;
}

/** Returns the hazards that concern a driver at `position`, nearest first. */
function findApproaches(
  position: Coordinate,
  headingDeg: number,
  { hazards, hazardDistanceM }: DriveConditions,
): HazardApproach[] {
  function classifyHazard(hazard: DriveHazard): HazardApproach | null {
    if (isOnSection(position, headingDeg, hazard))
      return { hazard, distanceM: 0, phase: 'onSection' };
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
  const dueApproaches = approaches.filter(({ phase }) => phase === 'near' || phase === 'onSection');

  const warnedHazardsById = rearmDistantHazards(state, fix);
  const warnings = conditions.canWarn
    ? dueApproaches.filter(({ hazard }) => !warnedHazardsById.has(hazard.id))
    : [];
  for (const { hazard } of warnings) {
    warnedHazardsById.set(hazard.id, { path: hazard.sectionPath ?? [hazard], distantFixCount: 0 });
  }

  const displayedApproach =
    approaches.find(({ phase }) => phase === 'near') ??
    approaches.find(hasReachedHazard) ??
    approaches[0] ??
    null;
  return { state: { heading, warnedHazardsById }, displayedApproach, warnings };
}
