import { worksIn } from '../access/permissions';
import type { Person } from '../accounts/user';
import type { ComplaintFile } from '../complaints/document';
import { isBreached, isDueSoon } from '../sla/breach';
import type { Instant } from '../time/calendar';

export const queues = [
  'unassigned',
  'due-soon',
  'breached',
  'parts',
  'review',
  'reassign',
] as const;
export type Queue = (typeof queues)[number];

export const queueLabels: Record<Queue, string> = {
  unassigned: 'Unassigned',
  'due-soon': 'Due soon',
  breached: 'Breached',
  parts: 'Parts to decide',
  review: 'To review',
  reassign: 'To reassign',
};

export type QueueCounts = Record<Queue, number>;

/** What a queue depends on besides the complaint. */
export interface QueueFacts {
  now: Instant;
  people: ReadonlyMap<string, Person>;
}

/** Open or In-Progress: somebody still has to go there. */
export function isUnresolved({ resolvedAt }: Pick<ComplaintFile, 'resolvedAt'>): boolean {
  return resolvedAt === null;
}

/** The assignee was deactivated, lost their role or moved to another region. */
function hasLostAssignee(complaint: ComplaintFile, { people }: QueueFacts): boolean {
  if (complaint.assigneeId === null) return false;
  const assignee = people.get(complaint.assigneeId);
  return !assignee || !worksIn(assignee, complaint);
}

export function isInQueue(complaint: ComplaintFile, queue: Queue, facts: QueueFacts): boolean {
  switch (queue) {
    case 'unassigned':
      return isUnresolved(complaint) && complaint.assigneeId === null;
    case 'due-soon':
      return isDueSoon(complaint, facts.now);
    case 'breached':
      return isUnresolved(complaint) && isBreached(complaint, facts.now);
    case 'parts':
      return (
        complaint.status !== 'Closed' &&
        complaint.partRequests.some(({ status }) => status === 'requested')
      );
    case 'review':
      return complaint.status === 'Resolved';
    case 'reassign':
      return isUnresolved(complaint) && hasLostAssignee(complaint, facts);
  }
}

export function countQueues(complaints: ComplaintFile[], facts: QueueFacts): QueueCounts {
  const count = (queue: Queue): number =>
    complaints.filter((complaint) => isInQueue(complaint, queue, facts)).length;
  return {
    unassigned: count('unassigned'),
    'due-soon': count('due-soon'),
    breached: count('breached'),
    parts: count('parts'),
    review: count('review'),
    reassign: count('reassign'),
  };
}
