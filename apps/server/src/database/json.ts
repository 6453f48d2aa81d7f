import type { Rows, Table } from '@fsc/domain/changes/tables';
import { memoize } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { columns } from './columns';

/** The SQL name of a table or field. Digits start no new word, so `sha256` stays whole. */
export const sqlName = memoize((name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

/** A `timestamptz` expression, spelled as `Date.toISOString` would. */
export function isoTime(expression: string): Sql {
  return raw(`to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

/** A select list that gives a record's fields their domain names. */
export function fieldsOf<Name extends Table>(
  table: Name,
  alias: string,
  only?: readonly (keyof Rows[Name] & string)[],
): Sql {
  const kinds: Record<string, string> = columns[table];
  const list = (only ?? Object.keys(kinds)).map((field) => {
    const column = `${alias}.${sqlName(field)}`;
    return `${kinds[field] === 'time' ? isoTime(column).text : column} as "${field}"`;
  });
  return raw(list.join(', '));
}

/** A select list as one JSON object. PostgreSQL builds JSON faster than Node serialises rows. */
export function jsonObject(selectList: Sql): Sql {
  return sql`(select to_json(fields) from (select ${selectList}) fields)`;
}

/** A query's rows as a JSON array, in the query's order. */
export function jsonArray(query: Sql): Sql {
  return sql`to_json(array(select item from (${query}) item))`;
}

export function recordJson<Name extends Table>(
  table: Name,
  alias: string,
  only?: readonly (keyof Rows[Name] & string)[],
): Sql {
  return jsonObject(fieldsOf(table, alias, only));
}
