import { calculateOffsetPath } from '@staulotse/core/offsetPath';
import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import { memo, useMemo, type ReactNode } from 'react';
import { CircleMarker, Polyline, Tooltip } from 'react-leaflet';
import { resolveMapColor, type MapColor } from './mapColors';

const LINE_WIDTH_PX = 3.5;
const LINE_OFFSET_PX = 3;
const HOTSPOT_RADIUS_PX = 5;
// At the latitude of Linz. Each further zoom level halves it.
const PIXEL_SIZE_AT_ZOOM_0_M = 104_000;

interface SegmentShapeProps {
  segment: Segment;
  color: MapColor;
  zoom: number;
  onSelect?: (segment: Segment) => void;
}

export const SegmentShape = memo(function SegmentShape(props: SegmentShapeProps): ReactNode {
  const { segment, color, zoom, onSelect } = props;
  const offsetM = (LINE_OFFSET_PX * PIXEL_SIZE_AT_ZOOM_0_M) / 2 ** zoom;
  const positions = useMemo(() => calculateOffsetPath(segment, offsetM), [segment, offsetM]);
  const pathOptions = useMemo(
    () => ({ color: resolveMapColor(color), weight: LINE_WIDTH_PX, fillOpacity: 0.4 }),
    [color],
  );
  const shapeProps = {
    pathOptions,
    eventHandlers: { click: () => onSelect?.(segment) },
    children: <Tooltip sticky>{formatSegmentTitle(segment)}</Tooltip>,
  };
  return segment.kind === 'hotspot' ? (
    <CircleMarker center={positions[0]} radius={HOTSPOT_RADIUS_PX} {...shapeProps} />
  ) : (
    <Polyline positions={positions} {...shapeProps} />
  );
});
