import { groupItems } from '@staulotse/core/collections';
import { calculatePathLengthM, decodePath, interpolatePath } from '@staulotse/core/geometry';
import type { Segment } from '@staulotse/core/schemas/segment';
import { isRoadNumber } from '@staulotse/core/segmentName';
import { memo, use, useMemo, type ReactNode } from 'react';
import { RoadBadge } from '../traffic/SegmentLabel';
import type { MapColor } from './mapColors';
import { MapMarker } from './MapMarker';
import { SegmentShape } from './SegmentShape';
import { TileSourceContext } from './tileSourceContext';
import { useMapView } from './useMapView';

const MAX_ROAD_LABEL_COUNT = 30;

/** Labels each road that is in view once. Without tiles, nothing else gives orientation. */
const RoadLabels = memo(function RoadLabels({ segments }: { segments: Segment[] }): ReactNode {
  const { bounds } = useMapView();
  const candidates = useMemo(
    () =>
      segments
        .filter(({ active, kind, road }) => active && kind === 'section' && isRoadNumber(road))
        .map((segment) => {
          const path = decodePath(segment.geometry);
          return { segment, position: interpolatePath(path, calculatePathLengthM(path) / 2) };
        }),
    [segments],
  );
  const candidatesByRoad = groupItems(
    candidates.filter(({ position }) => bounds.contains(position)),
    ({ segment }) => segment.road,
  );
  return [...candidatesByRoad].slice(0, MAX_ROAD_LABEL_COUNT).map(([road, roadCandidates]) => {
    const sortedCandidates = roadCandidates.toSorted(
      (left, right) => left.position.lat - right.position.lat,
    );
    const { segment, position } = sortedCandidates[Math.floor(sortedCandidates.length / 2)];
    return (
      <MapMarker key={road} position={position} zIndexOffset={-1000}>
        <div className="translate-x-6 -translate-y-3 scale-80 opacity-80">
          <RoadBadge segment={segment} />
        </div>
      </MapMarker>
    );
  });
});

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
