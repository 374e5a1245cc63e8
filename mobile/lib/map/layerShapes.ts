import type { FreshStatusIndex } from '@staulotse/core/delay';
import { calculatePathLengthM, interpolatePath, projectOntoPath } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import type { Segment } from '@staulotse/core/schemas/segment';
import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import type { SegmentStatus } from '@staulotse/core/schemas/status';
import type { TFunction } from 'i18next';
import { DELAY_TYPE_ICONS } from '@/constants/icons';
import { colors, getDelayColorName } from '@/constants/theme';
import { formatDelay } from '../i18n/delayLabels';
import { formatSegmentLabel } from '../i18n/segmentLabels';
import type { MapLine, MapMarker } from '../services/trafficMap';
import { LAYER_ICONS, type MapSelection } from './mapContent';
import { HOTSPOT_PIN_SIZE, SECTION_LINE_WIDTH, type DisplayedSegment } from './sectionPaths';
import type { WebcamCluster } from './webcamClusters';

/** Also the priority of a marker when markers overlap or the viewport holds too many. */
const MARKER_Z_INDEXES = {
  webcam: 1,
  hotspot: 2,
  hazard: 3,
  speedCheck: 4,
  incident: 5,
  arrow: 6,
  position: 7,
};
const HIGHLIGHT_Z_INDEX = 2;
// Off the middle, so that the incident pins of the two directions do not cover each other.
const INCIDENT_PATH_FRACTION = 0.35;
const ARROW_PATH_FRACTION = 0.85;

export const WEBCAM_PIN: MapMarker['pin'] = {
  color: 'accent',
  size: 30,
  icon: LAYER_ICONS.webcams,
};

type SelectionHandler = (selection: MapSelection) => void;

function getPathPoint(path: Coordinate[], fraction: number): Coordinate {
  return interpolatePath(path, fraction * calculatePathLengthM(path));
}

function formatDelayLabel(
  segment: Segment,
  status: SegmentStatus | undefined,
  t: TFunction,
): string {
  return `${formatSegmentLabel(segment, t)}, ${formatDelay(status?.delayMin, t)}`;
}

export function createDelayLines(
  displayedSegments: readonly DisplayedSegment[],
  freshStatuses: FreshStatusIndex,
  onSelect: SelectionHandler,
  t: TFunction,
): MapLine[] {
  return displayedSegments
    .filter(({ segment }) => segment.kind === 'section')
    .map(({ segment, path }) => {
      const status = freshStatuses.get(segment.id);
      const isDelayed = Boolean(status?.delayMin);
      return {
        id: segment.id,
        path,
        color: colors[getDelayColorName(status?.delayMin)],
        width: SECTION_LINE_WIDTH + (isDelayed ? 1 : -1),
        zIndex: isDelayed ? 1 : 0,
        accessibilityLabel: formatDelayLabel(segment, status, t),
        onPress: () => onSelect({ layer: 'delays', id: segment.id }),
      };
    });
}

/** Orders accidents first, then by descending delay. */
function compareSeverity(left?: SegmentStatus, right?: SegmentStatus): number {
  return (
    Number(right?.delayType === 'accident') - Number(left?.delayType === 'accident') ||
    (right?.delayMin ?? 0) - (left?.delayMin ?? 0)
  );
}

