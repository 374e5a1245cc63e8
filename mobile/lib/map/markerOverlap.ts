import { calculateDistanceM, moveCoordinate } from '@staulotse/core/geometry';
import type { MapMarker } from '../services/trafficMap';
import { calculateMetersPerPoint } from './zoom';

const SHIFT_DISTANCES_POINTS = [10, 20, 30, 40, 50, 60];
const SHIFT_BEARINGS_DEG = [90, 270, 0, 180, 45, 135, 225, 315];
/** About one pin's width in the initial view. Any farther, a pin would appear on another road. */
const MAX_ICON_SHIFT_M = 1600;
/** A dot has no icon, so only its position identifies it. */
const MAX_DOT_SHIFT_M = 400;

/**
 * Positions `trafficMarkers` in their order, then `webcamMarkers`. A marker that overlaps an earlier
 * one moves to the nearest free position, and is omitted if there is none.
 */
export function arrangeMarkers(
  trafficMarkers: readonly MapMarker[],
  webcamMarkers: readonly MapMarker[],
  zoom: number,
): MapMarker[] {
  const metersPerPoint = calculateMetersPerPoint(zoom);
  const positionedMarkers: MapMarker[] = [];

  function hasOverlap({ coordinate, pin }: MapMarker): boolean {
    return positionedMarkers.some((otherMarker) => {
      const minDistanceM = ((pin.size + otherMarker.pin.size) / 2) * metersPerPoint;
      return calculateDistanceM(coordinate, otherMarker.coordinate) < minDistanceM;
    });
  }

  function shiftMarker(marker: MapMarker, maxShiftM: number): MapMarker | undefined {
    return SHIFT_DISTANCES_POINTS.map((distancePoints) => distancePoints * metersPerPoint)
      .filter((distanceM) => distanceM <= maxShiftM)
      .flatMap((distanceM) =>
        SHIFT_BEARINGS_DEG.map((bearingDeg) => ({
          ...marker,
          coordinate: moveCoordinate(marker.coordinate, distanceM, bearingDeg),
        })),
      )
      .find((candidate) => !hasOverlap(candidate));
  }

  function positionMarker(marker: MapMarker, maxShiftM: number): void {
    const positionedMarker = hasOverlap(marker) ? shiftMarker(marker, maxShiftM) : marker;
    if (positionedMarker) positionedMarkers.push(positionedMarker);
  }

  for (const marker of trafficMarkers.filter(({ onPress }) => onPress)) {
    positionMarker(marker, marker.pin.icon ? MAX_ICON_SHIFT_M : MAX_DOT_SHIFT_M);
  }
  // The arrow and the user's position have no `onPress`. They neither move nor displace an incident.
  positionedMarkers.push(...trafficMarkers.filter(({ onPress }) => !onPress));
  for (const marker of webcamMarkers) positionMarker(marker, Infinity);
  return positionedMarkers;
}
