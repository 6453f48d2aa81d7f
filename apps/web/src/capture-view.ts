import type { CaptureView } from '@fsc/screens/device/signature';
import { invariant } from 'es-toolkit';

const SHADE_STEP = 255 / 3;

/** Four shades keep a line smooth, and more than halve the PNG that one bar of signal must carry. */
function reduceShades(context: CanvasRenderingContext2D): void {
  const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data } = pixels;
  for (let red = 0; red < data.length; red += 4) {
    data.fill(SHADE_STEP * Math.round((data[red] ?? 0) / SHADE_STEP), red, red + 3);
  }
  context.putImageData(pixels, 0, 0);
}

/**
 * Has the browser paint the view's SVG over its background. Libraries that repaint the page leave
 * out an image that they fail to draw, which would save a blank signature. This rejects instead.
 */
export const captureView: CaptureView = async (view: unknown, { width, height }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const drawing = view instanceof HTMLElement && view.querySelector('svg');
  invariant(context && drawing, 'There is no drawing to capture');

  const markup = new XMLSerializer().serializeToString(drawing);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="${drawing.namespaceURI}" width="${width}" height="${height}">${markup}</svg>`,
  )}`;
  await image.decode();

  context.fillStyle = getComputedStyle(view).backgroundColor;
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  reduceShades(context);
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
};
