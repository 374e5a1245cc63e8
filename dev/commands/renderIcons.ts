// Renders the app's icons from mobile/assets/logo.svg. Run it with `npx tsx` after editing that file.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from '../stack/environment';

const ASSETS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile/assets');

const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const whiteLogoSvg = logoSvg.replace(/#[0-9a-f]{6}/g, '#ffffff');

const ICONS = [
  { fileName: 'icon.png', svg: logoSvg, sizePx: 1024, marginPx: 150, background: '#140e0a' },
  { fileName: 'adaptive-icon.png', svg: logoSvg, sizePx: 1024, marginPx: 250 },
  { fileName: 'logo.png', svg: logoSvg, sizePx: 512, marginPx: 0 },
  { fileName: 'notification-icon.png', svg: whiteLogoSvg, sizePx: 96, marginPx: 4 },
];

for (const { fileName, svg, sizePx, marginPx, background } of ICONS) {
  await sharp(Buffer.from(svg), { density: 144 })
    .resize(sizePx - 2 * marginPx)
    .flatten(background ? { background } : false)
    .extend({
      top: marginPx,
      bottom: marginPx,
      left: marginPx,
      right: marginPx,
      background: background ?? '#0000',
    })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}
