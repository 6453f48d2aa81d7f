import { RefusalError, refuse } from '@fsc/domain/refusals';
import { importLimits } from '@fsc/domain/transfers/limits';
import { counted } from '@fsc/domain/words';
import { sumBy } from 'es-toolkit';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Blank rows are left out. */
  rows: SheetRow[];
}

export type AddRow = (sheet: Sheet, row: SheetRow) => void;

/** A title and other notes may come before the header, within this many rows. */
export const ROWS_BEFORE_DATA = 50;

const ROWS_PER_REPORT = 5000;

export function unreadable(detail: string): RefusalError {
  return new RefusalError({ ...refuse('unreadable-file'), detail });
}

export function tooLarge(limit: string): RefusalError {
  const detail = `A file can hold up to ${limit}. Split it, or delete what is not needed`;
  return new RefusalError({ ...refuse('import-too-large'), detail });
}

/** One string takes under half the memory of an array of them. No cell has a use for NUL. */
class PackedRow implements SheetRow {
  readonly number: number;
  readonly #text: string;

  constructor({ number, cells }: SheetRow) {
    this.number = number;
    this.#text = cells.map((cell) => cell.replaceAll('\0', '')).join('\0');
  }

  get cells(): string[] {
    return this.#text.split('\0');
  }
}

/** Gathers one file's rows, and stops the reading as soon as it passes a limit. */
export function rowCollector(onRead: (rows: number) => void): AddRow {
  const read = { rows: 0, cells: 0, characters: 0 };

  return (sheet, row) => {
    const width = row.cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (width === 0) return;
    sheet.rows.push(new PackedRow(row));
    read.rows += 1;
    read.cells += row.cells.length;
    read.characters += sumBy(row.cells, (cell) => cell.length);

    const { rows, columns, cells, characters } = importLimits;
    if (width > columns) throw tooLarge(counted(columns, 'column'));
    if (read.rows > rows + ROWS_BEFORE_DATA) throw tooLarge(counted(rows, 'row'));
    if (read.cells > cells) throw tooLarge(counted(cells, 'cell'));
    if (read.characters > characters) throw new RefusalError('import-too-large');
    if (read.rows % ROWS_PER_REPORT === 0) onRead(read.rows);
  };
}
