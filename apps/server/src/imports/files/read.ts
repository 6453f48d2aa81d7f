import { RefusalError } from '@fsc/domain/refusals';
import { importLimits } from '@fsc/domain/transfers/limits';
import { readCsv, type RateRows } from './csv';
import { rowCollector, type Sheet } from './sheet';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** A CSV or xlsx file's sheets that hold something. The content decides which it is, not a name. */
export async function readSheets(
  file: Buffer,
  rate: RateRows,
  onRead: (rows: number) => void,
): Promise<Sheet[]> {
  if (file.length > importLimits.fileBytes) throw new RefusalError('import-too-large');

  const addRow = rowCollector(onRead);
  const isZip = file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const sheets = isZip ? await readXlsx(file, addRow) : [await readCsv(file, rate, addRow)];
  return sheets.filter(({ rows }) => rows.length > 0);
}
