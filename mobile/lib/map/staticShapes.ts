import type { FreshStatusIndex } from '@staulotse/core/delay';
import { colors, getDelayColorName } from '@/constants/theme';
import type { MapLine, MapMarker } from '../services/trafficMap';
import { HOTSPOT_PIN_SIZE, SECTION_LINE_WIDTH, type DisplayedSegment } from './sectionPaths';

export function createStaticSectionLines(
  displayedSegments: readonly DisplayedSegment[],
  freshStatuses: FreshStatusIndex,
): MapLine[] {
  return displayedSegments
    .filter(({ segment }) => segment.kind === 'section')
    .map(({ segment: { id }, path }) => ({
      id,
      path,
      color: colors[getDelayColorName(freshStatuses.get(id)?.delayMin)],
      width: SECTION_LINE_WIDTH,
    }));
}

export function createStaticHotspotMarkers(
  displayedSegments: readonly DisplayedSegment[],
  freshStatuses: FreshStatusIndex,
): MapMarker[] {
  return displayedSegments
    .filter(({ segment }) => segment.kind === 'hotspot')
    .map(({ segment: { id, name }, path }) => ({
      id,
      coordinate: path[0],
      pin: { color: getDelayColorName(freshStatuses.get(id)?.delayMin), size: HOTSPOT_PIN_SIZE },
      accessibilityLabel: name,
    }));
}
