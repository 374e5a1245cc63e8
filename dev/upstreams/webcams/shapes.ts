import {
  CAMERA_HEIGHT_M,
  MAX_DISTANCE_M,
  MIN_DISTANCE_M,
  createRange,
  projectPoint,
  type Scene,
  type ScenePoint,
} from './scene';

// Evenly spaced on a logarithmic scale, so that a curve is smooth both near and far.
const STRIP_DISTANCES_M = createRange(0, 25).map(
  (index) => MIN_DISTANCE_M * (MAX_DISTANCE_M / MIN_DISTANCE_M) ** (index / 24),
);

type CrossSectionPoint = [offsetM: number, heightM: number];

function drawPolygon(scene: Scene, points: ScenePoint[], fill: string): string {
  const pixels = points.map((point) => projectPoint(scene, point));
  const pointList = pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  return `<polygon points="${pointList}" fill="${fill}"/>`;
}

/** Extrudes the line from `start` to `end` along the whole road. */
export function drawStrip(
  scene: Scene,
  start: CrossSectionPoint,
  end: CrossSectionPoint,
  fill: string,
): string {
  const startEdge = STRIP_DISTANCES_M.map((distanceM): ScenePoint => [...start, distanceM]);
  const endEdge = STRIP_DISTANCES_M.map((distanceM): ScenePoint => [...end, distanceM]);
  return drawPolygon(scene, [...startEdge, ...endEdge.reverse()], fill);
}

/** Extrudes the line from `start` to `end` between two distances. */
export function drawPanel(
  scene: Scene,
  [start, end]: [CrossSectionPoint, CrossSectionPoint],
  [nearM, farM]: [number, number],
  fill: string,
): string {
  // prettier-ignore
  return drawPolygon(scene, [[...start, nearM], [...end, nearM], [...end, farM], [...start, farM]], fill);
}

/** Places `svg`, whose unit is the metre and whose y axis points down, upright at `origin`. */
export function drawSprite(scene: Scene, origin: ScenePoint, svg: string): string {
  const { x, y, scale } = projectPoint(scene, origin);
  return `<g transform="translate(${x} ${y}) scale(${scale})">${svg}</g>`;
}

/** `origin` is the centre of the bottom edge that faces the camera. */
export function drawBox(
  scene: Scene,
  origin: ScenePoint,
  [widthM, heightM, lengthM]: [number, number, number],
  fill: string,
): string {
  const [offsetM, bottomM, nearM] = origin;
  const [leftM, rightM, topM] = [offsetM - widthM / 2, offsetM + widthM / 2, bottomM + heightM];
  const sideM = offsetM > scene.cameraOffsetM ? leftM : rightM;
  const drawFace = (start: CrossSectionPoint, end: CrossSectionPoint, overlay: string): string =>
    [fill, overlay]
      .map((color) => drawPanel(scene, [start, end], [nearM, nearM + lengthM], color))
      .join('');
  const frontFace = `<rect x="${-widthM / 2}" y="${-heightM}" width="${widthM}" height="${heightM}" fill="${fill}"/>`;
  return (
    drawFace([sideM, bottomM], [sideM, topM], '#00000038') +
    (topM < CAMERA_HEIGHT_M ? drawFace([leftM, topM], [rightM, topM], '#ffffff38') : '') +
    drawSprite(scene, origin, frontFace)
  );
}
