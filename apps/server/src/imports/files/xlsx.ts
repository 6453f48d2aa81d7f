import { RefusalError } from '@fsc/domain/refusals';
import type { AddRow, Sheet } from './sheet';
import { readWorkbook, showPlainly, textOfRun, type Workbook } from './workbook';
import { openXmlArchive, type ReadXml, type XmlElement } from './xml-archive';

/** The position of a cell such as `C7` in its row, from 0. */
function columnOf(reference: string): number {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0] ?? 'A';
  return letters.split('').reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function textOfCell({ strings, styles }: Workbook, cell: XmlElement, stored: string): string {
  const { t: type = 'n', s: style = 0 } = cell.attributes;
  if (type === 's') return strings[Number(stored)] ?? '#REF!';
  if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
  if (type === 'n') return (styles[Number(style)] ?? showPlainly)(Number(stored));
  return stored;
}

async function readSheet(
  readXml: ReadXml,
  workbook: Workbook,
  { name, path }: Workbook['sheets'][number],
  addRow: AddRow,
): Promise<Sheet> {
  const sheet: Sheet = { name, rows: [] };
  let number = 0;
  let cells: string[] = [];
  let column = -1;
  let stored = '';

  await readXml(path, {
    v: ({ text }) => (stored = text),
    t: (run) => (stored += textOfRun(run)),
    c(cell) {
      column = cell.attributes.r ? columnOf(cell.attributes.r) : column + 1;
      if (stored.trim()) cells[column] = textOfCell(workbook, cell, stored);
      stored = '';
    },
    row({ attributes }) {
      number = Number(attributes.r) || number + 1;
      addRow(sheet, { number, cells: Array.from(cells, (cell) => cell ?? '') });
      cells = [];
      column = -1;
    },
  });
  return sheet;
}

/**
 * Reads the visible sheets as text. It works from the XML, since an import needs what ready-made
 * readers drop (error cells, zeros that only a format shows) and limits that apply while it reads.
 */
export async function readXlsx(file: Buffer, addRow: AddRow): Promise<Sheet[]> {
  try {
    const readXml = await openXmlArchive(file);
    const workbook = await readWorkbook(readXml);
    const sheets: Sheet[] = [];
    for (const part of workbook.sheets)
      sheets.push(await readSheet(readXml, workbook, part, addRow));
    return sheets;
  } catch (error) {
    throw error instanceof RefusalError ? error : new RefusalError('unreadable-file');
  }
}
