const PRINTABLE_ASCII = /^[ -~]*$/;
const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;

/** True when `text` needs no Unicode normalisation, which is slow. */
export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII.test(text);
}

/** Unicode lays out each script's digits as a run from zero to nine, and some runs adjoin. */
function valueOfDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** Rewrites digits of any script, such as ९८, as 0–9. */
export function withAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, valueOfDigit);
}

/** Undoes what keyboards and copying add to a code or number: marks, wide forms and long dashes. */
export function asPlainCode(typed: string): string {
  if (isPrintableAscii(typed)) return typed.trim();
  return withAsciiDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .trim();
}
