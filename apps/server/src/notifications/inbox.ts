import type { Person } from '@fsc/domain/accounts/user';
import { INBOX_SIZE } from '@fsc/domain/notifications/notification';
import { INBOX_KEY } from '@fsc/domain/sync/protocol';
import sql, { raw, type Sql } from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { isoTime, jsonArray } from '../database/json';
import { digestSql } from '../sync/digest-sql';
import type { RawDocument } from '../sync/raw-document';

export const complaintOfNotification = sql`
  join complaints c on c.id = n.complaint_id
  join customers cu on cu.id = c.customer_id`;

export const notificationFields = sql`
  n.id, n.user_id as "userId", n.type, n.complaint_id as "complaintId", c.ticket_no as "ticketNo",
  cu.name as "customerName", n.read, n.delivered, ${isoTime('n.created_at')} as "createdAt"`;

/**
 * The user's latest notifications, without those about complaints that they can no longer read.
 * The limit comes first, so that losing a complaint never brings an old one back to be raised.
 */
function selectInbox(user: Person, fields: Sql): Sql {
  return sql`
    select ${fields}
    from (
      select * from notifications where user_id = ${user.id}
      order by position desc limit ${raw(String(INBOX_SIZE))}
    ) n ${complaintOfNotification}
    where ${readableBy(user)}
    order by n.position desc`;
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
