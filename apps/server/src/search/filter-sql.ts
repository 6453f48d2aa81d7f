import { periodOf, type ComplaintFilters, type Period } from '@fsc/domain/search/filters';
import { termOf } from '@fsc/domain/search/term';
import type { Instant } from '@fsc/domain/time/calendar';
import { compact } from 'es-toolkit';
import sql, { join, type Sql } from 'sql-template-tag';
import { inQueue } from './queue-sql';
import { holdsTerm } from './term-sql';

/** What filters depend on besides the complaint: queues on the time, and dates on the zone. */
export interface Moment {
  now: Instant;
  timeZone: string;
}

/** The conditions that are set, joined by `and`. */
export function allOf(conditions: (Sql | false | '' | undefined)[]): Sql {
  return join([sql`true`, ...compact(conditions)], ' and ');
}

export function within(time: Sql, { start, end }: Period): Sql {
  return allOf([start && sql`${time} >= ${start}`, end && sql`${time} < ${end}`]);
}

const visitTime = sql`coalesce(v.check_in_at, v.planned_at)`;

/**
 * The bound on `created_at` drops nothing, since a complaint exists before the server hears of its
 * visits. It lets a newest-first walk start at the period instead of at today.
 */
function visitedWithin(period: Period): Sql {
  const inPeriod = within(visitTime, period);
  return allOf([
    sql`exists (
      select from visits v where v.complaint_id = c.id and v.cancel_reason is null and ${inPeriod})`,
    period.end &&
      sql`c.created_at <= (
        select greatest(${period.end}::timestamptz + interval '12 hours', max(v.received_at))
        from visits v
        where ${inPeriod} and v.received_at > ${period.end}
          and v.received_at - ${visitTime} > interval '12 hours')`,
  ]);
}

/** Bounds `created_at` too, for the same reason. */
function resolvedWithin(period: Period): Sql {
  return allOf([
    within(sql`c.resolved_at`, period),
    within(sql`c.created_at`, { end: period.end }),
  ]);
}

/** The filters as a condition on `complaints c`. It grants nothing: use it with `readableBy`. */
export function matchingFilters(filters: ComplaintFilters, { now, timeZone }: Moment): Sql {
  const { q, status, queue, assigneeId, regionId, modelId, customerId, unitId, slaBreached } =
    filters;
  const created = periodOf(filters, 'created', timeZone);
  const visited = periodOf(filters, 'visit', timeZone);
  const resolved = periodOf(filters, 'resolved', timeZone);

  return allOf([
    q &&
      sql`exists (
        select from complaint_search s where s.id = c.id and ${holdsTerm(sql`s.text`, termOf(q))})`,
    status && sql`c.status = any(${status})`,
    queue && inQueue(queue, now),
    assigneeId && sql`c.assignee_id = ${assigneeId}`,
    regionId && sql`c.region_id = ${regionId}`,
    modelId && sql`c.unit_id in (select m.id from units m where m.model_id = ${modelId})`,
    customerId && sql`c.customer_id = ${customerId}`,
    unitId && sql`c.unit_id = ${unitId}`,
    slaBreached !== undefined && sql`c.sla_breached = ${slaBreached}`,
    filters.firstTimeFix !== undefined &&
      sql`exists (
        select from complaint_facts f where f.id = c.id and f.first_time_fix = ${filters.firstTimeFix})`,
    created && within(sql`c.created_at`, created),
    visited && visitedWithin(visited),
    resolved && resolvedWithin(resolved),
  ]);
}
