import type { ComplaintDocument, ComplaintFile } from '../complaints/document';
import { wasFixedFirstTime } from '../dashboard/first-time-fix';
import type { Instant } from '../time/calendar';
import { dateKinds, periodOf, type ComplaintFilters, type DateKind, type Period } from './filters';
import { isInQueue, type QueueFacts } from './queues';
import { matchesTerm, termOf } from './term';

/** A visit counts on the day of its check-in or, before that, of its plan. Cancelled, it has none. */
const timesOf: Record<DateKind, (complaint: ComplaintFile) => Instant[]> = {
  created: ({ createdAt }) => [createdAt],
  resolved: ({ resolvedAt }) => (resolvedAt ? [resolvedAt] : []),
  visit: ({ visits }) =>
    visits
      .filter(({ cancelReason }) => cancelReason === null)
      .map(({ checkInAt, plannedAt }) => checkInAt ?? plannedAt),
};

function isWithin(time: Instant, { start, end }: Period): boolean {
  return (!start || time >= start) && (!end || time < end);
}

function allows<Value>(wanted: Value | undefined, actual: Value): boolean {
  return wanted === undefined || wanted === actual;
}

/** Searches the complaints on a device. The server gives the same answer in SQL. */
export function searchComplaints<File extends ComplaintDocument>(
  complaints: File[],
  filters: ComplaintFilters,
  facts: QueueFacts & { timeZone: string },
): File[] {
  const { q, status, queue, firstTimeFix } = filters;
  const term = q?.trim() ? termOf(q) : undefined;
  const periods = dateKinds.flatMap((kind) => {
    const period = periodOf(filters, kind, facts.timeZone);
    return period ? [{ kind, period }] : [];
  });

  return complaints.filter(
    (complaint) =>
      (!status || status.includes(complaint.status)) &&
      allows(filters.assigneeId, complaint.assigneeId) &&
      allows(filters.regionId, complaint.regionId) &&
      allows(filters.modelId, complaint.unit.modelId) &&
      allows(filters.customerId, complaint.customerId) &&
      allows(filters.unitId, complaint.unitId) &&
      allows(filters.slaBreached, complaint.slaBreached) &&
      (firstTimeFix === undefined || firstTimeFix === wasFixedFirstTime(complaint)) &&
      (!queue || isInQueue(complaint, queue, facts)) &&
      (!term || matchesTerm(complaint, term)) &&
      periods.every(({ kind, period }) =>
        timesOf[kind](complaint).some((time) => isWithin(time, period)),
      ),
  );
}
