import type { Segment } from '@staulotse/core/schemas/segment';
import { use, type ReactNode } from 'react';
import type { MapColor } from './mapColors';
import { RoadLabels } from './RoadLabels';
import { SegmentShape } from './SegmentShape';
import { TileSourceContext } from './tileSourceContext';
import { useMapView } from './useMapView';

interface SegmentLayerProps {
  segments: Segment[];
  /** Returns null for a segment that is not drawn. */
  getColor?: (segment: Segment) => MapColor | null;
  onSelect?: (segment: Segment) => void;
}

export function getDefaultSegmentColor({ active }: Segment): MapColor | null {
  return active ? 'map-line' : null;
}

export function SegmentLayer({
  segments,
  getColor = getDefaultSegmentColor,
  onSelect,
}: SegmentLayerProps): ReactNode {
  const hasTiles = use(TileSourceContext).urlTemplate !== undefined;
  const { zoom } = useMapView();
  return (
    <>
      {segments.map((segment) => {
        const color = getColor(segment);
        return (
          color && (
            <SegmentShape
              key={segment.id}
              segment={segment}
              color={color}
              zoom={zoom}
              onSelect={onSelect}
            />
          )
        );
      })}
      {!hasTiles && <RoadLabels segments={segments} />}
    </>
  );
}
