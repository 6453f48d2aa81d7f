import { expect, test } from 'vitest';
import { realTypeOf } from './real-type';

test.each([
  ['a JPEG', '\xFF\xD8\xFF\xE1\x12\x34Exif', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1A\n\0\0\0\rIHDR', 'image/png'],
  ['a WebP', 'RIFF\x10\x20\0\0WEBPVP8 ', 'image/webp'],
  ["an iPhone's HEIC", '\0\0\0\x18ftypheic\0\0\0\0', 'image/heic'],
  ['a 10-bit HEIC', '\0\0\0\x18ftypheix\0\0\0\0', 'image/heic'],
  ['a generic HEIF', '\0\0\0\x18ftypmif1\0\0\0\0', 'image/heic'],
  ['a MOV', '\0\0\0\x14ftypqt  \0\0\0\0', 'video/quicktime'],
  ["an Android's MP4", '\0\0\0\x18ftypmp42\0\0\0\0', 'video/mp4'],
  ["a browser's MP4", '\0\0\0\x24ftypisom\0\0\x02\0', 'video/mp4'],
  ['a WebM', '\x1A\x45\xDF\xA3\x9F\x42\x86\x81', 'video/webm'],
  ['an AVIF', '\0\0\0\x1Cftypavif', undefined],
  ['a WAV', 'RIFF\x10\x20\0\0WAVEfmt ', undefined],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>', undefined],
  ['a PDF', '%PDF-1.7', undefined],
  ['an empty file', '', undefined],
])('the real type of %s', (_name, head, type) => {
  expect(realTypeOf(Uint8Array.from(head, (letter) => letter.charCodeAt(0)))).toBe(type);
});
