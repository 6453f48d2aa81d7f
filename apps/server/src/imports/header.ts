import { fold } from '@fsc/domain/search/fold';
import type { Column } from '@fsc/domain/transfers/columns';
import { maxBy, memoize } from 'es-toolkit';
import { tidy } from './cells';
import { ROWS_BEFORE_DATA, type SheetRow } from './files/sheet';

export interface Heading {
  index: number;
  text: string;
  /** The text, with the column's letter where the text alone would not tell it from another. */
  name: string;
}

/** One recognised heading counts for more than any number of other cells. */
const RECOGNISED = 1000;
const LONGEST_HEADING = 100;

function headingIn(cell: string): string {
  return tidy(cell.slice(0, LONGEST_HEADING)).replace(/\s+/g, ' ');
}

/** A column's folded names, its own first. */
const namesOf = memoize(({ name, label, aliases }: Column) => [name, label, ...aliases].map(fold));

/** A heading as it stands, and without a hint such as the one in "Install date (dd/mm/yyyy)". */
function readingsOf(heading: string): string[] {
  return [fold(heading), fold(heading.replace(/[([].*/, ''))];
}

/** 2 for the column's own name, 1 for another name for it, and 0 for neither. */
function likeness(heading: string, column: Column): number {
  const [readings, names] = [readingsOf(heading), namesOf(column)];
  if (readings[0] === names[0]) return 2;
  return readings.some((reading) => names.includes(reading)) ? 1 : 0;
}

function filledCells({ cells }: SheetRow): string[] {
  return cells.filter(Boolean).map(headingIn);
}

export function countRecognised(row: SheetRow, columns: Column[]): number {
  const readings = new Set(filledCells(row).flatMap(readingsOf));
  return columns.filter((column) => namesOf(column).some((name) => readings.has(name))).length;
}

export function rateHeader(row: SheetRow | undefined, columns: Column[]): number {
  return row ? countRecognised(row, columns) * RECOGNISED + filledCells(row).length : 0;
}

/** The row that names most columns. Titles and notes above a table are narrower than it is. */
export function findHeader(rows: SheetRow[], columns: Column[]): SheetRow | undefined {
  const first = rows.slice(0, ROWS_BEFORE_DATA);
  const widest = Math.max(...first.map((row) => filledCells(row).length));
  const wide = first.filter((row) => filledCells(row).length >= Math.min(widest / 2, 3));
  return maxBy(wide, (row) => rateHeader(row, columns));
}

function letterOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}

/** Every column of the file that has a heading or a value. */
export function headingsOf(header: SheetRow, rows: SheetRow[]): Heading[] {
  const inUse = new Set<number>();
  for (const { cells } of [header, ...rows]) {
    cells.forEach((cell, index) => cell.trim() && inUse.add(index));
  }

  const texts = header.cells.map(headingIn);
  return [...inUse]
    .toSorted((one, other) => one - other)
    .map((index) => {
      const text = texts[index] ?? '';
      if (!text) return { index, text, name: `Column ${letterOf(index)}` };
      const isRepeated = texts.indexOf(text) !== texts.lastIndexOf(text);
      return { index, text, name: isRepeated ? `${text} (column ${letterOf(index)})` : text };
    });
}

/** The headings that fit a column best. More than one is for the admin to choose between. */
export function headingsLike(column: Column, headings: Heading[]): Heading[] {
  const best = Math.max(1, ...headings.map(({ text }) => likeness(text, column)));
  return headings.filter(({ text }) => likeness(text, column) === best);
}
