import { mayCarryOut, mayManage } from '../access/permissions';
import type { Person } from '../accounts/user';
import { evidenceLimits } from '../evidence/limits';
import { currentSignOff } from '../sign-off/sign-off';
import { visitUnderwayBy, type Visit } from '../visits/visit';
import { currentResolution } from '../work-logs/work-log';
import type { ComplaintFile } from './document';

export const nextStepLabels = {
  assign: 'Assign a technician',
  checkInAndStart: 'Check in and start',
  start: 'Start work',
  checkIn: 'Check in',
  takePhoto: 'Take repair photo',
  workDone: 'Work done',
  signOff: 'Go to sign-off',
  resolveAndCheckOut: 'Resolve and check out',
  resolve: 'Resolve complaint',
  decideParts: 'Decide on parts',
} as const;

export type NextStep = keyof typeof nextStepLabels;

function needsPhoto({ evidence }: ComplaintFile, { checkInAt }: Visit): boolean {
  if (evidence.length >= evidenceLimits.itemsPerComplaint) return false;
  return !evidence.some(
    ({ tag, capturedAt }) =>
      (tag === 'repair' || tag === 'replacement') && capturedAt >= (checkInAt ?? ''),
  );
}

function stepOnSite(complaint: ComplaintFile, visit: Visit | undefined): NextStep {
  if (complaint.status === 'Open') return visit ? 'start' : 'checkInAndStart';
  if (currentResolution(complaint)) {
    if (!currentSignOff(complaint)) return 'signOff';
    return visit ? 'resolveAndCheckOut' : 'resolve';
  }
  if (!visit) return 'checkIn';
  return needsPhoto(complaint, visit) ? 'takePhoto' : 'workDone';
}

/** What the complaint is waiting for this person to do, or null when it waits for someone else. */
export function nextStepFor(person: Person, complaint: ComplaintFile): NextStep | null {
  const { status, assigneeId, visits, partRequests } = complaint;
  const manages = mayManage(person, complaint);
  // Closing is decided in the review, beside the evidence, and not in passing.
  if (status === 'Resolved' || status === 'Closed') return null;
  if (!assigneeId) return manages ? 'assign' : null;

  const visit = visitUnderwayBy(person, visits);
  const isDoingJob = mayCarryOut(person, complaint) && (assigneeId === person.id || visit);
  if (isDoingJob) return stepOnSite(complaint, visit);

  const hasPartsToDecide = partRequests.some((request) => request.status === 'requested');
  return manages && hasPartsToDecide ? 'decideParts' : null;
}
