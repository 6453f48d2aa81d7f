import type { Change } from '@fsc/domain/changes/change';
import type { Table } from '@fsc/domain/changes/tables';
import { fold } from '@fsc/domain/search/fold';
import { mapKeys } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { columns } from '../database/columns';
import { sqlName } from '../database/json';

type Fields = Record<string, unknown>;

/**
 * One statement can change a row only once, so each row's changes are merged. An insert that reuses
 * an existing row's id stays separate, so that the primary key rejects it.
 */
function mergeByRow(changes: Change[]): Change[] {
  const merged = new Map<string, Change>();
  const duplicateInserts: Change[] = [];
  for (const change of changes) {
    const key = `${change.table}/${change.id}`;
    if (!change.before && merged.get(key)?.after) {
      duplicateInserts.push(change);
      continue;
    }
    const { before, after } = merged.get(key) ?? change;
    merged.set(key, { ...change, before, after: change.after && { ...after, ...change.after } });
  }
  return [...merged.values(), ...duplicateInserts].filter(({ before, after }) => before ?? after);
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
