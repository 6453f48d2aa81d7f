import { mayManage } from '@fsc/domain/access/permissions';
import { parse } from '@fsc/domain/input/validate';
import { mapCustomerFields, mapJobFields, mapQuery } from '@fsc/domain/places/map-job';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance } from 'fastify';
import sql from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import { valueOf } from '../database/database';
import { fieldsOf, jsonArray, jsonObject, recordJson } from '../database/json';
import type { Services } from '../services';

export function mapRoutes(app: FastifyInstance, { db }: Services): void {
  app.get('/api/map', async ({ query, user }, reply) => {
    const { regionId } = parse(mapQuery, query);
    if (!mayManage(user, { regionId })) throw new RefusalError('not-permitted');

    // "Unclosed" is spelled as the index of what devices hold spells it.
    const items = jsonArray(sql`
      select ${fieldsOf('complaints', 'c', mapJobFields)},
        ${recordJson('customers', 'cu', mapCustomerFields)} as customer
      from complaints c join customers cu on cu.id = c.customer_id
      where c.region_id = ${regionId} and coalesce(c.closed_at, 'infinity') = 'infinity'
        and ${readableBy(user)}
      order by c.due_at`);
    const body = jsonObject(sql`${items} as items`);
    const json = await valueOf<string>(db, sql`select ${body}::text as value`);
    return reply.type('application/json').send(json);
  });
}
