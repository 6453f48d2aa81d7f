import type { Person } from '@fsc/domain/accounts/user';
import sql, { type Sql } from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { fieldsOf, jsonObject } from '../database/json';
import type { RawDocument } from '../sync/raw-document';

/** Accepted work is left out, since it has become part of its complaint. */
const unaccepted = sql`held_work h join complaints c on c.id = h.complaint_id and h.state <> 'accepted'`;

/** Close turns held work into late work, so it changes the version too. */
const keyAndVersion = sql`
  'heldWork/' || h.id as key, h.version + (c.status = 'Closed')::int as version`;

const body = jsonObject(sql`
  ${fieldsOf('heldWork', 'h')}, h.position,
  c.ticket_no as "ticketNo", c.status = 'Closed' as "isLate",
  (select name from users where id = h.author_id) as "authorName"`);

function seesWorkOfOthers({ role }: Person): boolean {
  return role !== 'technician';
}

/**
 * The `key` and `version` of the held work on a user's device: their own, until some time after it
 * was dismissed or became late, and for supervisors that of the complaints on the device.
 */
export function selectHeldWork(user: Person, complaintIds: Sql, since: Sql): Sql {
  const own = sql`
    select ${keyAndVersion} from ${unaccepted}
    where h.author_id = ${user.id}
      and greatest(h.received_at, coalesce(h.decided_at, c.closed_at, 'infinity')) > ${since}`;
  if (!seesWorkOfOthers(user)) return own;
  return sql`
    ${own} union
    select ${keyAndVersion} from ${unaccepted}
    where h.state = 'held' and h.complaint_id in (${complaintIds})`;
}

/** True for the rows of `held_work h`, with their `complaints c`, that the user may see. */
export function heldWorkReadableBy(user: Person): Sql {
  return sql`(h.author_id = ${user.id} or (${seesWorkOfOthers(user)} and ${readableBy(user)}))`;
}

export async function loadHeldWork(
  db: Queryable,
  user: Person,
  ids: string[],
): Promise<RawDocument[]> {
  if (ids.length === 0) return [];
  return db.rows(sql`
    select ${keyAndVersion}, ${body}::text as body
    from ${unaccepted}
    where h.id = any(${ids}) and ${heldWorkReadableBy(user)}`);
}
