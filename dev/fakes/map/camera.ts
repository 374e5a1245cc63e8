import type { Bounds } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import { calculateLongitudeDegPerPoint, calculateZoom, FOCUS_MARGIN } from '@/lib/map/zoom';
import type { MapInsets, MapViewport } from '@/lib/services/trafficMap';

// At the latitude of Linz, a degree of latitude is 1.5 times as long as a degree of longitude.
const LATITUDE_SCALE = 1.5;
const MAX_ZOOM = 19;
const MIN_ZOOM = 7;

interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Camera {
  northWest: Coordinate;
  zoom: number;
}

export function projectCoordinate(
  { lat, lng }: Coordinate,
  { northWest, zoom }: Camera,
): ScreenPoint {
  const degreesPerPoint = calculateLongitudeDegPerPoint(zoom);
  return {
    x: (lng - northWest.lng) / degreesPerPoint,
    y: ((northWest.lat - lat) * LATITUDE_SCALE) / degreesPerPoint,
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, { northWest, zoom }: Camera): Coordinate {
  const degreesPerPoint = calculateLongitudeDegPerPoint(zoom);
  return {
    lat: northWest.lat - (y * degreesPerPoint) / LATITUDE_SCALE,
    lng: northWest.lng + x * degreesPerPoint,
  };
}

/** Returns the camera that shows `coordinate` at the screen point `x`, `y`. */
export function anchorCamera(
  coordinate: Coordinate,
  { x, y }: ScreenPoint,
  requestedZoom: number,
): Camera {
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, requestedZoom));
  return { zoom, northWest: unprojectPoint({ x: -x, y: -y }, { northWest: coordinate, zoom }) };
}

export function fitCamera(
  { south, west, north, east }: Bounds,
  size: Size,
  insets: MapInsets,
): Camera {
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  const zoom = Math.min(
    calculateZoom(east - west, Math.max(1, width - 2 * FOCUS_MARGIN)),
    calculateZoom((north - south) * LATITUDE_SCALE, Math.max(1, height - 2 * FOCUS_MARGIN)),
  );
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return anchorCamera(center, { x: insets.left + width / 2, y: insets.top + height / 2 }, zoom);
}

export function getViewport(camera: Camera, { width, height }: Size): MapViewport {
  const { northWest, zoom } = camera;
  const southEast = unprojectPoint({ x: width, y: height }, camera);
  return {
    zoom,
    bounds: {
      south: southEast.lat,
      west: northWest.lng,
      north: northWest.lat,
      east: southEast.lng,
    },
  };
}
