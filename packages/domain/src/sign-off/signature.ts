export type Stroke = { x: number; y: number }[];

/** In points on the pad and pixels in the image. A tap or a slip of the finger leaves less. */
export const SMALLEST_SIGNATURE = 24;

function spanOf(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** True once one stroke is long enough to be writing. */
export function isSignature(strokes: Stroke[]): boolean {
  return strokes.some((stroke) => {
    const width = spanOf(stroke.map(({ x }) => x));
    const height = spanOf(stroke.map(({ y }) => y));
    return Math.max(width, height) >= SMALLEST_SIGNATURE;
  });
}
