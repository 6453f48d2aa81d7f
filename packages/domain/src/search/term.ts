import type { Customer } from '../customers/customer';
import type { ProductUnit } from '../units/unit';
import { fold } from './fold';

export const LONGEST_QUERY = 200;
const SHORTEST_WORD = 3;
/** Fewer digits after a zero are more likely the end of a serial than the start of a phone number. */
const SHORTEST_NUMBER_AFTER_ZERO = 5;
const LONGEST_NATIONAL_NUMBER = 10;

/** No calling code begins another, and those not listed here have three digits (ITU-T E.164). */
const CALLING_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})0*/;

/** What was typed, as search reads it. It holds only letters and digits, so nothing is a wildcard. */
export interface Term {
  /** A record matches when its texts hold all of these. With none, nothing matches. */
  words: string[];
  /** It also matches when its phone holds this: the number without its country code or zero. */
  nationalNumber?: string;
}

/** What can be searched for: a complaint, or a unit with its owner. */
export interface Searchable {
  ticketNo?: string | null;
  customer: Pick<Customer, 'name' | 'phone'>;
  unit: Pick<ProductUnit, 'serialNo' | 'formerSerials'>;
}

function nationalNumberIn(digits: string, hasPlus: boolean): string | undefined {
  const dialled = digits.replace(/^0+/, '');
  const hasCode = hasPlus || dialled.length > LONGEST_NATIONAL_NUMBER || /^00\d{8}/.test(digits);
  const national = hasCode ? dialled.replace(CALLING_CODE, '') : dialled;
  const shortest = hasPlus ? SHORTEST_WORD : SHORTEST_NUMBER_AFTER_ZERO;
  return national !== digits && national.length >= shortest ? national : undefined;
}

export function termOf(query: string): Term {
  const whole = fold(query);
  if (whole === '') return { words: [] };
  if (/^\d+$/.test(whole)) {
    return { words: [whole], nationalNumber: nationalNumberIn(whole, /[+＋]/.test(query)) };
  }

  // The words of a name may come in any order. Initials and the pieces of a serial may not.
  const words = query.split(/\s+/).map(fold).filter(Boolean);
  const isName = words.every(
    (word) => Array.from(word).length >= SHORTEST_WORD && !/\d/.test(word),
  );
  return { words: isName ? [...new Set(words)] : [whole] };
}

/** Records never change, so each is folded once however many letters are typed. */
const foldedTexts = new WeakMap<Searchable, string>();

function textOf(record: Searchable): string {
  const { ticketNo, customer, unit } = record;
  const text =
    foldedTexts.get(record) ??
    [ticketNo ?? '', customer.name, ...unit.formerSerials, unit.serialNo, customer.phone]
      .map(fold)
      .join(' ');
  foldedTexts.set(record, text);
  return text;
}

export function matchesTerm(record: Searchable, { words, nationalNumber }: Term): boolean {
  const text = textOf(record);
  if (words.length > 0 && words.every((word) => text.includes(word))) return true;
  return nationalNumber !== undefined && fold(record.customer.phone).includes(nationalNumber);
}
