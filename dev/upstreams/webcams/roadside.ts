import {
  createRange,
  getSeededNumber,
  pickSeededItem,
  type Scene,
  type SceneObject,
  type ScenePoint,
} from './scene';
import { drawBox, drawSprite } from './shapes';

export const FAR_BANK_DISTANCE_M = 170;
const TREE_COLORS = ['#2f5a35', '#3d6b38', '#527a39', '#2a4d38', '#6b7f36'];
const FACADE_COLORS = ['#d9cdb8', '#c9b299', '#b9c0c6', '#e0d9cc', '#b98f78', '#dcc48e'];
const STEEL_COLOR = '#9aa2aa';

type DrawObject = (scene: Scene, origin: ScenePoint, seed: string) => string;

function drawTree(scene: Scene, origin: ScenePoint, seed: string): string {
  const color = pickSeededItem(`${seed} color`, TREE_COLORS);
  const crown = pickSeededItem(`${seed} crown`, [
    `<path d="M0-8.5L1.2-5.8H.7L1.8-3.5H1.1L2.3-1H-2.3L-1.1-3.5H-1.8L-.7-5.8H-1.2Z" fill="${color}"/>
    <path d="M0-8.5L1.2-5.8H.7L1.8-3.5H1.1L2.3-1H0Z" fill="#00000026"/>`,
    `<g fill="${color}"><circle cy="-4.8" r="2"/><circle cx="-1.4" cy="-3.2" r="1.7"/><circle cx="1.4" cy="-3.1" r="1.7"/></g>
    <circle cx="-.6" cy="-5" r="1.2" fill="#ffffff14"/><circle cx="1.5" cy="-2.8" r="1.3" fill="#0000001c"/>`,
  ]);
  const tree = `<g transform="scale(${getSeededNumber(`${seed} size`, 0.7, 1.25)})">
    <ellipse cx=".8" rx="2.6" ry=".4" fill="#00000030"/>
    <rect x="-.2" y="-2.4" width=".4" height="2.4" fill="#4b3a2b"/>${crown}</g>`;
  return drawSprite(scene, origin, tree);
}

function drawHouse(scene: Scene, origin: ScenePoint, seed: string): string {
  const heightM = 3 * pickSeededItem(`${seed} floors`, [2, 3, 3, 4, 5]) + 1;
  const windowPath = createRange(3, heightM, 3)
    .flatMap((y) => createRange(-4, 4, 2.25).map((x) => `M${x} ${-y}h1.2v1.5h-1.2Z`))
    .join('');
  const details = `<path d="${windowPath}" fill="#46586b"/>
    <rect x="-5.2" y="${-heightM - 0.3}" width="10.4" height=".45" fill="#6b5048"/>`;
  const color = pickSeededItem(`${seed} color`, FACADE_COLORS);
  return drawBox(scene, origin, [10, heightM, 8], color) + drawSprite(scene, origin, details);
}

function drawFactory(scene: Scene, origin: ScenePoint, seed: string): string {
  const chimney = `<path d="M1-5L1.3-16H2.1L2.4-5Z" fill="#d8d4cc"/>
    <path d="M1.28-15.2h.85M1.22-13h.96" stroke="#bb4436" stroke-width="1.1"/>`;
  const details = `<path d="M-5.5-3.9h11" stroke="#46586b" stroke-width=".8" stroke-dasharray="1.3 .3"/>
    <path d="M-4 0v-2.8h3V0M1 0v-2.8h3V0" fill="#66707a"/>
    ${pickSeededItem(`${seed} chimney`, [chimney, '', ''])}`;
  const color = pickSeededItem(`${seed} color`, ['#aeb7bf', '#8fa3b5', '#c8c6bd']);
  return drawBox(scene, origin, [12, 5, 9], color) + drawSprite(scene, origin, details);
}

const DRAW_FUNCTIONS_BY_LANDSCAPE: Record<Scene['landscape'], DrawObject[]> = {
  country: [drawTree],
  city: [drawHouse, drawHouse, drawTree],
  bridge: [drawHouse, drawTree],
  industry: [drawFactory, drawTree],
};

function listScenery(scene: Scene, side: number): SceneObject[] {
  return createRange(0, 22).map((index) => {
    const seed = `${scene.seed} ${side} scenery ${index}`;
    const [clearanceM, distanceM] =
      scene.landscape === 'bridge'
        ? [8 + index * 5, FAR_BANK_DISTANCE_M + getSeededNumber(seed, 10, 90)]
        : [getSeededNumber(seed, 8, 12 + index * 2), 36 + index * 12];
    const drawObject = pickSeededItem(`${seed} kind`, DRAW_FUNCTIONS_BY_LANDSCAPE[scene.landscape]);
    const origin: ScenePoint = [side * (scene.roadHalfWidthM + clearanceM), 0, distanceM];
    return { distanceM, svg: drawObject(scene, origin, seed) };
  });
}

function listStreetLights(scene: Scene, side: number): SceneObject[] {
  const streetLight = `<g transform="scale(${side} 1)">
    <path d="M0 0V-8.4Q0-9.2-1-9.3H-2" fill="none" stroke="${STEEL_COLOR}" stroke-width=".15"/>
    <rect x="-2.7" y="-9.4" width=".9" height=".22" rx=".1" fill="#f4efd8"/></g>`;
  return createRange(38, 260, 32).map((distanceM) => ({
    distanceM,
    svg: drawSprite(scene, [side * (scene.roadHalfWidthM + 0.5), 0, distanceM], streetLight),
  }));
}

function createDestinationSign(scene: Scene): SceneObject {
  const distanceM = getSeededNumber(`${scene.seed} sign`, 48, 66);
  const [boardColor, textColor] = scene.isMotorway ? ['#17509e', '#fff'] : ['#f4f4f0', '#1b3f8f'];
  // Text is laid out at ten times its size, because font hinting distorts sizes near 1.
  const sign = `<path d="M.4 0V-7.2H-2" fill="none" stroke="${STEEL_COLOR}" stroke-width=".3"/>
    <rect x="-8.2" y="-8.7" width="7" height="3" rx=".2" fill="${boardColor}" stroke="${textColor}" stroke-width=".1"/>
    <path d="M-4.7-5.95v-.8m-.4.4l.4-.4l.4.4" fill="none" stroke="${textColor}" stroke-width=".16"/>
    <text transform="scale(.1)" x="-47" y="-72.5" font-size="11" text-anchor="middle" fill="${textColor}">${scene.destination}</text>`;
  return { distanceM, svg: drawSprite(scene, [scene.roadHalfWidthM, 0, distanceM], sign) };
}

export function listRoadsideObjects(scene: Scene): SceneObject[] {
  const objects = [-1, 1].flatMap((side) => [
    ...listScenery(scene, side),
    ...(scene.landscape === 'country' ? [] : listStreetLights(scene, side)),
  ]);
  return [...objects, createDestinationSign(scene)];
}
