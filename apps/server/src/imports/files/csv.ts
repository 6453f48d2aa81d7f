import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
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

/** A byte-order mark overrules the encoding given. Excel's plain CSV is Windows-1252. */
function asUtf8(file: Buffer): Buffer {
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
  const isBinary = text.slice(0, 16).includes('\0');
  if (isBinary) throw new RefusalError('unreadable-file');
  return Buffer.from(text);
}

function firstRows(text: Buffer, delimiter: string): SheetRow[] {
  const options = { ...lenient, delimiter, skip_records_with_error: true };
  return parseAll(text.subarray(0, CHUNK_BYTES), options).map((cells, index) => ({
    number: index + 1,
    cells,
  }));
}

async function* inChunks(text: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < text.length; start += CHUNK_BYTES) {
    yield text.subarray(start, start + CHUNK_BYTES);
    await letOthersRun();
  }
}

/** The separator is the one under which the header makes most sense. */
export async function readCsv(file: Buffer, rate: RateRows, addRow: AddRow): Promise<Sheet> {
  const text = asUtf8(file);
  const delimiter = maxBy(SEPARATORS, (separator) => rate(firstRows(text, separator)));
  const sheet: Sheet = { name: null, rows: [] };

  const parser = parse({
    ...lenient,
    delimiter,
    on_record(cells, { records }) {
      addRow(sheet, { number: records, cells });
      return null;
    },
  });
  await pipeline(inChunks(text), parser.resume()).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${parser.info.records + 1} opens a quotation mark and does not close it`);
  });
  return sheet;
}
