import { filetypename, register } from 'magic-bytes.js';
import type { MediaType } from './evidence';

/** How much of a file's start `realTypeOf` needs. */
export const HEAD_BYTES = 256;

// "ftypheix": the 10-bit HEIC of newer phones, which the library would take for an MP4.
register('heif', ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'], undefined, 4);

const typesByName: Partial<Record<string, MediaType>> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  heif: 'image/heic',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
  webm: 'video/webm',
};

/** What a file is by its first bytes. Names and pickers can call a HEIC a JPEG. */
export function realTypeOf(head: Uint8Array): MediaType | undefined {
  return filetypename(head)
    .map((name) => typesByName[name])
    .find(Boolean);
}
