import { mayManage, worksIn } from '../access/permissions';
import type { Person } from '../accounts/user';
import { update, type Change } from '../changes/change';
import type { Step } from '../changes/step';
import { refuse, type Refusal } from '../refusals';
import { isUpcoming, type Visit } from '../visits/visit';
import type { Complaint } from './complaint';

function handOver(complaint: Complaint, assigneeId: string | null): Change {
  const formerAssigneeIds = complaint.assigneeId
    ? [...new Set([...complaint.formerAssigneeIds, complaint.assigneeId])]
    : undefined;
  return update('complaints', complaint, { assigneeId, formerAssigneeIds });
}

/** Gives a complaint, and its visits that have not started, to an assignee. */
export function assign(
  actor: Person,
  complaint: Complaint,
  assignee: Person | undefined,
  visits: Visit[],
): Step | Refusal {
  if (!mayManage(actor, complaint)) return refuse('not-permitted');
  if (!assignee || !worksIn(assignee, complaint)) return refuse('invalid-assignee', 'assigneeId');

  const followingVisits = visits
    .filter((visit) => isUpcoming(visit) && visit.technicianId !== assignee.id)
    .map((visit) => update('visits', visit, { technicianId: assignee.id, reminded: false }));

  return {
    action: 'assignComplaint',
    complaint,
    detail: assignee.name,
    changes: [handOver(complaint, assignee.id), ...followingVisits],
    notices: [{ type: 'assignment', userId: assignee.id }],
  };
}

/** A complaint that arrives in another region waits there for a new assignee. */
export function handToRegion(complaint: Complaint, regionId: string): Step {
  return {
    action: 'unassignComplaint',
    complaint,
    detail: 'The complaint moved to another region',
    changes: [update('complaints', complaint, { regionId }), handOver(complaint, null)],
    notices: [{ type: 'unassigned', supervisorsOf: regionId }],
  };
}
