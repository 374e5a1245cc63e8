import { calculateDistanceM, moveCoordinate } from '@staulotse/core/geometry';
import type { MapMarker } from '../services/trafficMap';
import { calculateMetersPerPoint } from './zoom';

const SHIFT_DISTANCES_POINTS = [10, 20, 30, 40, 50, 60];
const SHIFT_BEARINGS_DEG = [90, 270, 0, 180, 45, 135, 225, 315];

interface SeparationOptions {
  zoom: number;
  /** Markers that keep their position. They are not part of the result. */
  fixedMarkers?: readonly MapMarker[];
  maxShiftM?: number;
}

/**
 * Positions `markers` in their order. One that overlaps an earlier or a fixed marker moves to the
 * nearest free position, and is omitted if there is none.
 */
export function separateMarkers(
  markers: readonly MapMarker[],
  { zoom, fixedMarkers = [], maxShiftM = Infinity }: SeparationOptions,
): MapMarker[] {
  const metersPerPoint = calculateMetersPerPoint(zoom);
  const shiftDistancesM = SHIFT_DISTANCES_POINTS.map((points) => points * metersPerPoint).filter(
    (distanceM) => distanceM <= maxShiftM,
  );
  const positionedMarkers = [...fixedMarkers];

  function hasOverlap({ coordinate, pin }: MapMarker): boolean {
    return positionedMarkers.some((otherMarker) => {
      const minDistanceM = ((pin.size + otherMarker.pin.size) / 2) * metersPerPoint;
      return calculateDistanceM(coordinate, otherMarker.coordinate) < minDistanceM;
    });
  }

  function shiftMarker(marker: MapMarker): MapMarker | undefined {
    const candidates = shiftDistancesM.flatMap((distanceM) =>
      SHIFT_BEARINGS_DEG.map((bearingDeg) => ({
        ...marker,
        coordinate: moveCoordinate(marker.coordinate, distanceM, bearingDeg),
      })),
    );
    return candidates.find((candidate) => !hasOverlap(candidate));
  }

  for (const marker of markers) {
    const positionedMarker = hasOverlap(marker) ? shiftMarker(marker) : marker;
    if (positionedMarker) positionedMarkers.push(positionedMarker);
  }
  return positionedMarkers.slice(fixedMarkers.length);
}
