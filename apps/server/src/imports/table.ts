import type { Column } from '@fsc/domain/transfers/columns';
import type { ImportOptions } from '@fsc/domain/transfers/options';
import type { ImportError, Layout } from '@fsc/domain/transfers/report';
import { compact, isEqual } from 'es-toolkit';
import { keyOf } from './cells';
import { readSheets } from './files/read';
import { unreadable, type Sheet, type SheetRow } from './files/sheet';
import {
  countRecognised,
  findHeader,
  headingsLike,
  headingsOf,
  rateHeader,
  type Heading,
} from './header';

/** A file's rows of data, and where each column is found in them. */
export interface Table {
  layout: Layout;
  rows: SheetRow[];
  cell: (cells: string[], column: Column) => string;
  /** True when a stray separator has pushed a CSV row's cells out from under their headings. */
  isShifted: (cells: string[]) => boolean;
  /** What the admin must answer before any row can be read. */
  questions: ImportError[];
}

interface Matches {
  sources: Map<string, Heading>;
  /** Why a column has no source, by column. */
  unmatched: Map<string, string>;
}

function quoted(names: (string | null)[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

/** The named sheet, or else those whose headers fit best. */
function likeliestSheets(sheets: Sheet[], columns: Column[], wanted?: string): Sheet[] {
  if (wanted) {
    const named = sheets.filter(({ name }) => keyOf(name ?? '') === keyOf(wanted));
    if (named.length === 0) throw unreadable(`The file has no sheet named "${wanted}"`);
    return named;
  }
  const fits = sheets.map(({ rows }) => {
    const header = findHeader(rows, columns);
    return header ? countRecognised(header, columns) : 0;
  });
  const best = Math.max(...fits);
  return sheets.filter((_sheet, index) => fits[index] === best);
}

function matchColumns(columns: Column[], headings: Heading[], options: ImportOptions): Matches {
  const { columns: chosen = {}, values = {} } = options;
  const taken = Object.values(chosen).map(keyOf);
  const free = headings.filter(({ name }) => !taken.includes(keyOf(name)));
  const { sources, unmatched }: Matches = { sources: new Map(), unmatched: new Map() };

  for (const column of columns) {
    const { name, label, isOptional } = column;
    const wanted = chosen[name];
    const found =
      wanted === undefined
        ? headingsLike(column, free)
        : headings.filter((heading) => keyOf(heading.name) === keyOf(wanted));

    if (found.length > 1) {
      const names = quoted(found.map((heading) => heading.name));
      unmatched.set(name, `${label} could be any of ${names}. Choose one`);
    } else if (found[0]) {
      sources.set(name, found[0]);
    } else if (wanted) {
      unmatched.set(name, `No column has the heading "${wanted}"`);
    } else if (!isOptional && !values[name]) {
      unmatched.set(
        name,
        `${label} is missing. Match a column to it, or give one value for every row`,
      );
    }
  }
  return { sources, unmatched };
}

export async function readTable(
  file: Buffer,
  columns: Column[],
  options: ImportOptions,
  onRead: (rows: number) => void,
): Promise<Table> {
  const rate = (rows: SheetRow[]): number => rateHeader(findHeader(rows, columns), columns);
  const sheets = await readSheets(file, rate, onRead);
  const likeliest = likeliestSheets(sheets, columns, options.sheet);
  const [sheet] = likeliest;
  const header = sheet && findHeader(sheet.rows, columns);
  if (!header) throw unreadable('The file is empty');

  const headerCells = header.cells;
  // A report that was laid out for printing repeats its header on each page.
  const rows = sheet.rows.filter(
    ({ number, cells }) => number > header.number && !isEqual(cells, headerCells),
  );
  const headings = headingsOf(header, rows);
  const { sources, unmatched } = matchColumns(columns, headings, options);
  const used = new Set(sources.values());

  const questions = new Map<string | null, string>(unmatched);
  if (likeliest.length > 1) {
    questions.set(null, `Choose one of the sheets ${quoted(likeliest.map(({ name }) => name))}`);
  }

  return {
    rows,
    questions: [...questions].map(([column, message]) => ({ row: header.number, column, message })),
    cell(cells, { name }) {
      const source = sources.get(name);
      return (source && cells[source.index]?.trim()) || (options.values?.[name] ?? '');
    },
    isShifted: (cells) => sheet.name === null && cells.slice(headerCells.length).some(Boolean),
    layout: {
      sheets: compact(sheets.map(({ name }) => name)),
      sheet: likeliest.length > 1 ? null : sheet.name,
      headings: headings.map(({ name }) => name),
      columns: Object.fromEntries([...sources].map(([column, { name }]) => [column, name])),
      missingColumns: [...unmatched.keys()],
      unusedColumns: headings.filter((heading) => !used.has(heading)).map(({ name }) => name),
    },
  };
}
