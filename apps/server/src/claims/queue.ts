import type { Person } from '@fsc/domain/accounts/user';
import {
  NO_MANUFACTURER,
  type ClaimCard,
  type ClaimCount,
  type ClaimFilters,
  type ClaimPage,
} from '@fsc/domain/claims/queue';
import sql, { empty, type Sql } from 'sql-template-tag';
import { idInPath, notPermitted } from '../access/id-in-path';
import { readableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';

const PAGE_SIZE = 50;

const isClaimable = sql`r.under_warranty and r.void_reason is null`;
const claimStatus = sql`coalesce(k.status, 'to-claim')`;
const maker = sql`coalesce(m.manufacturer, ${NO_MANUFACTURER})`;

const swapsWithClaims = sql`
  replacements r
  join complaints c on c.id = r.complaint_id
  join units u on u.id = c.unit_id
  join models m on m.id = u.model_id
  left join claims k on k.id = r.id`;

const cardFields = sql`
  r.id, ${claimStatus} as status, k.reference, k.unit_returned is true as "unitReturned", k.note,
  c.id as "complaintId", c.ticket_no as "ticketNo",
  (select name from customers where id = c.customer_id) as "customerName",
  ${maker} as manufacturer, m.name as "modelName",
  r.old_serial as "oldSerial", r.new_serial as "newSerial", r.created_at as "swappedAt"`;

/**
 * Equivalent to `claimStatus = status`. The planner cannot estimate the selectivity of that
 * `coalesce`, and would join every replacement before applying the limit.
 */
function buildStatusCondition(status: ClaimFilters['status']): Sql {
  return status === 'to-claim'
    ? sql`not exists (select from claims where id = r.id and status <> 'to-claim')`
    : sql`k.status = ${status}`;
}

/** Claims that await action come oldest first, and decided ones newest first. */
export async function listClaims(
  db: Queryable,
  reader: Person,
  { status, manufacturer, after }: ClaimFilters,
): Promise<ClaimPage> {
  const isDecided = status === 'accepted' || status === 'rejected';
  const [beyond, direction] = isDecided ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];

  const rows = await db.rows<ClaimCard & { position: number }>(
    sql`
      select ${cardFields}, r.position from ${swapsWithClaims}
      where ${isClaimable} and ${readableBy(reader)} and ${buildStatusCondition(status)}
        ${manufacturer ? sql`and ${maker} = ${manufacturer}` : empty}
        ${after ? sql`and r.position ${beyond} ${after}` : empty}
      order by r.position ${direction} limit ${PAGE_SIZE + 1}`,
    { planEachTime: true },
  );
  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: page.map(({ position: _cursor, ...card }) => card),
    next: rows.length > PAGE_SIZE ? (page.at(-1)?.position ?? null) : null,
  };
}

/** The dashboard's facts hold each complaint's region and model, which saves two large joins. */
export function countClaims(db: Queryable, reader: Person): Promise<ClaimCount[]> {
  return db.rows(
    sql`
      select ${maker} as manufacturer, ${claimStatus} as status, count(*)
      from replacements r
      join complaint_facts c on c.id = r.complaint_id
      join models m on m.id = c.model_id
      left join claims k on k.id = r.id
      where ${isClaimable} and ${readableBy(reader)}
      group by 1, 2 order by 1, 2`,
    { planEachTime: true },
  );
}

export async function requireClaim(db: Queryable, reader: Person, id: string): Promise<ClaimCard> {
  const [claim] = await db.rows<ClaimCard>(sql`
    select ${cardFields} from ${swapsWithClaims}
    where r.id = ${idInPath(id)} and ${isClaimable} and ${readableBy(reader)}`);
  return claim ?? notPermitted();
}
