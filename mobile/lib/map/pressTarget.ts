import { calculateDistanceToPathM } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { MapLine, MapMarker } from '../services/trafficMap';
import { calculateMetersPerPoint } from './zoom';

type MapShape = MapLine | MapMarker;

/** Returns the pressable shape nearest to `coordinate` within `maxDistanceM`. */
export function findNearestShape(
  shapes: readonly MapShape[],
  coordinate: Coordinate,
  maxDistanceM: number,
): MapShape | undefined {
  return shapes
    .filter((shape) => shape.onPress)
    .map((shape) => {
      const path = 'path' in shape ? shape.path : [shape.coordinate];
      return { shape, distanceM: calculateDistanceToPathM(coordinate, path) };
    })
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((left, right) => left.distanceM - right.distanceM)[0]?.shape;
}

/**
 * Resolves a press beside a shape, which gives every shape a full touch target without enlarging
 * it. Markers take precedence because most of them lie on a line.
 */
export function findPressTarget(
  { lines, markers }: { lines: MapLine[]; markers: MapMarker[] },
  coordinate: Coordinate,
  zoom: number,
): MapShape | undefined {
  const touchRadiusM = (MIN_TOUCH_SIZE / 2) * calculateMetersPerPoint(zoom);
  return (
    findNearestShape(markers, coordinate, touchRadiusM) ??
    findNearestShape(lines, coordinate, touchRadiusM)
  );
}
