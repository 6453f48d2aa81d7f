import sql from 'sql-template-tag';
import { isoTime, jsonArray } from '../database/json';

/** The `AuditEvent`s of `complaints c` in order, with the same fields that were hashed. */
export const chainJson = jsonArray(sql`
  select a.id, a.complaint_id as "complaintId", a.seq, a.actor_id as "actorId", a.action,
    a.from_status as "fromStatus", a.to_status as "toStatus", a.detail, a.changes,
    ${isoTime('a.at')} as at, ${isoTime('a.received_at')} as "receivedAt",
    a.previous_hash as "previousHash", a.hash
  from audit_events a where a.complaint_id = c.id order by a.seq`);
