import type { ComplaintDocument } from '../complaints/document';
import { addHours } from '../time/calendar';

const REPEAT_WITHIN_HOURS = 30 * 24;

/**
 * One visit, no reopen, and no new complaint on the unit within 30 days of Resolve. There is no
 * answer before Resolve, or without a visit. The view `complaint_facts_source` says the same in SQL.
 */
export function wasFixedFirstTime(complaint: ComplaintDocument): boolean | undefined {
  const { resolvedAt, reopenCount, history } = complaint;
  const visits = complaint.visits.filter(({ checkInAt }) => checkInAt !== null).length;
  if (!resolvedAt || visits === 0) return undefined;

  const until = addHours(resolvedAt, REPEAT_WITHIN_HOURS);
  const cameBack = history.some(({ createdAt }) => createdAt > resolvedAt && createdAt <= until);
  return visits === 1 && reopenCount === 0 && !cameBack;
}
