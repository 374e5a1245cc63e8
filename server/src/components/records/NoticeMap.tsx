import type { Segment } from '@staulotse/core/schemas/segment';
import type { ReactNode } from 'react';
import { MapCanvas } from '../map/MapCanvas';
import { mergeGeometries } from '../map/mergeGeometries';
import { getDefaultSegmentColor, SegmentLayer } from '../map/SegmentLayer';

interface NoticeMapProps {
  segments: Segment[];
  highlightedIds: string[];
  /** The view moves to these segments. */
  focusedIds?: string[];
  onSelect?: (segment: Segment) => void;
}

export default function NoticeMap({
  segments,
  highlightedIds,
  focusedIds = [],
  onSelect,
}: NoticeMapProps): ReactNode {
  const focusedSegments = segments.filter(({ id }) => focusedIds.includes(id));
  return (
    <MapCanvas focusGeometry={mergeGeometries(focusedSegments)}>
      <SegmentLayer
        segments={segments}
        getColor={(segment) =>
          highlightedIds.includes(segment.id) ? 'accent' : getDefaultSegmentColor(segment)
        }
        onSelect={onSelect}
      />
    </MapCanvas>
  );
}
