import { calculateBearingDeg, decodePath, interpolatePath } from './geometry';
import { memoizeByIdentity } from './memoize';
import type { Coordinate } from './schemas/common';
import type { HazardSpot } from './schemas/hazard';
import type { Segment } from './schemas/segment';
import type { SpeedCheck } from './schemas/speedCheck';

const DEFAULT_RADIUS_M = 100;
// The first vertices of a section can be too close together to give its direction.
const ENTRY_LENGTH_M = 100;

/** A point that drive mode warns about. */
export interface DriveHazard extends HazardSpot {
  isSpeedCheck?: boolean;
  /** The section that starts at this point, in the direction of travel. */
  sectionPath?: readonly Coordinate[];
}

interface HazardSources {
  hazardSpots?: readonly HazardSpot[];
  segments?: readonly Segment[];
  speedChecks?: readonly SpeedCheck[];
}

function getPathEntry(
  path: readonly Coordinate[],
): Coordinate & Pick<DriveHazard, 'bearingDeg' | 'sectionPath'> {
  if (path.length === 1) return { ...path[0], bearingDeg: null };
  const bearingDeg = calculateBearingDeg(path[0], interpolatePath(path, ENTRY_LENGTH_M));
  return { ...path[0], bearingDeg, sectionPath: path };
}

/** A section is announced where it is entered. One without an opposite has an entry at each end. */
const convertSegment = memoizeByIdentity((segment: Segment): DriveHazard[] => {
  const { id, name, geometry, oppositeSegmentId } = segment;
  const path = decodePath(geometry);
  const hazard: DriveHazard = {
    ...getPathEntry(path),
    id: `segment:${id}`,
    description: name,
    radiusM: DEFAULT_RADIUS_M,
  };
  if (path.length === 1 || oppositeSegmentId !== null) return [hazard];
  return [hazard, { ...hazard, ...getPathEntry([...path].reverse()), id: `segment-end:${id}` }];
});

function convertSpeedCheck({ id, lat, lng, roadName }: SpeedCheck): DriveHazard {
  return {
    isSpeedCheck: true,
    id: `speed-check:${id}`,
    lat,
    lng,
    description: roadName,
    radiusM: DEFAULT_RADIUS_M,
    bearingDeg: null,
  };
}

/** Lists the hazard spots, the active hazardous segments and the speed checks valid at `now`. */
export function collectDriveHazards(
  { hazardSpots = [], segments = [], speedChecks = [] }: HazardSources,
  now: Date,
): DriveHazard[] {
  const instant = now.toISOString();
  return [
    ...hazardSpots,
    ...segments.filter(({ hazard, active }) => hazard && active).flatMap(convertSegment),
    ...speedChecks
      .filter(({ validFrom, validTo }) => validFrom <= instant && instant <= validTo)
      .map(convertSpeedCheck),
  ];
}
