import { update } from '../changes/change';
import type { Step } from '../changes/step';
import type { Complaint } from '../complaints/complaint';
import type { Instant } from '../time/calendar';

/** The one SLA rule: the resolve time, or now while unresolved, is past the deadline. */
export function isBreached(
  { resolvedAt, dueAt }: Pick<Complaint, 'resolvedAt' | 'dueAt'>,
  now: Instant,
): boolean {
  return (resolvedAt ?? now) > dueAt;
}

/** Brings the breach flag into line with the rule. Each recipient is alerted once per deadline. */
export function breachSteps(complaint: Complaint, now: Instant): Step[] {
  const slaBreached = isBreached(complaint, now);
  if (slaBreached === complaint.slaBreached) return [];

  const changes = [update('complaints', complaint, { slaBreached })];
  if (!slaBreached) return [{ action: 'clearBreach', complaint, changes }];
  return [
    {
      action: 'flagBreach',
      complaint,
      changes,
      notices: [
        {
          type: 'sla-breach',
          userId: complaint.assigneeId,
          supervisorsOf: complaint.regionId,
          oncePer: complaint.dueAt,
        },
      ],
    },
  ];
}
