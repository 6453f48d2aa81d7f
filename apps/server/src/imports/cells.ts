import { isPrintableAscii } from '@fsc/domain/input/digits';
import type { Column } from '@fsc/domain/transfers/columns';
import { withoutFormulaGuard } from '@fsc/domain/transfers/csv';

const SPREADSHEET_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|NAME\?|#{3,})$/;
const ROUNDED = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const LOST_LETTERS = /^\?{2}[?\s.,-]*$|\ufffd/;

/** Western words have an accent here and there. Another script, read as Western, is all accents. */
const MISREAD_SCRIPT = /[\u00a1-\u00ff]{4}/;

const NOTHING = /^(-+|n\/?a|null|nil|none)$/i;

/** `'00123` and `="00123"` are how people make a spreadsheet keep a number as text. */
const KEPT_AS_TEXT = /^'(\d.*)$|^="(.*)"$/;

/** Evens out what cannot be seen: how accents are stored, kinds of space, and control codes. */
export function tidy(text: string): string {
  if (isPrintableAscii(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/(?! )[\p{Zs}\t]/gu, ' ')
    .replace(/(?!\n)[\p{Cc}\u200b\ufeff]/gu, '')
    .trim();
}

/** What tells one name, code or serial from another. */
export function keyOf(text: string): string {
  return tidy(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[‘’]/g, "'");
}

/** A cell's value, without what was added to it for a spreadsheet's sake. */
export function valueOfCell(cell: string, { type }: Column): string {
  const text = tidy(cell);
  if (type === 'text') return withoutFormulaGuard(text);
  if (type === 'code') return withoutFormulaGuard(text.replace(KEPT_AS_TEXT, '$1$2'));
  return NOTHING.test(text) ? '' : text;
}

/** What a spreadsheet has done to a value, if it has spoiled it. */
export function damageTo(value: string, { type }: Column): string | undefined {
  if (SPREADSHEET_ERROR.test(value)) return 'The cell holds a spreadsheet error, not a value';
  if (type === 'code' && ROUNDED.test(value)) {
    return 'A spreadsheet turned this into scientific notation and lost digits. Format the column as text and enter it again';
  }
  if (LOST_LETTERS.test(value) || MISREAD_SCRIPT.test(value)) {
    return 'Letters were lost or garbled when the file was saved. Save the original as CSV UTF-8 or as .xlsx';
  }
  return undefined;
}
