import type { Person } from '@fsc/domain/accounts/user';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import type { CsvRecord } from './send-csv';

export interface Selection {
  reader: Person;
  /** The list's filters, as a condition on `complaints c`. */
  matching: Sql;
  /** The `cursor` of the last row that was sent. */
  after?: string;
}

export interface Exporter {
  headings: string[];
  /** Selects the next rows: a column for each heading, and `cursor`. */
  page: (selection: Selection) => Sql;
}

export const onePage = sql`limit 1000`;

/** Each page is a query of its own, so a slow download holds no connection and no snapshot. */
export async function* pagesOf(
  db: Queryable,
  { page }: Exporter,
  selection: Selection,
): AsyncGenerator<CsvRecord[]> {
  let after: string | undefined;
  do {
    const query = page({ ...selection, after });
    const rows = await db.rows<CsvRecord & { cursor: string }>(query, { planEachTime: true });
    yield rows;
    after = rows.at(-1)?.cursor;
  } while (after);
}
