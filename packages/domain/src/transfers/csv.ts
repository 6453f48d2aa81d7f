export type CsvValue = string | number | boolean | null | undefined;

/** Tells Excel that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run as a formula, or an import would take for a spoiled cell. */
const NEEDS_GUARD = /^'*([=+\-@\t\r＝＋－＠]|#[A-Z/#]{3}|\?\?)/;

/** Some spreadsheets split on semicolons or tabs, which would start a new cell mid-text. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

function csvCell(value: CsvValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = NEEDS_GUARD.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Rows as CSV that is safe to open in a spreadsheet: an apostrophe keeps formulas as text. */
export function csvLines(rows: CsvValue[][]): string {
  return rows.map((row) => `${row.map(csvCell).join(',')}\r\n`).join('');
}

/** Takes off the apostrophe that `csvLines` put on. */
export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
