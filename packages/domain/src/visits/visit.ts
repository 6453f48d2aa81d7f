import type { Person } from '../accounts/user';
import { update } from '../changes/change';
import type { Step } from '../changes/step';
import { dayOf, type Instant } from '../time/calendar';

export const NO_GPS = 'no GPS';

export interface Visit {
  id: string;
  complaintId: string;
  technicianId: string;
  plannedAt: Instant;
  /** Both coordinates stay null after a check-in with no GPS. */
  checkInAt: Instant | null;
  checkInLat: number | null;
  checkInLng: number | null;
  checkOutAt: Instant | null;
  outcome: string | null;
  reminded: boolean;
  cancelReason: string | null;
  /** When the server heard of the check-in or, before one, of the plan. */
  receivedAt: Instant;
}

export function isUpcoming(visit: Visit): boolean {
  return visit.checkInAt === null && visit.cancelReason === null;
}

export function isUnderway(visit: Visit): boolean {
  return visit.checkInAt !== null && visit.checkOutAt === null;
}

export function visitUnderwayBy(person: Person, visits: Visit[]): Visit | undefined {
  return visits.findLast((visit) => isUnderway(visit) && visit.technicianId === person.id);
}

/** Soonest first. */
export function upcomingVisits(visits: Visit[]): Visit[] {
  const upcoming = visits.filter(isUpcoming);
  upcoming.sort((one, other) => Date.parse(one.plannedAt) - Date.parse(other.plannedAt));
  return upcoming;
}

/**
 * The planned visit that someone arriving now has come for. A first visit may be made early, but a
 * return planned for a later day stays planned.
 */
export function visitArrivedFor(
  person: Person,
  visits: Visit[],
  now: Instant,
  timeZone: string,
): Visit | undefined {
  const next = upcomingVisits(visits).find(({ technicianId }) => technicianId === person.id);
  const isDue = next && dayOf(next.plannedAt, timeZone) <= dayOf(now, timeZone);
  const isFirst = visits.every(({ checkInAt }) => checkInAt === null);
  return isDue || isFirst ? next : undefined;
}

export function checkOutStep(visit: Visit, outcome: string, at: Instant): Step {
  // Another phone, whose clock ran ahead, may have made the check-in.
  const checkOutAt = visit.checkInAt && visit.checkInAt > at ? visit.checkInAt : at;
  return { action: 'checkOut', changes: [update('visits', visit, { checkOutAt, outcome })] };
}
