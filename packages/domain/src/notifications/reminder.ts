import { update } from '../changes/change';
import type { Step } from '../changes/step';
import type { Complaint } from '../complaints/complaint';
import { addHours, type Instant } from '../time/calendar';
import { isUpcoming, type Visit } from '../visits/visit';

const HOURS_AHEAD = 2;

/** A reminder that was missed, as while the server was down, is still worth sending for this long. */
const HOURS_LATE = 12;

/** Nobody has checked in, and there is still work to do. */
export function isPending(visit: Visit, complaint: Pick<Complaint, 'resolvedAt'>): boolean {
  return isUpcoming(visit) && complaint.resolvedAt === null;
}

export function remindAt({ plannedAt }: Visit): Instant {
  return addHours(plannedAt, -HOURS_AHEAD);
}

/** The planned times that are due a reminder now. Both ends count. */
export function reminderWindow(now: Instant): { from: Instant; to: Instant } {
  return { from: addHours(now, -HOURS_LATE), to: addHours(now, HOURS_AHEAD) };
}

export function isDueReminder({ plannedAt }: Visit, now: Instant): boolean {
  const { from, to } = reminderWindow(now);
  return from <= plannedAt && plannedAt <= to;
}

export function reminderSteps(complaint: Complaint, visits: Visit[], now: Instant): Step[] {
  return visits
    .filter((visit) => isPending(visit, complaint) && !visit.reminded && isDueReminder(visit, now))
    .map((visit) => ({
      action: 'remindVisit',
      complaint,
      changes: [update('visits', visit, { reminded: true })],
      notices: [{ type: 'visit-pending', userId: visit.technicianId }],
    }));
}
