import { validate } from '../input/validate';
import { serial } from '../units/serial';
import { GROUP_SEPARATOR, gs1Serial, startsWithGtin } from './gs1';
import { ISO_15434_HEADER, iso15434Serial } from './iso-15434';

/** Scanners may say what kind of barcode they read, in three characters before its text. */
const SYMBOLOGY = /^\][A-Za-z]\d/;
const GS1_SYMBOLOGY = /^\](C1|d[25]|Q[34])/;

export type LabelReading =
  { serial: string; problem?: undefined } | { serial?: undefined; text: string; problem: string };

/** The part of a label that should be its serial. A structured label may have no such field. */
function serialFieldOf(text: string, isMarkedGs1: boolean): string | undefined {
  if (text.startsWith(ISO_15434_HEADER)) return iso15434Serial(text);
  if (isMarkedGs1 || text.includes(GROUP_SEPARATOR)) return gs1Serial(text);
  if (/^\(\d{2,4}\)/.test(text)) return /\(21\)([^(]*)/.exec(text)?.[1];
  return (startsWithGtin(text) && gs1Serial(text)) || text;
}

/** The serial in a barcode's text. Text that is no serial is refused, never trimmed into one. */
export function readLabel(scanned: string): LabelReading {
  const text = scanned.replace(SYMBOLOGY, '');
  const field = serialFieldOf(text, GS1_SYMBOLOGY.test(scanned));
  const printable = (field ?? text).replace(/\p{Cc}+/gu, ' ').trim();
  if (field === undefined) return { text: printable, problem: 'This barcode holds no serial' };

  const { value, refusal } = validate(serial, field);
  return refusal ? { text: printable, problem: refusal.detail } : { serial: value };
}
