import { isPrintableAscii, withAsciiDigits } from '../input/digits';

/** Accents, Arabic vowel points and the nukta. Indic vowel signs are marks too, but spell the word. */
const ACCENTS = /[\u0300-\u036f]|[\u064b-\u065f]|\u093c/g;
const SPACING_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;

/** Letters whose stroke or form Unicode does not split off as an accent. */
const plainLetters: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

/** Reduces text to what search compares: no case, accents, spacing or punctuation. */
export function fold(text: string): string {
  if (isPrintableAscii(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return withAsciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, (letter) => plainLetters[letter] ?? letter)
    .replace(SPACING_AND_PUNCTUATION, '');
}
