import { mayManage } from '@fsc/domain/access/permissions';
import type { Workload } from '@fsc/domain/complaints/workload';
import { id } from '@fsc/domain/input/fields';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import { pageQuery } from '@fsc/domain/search/filter-schemas';
import { queues, type QueueCounts } from '@fsc/domain/search/queues';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import sql, { join, raw } from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Services } from '../services';
import { withRawField } from '../sync/raw-document';
import { findPage } from './find-page';
import { fieldStaff, inQueue, unresolved } from './queue-sql';

const workloadQuery = Joi.object<{ regionId: string }>({ regionId: id().required() });

export function searchRoutes(app: FastifyInstance, { db, clock, settings }: Services): void {
  app.get('/api/complaints', async ({ query, user }, reply) => {
    const moment = { now: clock.now(), timeZone: settings.organisation.timeZone };
    const { items, next } = await findPage(db, user, parse(pageQuery, query), moment);
    return reply.type('application/json').send(withRawField({ next }, 'items', items));
  });

  app.get('/api/queues', async ({ user }) => {
    const now = clock.now();
    const columns = queues.map(
      (queue) => sql`count(*) filter (where ${inQueue(queue, now)}) as ${raw(`"${queue}"`)}`,
    );
    const [counts] = await db.rows<QueueCounts>(sql`
      select ${join(columns)} from complaints c where ${readableBy(user)} and c.status <> 'Closed'`);
    return counts;
  });

  app.get('/api/workloads', async ({ query, user }) => {
    const { regionId } = parse(workloadQuery, query);
    if (!mayManage(user, { regionId })) throw new RefusalError('not-permitted');

    const items = await db.rows<Workload>(sql`
      select p.id as "userId", coalesce(jobs.count, 0) as "openJobs",
        p.last_contact_at as "lastContactAt"
      from users p left join (
        select c.assignee_id, count(*) from complaints c
        where ${readableBy(user)} and c.region_id = ${regionId} and ${unresolved}
        group by c.assignee_id
      ) jobs on jobs.assignee_id = p.id
      where p.region_id = ${regionId} and ${fieldStaff}`);
    return { items };
  });
}
