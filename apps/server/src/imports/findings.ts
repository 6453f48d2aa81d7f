import type { Change } from '@fsc/domain/changes/change';
import { labelOfColumn } from '@fsc/domain/transfers/columns';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import type { ImportReport, RowReport } from '@fsc/domain/transfers/report';
import type { Importer } from './kinds/importer';
import { ASK_DATE_ORDER, WHOLE_ROW, type ReadRow } from './row-reader';
import type { Table } from './table';

// Everything is counted. These keep the lists to what a reply can carry.
const LISTED_ERRORS = 200_000;
const LISTED_PLAIN_ROWS = 10_000;
const QUOTED_CHARACTERS = 100;

export function emptyReport({ layout, rows, questions }: Table): ImportReport {
  return {
    saved: false,
    rowCount: rows.length,
    created: 0,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    ...layout,
    needsDateOrder: false,
    errorCount: questions.length,
    errors: [...questions],
    rows: [],
    passwords: [],
  };
}

export function addFaults(report: ImportReport, { number, cells, faults }: ReadRow<object>): void {
  for (const [name, message] of Object.entries(faults)) {
    report.errorCount += 1;
    report.needsDateOrder ||= message === ASK_DATE_ORDER;
    if (report.errors.length >= LISTED_ERRORS) continue;

    const column = name === WHOLE_ROW ? null : name;
    const value = cells[name]?.slice(0, QUOTED_CHARACTERS);
    report.errors.push({ row: number, column, value, message });
  }
}

export function addRow(report: ImportReport, row: RowReport): void {
  report[row.outcome] += 1;
  if (row.note || report.rows.length < LISTED_PLAIN_ROWS) report.rows.push(row);
}

function formatValue(value: unknown, { named }: Importer): string {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return 'none';
  return named?.find(({ id }) => id === value)?.name ?? value;
}

/** An update in words, such as "Warranty months: 60 → 84". */
export function describeEdits(kind: ImportKind, importer: Importer, change: Change): string[] {
  return Object.entries(change.before ?? {}).map(([field, before]) => {
    const label = labelOfColumn(kind, field.replace(/Id$/, ''));
    const after = change.after?.[field];
    return `${label}: ${formatValue(before, importer)} → ${formatValue(after, importer)}`;
  });
}
