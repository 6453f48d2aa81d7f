import type { Step } from '../changes/step';
import { statuses, type Status } from '../complaints/complaint';
import type { Instant } from '../time/calendar';
import type { Action } from './actions';

/** An audit event as a complaint's timeline shows it. */
export interface TimelineEntry {
  /** Null when the server acted by itself, as the SLA job does. */
  actorId: string | null;
  action: Action;
  fromStatus: Status | null;
  toStatus: Status | null;
  detail: string | null;
  at: Instant;
}

function statusIn(fields: Record<string, unknown> | null | undefined): Status | null {
  return statuses.find((status) => status === fields?.status) ?? null;
}

export function timelineEntryOf(step: Step, actorId: string | null, at: Instant): TimelineEntry {
  const change = step.changes.find(({ table }) => table === 'complaints');
  return {
    actorId,
    action: step.action,
    fromStatus: statusIn(change?.before),
    toStatus: statusIn(change?.after),
    detail: step.detail ?? null,
    at,
  };
}
