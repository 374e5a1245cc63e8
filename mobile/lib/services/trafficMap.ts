import type { Bounds } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { MapPinProps } from '@/components/map/MapPin';

export interface MapLine {
  id: string;
  path: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  pin: MapPinProps;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapViewport {
  bounds: Bounds;
  /** Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map fills its parent and only draws; callers compute colours, clusters and selection. */
export interface TrafficMapProps {
  /** The map moves to show these bounds whenever the object's identity changes. */
  focusBounds: Bounds;
  /** The edges that other views cover, in points. */
  insets?: MapInsets;
  lines: MapLine[];
  markers: MapMarker[];
  /** A static map ignores all touches. */
  isStatic?: boolean;
  /** Not called for a press on a line or marker that has its own `onPress`. */
  onPress?: (coordinate: Coordinate) => void;
  onViewportChange?: (viewport: MapViewport) => void;
}
