import { randomInt } from 'node:crypto';

/** Characters that are easily misread or misheard, such as l, 1, 0, c and q, are left out. */
const CONSONANTS = 'bdfghjkmnprstz';
const VOWELS = 'aeiou';
const DIGITS = '23456789';

const WORD = [CONSONANTS, VOWELS, CONSONANTS, VOWELS];
const NUMBER = [DIGITS, DIGITS, DIGITS, DIGITS];

function drawFrom(alphabet: string): string {
  return alphabet.charAt(randomInt(alphabet.length));
}

/** Such as `kamo-tiru-bena-4729`: 48 random bits that can be read out over the phone. */
export function newTemporaryPassword(): string {
  return [WORD, WORD, WORD, NUMBER].map((group) => group.map(drawFrom).join('')).join('-');
}
