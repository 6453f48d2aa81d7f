import Joi from 'joi';
import { v5 as uuidFromName } from 'uuid';
import { mayWorkOn } from '../access/permissions';
import { insert, save, update } from '../changes/change';
import { complaintCommand, type ComplaintContext, type RecordRef } from '../commands/command';
import type { ComplaintFile } from '../complaints/document';
import { nextAction, recordRef } from '../complaints/fields';
import { pinOf, type Pin } from '../customers/customer';
import { instant, latitude, longitude, reason, text } from '../input/fields';
import { isRefusal, refuse, type Refusal } from '../refusals';
import type { Instant } from '../time/calendar';
import { checkOutStep, NO_GPS, type Visit } from './visit';

interface Plan extends RecordRef {
  plannedAt: Instant;
  nextAction?: string | null;
}

const plan = Joi.object<Plan>({
  ...recordRef,
  plannedAt: instant('Visit time').required(),
  nextAction,
});

function newVisit(context: ComplaintContext, id: string, plannedAt: Instant): Visit {
  const { actor, complaint, receivedAt } = context;
  return {
    id,
    complaintId: complaint.id,
    technicianId: complaint.assigneeId ?? actor.id,
    plannedAt,
    checkInAt: null,
    checkInLat: null,
    checkInLng: null,
    checkOutAt: null,
    outcome: null,
    reminded: false,
    cancelReason: null,
    receivedAt,
  };
}

function findVisit(complaint: ComplaintFile, visitId: string): Visit | undefined {
  return complaint.visits.find(({ id }) => id === visitId);
}

function upcomingVisit(complaint: ComplaintFile, visitId: string): Visit | Refusal {
  const visit = findVisit(complaint, visitId);
  if (!visit) return refuse('unknown-record');
  if (visit.checkInAt) return refuse('visit-started');
  return visit.cancelReason ? refuse('visit-cancelled') : visit;
}

export const planVisit = complaintCommand<Plan>({
  input: plan,
  adds: 'visits',
  allow: mayWorkOn,
  decide(context, input) {
    const changes = [
      insert('visits', newVisit(context, input.id, input.plannedAt)),
      update('complaints', context.complaint, { nextAction: input.nextAction }),
    ];
    return [{ action: 'planVisit', detail: input.nextAction, changes }];
  },
});

export const moveVisit = complaintCommand<Plan>({
  input: plan,
  allow: mayWorkOn,
  decide({ complaint }, input) {
    const visit = upcomingVisit(complaint, input.id);
    if (isRefusal(visit)) return visit;

    const reminded = visit.reminded && visit.plannedAt === input.plannedAt;
    const changes = [
      update('visits', visit, { plannedAt: input.plannedAt, reminded }),
      update('complaints', complaint, { nextAction: input.nextAction }),
    ];
    return [{ action: 'moveVisit', detail: input.nextAction, changes }];
  },
});

export const cancelVisit = complaintCommand<RecordRef & { reason: string }>({
  input: Joi.object({ ...recordRef, reason: reason.required() }),
  allow: mayWorkOn,
  decide({ complaint }, input) {
    const visit = upcomingVisit(complaint, input.id);
    if (isRefusal(visit)) return visit;
    const changes = [update('visits', visit, { cancelReason: input.reason })];
    return [{ action: 'cancelVisit', detail: input.reason, changes }];
  },
});

/**
 * The id of the visit that `userId` gets by checking in to `visitId` after a colleague did. It is
 * derived, so that a check-out queued with `visitId` finds that visit.
 */
function getSeparateVisitId(visitId: string, userId: string): string {
  return uuidFromName(`visit:${visitId}:${userId}`, uuidFromName.URL);
}

/**
 * Starts the planned visit with this id, or an unplanned one. Someone who arrived before hearing
 * of a cancellation or of a colleague's check-in was still there, so the check-in stands. Of one
 * user's check-ins to a visit, the earliest stands, whichever device syncs first.
 */
export const checkIn = complaintCommand<RecordRef & Partial<Pin>>({
  input: Joi.object({ ...recordRef, lat: latitude, lng: longitude }),
  allow: mayWorkOn,
  decide(context, input) {
    const { actor, complaint, at, receivedAt } = context;
    const planned = findVisit(complaint, input.id);
    const isStartedByColleague = planned?.checkInAt && planned.technicianId !== actor.id;
    const visitId = isStartedByColleague ? getSeparateVisitId(input.id, actor.id) : input.id;
    const existing = findVisit(complaint, visitId);
    if (existing?.checkInAt && existing.checkInAt <= at) return [];

    const { lat, lng } = pinOf(input);
    const change = save('visits', existing, {
      ...(existing ?? newVisit(context, visitId, at)),
      technicianId: actor.id,
      checkInAt: at,
      checkInLat: lat,
      checkInLng: lng,
      cancelReason: null,
      receivedAt,
    });
    return [{ action: 'checkIn', detail: lat === null ? NO_GPS : null, changes: [change] }];
  },
});

/** Resolve ends a visit with a copy of the resolution, which a check-out can replace with no loss. */
function hasResolutionAsOutcome({ workLogs }: ComplaintFile, { outcome }: Visit): boolean {
  return workLogs.some((log) => log.type === 'resolution' && log.text === outcome);
}

export const checkOut = complaintCommand<RecordRef & { outcome: string }>({
  input: Joi.object({ ...recordRef, outcome: text('Outcome', 4000).required() }),
  allow: mayWorkOn,
  decide({ actor, complaint, at }, input) {
    const separateVisit = findVisit(complaint, getSeparateVisitId(input.id, actor.id));
    const visit = separateVisit ?? findVisit(complaint, input.id);
    if (!visit?.checkInAt) return refuse('visit-not-started');
    if (visit.outcome === input.outcome) return [];
    if (visit.checkOutAt && !hasResolutionAsOutcome(complaint, visit)) {
      return refuse('visit-finished');
    }
    return [checkOutStep(visit, input.outcome, at)];
  },
});
