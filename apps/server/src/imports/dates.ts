import { UTCDate } from '@date-fns/utc';
import { asPlainCode } from '@fsc/domain/input/digits';
import { isDay } from '@fsc/domain/input/fields';
import { addDays, dayOf, type Day } from '@fsc/domain/time/calendar';
import type { DateOrder } from '@fsc/domain/transfers/options';
import { parse } from 'date-fns/parse';
import { memoize } from 'es-toolkit';

export const AMBIGUOUS = Symbol('day and month could be either way round');

/** A cell's date, or nothing if it holds none. */
export type ReadDate = (cell: string) => Day | typeof AMBIGUOUS | undefined;

/** Two-digit years fall within 50 years of this: 1970 to 2069. */
const MID_CENTURY = new UTCDate('2020-01-01');

const SERIAL_NUMBER_OF_1970 = 25_569;
const LAST_SERIAL_NUMBER = 99_999;

const WITH_ZONE = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/i;
const LONGEST_DATE = 50;

const PLAIN_PATTERNS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yy',
  'MMMM d yyyy',
  'yyyy MMMM d',
  'EEEE d MMMM yyyy',
  'EEEE MMMM d yyyy',
  'dMMMyyyy',
];
const ORDERED_PATTERNS: Record<DateOrder, string[]> = {
  dmy: ['d M yy', 'd M yyyy'],
  mdy: ['M d yy', 'M d yyyy'],
  ymd: ['yy M d'],
};

/** Spreadsheets keep a date as a count of days, and show that when a cell loses its format. */
export function dayOfSerialNumber(days: number): Day | undefined {
  const isInRange = days >= SERIAL_NUMBER_OF_1970 && days <= LAST_SERIAL_NUMBER;
  return isInRange ? addDays('1970-01-01', Math.floor(days) - SERIAL_NUMBER_OF_1970) : undefined;
}

function matching(cell: string, patterns: string[]): Day | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const words = asPlainCode(cell)
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  return patterns
    .map((pattern) => parse(words, pattern, MID_CENTURY).toJSON()?.slice(0, 10) ?? '')
    .find(isDay);
}

/** A date that reads the same in every country. */
function plainDay(cell: string, timeZone: string): Day | undefined {
  if (isDay(cell)) return cell;
  if (/^\d{5}(\.\d+)?$/.test(cell)) return dayOfSerialNumber(Number(cell));
  const isInstant = WITH_ZONE.test(cell) && isDay(cell.slice(0, 10)) && Date.parse(cell) >= 0;
  return isInstant ? dayOf(cell, timeZone) : matching(cell, PLAIN_PATTERNS);
}

/** 25/03 can only be day first and 03/25 month first. A column with both, or neither, shows none. */
function orderShownBy(column: string[]): DateOrder | undefined {
  const shown = new Set<DateOrder>();
  for (const cell of column) {
    const [, first, second] = /^(\d\d?)[\s./-]+(\d\d?)[\s./-]+\d/.exec(asPlainCode(cell)) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) shown.add('dmy');
    if (Number(second) > 12 && Number(first) <= 12) shown.add('mdy');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Reads one column's dates, in the order that was given or else that its own values show. */
export function dateReader(column: string[], timeZone: string, given?: DateOrder): ReadDate {
  const order = given ?? orderShownBy(column);

  function orderedDay(cell: string): ReturnType<ReadDate> {
    if (order) return matching(cell, ORDERED_PATTERNS[order]);
    const dayFirst = matching(cell, ORDERED_PATTERNS.dmy);
    return dayFirst === matching(cell, ORDERED_PATTERNS.mdy) ? dayFirst : AMBIGUOUS;
  }

  return memoize((cell: string) => plainDay(cell, timeZone) ?? orderedDay(cell));
}
