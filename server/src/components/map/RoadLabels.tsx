import { groupItems } from '@staulotse/core/collections';
import { calculatePathLengthM, decodePath, interpolatePath } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { Segment } from '@staulotse/core/schemas/segment';
import { isRoadNumber } from '@staulotse/core/segmentName';
import type { Map as LeafletMap } from 'leaflet';
import { memo, useMemo, type ReactNode } from 'react';
import { useMap } from 'react-leaflet';
import { RoadBadge } from '../traffic/SegmentLabel';
import { MapMarker } from './MapMarker';
import { useMapView } from './useMapView';

const MAX_LABEL_COUNT = 30;
const MIN_LABEL_SPACING_PX = 40;

interface RoadLabel {
  segment: Segment;
  position: Coordinate;
}

function createLabel(segment: Segment): RoadLabel {
  const path = decodePath(segment.geometry);
  return { segment, position: interpolatePath(path, calculatePathLengthM(path) / 2) };
}

/** Selects for each road the middle one of its candidates that overlap no other label. */
function selectLabels(candidates: readonly RoadLabel[], map: LeafletMap): RoadLabel[] {
  const labels: RoadLabel[] = [];

  function hasSpace({ position }: RoadLabel): boolean {
    const pixel = map.project(position);
    return labels.every(
      (label) => map.project(label.position).distanceTo(pixel) >= MIN_LABEL_SPACING_PX,
    );
  }

  const candidatesByRoad = groupItems(candidates, ({ segment }) => segment.road);
  for (const roadCandidates of [...candidatesByRoad.values()].slice(0, MAX_LABEL_COUNT)) {
    const freeCandidates = roadCandidates
      .filter(hasSpace)
      .sort((left, right) => left.position.lat - right.position.lat);
    const middleCandidate = freeCandidates.at(Math.floor(freeCandidates.length / 2));
    if (middleCandidate) labels.push(middleCandidate);
  }
  return labels;
}

/** Labels each road that is in view once. Without tiles, nothing else gives orientation. */
export const RoadLabels = memo(function RoadLabels({
  segments,
}: {
  segments: Segment[];
}): ReactNode {
  const map = useMap();
  const { bounds } = useMapView();
  const candidates = useMemo(
    () =>
      segments
        .filter(({ active, kind, road }) => active && kind === 'section' && isRoadNumber(road))
        .map(createLabel),
    [segments],
  );
  const visibleCandidates = candidates.filter(({ position }) => bounds.contains(position));
  return selectLabels(visibleCandidates, map).map(({ segment, position }) => (
    <MapMarker key={segment.road} position={position} zIndexOffset={-1000}>
      <div className="translate-x-6 -translate-y-3 scale-80">
        <RoadBadge segment={segment} />
      </div>
    </MapMarker>
  ));
});
