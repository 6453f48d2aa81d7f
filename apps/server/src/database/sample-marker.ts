import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** True for a database that `npm run dev` filled, whose accounts all share a published password. */
export async function isSampleDatabase(db: Queryable): Promise<boolean> {
  const tables = await db.rows(sql`select where to_regclass('sample_marker') is not null`);
  return tables.length > 0 && (await db.rows(sql`select from sample_marker`)).length > 0;
}
