import { typesSentToActor } from '@fsc/domain/notifications/notification';
import sql, { type Sql } from 'sql-template-tag';
import type { AuditedStep } from '../audit/chain';

/** The statement that gives each recipient of the steps' notices a row, if there are any notices. */
export function insertNotifications(steps: AuditedStep[]): Sql | undefined {
  const notices = steps.flatMap(({ notices: asked = [], event }) =>
    asked.map((notice) => ({
      complaintId: event.complaintId,
      ...notice,
      createdAt: event.receivedAt,
      skipUserId: typesSentToActor.includes(notice.type) ? null : event.actorId,
    })),
  );
  if (notices.length === 0) return undefined;

  return sql`
    insert into notifications (user_id, type, complaint_id, once_per, created_at)
    select recipient.id, n.type, n."complaintId", n."oncePer", n."createdAt"
    from jsonb_to_recordset(${JSON.stringify(notices)}) as n (
      type text, "userId" uuid, "supervisorsOf" uuid, "oncePer" text,
      "complaintId" uuid, "createdAt" timestamptz, "skipUserId" uuid)
    cross join lateral (
      with supervisors as (
        select id from users where region_id = n."supervisorsOf" and role = 'supervisor' and active)
      select id from users where id = n."userId" and active
      union
      select id from supervisors
      union
      select id from users
      where role = 'admin' and active
        and n."supervisorsOf" is not null and not exists (select from supervisors)
    ) recipient
    where recipient.id is distinct from n."skipUserId"
    on conflict do nothing
    returning id`;
}
