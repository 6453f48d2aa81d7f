import sql, { type Sql } from 'sql-template-tag';

/**
 * `= any(values)`, as a plain `=` when there is one value. PostgreSQL prices a prepared `any` at
 * ten values, so it would otherwise plan a one-row query afresh every time.
 */
export function isOneOf(values: string[]): Sql {
  return values.length === 1 ? sql`= ${values[0]}` : sql`= any(${values})`;
}
