import { withAsciiDigits } from '../input/digits';

/** Latin accents and the Devanagari nukta. Vowel signs are marks too, but they spell the word. */
const ACCENTS = /[\u0300-\u036f]|\u093c/g;
const SPACING_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;

/** Reduces text to what search compares: no case, accents, spacing or punctuation. */
export function fold(text: string): string {
  return withAsciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPACING_AND_PUNCTUATION, '');
}
