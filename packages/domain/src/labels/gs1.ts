/** Ends a field of variable length, in GS1 and ISO 15434 labels alike. */
export const GROUP_SEPARATOR = '\u001D';

const SERIAL_IDENTIFIER = '21';

/** The lengths of the fields that no separator follows, by their identifier's first two digits. */
const fixedLengths: [identifier: RegExp, length: number][] = [
  [/^00/, 20],
  [/^(0[1-3]|41)/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

/** What is left of a run of fields after those of fixed length. */
function variableFieldOf(run: string): string {
  const length = fixedLengths.find(([identifier]) => identifier.test(run))?.[1];
  return length ? variableFieldOf(run.slice(length)) : run;
}

/** Field 21 of a GS1 element string. */
export function gs1Serial(text: string): string | undefined {
  return text
    .split(GROUP_SEPARATOR)
    .map(variableFieldOf)
    .find((field) => field.startsWith(SERIAL_IDENTIFIER))
    ?.slice(SERIAL_IDENTIFIER.length);
}

/** True for text that opens with field 01: a trade item number whose check digit is right. */
export function startsWithGtin(text: string): boolean {
  const digits = /^01(\d{14})/.exec(text)?.[1];
  if (!digits) return false;
  const weighted = Array.from(digits, (digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}
