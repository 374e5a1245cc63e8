import { hash } from 'node:crypto';
import type { DemoSite, Landscape } from './cameras';

export const PICTURE_WIDTH_PX = 800;
export const PICTURE_HEIGHT_PX = 450;
export const HORIZON_Y_PX = 150;
export const LANE_WIDTH_M = 3.6;
export const MIN_DISTANCE_M = 10;
export const MAX_DISTANCE_M = 900;
const FOCAL_LENGTH_PX = 760;
export const CAMERA_HEIGHT_M = 7.5;

// prettier-ignore
const PALETTES = [
  { sky: '#4f8fd0', haze: '#d5e5f0', hill: '#48705f', grass: '#628c45', asphalt: '#575b62', river: '#3c7396' },
  { sky: '#5f86bd', haze: '#f6d9b0', hill: '#5b6562', grass: '#70853f', asphalt: '#5a5659', river: '#557a99' },
  { sky: '#7d97b3', haze: '#dfe4e7', hill: '#4a655c', grass: '#587d4b', asphalt: '#4b5058', river: '#4f7183' },
  { sky: '#3f5390', haze: '#f0b48e', hill: '#454a63', grass: '#4c6340', asphalt: '#44434f', river: '#4a5c8a' },
];

/** Everything about a camera's picture that does not change with time. */
export interface Scene {
  seed: string;
  landscape: Landscape;
  destination: string;
  isMotorway: boolean;
  palette: (typeof PALETTES)[number];
  /** Per direction of travel. */
  laneCount: number;
  medianHalfWidthM: number;
  roadHalfWidthM: number;
  cameraOffsetM: number;
  curvaturePerM: number;
}

/** Metres to the right of the road's centre line, above the road, and ahead of the camera. */
export type ScenePoint = [offsetM: number, heightM: number, distanceM: number];

/** SVG markup with the distance that decides its drawing order. */
export interface SceneObject {
  distanceM: number;
  svg: string;
}

/** Returns a pseudo-random number that depends only on `seed`. */
export function getSeededNumber(seed: string, minimum = 0, maximum = 1): number {
  const fraction = hash('sha1', seed, 'buffer').readUInt32BE() / 2 ** 32;
  return minimum + fraction * (maximum - minimum);
}

export function pickSeededItem<Item>(seed: string, items: readonly Item[]): Item {
  return items[Math.floor(getSeededNumber(seed, 0, items.length))];
}

export function createRange(start: number, end: number, step = 1): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}

export function createScene({ road, name, landscape }: DemoSite, destination: string): Scene {
  const seed = `${road} ${name} ${destination}`;
  const isMotorway = road.startsWith('A');
  const laneCount = isMotorway || landscape !== 'country' ? 2 : 1;
  const medianHalfWidthM = isMotorway ? 1.1 : 0.15;
  return {
    seed,
    landscape,
    destination,
    isMotorway,
    palette: pickSeededItem(`${seed} palette`, PALETTES),
    laneCount,
    medianHalfWidthM,
    roadHalfWidthM: medianHalfWidthM + laneCount * LANE_WIDTH_M + (isMotorway ? 2 : 0.7),
    cameraOffsetM: getSeededNumber(`${seed} offset`, -3, 3) * laneCount,
    curvaturePerM: landscape === 'bridge' ? 0 : getSeededNumber(`${seed} curve`, -0.0007, 0.0007),
  };
}

/** Returns the pixel position of `point`, and the pixels per metre at its distance. */
export function projectPoint(
  { cameraOffsetM, curvaturePerM }: Scene,
  [offsetM, heightM, distanceM]: ScenePoint,
): { x: number; y: number; scale: number } {
  const scale = FOCAL_LENGTH_PX / distanceM;
  // A camera beside the centre line is turned toward it.
  const vanishingX = PICTURE_WIDTH_PX / 2 + cameraOffsetM * 24;
  return {
    x: vanishingX + (offsetM - cameraOffsetM + curvaturePerM * distanceM ** 2) * scale,
    y: HORIZON_Y_PX + (CAMERA_HEIGHT_M - heightM) * scale,
    scale,
  };
}
