import type { Segment } from '@staulotse/core/schemas/segment';
import type { TFunction } from 'i18next';
import { colors } from '@/constants/theme';
import { formatSegmentLabel } from '../i18n/segmentLabels';
import type { MapLine, MapMarker } from '../services/trafficMap';
import { HOTSPOT_PIN_SIZE, SECTION_LINE_WIDTH, type DisplayedSegment } from './sectionPaths';

/** Returns a line per section and a marker per hotspot, with the selected ones highlighted. */
export function createSelectionShapes(
  displayedSegments: readonly DisplayedSegment[],
  selectedIds: readonly string[],
  onSegmentPress: ((segment: Segment) => void) | undefined,
  t: TFunction,
): { lines: MapLine[]; markers: MapMarker[] } {
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  for (const { segment, path } of displayedSegments) {
    const isSelected = selectedIds.includes(segment.id);
    const color = isSelected ? 'accent' : 'mapUnselectedLine';
    const shape = {
      id: segment.id,
      zIndex: isSelected ? 1 : 0,
      accessibilityLabel: formatSegmentLabel(segment, t),
      onPress: onSegmentPress && (() => onSegmentPress(segment)),
    };
    if (segment.kind === 'section') {
      lines.push({
        ...shape,
        path,
        color: colors[color],
        width: SECTION_LINE_WIDTH + (isSelected ? 1 : -1),
      });
    } else if (isSelected || onSegmentPress) {
      // A marker consumes a tap even without `onPress`, so an unselected one is hidden then.
      markers.push({
        ...shape,
        coordinate: path[0],
        pin: { color, size: isSelected ? 20 : HOTSPOT_PIN_SIZE },
      });
    }
  }
  return { lines, markers };
}
