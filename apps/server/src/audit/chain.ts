import { hash as digest, randomUUID } from 'node:crypto';
import { timelineEntryOf, type TimelineEntry } from '@fsc/domain/audit/timeline';
import { update, type Change } from '@fsc/domain/changes/change';
import type { Step } from '@fsc/domain/changes/step';
import type { Complaint } from '@fsc/domain/complaints/complaint';
import type { Instant } from '@fsc/domain/time/calendar';
import { stringify as canonicalJson } from 'safe-stable-stringify';

export interface AuditEvent extends TimelineEntry {
  id: string;
  complaintId: string | null;
  seq: number | null;
  changes: Change[];
  receivedAt: Instant;
  previousHash: string | null;
  hash: string;
}

export type Stamp = Pick<AuditEvent, 'actorId' | 'at' | 'receivedAt'>;

export interface AuditedStep extends Step {
  event: AuditEvent;
}

type ChainHead = Pick<Complaint, 'id' | 'auditCount' | 'auditHash'>;

/** The event's other fields as canonical JSON (RFC 8785), so that anyone can recompute its hash. */
export function hashedText(event: Omit<AuditEvent, 'hash'>): string {
  return canonicalJson(event);
}

export function hashOfEvent(event: Omit<AuditEvent, 'hash'>): string {
  return digest('sha256', hashedText(event));
}

function eventAfter(head: ChainHead | undefined, step: Step, stamp: Stamp): AuditEvent {
  const event = {
    ...timelineEntryOf(step, stamp.actorId, stamp.at),
    id: randomUUID(),
    complaintId: head?.id ?? null,
    seq: head ? head.auditCount + 1 : null,
    changes: step.changes,
    receivedAt: stamp.receivedAt,
    previousHash: head?.auditHash ?? null,
  };
  return { ...event, hash: hashOfEvent(event) };
}

/** Gives each step its audit event, and a change that moves its complaint's chain on. */
export function audit(steps: Step[], stamp: Stamp): AuditedStep[] {
  const heads = new Map<string, ChainHead>();

  return steps.map((step) => {
    const head = step.complaint && (heads.get(step.complaint.id) ?? step.complaint);
    const event = eventAfter(head, step, stamp);
    if (!head) return { ...step, event };

    const next = { id: head.id, auditCount: head.auditCount + 1, auditHash: event.hash };
    heads.set(head.id, next);
    return { ...step, event, changes: [...step.changes, update('complaints', head, next)] };
  });
}
