import type { AgeBand, Dashboard, ModelFailures } from '@fsc/domain/dashboard/dashboard';
import { startOfDay, type Day, type Instant } from '@fsc/domain/time/calendar';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';

const MODELS_SHOWN = 20;

/** What every figure is counted over. */
export interface Frame {
  db: Queryable;
  /** A condition on `c.region_id`. */
  inScope: Sql;
  /** The start of each slice of the period, and then the period's end. */
  edges: Instant[];
}

interface Counted {
  count: number;
}

export interface Resolved extends Counted {
  slaMet: number;
  visited: number;
  fixedFirstTime: number;
}

type Time = 'created_at' | 'resolved_at';

/** A week in one region and a year in all of them need different plans. */
function ask<Row extends object>({ db }: Frame, query: Sql): Promise<Row[]> {
  return db.rows<Row>(query, { planEachTime: true });
}

function factsWithin({ inScope, edges }: Frame, time: Time): Sql {
  return sql`
    complaint_facts c
    where ${inScope} and c.${raw(time)} >= ${edges[0]} and c.${raw(time)} < ${edges.at(-1)}`;
}

/** A row for each slice. A range scan for each is twice as fast as grouping one scan of them all. */
function countBySlice<Row extends Counted>(frame: Frame, time: Time, counts: Sql): Promise<Row[]> {
  const { inScope, edges } = frame;
  const query = sql`
    select counts.*
    from unnest(${edges.slice(0, -1)}::timestamptz[], ${edges.slice(1)}::timestamptz[])
      slice (since, until),
    lateral (
      select ${counts} from complaint_facts c
      where ${inScope} and c.${raw(time)} >= since and c.${raw(time)} < until) counts
    order by since`;
  return ask(frame, query);
}

export function countOpened(frame: Frame): Promise<Counted[]> {
  return countBySlice(frame, 'created_at', sql`count(*)`);
}

export function countResolved(frame: Frame): Promise<Resolved[]> {
  const counts = sql`
    count(*), count(*) filter (where c.sla_met) as "slaMet",
    count(c.first_time_fix) as visited,
    count(*) filter (where c.first_time_fix) as "fixedFirstTime"`;
  return countBySlice(frame, 'resolved_at', counts);
}

export async function medianHoursToResolve(frame: Frame): Promise<number | null> {
  const query = sql`
    select percentile_cont(0.5)
      within group (order by date_part('epoch', c.resolved_at - c.created_at)) / 3600 as hours
    from ${factsWithin(frame, 'resolved_at')}`;
  const [median] = await ask<{ hours: number | null }>(frame, query);
  return median?.hours ?? null;
}

export async function backlogByAge(
  frame: Frame,
  bands: AgeBand[],
  timeZone: string,
): Promise<Dashboard['backlog']> {
  const starts = bands
    .flatMap(({ createdFrom }) => (createdFrom ? [startOfDay(createdFrom, timeZone)] : []))
    .toReversed();
  const query = sql`
    select ${starts.length} - width_bucket(c.created_at, ${starts}::timestamptz[]) as index, count(*)
    from complaint_facts c where ${frame.inScope} and c.resolved_at is null group by 1`;
  const rows = await ask<Counted & { index: number }>(frame, query);
  return bands.map((band, index) => ({
    ...band,
    count: rows.find((row) => row.index === index)?.count ?? 0,
  }));
}

/**
 * A unit's region is its customer's, so the same condition fits `customers c`. PostgreSQL drops
 * that left join when the condition names no region.
 */
export function failuresByModel(frame: Frame, installedBy: Day): Promise<ModelFailures[]> {
  const query = sql`
    with failing as (
      select c.model_id, count(*) from ${factsWithin(frame, 'created_at')}
      group by 1 order by 2 desc, 1 limit ${MODELS_SHOWN}
    ), installed as (
      select u.model_id, count(*) from units u left join customers c on c.id = u.customer_id
      where ${frame.inScope} and u.install_date <= ${installedBy} group by 1
    )
    select m.id as "modelId", m.name, f.count as complaints, coalesce(i.count, 0) as units
    from failing f join models m on m.id = f.model_id left join installed i using (model_id)
    order by f.count::float / i.count desc nulls last, m.name`;
  return ask(frame, query);
}
