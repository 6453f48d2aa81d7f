import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';
import { chromiumOptions } from '../support/chromium';
import { test as base } from './fixtures';

const WIDTH = 1280;
const HEIGHT = 720;
const MARGIN = 200;

const encoder = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
await prepareZXingModule({
  overrides: { wasmBinary: await readFile(encoder) },
  fireImmediately: true,
});

export async function drawBarcode(text: string, options: WriterOptions) {
  const { image } = await writeBarcode(text, { ...options, scale: 8 });
  return Buffer.from(await image.arrayBuffer());
}

/** A picture on a white ground, as one YUV 4:2:0 frame. */
async function frameOf(picture: Buffer) {
  const brightness = await sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH - 2 * MARGIN, HEIGHT - 2 * MARGIN, { fit: 'contain', background: 'white' })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), brightness, noColour]);
}

/** Tests whose Chromium has a camera that sees the picture last given to `holdUp`. */
export const test = base.extend<{ holdUp: (picture: Buffer) => Promise<void> }, { film: string }>({
  film: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'field-service-camera-'));
      await provide(path.join(folder, 'label.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ film }, provide) =>
    provide(chromiumOptions([`--use-file-for-fake-video-capture=${film}`])),
  holdUp: ({ film }, provide) =>
    provide(async (picture) => {
      const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`;
      // Rewritten in place, since the camera may still have the file open.
      await writeFile(film, '', { flag: 'a' });
      await writeFile(film, [header, await frameOf(picture)], { flag: 'r+' });
    }),
});
