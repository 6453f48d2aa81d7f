import { filetypemime } from 'magic-bytes.js';
import type { MediaType } from './evidence';

/** How much of a file's start `realTypeOf` needs. */
export const HEAD_BYTES = 256;

/** HEIC and MOV files are kinds of MP4 and match it too, so they come first. */
const recognised: [signature: string, type: MediaType][] = [
  ['image/jpeg', 'image/jpeg'],
  ['image/png', 'image/png'],
  ['image/webp', 'image/webp'],
  ['image/heic', 'image/heic'],
  ['image/heif', 'image/heic'],
  ['video/quicktime', 'video/quicktime'],
  ['video/mp4', 'video/mp4'],
  ['video/webm', 'video/webm'],
];

/** What a file is by its first bytes. Names and pickers can call a HEIC a JPEG. */
export function realTypeOf(head: Uint8Array): MediaType | undefined {
  const matches = filetypemime(head);
  return recognised.find(([signature]) => matches.includes(signature))?.[1];
}
