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

/** Unresolved and not yet late, with a quarter or less of its time left. */
export function isDueSoon(
  { createdAt, resolvedAt, dueAt }: Pick<Complaint, 'createdAt' | 'resolvedAt' | 'dueAt'>,
  now: Instant,
): boolean {
  const left = Date.parse(dueAt) - Date.parse(now);
  const allowed = Date.parse(dueAt) - Date.parse(createdAt);
  return resolvedAt === null && left >= 0 && left <= allowed / 4;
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