/** Returns an icon per incident and a dot per hotspot without one, the most severe first. */
export function createDelayMarkers(
  displayedSegments: readonly DisplayedSegment[],
  freshStatuses: FreshStatusIndex,
  onSelect: SelectionHandler,
  t: TFunction,
): MapMarker[] {
  const rankedSegments = [...displayedSegments].sort((left, right) =>
    compareSeverity(freshStatuses.get(left.segment.id), freshStatuses.get(right.segment.id)),
  );
  return rankedSegments.flatMap(({ segment, path }): MapMarker | [] => {
    const status = freshStatuses.get(segment.id);
    const delayType = status?.delayType;
    if (!delayType && segment.kind === 'section') return [];
    const color = getDelayColorName(status?.delayMin);
    const marker = {
      id: `segment ${segment.id}`,
      coordinate: getPathPoint(path, INCIDENT_PATH_FRACTION),
      accessibilityLabel: formatDelayLabel(segment, status, t),
      onPress: () => onSelect({ layer: 'delays', id: segment.id }),
    };
    if (!delayType)
      return {
        ...marker,
        pin: { color, size: HOTSPOT_PIN_SIZE },
        zIndex: MARKER_Z_INDEXES.hotspot,
      };
    return {
      ...marker,
      pin: { color, size: 26, icon: DELAY_TYPE_ICONS[delayType] },
      accessibilityLabel: `${t(`common.delayTypes.${delayType}`)}: ${marker.accessibilityLabel}`,
      zIndex: MARKER_Z_INDEXES.incident,
    };
  });
}

/** Outlines the selected section and marks its direction of travel with an arrow. */
export function createSectionHighlight(
  line: MapLine,
  t: TFunction,
): { lines: MapLine[]; markers: MapMarker[] } {
  const { path, color } = line;
  const coordinate = getPathPoint(path, ARROW_PATH_FRACTION);
  const rotationDeg = Math.round(projectOntoPath(coordinate, path).bearingDeg ?? 0);
  return {
    lines: [
      { id: 'highlight-outline', path, color: colors.white, width: 10, zIndex: HIGHLIGHT_Z_INDEX },
      { id: 'highlight', path, color, width: 6, zIndex: HIGHLIGHT_Z_INDEX + 1 },
    ],
    markers: [
      {
        id: 'highlight-arrow',
        coordinate,
        pin: { color: 'white', size: 22, icon: 'arrow-up', rotationDeg },
        accessibilityLabel: t('map.directionOfTravel'),
        zIndex: MARKER_Z_INDEXES.arrow,
      },
    ],
  };
}

export function createHazardMarker(
  hazard: HazardSpot,
  onSelect: SelectionHandler,
  t: TFunction,
): MapMarker {
  return {
    id: `hazard ${hazard.id}`,
    coordinate: hazard,
    pin: { color: 'secondaryText', size: 24, icon: LAYER_ICONS.hazards },
    accessibilityLabel: `${t('map.hazard')}: ${hazard.description}`,
    zIndex: MARKER_Z_INDEXES.hazard,
    onPress: () => onSelect({ layer: 'hazards', id: hazard.id }),
  };
}

export function createSpeedCheckMarker(
  speedCheck: SpeedCheck,
  onSelect: SelectionHandler,
  t: TFunction,
): MapMarker {
  return {
    id: `speed-check ${speedCheck.id}`,
    coordinate: speedCheck,
    pin: { color: 'primaryText', size: 26, icon: LAYER_ICONS.speedChecks },
    accessibilityLabel: `${t('map.speedCheck')}: ${speedCheck.roadName}`,
    zIndex: MARKER_Z_INDEXES.speedCheck,
    onPress: () => onSelect({ layer: 'speedChecks', id: speedCheck.id }),
  };
}

export function createWebcamMarker(
  cluster: WebcamCluster,
  onPress: (cluster: WebcamCluster) => void,
  t: TFunction,
): MapMarker {
  const { coordinate, webcams } = cluster;
  const count = webcams.length;
  return {
    id: `webcam ${webcams[0].id}`,
    coordinate,
    pin:
      count === 1
        ? WEBCAM_PIN
        : { color: 'accent', size: count < 100 ? 30 : 42, text: String(count) },
    accessibilityLabel:
      count === 1
        ? `${t('webcams.detailTitle')}: ${webcams[0].name}`
        : t('webcams.count', { count }),
    zIndex: MARKER_Z_INDEXES.webcam,
    onPress: () => onPress(cluster),
  };
}

export function createPositionMarker(coordinate: Coordinate, t: TFunction): MapMarker {
  return {
    id: 'position',
    coordinate,
    pin: { color: 'roadSign', size: 20 },
    accessibilityLabel: t('map.yourPosition'),
    zIndex: MARKER_Z_INDEXES.position,
  };
}
