import { isAdmin } from '@fsc/domain/access/permissions';
import { parse } from '@fsc/domain/input/validate';
import { fold } from '@fsc/domain/search/fold';
import { SITES_PER_SEARCH, siteQuery, type SiteMatch } from '@fsc/domain/search/sites';
import type { FastifyInstance } from 'fastify';
import sql from 'sql-template-tag';
import type { Services } from '../services';
import { siteFields, unitsWithCustomers } from './site-sql';

export function siteRoutes(app: FastifyInstance, { db }: Services): void {
  app.get('/api/sites', async ({ query, user }) => {
    const pattern = `%${fold(parse(siteQuery, query).q)}%`;
    const served = isAdmin(user) ? sql`true` : sql`cu.region_id = ${user.regionId}`;

    const items = await db.rows<SiteMatch>(
      sql`
        select ${siteFields}, array(
          select c.ticket_no from complaints c where c.unit_id = u.id and c.status <> 'Closed'
        ) as "unclosedTickets"
        from ${unitsWithCustomers}
        where ${served} and (
          u.serials_folded like ${pattern}
          or cu.name_folded like ${pattern} or cu.phone_digits like ${pattern})
        order by cu.name, u.serial_no limit ${SITES_PER_SEARCH}`,
      { planEachTime: true },
    );
    return { items };
  });
}
