import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import type { Coordinate } from './schemas/common';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

interface PathProjection {
  /** Distance from the coordinate to the nearest point of the path. */
  distanceM: number;
  /** Distance along the path from its first point to that nearest point. */
  offsetM: number;
  /** Direction of the path at that point; null for a path of one point. */
  bearingDeg: number | null;
}

type Position = [lng: number, lat: number];

function convertToPosition({ lat, lng }: Coordinate): Position {
  return [lng, lat];
}

function createRuler({ lat }: Coordinate): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function decodePath(encodedPath: string): Coordinate[] {
  return polyline.decode(encodedPath).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePath(path: readonly Coordinate[]): string {
  return polyline.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  return createRuler(from).distance(convertToPosition(from), convertToPosition(to));
}

/** Returns degrees clockwise from north, from 0 to below 360. */
export function calculateBearingDeg(from: Coordinate, to: Coordinate): number {
  return (createRuler(from).bearing(convertToPosition(from), convertToPosition(to)) + 360) % 360;
}

/** Returns the smaller angle between two bearings, from 0 to 180. */
export function calculateAngleDeg(firstBearingDeg: number, secondBearingDeg: number): number {
  const differenceDeg = Math.abs(firstBearingDeg - secondBearingDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

export function moveCoordinate(
  from: Coordinate,
  distanceM: number,
  bearingDeg: number,
): Coordinate {
  const [lng, lat] = createRuler(from).destination(convertToPosition(from), distanceM, bearingDeg);
  return { lat, lng };
}

export function calculatePathLengthM(path: readonly Coordinate[]): number {
  return createRuler(path[0]).lineDistance(path.map(convertToPosition));
}

/** Returns the point `offsetM` along `path`, clamped to the ends of `path`. */
export function interpolatePath(path: readonly Coordinate[], offsetM: number): Coordinate {
  const [lng, lat] = createRuler(path[0]).along(path.map(convertToPosition), offsetM);
  return { lat, lng };
}

/** Equals the `distanceM` of `projectOntoPath`, at a fraction of its cost. */
export function calculateDistanceToPathM(
  coordinate: Coordinate,
  path: readonly Coordinate[],
): number {
  const ruler = createRuler(coordinate);
  const position = convertToPosition(coordinate);
  return path.reduce((minDistanceM, vertex, index) => {
    const from = convertToPosition(path[Math.max(index - 1, 0)]);
    const distanceM = ruler.pointToSegmentDistance(position, from, convertToPosition(vertex));
    return Math.min(minDistanceM, distanceM);
  }, Infinity);
}

export function projectOntoPath(
  coordinate: Coordinate,
  path: readonly Coordinate[],
): PathProjection {
  if (path.length === 1) {
    return { distanceM: calculateDistanceM(coordinate, path[0]), offsetM: 0, bearingDeg: null };
  }
  const { point, index } = createRuler(coordinate).pointOnLine(
    path.map(convertToPosition),
    convertToPosition(coordinate),
  );
  const nearestPoint = { lat: point[1], lng: point[0] };
  return {
    distanceM: calculateDistanceM(coordinate, nearestPoint),
    offsetM: calculatePathLengthM([...path.slice(0, index + 1), nearestPoint]),
    bearingDeg: calculateBearingDeg(path[index], path[index + 1]),
  };
}

/** Returns the bounding box of the non-empty `coordinates`, extended by `marginM` on each side. */
export function calculateBounds(coordinates: readonly Coordinate[], marginM = 0): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  const [west, south, east, north] = createRuler(coordinates[0]).bufferBBox(
    [bounds.west, bounds.south, bounds.east, bounds.north],
    marginM,
  );
  return { south, west, north, east };
}

export function isInsideBounds({ lat, lng }: Coordinate, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
