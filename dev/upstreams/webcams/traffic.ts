import { SECOND_MS } from '@staulotse/core/duration';
import {
  LANE_WIDTH_M,
  MIN_DISTANCE_M,
  createRange,
  getSeededNumber,
  pickSeededItem,
  type Scene,
  type SceneObject,
} from './scene';
import { drawBox, drawPanel, drawSprite } from './shapes';

const MAX_VEHICLE_DISTANCE_M = 160;
const CAR_COLORS = ['#e6e8ea', '#b4bac1', '#1d3557', '#b5322c', '#2b5a9b', '#77808a', '#dba62e'];
const TRUCK_COLORS = ['#e9e9e4', '#d9dde2', '#2f6aa8', '#c7432f', '#e2b33b'];
const GLASS_COLOR = '#1c2733';

interface Vehicle {
  seed: string;
  offsetM: number;
  distanceM: number;
  isOncoming: boolean;
}

function drawLightsAndWheels({ isOncoming }: Vehicle, halfWidthM: number): string {
  const lightColor = isOncoming ? '#fff6d5' : '#ff3b2f';
  const rightHalf = `
    <rect x="${halfWidthM - 0.36}" y="-.3" width=".3" height=".32" rx=".06" fill="#14161a"/>
    <ellipse cx="${halfWidthM - 0.25}" cy="-.68" rx=".38" ry=".22" fill="${lightColor}44"/>
    <rect x="${halfWidthM - 0.45}" y="-.76" width=".4" height=".16" rx=".07" fill="${lightColor}"/>`;
  return `${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>
    <rect x="${-halfWidthM}" y="-.4" width="${2 * halfWidthM}" height=".17" rx=".05" fill="#23262b"/>
    <rect x="-.25" y="-.56" width=".5" height=".12" fill="#f2f2f2"/>`;
}

function drawShadow(scene: Scene, { offsetM, distanceM }: Vehicle, lengthM: number): string {
  // prettier-ignore
  return drawPanel(scene, [[offsetM - 1.1, 0], [offsetM + 1.45, 0]], [distanceM - 0.3, distanceM + lengthM], '#0000004a');
}

function drawCar(scene: Scene, vehicle: Vehicle): string {
  const { seed, offsetM, distanceM, isOncoming } = vehicle;
  const color = pickSeededItem(`${seed} color`, CAR_COLORS);
  const cabinDistanceM = distanceM + (isOncoming ? 1.4 : 0.5);
  const cabinFront = `<path d="M-.88 0L-.72-.55H.72L.88 0Z" fill="${color}"/>
    <path d="M-.77-.03L-.64-.48H.64L.77-.03Z" fill="${GLASS_COLOR}"/>`;
  const sideM = offsetM + 0.72 * Math.sign(scene.cameraOffsetM - offsetM);
  // prettier-ignore
  return [
    drawShadow(scene, vehicle, 4.5),
    drawBox(scene, [offsetM, 0.25, distanceM], [1.8, 0.62, 4.3], color),
    drawBox(scene, [offsetM, 0.87, cabinDistanceM], [1.44, 0.55, 2.3], color),
    drawPanel(scene, [[sideM, 0.92], [sideM, 1.35]], [cabinDistanceM + 0.2, cabinDistanceM + 2.2], GLASS_COLOR),
    drawSprite(scene, [offsetM, 0.87, cabinDistanceM], cabinFront),
    drawSprite(scene, [offsetM, 0, distanceM], drawLightsAndWheels(vehicle, 0.9)),
  ].join('');
}

function drawTruck(scene: Scene, vehicle: Vehicle): string {
  const { seed, offsetM, distanceM, isOncoming } = vehicle;
  const color = pickSeededItem(`${seed} color`, TRUCK_COLORS);
  const details = isOncoming
    ? `<rect x="-1.08" y="-2.85" width="2.16" height="1" rx=".15" fill="${GLASS_COLOR}"/>
      <path d="M-.7-1.5h1.4M-.7-1.25h1.4M-.7-1h1.4" stroke="#2a2e34" stroke-width=".13"/>`
    : '<path d="M0-3.4V-1M-1.12-3.4h2.24V-1h-2.24Z" fill="none" stroke="#00000040" stroke-width=".06"/>';
  return [
    drawShadow(scene, vehicle, 9),
    drawBox(scene, [offsetM, 0.3, distanceM], [2.5, 3.25, 8.5], color),
    drawSprite(scene, [offsetM, 0, distanceM], details + drawLightsAndWheels(vehicle, 1.25)),
  ].join('');
}

/** `side` is 1 for the traffic that drives away from the camera, and -1 for oncoming traffic. */
function listLaneVehicles(scene: Scene, side: number, laneIndex: number, now: Date): SceneObject[] {
  const spacingM = getSeededNumber(`${scene.seed} ${side} spacing`, 13, 30);
  // Far below real speeds, so that a vehicle can be followed from one frame to the next.
  const speedMps = spacingM / (14 + 4 * laneIndex);
  const travelledM = (side * speedMps * now.getTime()) / SECOND_MS;
  const firstIndex = Math.ceil((MIN_DISTANCE_M - travelledM) / spacingM);
  return createRange(firstIndex, firstIndex + MAX_VEHICLE_DISTANCE_M / spacingM).map((index) => {
    const seed = `${scene.seed} ${side} ${laneIndex} ${index}`;
    const vehicle = {
      seed,
      offsetM: side * (scene.medianHalfWidthM + (laneIndex + 0.5) * LANE_WIDTH_M),
      distanceM: travelledM + index * spacingM + getSeededNumber(seed, 0, spacingM - 10),
      isOncoming: side < 0,
    };
    const isTruck = laneIndex === scene.laneCount - 1 && getSeededNumber(`${seed} kind`) < 0.2;
    const svg = isTruck ? drawTruck(scene, vehicle) : drawCar(scene, vehicle);
    return { distanceM: vehicle.distanceM, svg };
  });
}

export function listVehicles(scene: Scene, now: Date): SceneObject[] {
  return [-1, 1].flatMap((side) =>
    createRange(0, scene.laneCount).flatMap((index) => listLaneVehicles(scene, side, index, now)),
  );
}
