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

function within(time: Sql, { start, end }: Period): Sql {
  return allOf([start && sql`${time} >= ${start}`, end && sql`${time} < ${end}`]);
}

const visitTime = sql`coalesce(v.check_in_at, v.planned_at)`;

function visitedWithin(period: Period): Sql {
  return sql`exists (
    select from visits v
    where v.complaint_id = c.id and v.cancel_reason is null and ${within(visitTime, period)})`;
}

/**
 * All that the date filters say about `c.created_at`. A complaint exists before it is resolved and
 * before the server hears of its visits, so a newest-first walk can start at the period, not today.
 */
export function createdInTime(filters: ComplaintFilters, timeZone: string): Sql {
  const visited = periodOf(filters, 'visit', timeZone);
  return allOf([
    within(sql`c.created_at`, periodOf(filters, 'created', timeZone) ?? {}),
    within(sql`c.created_at`, { end: periodOf(filters, 'resolved', timeZone)?.end }),
    visited?.end &&
      sql`c.created_at <= (
        select greatest(${visited.end}::timestamptz + interval '12 hours', max(v.received_at))
        from visits v
        where ${within(visitTime, visited)} and v.received_at > ${visited.end}
          and v.received_at - ${visitTime} > interval '12 hours')`,
  ]);
}

/** The filters as a condition on `complaints c`. It grants nothing: use it with `readableBy`. */
export function matchingFilters(filters: ComplaintFilters, { now, timeZone }: Moment): Sql {
  const { q, status, queue, assigneeId, regionId, modelId, customerId, unitId, slaBreached } =
    filters;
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
    createdInTime(filters, timeZone),
    visited && visitedWithin(visited),
    resolved && within(sql`c.resolved_at`, resolved),
  ]);
}
