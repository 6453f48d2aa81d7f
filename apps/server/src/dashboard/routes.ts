import { oversees } from '@fsc/domain/access/permissions';
import type { Person } from '@fsc/domain/accounts/user';
import {
  ageBandsOn,
  dashboardQuery,
  type Dashboard,
  type DashboardQuery,
} from '@fsc/domain/dashboard/dashboard';
import { slicesOf } from '@fsc/domain/dashboard/period';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import { addDays, dayOf, startOfDay } from '@fsc/domain/time/calendar';
import { sumBy } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import sql from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Services } from '../services';
import {
  backlogByAge,
  countOpened,
  countResolved,
  failuresByModel,
  medianHoursToResolve,
  type Resolved,
} from './figures';

async function dashboardFor(
  { db, clock, settings }: Services,
  reader: Person,
  query: DashboardQuery,
): Promise<Dashboard> {
  const { timeZone } = settings.organisation;
  const slices = slicesOf(query);
  const edgeDays = [...slices.map(({ from }) => from), addDays(query.to, 1)];
  const inRegion = query.regionId ? sql`c.region_id = ${query.regionId}` : sql`true`;
  const frame = {
    db,
    inScope: sql`${readableBy(reader)} and ${inRegion}`,
    edges: edgeDays.map((day) => startOfDay(day, timeZone)),
  };

  const [opened, resolved, median, backlog, models] = await Promise.all([
    countOpened(frame),
    countResolved(frame),
    medianHoursToResolve(frame),
    backlogByAge(frame, ageBandsOn(dayOf(clock.now(), timeZone)), timeZone),
    failuresByModel(frame, query.to),
  ]);
  const total = (field: keyof Resolved): number => sumBy(resolved, (row) => row[field]);

  return {
    ...query,
    opened: sumBy(opened, ({ count }) => count),
    resolved: total('count'),
    trend: slices.map((slice, index) => ({
      ...slice,
      opened: opened[index]?.count ?? 0,
      resolved: resolved[index]?.count ?? 0,
    })),
    backlog,
    sla: { met: total('slaMet'), missed: total('count') - total('slaMet') },
    firstTimeFix: {
      met: total('fixedFirstTime'),
      missed: total('visited') - total('fixedFirstTime'),
    },
    medianHoursToResolve: median,
    models,
  };
}

export function dashboardRoutes(app: FastifyInstance, services: Services): void {
  app.get('/api/dashboard', async ({ query, user }) => {
    if (!oversees(user)) throw new RefusalError('not-permitted');
    return dashboardFor(services, user, parse(dashboardQuery, query));
  });
}
