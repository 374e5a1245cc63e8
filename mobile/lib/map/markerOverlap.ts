import { calculateDistanceM, moveCoordinate } from '@staulotse/core/geometry';
import type { MapMarker } from '../services/trafficMap';
import { calculateMetersPerPoint } from './zoom';

const SHIFT_DISTANCES_POINTS = [10, 20, 30];
const SHIFT_BEARINGS_DEG = [90, 270, 0, 180, 45, 135, 225, 315];

/**
 * Shifts each of `movableMarkers` that overlaps another marker to the nearest free position. A
 * marker without a free position nearby stays where it is.
 */
export function shiftOverlappingMarkers(
  movableMarkers: readonly MapMarker[],
  fixedMarkers: readonly MapMarker[],
  zoom: number,
): MapMarker[] {
  const metersPerPoint = calculateMetersPerPoint(zoom);
  const positionedMarkers = [...fixedMarkers];

  function hasOverlap({ coordinate, pin }: MapMarker): boolean {
    return positionedMarkers.some((otherMarker) => {
      const minDistanceM = ((pin.size + otherMarker.pin.size) / 2) * metersPerPoint;
      return calculateDistanceM(coordinate, otherMarker.coordinate) < minDistanceM;
    });
  }

  function shiftMarker(marker: MapMarker): MapMarker {
    const candidates = SHIFT_DISTANCES_POINTS.flatMap((distancePoints) =>
      SHIFT_BEARINGS_DEG.map((bearingDeg) => ({
        ...marker,
        coordinate: moveCoordinate(marker.coordinate, distancePoints * metersPerPoint, bearingDeg),
      })),
    );
    return candidates.find((candidate) => !hasOverlap(candidate)) ?? marker;
  }

  for (const marker of movableMarkers) {
    positionedMarkers.push(hasOverlap(marker) ? shiftMarker(marker) : marker);
  }
  return positionedMarkers.slice(fixedMarkers.length);
}
