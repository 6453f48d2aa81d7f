import { SMALLEST_SIGNATURE } from '@fsc/domain/sign-off/signature';
import sharp from 'sharp';

const LARGEST_PAD_PIXELS = 4096 * 2048;
const INK = 0;

/** True when a base64 PNG decodes, and its dark marks reach further than a tap would. */
export async function hasInk(png: string): Promise<boolean> {
  const image = await sharp(Buffer.from(png, 'base64'), { limitInputPixels: LARGEST_PAD_PIXELS })
    .flatten({ background: 'white' })
    .threshold()
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => undefined);
  if (!image) return false;

  const { data: pixels, info } = image;
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (let at = pixels.indexOf(INK); at >= 0; at = pixels.indexOf(INK, at + 1)) {
    columns.add(at % info.width);
    rows.add(Math.floor(at / info.width));
    if (Math.max(columns.size, rows.size) >= SMALLEST_SIGNATURE) return true;
  }
  return false;
}
