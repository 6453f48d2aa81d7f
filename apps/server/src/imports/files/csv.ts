import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { RefusalError } from '@fsc/domain/refusals';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import { unreadable, type AddRow, type Sheet, type SheetRow } from './sheet';

/** How well rows look like the start of the table that is wanted. Higher is better. */
export type RateRows = (rows: SheetRow[]) => number;

const SEPARATORS = [',', ';', '\t', '|'] as const;
const CHUNK_BYTES = 32 * 1024;
const EXCEL_COLUMNS = 16_384;

const lenient: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // Without this, one endless line of separators would fill the memory with empty cells.
  ignore_last_delimiters: EXCEL_COLUMNS,
};

function firstRows(start: string, delimiter: string): SheetRow[] {
  const options = { ...lenient, delimiter, skip_records_with_error: true };
  return parseAll(start, options).map((cells, index) => ({
    number: index + 1,
    cells,
  }));
}

async function* textOf(file: Buffer, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding);
  for (let start = 0; start < file.length; start += CHUNK_BYTES) {
    yield decoder.decode(file.subarray(start, start + CHUNK_BYTES), { stream: true });
    await letOthersRun();
  }
}

/** The separator is the one under which the header makes most sense. */
export async function readCsv(file: Buffer, rate: RateRows, addRow: AddRow): Promise<Sheet> {
  // Excel's plain CSV is Windows-1252.
  const encoding = getBOMEncoding(file) ?? (isUtf8(file) ? 'utf-8' : 'windows-1252');
  const start = new TextDecoder(encoding).decode(file.subarray(0, CHUNK_BYTES));
  const isBinary = start.slice(0, 16).includes('\0');
  if (isBinary) throw new RefusalError('unreadable-file');

  const delimiter = maxBy(SEPARATORS, (separator) => rate(firstRows(start, separator)));
  const parser = parse({ ...lenient, delimiter });
  const sheet: Sheet = { name: null, rows: [] };

  async function collect(records: AsyncIterable<string[]>): Promise<void> {
    let number = 0;
    for await (const cells of records) addRow(sheet, { number: (number += 1), cells });
  }

  await collect(Readable.from(textOf(file, encoding)).pipe(parser)).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${parser.info.records + 1} opens a quotation mark and does not close it`);
  });
  return sheet;
}
