import type { Person } from '@fsc/domain/accounts/user';
import { INBOX_KEY, syncLimits } from '@fsc/domain/sync/protocol';
import type { Instant } from '@fsc/domain/time/calendar';
import sql, { raw, Sql } from 'sql-template-tag';
import { readableBy, unionReadableBy } from '../access/scope-sql';
import { documentVersion } from '../complaints/document-sql';
import { selectHeldWork } from '../held-work/documents';
import { inboxVersion } from '../notifications/inbox';
import { cataloguePagesOf } from './catalogues';

const deviceLimit = raw(String(syncLimits.complaintsPerDevice));
const fields = sql`c.id, c.version, c.customer_id, c.unit_id`;

/**
 * Wraps each UUID parameter of `condition` in a subquery, which hides its value from the planner.
 * Row counts per user are so skewed that PostgreSQL would otherwise re-plan every sync.
 */
function hideIdsFromPlanner(condition: Sql): Sql {
  const subqueries = condition.values.map((id) => sql`(select ${id}::uuid)`);
  return new Sql(condition.strings, subqueries);
}

/** Unclosed complaints, newest first, and then the recently closed. */
function recentComplaints(user: Person, since: Sql): Sql {
  const newest = sql`order by closed desc, created_at desc, id limit ${deviceLimit}`;
  const candidates = unionReadableBy(
    user,
    (readable) => sql`
      select ${fields}, c.created_at, coalesce(c.closed_at, 'infinity') as closed
      from complaints c
      where ${hideIdsFromPlanner(readable)}
        and coalesce(c.closed_at, 'infinity') > ${since}
      ${newest}`,
  );
  return sql`select ${fields} from (${candidates}) c ${newest}`;
}

/** The `key` and `version` of every document that a user's device should hold. */
export function selectHoldings(user: Person, keep: string[], now: Instant): Sql {
  const since = sql`${now}::timestamptz - interval '30 days'`;
  const recent = recentComplaints(user, since);
  const kept = sql`select ${fields} from complaints c where c.id = any(${keep}) and ${readableBy(user)}`;
  const complaints = keep.length > 0 ? sql`(${recent}) union (${kept})` : recent;

  return sql`
    with on_device as (${complaints})
    ${cataloguePagesOf(user)}
    union all
    select ${INBOX_KEY}::text, ${inboxVersion(user)}
    union all
    select 'complaints/' || c.id, ${documentVersion}
    from on_device c
    join customers cu on cu.id = c.customer_id
    join units u on u.id = c.unit_id
    union all
    (${selectHeldWork(user, sql`select id from on_device`, since)})`;
}
