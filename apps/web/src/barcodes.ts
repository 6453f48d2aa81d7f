import { prepareZXingModule, readBarcodes, ZXING_WASM_VERSION } from 'zxing-wasm/reader';

// The build copies the decoder into the app. Left alone, the library would fetch it from a CDN.
prepareZXingModule({ overrides: { locateFile: () => `/zxing/reader-${ZXING_WASM_VERSION}.wasm` } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });
let frames = 0;

/** Each barcode in the video's current frame, after the identifier that tells GS1 from plain text. */
export async function barcodesIn(video: HTMLVideoElement): Promise<string[]> {
  if (!context || video.readyState < video.HAVE_CURRENT_DATA) return [];
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  context.drawImage(video, 0, 0);

  // Beside a white casing, a grey label reads as all bars. Doubling every other frame whitens it.
  frames += 1;
  context.globalCompositeOperation = 'lighter';
  if (frames % 2 === 0) context.drawImage(canvas, 0, 0);

  const barcodes = await readBarcodes(context.getImageData(0, 0, canvas.width, canvas.height), {
    formats: ['Code128', 'Code39', 'QRCode', 'DataMatrix'],
    textMode: 'Plain',
  });
  return barcodes.map(({ symbologyIdentifier, text }) => symbologyIdentifier + text);
}
