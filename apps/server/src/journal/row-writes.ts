import type { Change } from '@fsc/domain/changes/change';
import type { Step } from '@fsc/domain/changes/step';
import type { Table } from '@fsc/domain/changes/tables';
import { fold } from '@fsc/domain/search/fold';
import { mapKeys } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { columns } from '../database/columns';
import { sqlName } from '../database/json';

type Fields = Record<string, unknown>;

function getRowKey({ table, id }: Change): string {
  return `${table}/${id}`;
}

/**
 * Splits `steps` into groups that can each share a statement. Only an update can merge into a row's
 * earlier change: a merged insert or delete would bypass the primary key and keep the old `position`.
 */
export function groupMergeableSteps<Kind extends Step>(steps: Kind[]): Kind[][] {
  const groups: Kind[][] = [[]];
  const changedRowKeys = new Set<string>();
  for (const step of steps) {
    const insertsAndDeletes = step.changes.filter(({ before, after }) => !before || !after);
    if (insertsAndDeletes.some((change) => changedRowKeys.has(getRowKey(change)))) {
      groups.push([]);
      changedRowKeys.clear();
    }
    groups.at(-1)?.push(step);
    for (const change of step.changes) changedRowKeys.add(getRowKey(change));
  }
  return groups;
}

/** One statement can change a row only once, so each row's changes are merged. */
function mergeByRow(changes: Change[]): Change[] {
  const merged = new Map<string, Change>();
  for (const change of changes) {
    const key = getRowKey(change);
    const { before, after } = merged.get(key) ?? change;
    merged.set(key, { ...change, before, after: change.after && { ...after, ...change.after } });
  }
  return [...merged.values()];
}

/** Search compares folded names, and folding is a rule of the domain, not of the database. */
function storedFields({ table, id, after }: Change): Fields {
  const isNamed = table === 'customers' && typeof after?.name === 'string';
  return isNamed ? { ...after, id, nameFolded: fold(String(after.name)) } : { ...after, id };
}

function storedColumns(table: Table): string[] {
  return [...Object.keys(columns[table]), ...(table === 'customers' ? ['nameFolded'] : [])];
}

function asJson(rows: object[]): string {
  return JSON.stringify(rows.map((row) => mapKeys(row, (_value, field) => sqlName(String(field)))));
}

export function insertRows(table: string, fields: string[], rows: object[]): Sql {
  const name = raw(sqlName(table));
  const list = raw(fields.map(sqlName).join(', '));
  return sql`
    insert into ${name} (${list})
    select ${list} from jsonb_populate_recordset(null::${name}, ${asJson(rows)})`;
}

/** A single row is found by its key alone, which keeps the prepared plan right at any table size. */
function updateRows(table: Table, changes: Change[]): Sql {
  const list = raw(storedColumns(table).map(sqlName).join(', '));
  const edits = asJson(changes.map(storedFields));
  const source =
    changes.length === 1
      ? sql`(select ${edits}::jsonb -> 0 as edit) edits`
      : sql`jsonb_array_elements(${edits}) edit`;
  return sql`
    update ${raw(sqlName(table))} target
    set (${list}) = (select ${list} from jsonb_populate_record(target, edit))
    from ${source} where target.id = (edit ->> 'id')::uuid`;
}

function writesTo(table: Table, changes: Change[]): Sql[] {
  const inserted = changes.filter(({ before }) => !before).map(storedFields);
  const updated = changes.filter(({ before, after }) => before && after);
  const deletedIds = changes.filter(({ after }) => !after).map(({ id }) => id);

  const writes: Sql[] = [];
  if (inserted.length > 0) writes.push(insertRows(table, storedColumns(table), inserted));
  if (updated.length > 0) writes.push(updateRows(table, updated));
  if (deletedIds.length > 0) {
    writes.push(sql`delete from ${raw(sqlName(table))} where id = any(${deletedIds})`);
  }
  return writes;
}

/** The statements that save any number of changes: at most three for each table. */
export function rowWrites(changes: Change[]): Sql[] {
  const merged = mergeByRow(changes);
  const tables = [...new Set(merged.map(({ table }) => table))].toSorted();
  return tables.flatMap((table) =>
    writesTo(
      table,
      merged.filter((change) => change.table === table),
    ),
  );
}
