import { update } from '../changes/change';
import type { Step } from '../changes/step';
import type { Instant } from '../time/calendar';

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

export function checkOutStep(visit: Visit, outcome: string, at: Instant): Step {
  // Another phone, whose clock ran ahead, may have made the check-in.
  const checkOutAt = visit.checkInAt && visit.checkInAt > at ? visit.checkInAt : at;
  return { action: 'checkOut', changes: [update('visits', visit, { checkOutAt, outcome })] };
}
