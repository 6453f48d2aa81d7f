import type { Person } from '@fsc/domain/accounts/user';
import { INBOX_KEY } from '@fsc/domain/sync/protocol';
import sql, { type Sql } from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { isoTime, jsonArray } from '../database/json';
import { digestSql } from '../sync/digest-sql';
import type { RawDocument } from '../sync/raw-document';

export const notificationsWithComplaints = sql`
  notifications n
  join complaints c on c.id = n.complaint_id
  join customers cu on cu.id = c.customer_id`;

export const notificationFields = sql`
  n.id, n.user_id as "userId", n.type, n.complaint_id as "complaintId", c.ticket_no as "ticketNo",
  cu.name as "customerName", n.read, ${isoTime('n.created_at')} as "createdAt"`;

/** The user's latest notifications, without those about complaints that they can no longer read. */
function selectInbox(user: Person, fields: Sql): Sql {
  return sql`
    select ${fields} from ${notificationsWithComplaints}
    where n.user_id = ${user.id} and ${readableBy(user)}
    order by n.position desc limit 100`;
}

export function inboxVersion(user: Person): Sql {
  const versions = selectInbox(user, sql`n.version + cu.version as version`);
  return sql`(select ${digestSql} from (${versions}) inbox)`;
}

export function loadInbox(db: Queryable, user: Person): Promise<RawDocument[]> {
  return db.rows(sql`
    select ${INBOX_KEY}::text as key, ${inboxVersion(user)} as version,
      ${jsonArray(selectInbox(user, notificationFields))}::text as body`);
}
