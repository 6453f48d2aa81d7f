import type { Queue } from '@fsc/domain/search/queues';
import type { Instant } from '@fsc/domain/time/calendar';
import sql, { type Sql } from 'sql-template-tag';

export const unresolved = sql`c.status in ('Open', 'InProgress')`;

/** The rows of `users p` who can be given complaints in their region. */
export const fieldStaff = sql`p.active and p.role in ('technician', 'supervisor')`;

/** `isInQueue` as a condition on `complaints c`. */
export function inQueue(queue: Queue, now: Instant): Sql {
  switch (queue) {
    case 'unassigned':
      return sql`${unresolved} and c.assignee_id is null`;
    case 'due-soon':
      return sql`${unresolved}
        and c.due_at - ${now}::timestamptz between interval '0' and (c.due_at - c.created_at) / 4`;
    case 'breached':
      return sql`${unresolved} and c.due_at < ${now}`;
    case 'parts':
      return sql`c.status <> 'Closed'
        and c.id in (select r.complaint_id from part_requests r where r.status = 'requested')`;
    case 'review':
      return sql`c.status = 'Resolved'`;
    case 'reassign':
      return sql`${unresolved} and c.assignee_id is not null
        and (c.assignee_id, c.region_id) not in (
          select p.id, p.region_id from users p where ${fieldStaff})`;
  }
}
