import { validate } from '@fsc/domain/input/validate';
import type { Column } from '@fsc/domain/transfers/columns';
import type { DateOrder } from '@fsc/domain/transfers/options';
import type Joi from 'joi';
import { damageTo, valueOfCell } from './cells';
import { AMBIGUOUS, dateReader, type ReadDate } from './dates';
import type { SheetRow } from './files/sheet';
import type { Table } from './table';

/** The key in `faults` for what is wrong with a row as a whole. */
export const WHOLE_ROW = '';

export const ASK_DATE_ORDER =
  'The column does not show whether the day or the month comes first. Choose the date order';

const TOTALS = /^(grand |sub ?)?totals?:?$/i;

export interface ReadRow<Fields> {
  number: number;
  cells: Record<string, string>;
  /** The checked values of a row that has no faults. */
  fields?: Fields;
  /** What is wrong, by column. */
  faults: Record<string, string>;
}

interface Reading<Fields> {
  table: Table;
  columns: Column[];
  schema: Joi.ObjectSchema<Fields>;
  timeZone: string;
  dateOrder?: DateOrder;
}

function faultOfRow(table: Table, { number, cells }: SheetRow): string | undefined {
  if (table.isShifted(cells)) {
    return 'The row has more cells than the header. Put quotes around text that holds the separator';
  }
  const isTotals = number === table.rows.at(-1)?.number && TOTALS.test(cells.find(Boolean) ?? '');
  return isTotals ? 'This is a row of totals. Delete it' : undefined;
}

/** Turns a table's rows into the fields that the domain's rules accept. */
export function rowReader<Fields>(reading: Reading<Fields>): (row: SheetRow) => ReadRow<Fields> {
  const { table, columns, schema, timeZone, dateOrder } = reading;

  const dateReaders = new Map<Column, ReadDate>();
  for (const column of columns.filter(({ type }) => type === 'date')) {
    const dates = new Set<string>();
    for (const { cells } of table.rows) dates.add(table.cell(cells, column));
    dateReaders.set(column, dateReader([...dates], timeZone, dateOrder));
  }

  return ({ number, cells }) => {
    const read: ReadRow<Fields> = { number, cells: {}, faults: {} };
    const rowFault = faultOfRow(table, { number, cells });
    if (rowFault) return { ...read, faults: { [WHOLE_ROW]: rowFault } };

    const input: Record<string, string> = {};
    for (const column of columns) {
      const cell = table.cell(cells, column);
      const value = valueOfCell(cell, column);
      if (value === '') continue;

      const day = dateReaders.get(column)?.(value);
      const fault = day === AMBIGUOUS ? ASK_DATE_ORDER : damageTo(cell, column);
      if (fault) read.faults[column.name] = fault;
      read.cells[column.name] = value;
      input[column.name] = typeof day === 'string' ? day : value;
    }

    // joi is much quicker with no options, so only a row that fails is asked for all its sentences.
    const { value, error } = schema.validate(input);
    if (error) read.faults = { ...validate(schema, input).refusal?.fields, ...read.faults };
    if (Object.keys(read.faults).length === 0) read.fields = value;
    return read;
  };
}
