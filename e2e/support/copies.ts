import sql from 'sql-template-tag';
import type { TestServer } from './server';

/**
 * Copies a complaint by plain SQL, as `OLD-1`, `OLD-2` and so on, all created at one moment long
 * ago. Copies of a Closed one are too old for any device to hold.
 */
export async function copyComplaint(server: TestServer, id: string, count: number) {
  await server.services.db.rows(sql`
    insert into complaints
    select copy.* from complaints c, generate_series(1, ${count}::int) n,
      jsonb_populate_record(c, jsonb_build_object(
        'id', md5(c.id || '/' || n)::uuid,
        'ticket_no', 'OLD-' || n,
        'created_at', now() - interval '400 days',
        'closed_at', c.closed_at - interval '300 days')) copy
    where c.id = ${id}`);
}
