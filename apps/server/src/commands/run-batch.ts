import type { Person } from '@fsc/domain/accounts/user';
import { applyToComplaints, fileOpenedBy } from '@fsc/domain/changes/apply';
import { evaluate, type Decision } from '@fsc/domain/commands/command';
import type { Needs } from '@fsc/domain/commands/look-ups';
import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { isRefusal, type Refusal } from '@fsc/domain/refusals';
import type { Outcome } from '@fsc/domain/sync/protocol';
import { isDroppedWhenRefused, waitsBehind } from '@fsc/domain/sync/waiting';
import { compact, uniq } from 'es-toolkit';
import { holdIfLate } from '../held-work/hold';
import type { Journal } from '../journal/journal';
import { lookUp } from './look-ups';
import type { Order } from './order';
import { findReceipts } from './receipts';

/** The state of one transaction. */
export interface Run {
  journal: Journal;
  actor: Person;
  timeZone: string;
  /** The locked complaints by id, with every recorded step applied. */
  complaints: Map<string, ComplaintFile>;
}

function getComplaint({ complaints }: Run, { complaintId }: Order): ComplaintFile | undefined {
  return complaintId ? complaints.get(complaintId) : undefined;
}

export function getComplaintIds(orders: Order[]): string[] {
  return uniq(compact(orders.map(({ complaintId }) => complaintId)));
}

export async function decide(run: Run, order: Order, without: Needs = {}): Promise<Decision> {
  if (order.refusal) return order.refusal;
  const { journal, actor, timeZone } = run;
  const complaint = getComplaint(run, order);
  const { command, input, receivedAt } = order;

  const needs = command.needs?.(input, complaint);
  if (needs) await journal.flush();
  const facts = needs && (await lookUp(journal.tx, { ...needs, ...without }));

  const at = timeOf(order, complaint);
  return evaluate(command, { ...facts, actor, complaint, at, receivedAt, timeZone }, input);
}

/** Whatever a phone's clock said, nothing happens to a complaint before it was made. */
function timeOf({ at }: Order, complaint: ComplaintFile | undefined): string {
  return complaint && complaint.createdAt > at ? complaint.createdAt : at;
}

async function turnDown(run: Run, order: Order, refusal: Refusal): Promise<Outcome> {
  const { journal, actor, timeZone } = run;
  const complaint = getComplaint(run, order);
  const refused: Outcome = { outcome: 'refused', refusal };
  if (!order.isQueued || !complaint) return refused;

  const times = { at: timeOf(order, complaint), receivedAt: order.receivedAt, timeZone };
  return (await holdIfLate(journal, { actor, complaint, ...times }, order, refusal)) ?? refused;
}

/** Decides an order, records its steps and applies them to `run.complaints`. */
export async function apply(run: Run, order: Order): Promise<Outcome> {
  const decision = await decide(run, order);
  if (isRefusal(decision)) return turnDown(run, order, decision);

  const at = timeOf(order, getComplaint(run, order));
  const stamp = { actorId: run.actor.id, at, receivedAt: order.receivedAt };
  for (const step of run.journal.record(decision, stamp)) {
    const created = fileOpenedBy(step);
    if (created) run.complaints.set(created.id, created);
    applyToComplaints(run.complaints, step);
  }

  const complaint = getComplaint(run, order);
  return { outcome: 'applied', complaintId: complaint?.id, ticketNo: complaint?.ticketNo };
}

function isStuck(order: Order, { outcome }: Outcome): boolean {
  if (outcome === 'refused') return !isDroppedWhenRefused(order);
  return outcome === 'failed' || outcome === 'waiting';
}

/**
 * Locks and loads the complaints of `orders`, finds their receipts, then decides each order in turn.
 * `earlier` holds the outcomes of the request's previous transactions.
 */
export async function runBatch(
  { journal, actor, timeZone }: Omit<Run, 'complaints'>,
  orders: Order[],
  earlier: Map<Order, Outcome>,
): Promise<Map<Order, Outcome>> {
  const [complaints, receipts] = await Promise.all([
    journal.lockComplaints(getComplaintIds(orders)),
    findReceipts(journal.tx, actor.id, orders),
  ]);

  const run: Run = { journal, actor, timeZone, complaints };
  const stuck = [...earlier].filter((entry) => isStuck(...entry)).map(([order]) => order);
  const outcomes = new Map<Order, Outcome>();

  async function answer(order: Order): Promise<Outcome> {
    const { key } = order;
    const firstAnswer = key ? receipts.get(key) : undefined;
    if (firstAnswer) return firstAnswer;
    if (stuck.some((blocker) => waitsBehind(order, blocker))) return { outcome: 'waiting' };

    const outcome = await apply(run, order);
    // Malformed input needs no receipt to be refused again, and its refusal may not be storable.
    if (key && order.command) {
      receipts.set(key, outcome);
      journal.addReceipt({ userId: actor.id, key, answer: outcome });
    }
    return outcome;
  }

  for (const order of orders) {
    const outcome = await answer(order);
    outcomes.set(order, outcome);
    if (isStuck(order, outcome)) stuck.push(order);
  }
  return outcomes;
}
