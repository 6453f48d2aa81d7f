import { v5 as uuidFromName } from 'uuid';
import { insert, update, type Change } from '../changes/change';
import type { Step } from '../changes/step';
import type { ComplaintContext, Decision } from '../commands/command';
import type { Complaint } from '../complaints/complaint';
import { cancelRequestStep, isLive } from '../parts/part-request';
import { refuse } from '../refusals';
import { currentSignOff } from '../sign-off/sign-off';
import { breachSteps } from '../sla/breach';
import { checkOutStep, isUnderway } from '../visits/visit';
import { currentResolution, noTestResult } from '../work-logs/work-log';
import type { Transition } from './transitions';

function moved(complaint: Complaint, edits: Partial<Complaint>, ...others: Change[]): Step {
  const changes = [update('complaints', complaint, edits), ...others];
  return { action: 'changeStatus', complaint, changes };
}

function start({ complaint }: ComplaintContext): Decision {
  if (!complaint.assigneeId) return refuse('assignee-required');
  return [moved(complaint, { status: 'InProgress' })];
}

function resolve({ complaint, at, receivedAt }: ComplaintContext): Decision {
  if (!currentSignOff(complaint)) return refuse('sign-off-required');
  const resolution = currentResolution(complaint);
  if (!resolution) return refuse('resolution-required');

  const checkOuts = complaint.visits
    .filter(isUnderway)
    .map((visit) => ({ complaint, ...checkOutStep(visit, resolution.text, at) }));

  return [
    ...checkOuts,
    {
      ...moved(complaint, { status: 'Resolved', resolvedAt: at, resolveReceivedAt: receivedAt }),
      notices: [{ type: 'ready-to-review', supervisorsOf: complaint.regionId }],
    },
    ...breachSteps({ ...complaint, resolvedAt: at }, receivedAt),
  ];
}

function close({ complaint, at }: ComplaintContext, note?: string | null): Decision {
  const snapshot = { customer: complaint.customer, unit: complaint.unit };
  // Nobody can change a request after Close, so a live one would hold its stock serial for ever.
  const cancellations = complaint.partRequests.filter(isLive).map((request) => ({
    complaint,
    ...cancelRequestStep(request, 'Not marked installed before Close'),
  }));
  return [
    ...cancellations,
    { ...moved(complaint, { status: 'Closed', closedAt: at, snapshot }), detail: note },
  ];
}

function reopen(context: ComplaintContext, note?: string | null): Decision {
  if (!note) return refuse('note-required', 'note');
  const { actor, complaint, at, receivedAt } = context;
  const reopenCount = complaint.reopenCount + 1;

  const noteInLog = insert('workLogs', {
    ...noTestResult,
    // Derived, so that the phone and the server give the note the same id.
    id: uuidFromName(`reopen:${complaint.id}:${reopenCount}`, uuidFromName.URL),
    complaintId: complaint.id,
    authorId: actor.id,
    type: 'note',
    text: note,
    reopenCount,
    createdAt: at,
    receivedAt,
  });
  const unresolved = { resolvedAt: null, resolveReceivedAt: null };

  return [
    {
      ...moved(complaint, { status: 'InProgress', reopenCount, ...unresolved }, noteInLog),
      detail: note,
      notices: [{ type: 'reopened', userId: complaint.assigneeId }],
    },
    ...breachSteps({ ...complaint, ...unresolved }, receivedAt),
  ];
}

type Effect = (context: ComplaintContext, note?: string | null) => Decision;

/** Each transition's guards, and what it changes. */
export const effects: Record<Transition['name'], Effect> = {
  Start: start,
  Resolve: resolve,
  Close: close,
  Reopen: reopen,
};
