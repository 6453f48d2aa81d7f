/** Draws the phone app's icons and splash from the browser app's icon, which is white on blue. */
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

const SIDE = 1024;
const BLUE = '#0A50D0';

function inApps(path: string): string {
  return fileURLToPath(new URL(`../../apps/${path}`, import.meta.url));
}

function icon(side: number): Sharp {
  return sharp(inApps('web/public/icon.svg')).resize(side, side);
}

/** The white parts alone, with a clear margin. The blue has next to no red, so red is the opacity. */
async function glyph(side: number, margin: number): Promise<Sharp> {
  const opacity = await icon(side - 2 * margin)
    .flatten({ background: 'black' })
    .extend({ top: margin, right: margin, bottom: margin, left: margin })
    .linear(1.1, -20)
    .extractChannel('red')
    .png()
    .toBuffer();
  const create = { width: side, height: side, channels: 3, background: 'white' } as const;
  return sharp({ create }).joinChannel(opacity);
}

const pictures = {
  // iOS rounds the corners itself, and refuses an icon with any transparency.
  icon: icon(SIDE).flatten({ background: BLUE }),
  // An Android launcher may cut away all but a circle in the middle.
  'adaptive-icon': await glyph(SIDE, 200),
  'notification-icon': await glyph(96, 0),
  splash: icon(SIDE),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(inApps(`phone/assets/${name}.png`));
}
