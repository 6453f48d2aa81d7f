import { clamp } from 'es-toolkit';

const KILOBYTE = 1024;
const SMALLEST_BYTES = 16 * KILOBYTE;
const LARGEST_BYTES = 1024 * KILOBYTE;
const AIM_MS = 3000;

export const FIRST_PIECE_BYTES = 128 * KILOBYTE;

/** Sizes each piece to take a few seconds, so progress shows on one bar and Wi-Fi is kept busy. */
export function nextPieceBytes(lastBytes: number, tookMs: number): number {
  const growth = Math.min(AIM_MS / Math.max(tookMs, 1), 4);
  return clamp(Math.round(lastBytes * growth), SMALLEST_BYTES, LARGEST_BYTES);
}
