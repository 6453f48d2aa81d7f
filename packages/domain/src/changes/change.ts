import type { Rows, Table } from './tables';

/**
 * One row's change, in the form that is saved, replayed on the phone and audited.
 * An insert has no `before`, a delete no `after`, and an update holds only the fields that differ.
 */
export interface Change {
  table: Table;
  id: string;
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}

export function insert<Name extends Table>(table: Name, row: Rows[Name]): Change {
  return { table, id: row.id, before: null, after: { ...row } };
}

export function remove<Name extends Table>(table: Name, row: Rows[Name]): Change {
  return { table, id: row.id, before: { ...row }, after: null };
}

export function update<Name extends Table>(
  table: Name,
  row: Partial<Rows[Name]> & { id: string },
  edits: Partial<Rows[Name]>,
): Change {
  const current: Record<string, unknown> = row;
  const changed = Object.entries(edits).filter(
    ([field, value]) => value !== undefined && value !== current[field],
  );
  return {
    table,
    id: row.id,
    before: Object.fromEntries(changed.map(([field]) => [field, current[field]])),
    after: Object.fromEntries(changed),
  };
}

export function save<Name extends Table>(
  table: Name,
  existing: Rows[Name] | undefined,
  row: Rows[Name],
): Change {
  return existing ? update(table, existing, row) : insert(table, row);
}

export function changesSomething({ after }: Change): boolean {
  return after === null || Object.keys(after).length > 0;
}
