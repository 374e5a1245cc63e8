import { VIENNA_TIME_ZONE } from '@staulotse/core/viennaTime';
import sharp from 'sharp';
import { FAR_BANK_DISTANCE_M, listRoadsideObjects } from './roadside';
import {
  HORIZON_Y_PX,
  LANE_WIDTH_M,
  MIN_DISTANCE_M,
  PICTURE_HEIGHT_PX,
  PICTURE_WIDTH_PX,
  createRange,
  getSeededNumber,
  projectPoint,
  type Scene,
} from './scene';
import { drawPanel, drawStrip } from './shapes';
import { listVehicles } from './traffic';

const MARKING_COLOR = '#e9e9e2';

const timestampFormat = new Intl.DateTimeFormat('de-AT', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: VIENNA_TIME_ZONE,
});

function defineGradients({ palette }: Scene): string {
  return `<defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.sky}"/><stop offset=".3" stop-color="${palette.haze}"/>
    </linearGradient>
    <linearGradient id="haze" x2="0" y2="1">
      <stop stop-color="${palette.haze}" stop-opacity=".5"/>
      <stop offset="1" stop-color="${palette.haze}" stop-opacity="0"/>
    </linearGradient>
    <radialGradient id="cloud">
      <stop stop-color="#fff" stop-opacity=".6"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
  </defs>`;
}

function drawCloud(seed: string): string {
  const x = getSeededNumber(`${seed} x`, 0, PICTURE_WIDTH_PX);
  const y = getSeededNumber(`${seed} y`, 15, 85);
  return `<ellipse cx="${x}" cy="${y}" rx="${170 - y}" ry="${24 - y / 6}" fill="url(#cloud)"/>`;
}

function drawHills(seed: string, maxHeightPx: number, fill: string): string {
  const phase = getSeededNumber(`${seed} hills ${maxHeightPx}`, 0, 100);
  const ridge = createRange(0, PICTURE_WIDTH_PX + 1, 10).map((x) => {
    const height = 0.6 + 0.3 * Math.sin(x / 130 + phase) + 0.1 * Math.sin(x / 47 + 2 * phase);
    return `${x} ${HORIZON_Y_PX - height * maxHeightPx}`;
  });
  return `<path d="M${ridge.join('L')}V${PICTURE_HEIGHT_PX}H0Z" fill="${fill}"/>`;
}

function drawLandscape(scene: Scene): string {
  const { seed, palette, landscape } = scene;
  const farBankY = projectPoint(scene, [0, 0, FAR_BANK_DISTANCE_M]).y;
  return `<rect width="100%" height="100%" fill="url(#sky)"/>
    ${createRange(0, 5)
      .map((index) => drawCloud(`${seed} cloud ${index}`))
      .join('')}
    ${drawHills(seed, 62, `${palette.hill}55`)}${drawHills(seed, 30, `${palette.hill}88`)}
    <rect y="${HORIZON_Y_PX + 6}" width="100%" height="100%" fill="${palette.grass}"/>
    <rect y="${farBankY}" width="100%" height="100%" fill="${landscape === 'bridge' ? palette.river : 'none'}"/>`;
}

function drawCarriagewayDetails(scene: Scene, side: number): string {
  const { medianHalfWidthM, laneCount, roadHalfWidthM } = scene;
  const getLineOffsetM = (index: number): number =>
    side * (medianHalfWidthM + index * LANE_WIDTH_M);
  const drawLine = (offsetM: number, widthM: number, fill: string): string =>
    drawStrip(scene, [offsetM - widthM / 2, 0], [offsetM + widthM / 2, 0], fill);
  // prettier-ignore
  const drawDashes = (offsetM: number): string[] => createRange(MIN_DISTANCE_M, 240, 9).map((nearM) =>
    drawPanel(scene, [[offsetM - 0.08, 0], [offsetM + 0.08, 0]], [nearM, nearM + 3.5], MARKING_COLOR));
  const guardrailOffsetM = side * roadHalfWidthM;
  const tyreTracks = createRange(0.25, laneCount, 0.5).map((index) =>
    drawLine(getLineOffsetM(index), 0.7, '#00000010'),
  );
  return [
    ...tyreTracks,
    ...[0, laneCount].map((index) => drawLine(getLineOffsetM(index), 0.16, MARKING_COLOR)),
    ...createRange(1, laneCount).flatMap((index) => drawDashes(getLineOffsetM(index))),
    drawStrip(scene, [guardrailOffsetM, 0], [guardrailOffsetM, 0.5], '#00000040'),
    drawStrip(scene, [guardrailOffsetM, 0.45], [guardrailOffsetM, 0.8], '#c3c9cf'),
  ].join('');
}

function drawRoad(scene: Scene): string {
  const { roadHalfWidthM, palette, isMotorway, landscape } = scene;
  const vergeOffsetM = roadHalfWidthM + (landscape === 'country' ? 0.7 : 2.2);
  const medianBarrier =
    drawStrip(scene, [-0.45, 0], [0, 0.8], '#8f8e89') +
    drawStrip(scene, [0.45, 0], [0, 0.8], '#7d7c78') +
    drawStrip(scene, [-0.14, 0.8], [0.14, 0.8], '#c4c2ba');
  return [
    drawStrip(scene, [-vergeOffsetM, 0], [vergeOffsetM, 0], '#99968c'),
    drawStrip(scene, [-roadHalfWidthM, 0], [roadHalfWidthM, 0], palette.asphalt),
    ...[-1, 1].map((side) => drawCarriagewayDetails(scene, side)),
    isMotorway ? medianBarrier : '',
    `<rect y="${HORIZON_Y_PX + 6}" width="100%" height="130" fill="url(#haze)"/>`,
  ].join('');
}

function drawTimestamp(now: Date): string {
  return `<rect x="${PICTURE_WIDTH_PX / 2 - 115}" y="-6" width="230" height="32" rx="6" fill="#00000080"/>
    <text x="50%" y="19" font-family="monospace" font-size="17" text-anchor="middle" fill="#fff">${timestampFormat.format(now)}</text>`;
}

/** Renders a JPEG that depends only on `scene` and `now`. */
export function renderPicture(scene: Scene, now: Date): Promise<Buffer> {
  const objects = [...listRoadsideObjects(scene), ...listVehicles(scene, now)]
    .sort((left, right) => right.distanceM - left.distanceM)
    .map((object) => object.svg);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH_PX}" height="${PICTURE_HEIGHT_PX}"
      font-family="sans-serif" font-weight="bold">
    ${defineGradients(scene)}${drawLandscape(scene)}${drawRoad(scene)}${objects.join('')}${drawTimestamp(now)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
