import { sampleId } from '@fsc/dev/sample/ids';
import sql, { raw } from 'sql-template-tag';
import { complaintId } from './sample';
import type { TestServer } from './server';

/** Copies a sample row `count` times, with `changes` made to the nth copy. */
async function copyRow(db, table: string, id: string, count: number, changes: string) {
  const [{ columns }] = await db.rows(sql`
    select string_agg(column_name, ', ') as columns from information_schema.columns
    where table_name = ${table} and is_generated = 'NEVER' and is_identity = 'NO'`);
  await db.rows(sql`
    insert into ${raw(table)} (${raw(columns)})
    select ${raw(columns)} from (
      select copy.* from ${raw(table)} original, generate_series(1, ${count}::int) n,
        jsonb_populate_record(original, jsonb_build_object(${raw(changes)})) copy
      where original.id = ${id}) copies`);
}

/** Adds Open complaints, each with its own customer and unit, scattered around Pune. */
export async function addJobsAroundPune({ services: { db } }: TestServer, count: number) {
  const [customer, unit] = [`md5('customer' || n)`, `md5('unit' || n)`];
  await copyRow(
    db,
    'customers',
    sampleId('customer', 'Mahesh Kale'),
    count,
    `'id', ${customer}, 'lat', 18.55 + sin(n) * (n % 89) / 300, 'lng', 73.85 + cos(n) * (n % 97) / 300`,
  );
  await copyRow(
    db,
    'units',
    sampleId('unit', 'INV-18204'),
    count,
    `'id', ${unit}, 'customer_id', ${customer}, 'serial_no', 'MANY-' || n`,
  );
  await copyRow(
    db,
    'complaints',
    complaintId('unassigned'),
    count,
    `'id', md5('job' || n), 'unit_id', ${unit}, 'customer_id', ${customer}, 'ticket_no', 'SC-' || 500000 + n`,
  );
}

/**
 * Copies a complaint as `OLD-1`, `OLD-2` and so on, all created at one moment long ago. Copies of a
 * Closed one are too old for any device to hold.
 */
export function copyComplaint({ services: { db } }: TestServer, id: string, count: number) {
  const changes = `
    'id', md5(original.id || '/' || n), 'ticket_no', 'OLD-' || n,
    'created_at', now() - interval '400 days', 'closed_at', original.closed_at - interval '300 days'`;
  return copyRow(db, 'complaints', id, count, changes);
}
