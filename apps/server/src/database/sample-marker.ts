import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** True for a database that `npm run dev` filled, whose accounts all share a published password. */
export async function isSampleDatabase(db: Queryable): Promise<boolean> {
  const rows = await db.rows(sql`select from sample_marker`);
  return rows.length > 0;
}
