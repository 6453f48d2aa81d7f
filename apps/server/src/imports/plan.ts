import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { changesSomething, type Change } from '@fsc/domain/changes/change';
import type { Step } from '@fsc/domain/changes/step';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import { columnsOf } from '@fsc/domain/transfers/columns';
import { kindLabels, type ImportKind } from '@fsc/domain/transfers/kinds';
import type { DateOrder } from '@fsc/domain/transfers/options';
import type { ImportReport, RowOutcome } from '@fsc/domain/transfers/report';
import { chunk, compact, isEqual } from 'es-toolkit';
import { keyOf } from './cells';
import type { SheetRow } from './files/sheet';
import { addFaults, addRow, describeEdits, emptyReport } from './findings';
import type { Importer, RowPlan } from './kinds/importer';
import { rowReader, type ReadRow } from './row-reader';
import type { Table } from './table';

/** Small enough that other requests wait only a moment for the batch in hand. */
const BATCH_ROWS = 250;

interface Planning {
  kind: ImportKind;
  table: Table;
  importer: Importer;
  timeZone: string;
  dateOrder?: DateOrder;
  /** Left out in a dry run. It gets no more batches once a row has an error. */
  save?: (batch: Step) => void;
  onDone: (rows: number) => void;
}

function outcomeOf(kind: ImportKind, changes: Change[]): RowOutcome {
  if (changes.some(({ table, before }) => table === kind && !before)) return 'created';
  return changes.length > 0 ? 'updated' : 'unchanged';
}

/** Checks every row and works out what it changes, a batch at a time. */
export async function planImport(planning: Planning): Promise<ImportReport> {
  const { kind, table, importer, save, onDone } = planning;
  const columns = columnsOf[kind];
  const [keyColumn] = columns;
  const read = rowReader({ ...planning, columns, schema: importer.schema });
  const report = emptyReport(table);
  const firstWithKey = new Map<string, SheetRow>();

  function keyIn({ cells, fields }: ReadRow<object>): string {
    return { ...cells, ...fields }[keyColumn.name] ?? '';
  }

  function planRepeat(row: ReadRow<object>, first: SheetRow): RowPlan | Refusal {
    const saysTheSame = isEqual(row.fields, {
      ...read(first).fields,
      [keyColumn.name]: keyIn(row),
    });
    if (importer.skipsRepeats && saysTheSame) {
      return { changes: [], isSkipped: true, note: `Repeats row ${first.number}` };
    }
    const message = `Row ${first.number} has the same ${keyColumn.label.toLowerCase()}`;
    return { ...refuse('invalid-input'), fields: { [keyColumn.name]: message } };
  }

  function planRow(source: SheetRow, row: ReadRow<object>): Change[] {
    const key = keyIn(row);
    const normalisedKey = keyOf(key);
    const first = firstWithKey.get(normalisedKey);
    if (key && !first) firstWithKey.set(normalisedKey, source);

    const plan = first ? planRepeat(row, first) : row.fields && importer.plan(row.fields);
    if (!plan || !row.fields || isRefusal(plan)) {
      const refused = plan && isRefusal(plan) ? plan.fields : {};
      addFaults(report, { ...row, faults: { ...refused, ...row.faults } });
      return [];
    }

    const changes = plan.changes.filter(changesSomething);
    const edits = changes.flatMap((change) => describeEdits(kind, importer, change));
    const note = compact([...edits, plan.note]).join('; ') || undefined;
    const outcome = plan.isSkipped ? 'skipped' : outcomeOf(kind, changes);
    addRow(report, { row: row.number, key, outcome, note });
    return changes;
  }

  async function saveBatch(batch: Step | undefined): Promise<void> {
    await yieldToEventLoop();
    if (batch && batch.changes.length > 0 && report.errorCount === 0) save?.(batch);
  }

  let plannedRowCount = 0;
  let unsavedBatch: Step | undefined;
  for (const sources of chunk(table.rows, BATCH_ROWS)) {
    await yieldToEventLoop();
    const rows = sources.map((source) => ({ source, row: read(source) }));
    const validRows = compact(rows.map(({ row }) => row.fields));
    // Queries run in order. With the look-up queued first, planning overlaps the previous write.
    await Promise.all([importer.lookUp?.(validRows), saveBatch(unsavedBatch)]);

    const changes = rows.flatMap(({ source, row }) => planRow(source, row));
    const detail = `${kindLabels[kind]}, rows ${sources[0]?.number}–${sources.at(-1)?.number}`;
    unsavedBatch = { action: 'importRows', detail, changes };
    plannedRowCount += sources.length;
    onDone(plannedRowCount);
  }
  await saveBatch(unsavedBatch);
  return report;
}
