import type { Segment } from '@staulotse/core/schemas/segment';
import type { ReactNode } from 'react';
import { MapCanvas } from '../map/MapCanvas';
import { getDefaultSegmentColor, SegmentLayer } from '../map/SegmentLayer';

interface NoticeMapProps {
  segments: Segment[];
  highlightedIds: string[];
  onSelect?: (segment: Segment) => void;
}

export default function NoticeMap({
  segments,
  highlightedIds,
  onSelect,
}: NoticeMapProps): ReactNode {
  return (
    <MapCanvas>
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
