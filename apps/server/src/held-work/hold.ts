import { randomUUID } from 'node:crypto';
import { isAdmin } from '@fsc/domain/access/permissions';
import type { ComplaintContext } from '@fsc/domain/commands/command';
import type { HeldWork } from '@fsc/domain/held-work/held-work';
import {
  asIfAssigned,
  holdStep,
  isHoldableRefusal,
  onceWorkedOn,
} from '@fsc/domain/held-work/rules';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import type { Outcome } from '@fsc/domain/sync/protocol';
import { isDroppedWhenRefused } from '@fsc/domain/sync/waiting';
import sql from 'sql-template-tag';
import type { Order } from '../commands/order';
import type { Queryable } from '../database/database';
import type { Journal } from '../journal/journal';

/** Whether `actor` supervised `complaint` before their own role or region changed, or its region did. */
async function onceSupervised(
  tx: Queryable,
  { actor, complaint }: ComplaintContext,
): Promise<boolean> {
  const formerRoles = await tx.rows(sql`
    select from former_supervisors
    where user_id = ${actor.id} and region_id = ${complaint.regionId}
      and left_at >= ${complaint.createdAt}`);
  if (formerRoles.length > 0) return true;
  if (isAdmin(actor)) return false;

  // Only the audit trail records a complaint's former regions.
  const leftRegion = JSON.stringify([
    { table: 'complaints', before: { regionId: actor.regionId } },
  ]);
  const events = await tx.rows(sql`
    select from audit_events
    where complaint_id = ${complaint.id}
      and (actor_id = ${actor.id} or (${actor.role === 'supervisor'} and changes @> ${leftRegion}))
    limit 1`);
  return events.length > 0;
}

/**
 * The answer to a queued order that was refused only because it came too late: its record is held,
 * or its status change is dropped with the cause. Any other refusal gets no answer here.
 */
export async function holdIfLate(
  journal: Journal,
  context: ComplaintContext,
  order: Order,
  refusal: Refusal,
): Promise<Outcome | undefined> {
  const { actor, complaint, at, receivedAt } = context;
  const { command, name, input } = order;
  if (!isHoldableRefusal(refusal)) return undefined;
  if (!command || !asIfAssigned(command).allow(context, input)) return undefined;
  if (!onceWorkedOn(actor, complaint) && !(await onceSupervised(journal.tx, context))) {
    return undefined;
  }
  if (isDroppedWhenRefused(order)) return { outcome: 'refused', refusal: refuse('reassigned') };

  const work: HeldWork = {
    id: randomUUID(),
    complaintId: complaint.id,
    authorId: actor.id,
    name,
    input,
    at,
    receivedAt,
    state: 'held',
    obstacle: null,
    decidedAt: null,
  };
  journal.record([holdStep(complaint, work)], { actorId: actor.id, at, receivedAt });
  return { outcome: 'held', heldWorkId: work.id };
}
