import { isInsideBounds, type Bounds } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { MapViewport } from '../services/trafficMap';
import { calculateLongitudeDegPerPoint, FOCUS_MARGIN } from './zoom';

/** The share of the viewport, from its top, that the sheet leaves free on a small phone. */
const UNCOVERED_HEIGHT_RATIO = 0.25;

/**
 * Returns the focus bounds that move the visible part of `path` above the sheet at an unchanged
 * zoom, or null if no move is needed.
 */
export function calculatePanBounds(
  path: readonly Coordinate[],
  { bounds, zoom }: MapViewport,
): Bounds | null {
  const visiblePoints = path.filter((point) => isInsideBounds(point, bounds));
  if (visiblePoints.length === 0) return null;
  const pathLat = visiblePoints[Math.floor(visiblePoints.length / 2)].lat;
  const targetLat = bounds.north - UNCOVERED_HEIGHT_RATIO * (bounds.north - bounds.south);
  if (pathLat >= targetLat) return null;

  const centerLat = (bounds.north + bounds.south) / 2 - (targetLat - pathLat);
  const marginDeg = FOCUS_MARGIN * calculateLongitudeDegPerPoint(zoom);
  // The bounds are a flat strip, so their width alone determines the zoom.
  return {
    south: centerLat - marginDeg,
    west: bounds.west + marginDeg,
    north: centerLat + marginDeg,
    east: bounds.east - marginDeg,
  };
}
