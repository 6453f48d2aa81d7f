import type { Person } from '@fsc/domain/accounts/user';
import { parse } from '@fsc/domain/input/validate';
import { fold } from '@fsc/domain/search/fold';
import { SITES_PER_SEARCH, siteQuery, type SiteMatch } from '@fsc/domain/search/sites';
import { termOf } from '@fsc/domain/search/term';
import type { FastifyInstance } from 'fastify';
import sql, { join, type Sql } from 'sql-template-tag';
import { servedBy } from '../access/scope-sql';
import { contains, holdsTerm } from '../search/term-sql';
import type { Services } from '../services';
import { siteFields, unitsWithCustomers } from './site-sql';

const siteText = sql`site_text(cu.name_folded, u.serials_folded, cu.phone_digits)`;

/**
 * No index spans customers and units, so each way of matching is asked of its own index.
 * A whole serial or name is asked for apart, so that longer ones cannot crowd it out.
 */
function selectMatches(user: Person, query: string): Sql {
  const term = termOf(query);
  const whole = fold(query);
  const eachWordIn = (text: Sql): Sql[] => term.words.map((word) => contains(text, word));

  const isWholeSerial = sql`(u.serials_folded like ${whole} or u.serials_folded like ${`% ${whole}`})`;
  const isWholeName = sql`cu.name_folded like ${whole}`;
  const candidates = [
    isWholeSerial,
    isWholeName,
    join(eachWordIn(sql`u.serials_folded`), ' or ', '(', ')'),
    join(eachWordIn(sql`cu.name_folded`), ' and '),
    contains(sql`cu.phone_digits`, term.nationalNumber ?? whole),
  ].map(
    (indexed) => sql`(
      select u.id from ${unitsWithCustomers}
      where ${servedBy(user)} and ${indexed} and ${holdsTerm(siteText, term)} limit ${SITES_PER_SEARCH})`,
  );

  return sql`
    select ${siteFields}, array(
      select c.ticket_no from complaints c where c.unit_id = u.id and c.status <> 'Closed'
    ) as "unclosedTickets"
    from ${unitsWithCustomers}
    where u.id in (${join(candidates, ' union all ')})
    order by ${isWholeSerial} or ${isWholeName} desc, cu.name, u.serial_no
    limit ${SITES_PER_SEARCH}`;
}

export function siteRoutes(app: FastifyInstance, { db }: Services): void {
  app.get('/api/sites', async ({ query, user }) => {
    const matches = selectMatches(user, parse(siteQuery, query).q);
    return { items: await db.rows<SiteMatch>(matches, { planEachTime: true }) };
  });
}
