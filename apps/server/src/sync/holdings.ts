import type { Person } from '@fsc/domain/accounts/user';
import { INBOX_KEY, syncLimits } from '@fsc/domain/sync/protocol';
import type { Instant } from '@fsc/domain/time/calendar';
import sql, { raw, type Sql } from 'sql-template-tag';
import { readableBy, unionReadableBy } from '../access/scope-sql';
import { documentVersion } from '../complaints/document-sql';
import { inboxVersion } from '../notifications/inbox';
import { cataloguePagesOf } from './catalogues';

const deviceLimit = raw(String(syncLimits.complaintsPerDevice));
const fields = sql`c.id, c.version, c.customer_id, c.unit_id`;

/** Unclosed complaints, newest first, and then those closed in the last 30 days. */
function recentComplaints(user: Person, now: Instant): Sql {
  const newest = sql`order by closed desc, created_at desc, id limit ${deviceLimit}`;
  const candidates = unionReadableBy(
    user,
    (readable) => sql`
      select ${fields}, c.created_at, coalesce(c.closed_at, 'infinity') as closed
      from complaints c
      where ${readable}
        and coalesce(c.closed_at, 'infinity') > ${now}::timestamptz - interval '30 days'
      ${newest}`,
  );
  return sql`select ${fields} from (${candidates}) c ${newest}`;
}

/** The `key` and `version` of every document that a user's device should hold. */
export function selectHoldings(user: Person, keep: string[], now: Instant): Sql {
  const recent = recentComplaints(user, now);
  const kept = sql`select ${fields} from complaints c where c.id = any(${keep}) and ${readableBy(user)}`;
  const complaints = keep.length > 0 ? sql`(${recent}) union (${kept})` : recent;

  return sql`
    ${cataloguePagesOf(user)}
    union all
    select ${INBOX_KEY}::text, ${inboxVersion(user)}
    union all
    select 'complaints/' || c.id, ${documentVersion}
    from (${complaints}) c
    join customers cu on cu.id = c.customer_id
    join units u on u.id = c.unit_id`;
}
