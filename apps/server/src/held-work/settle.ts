import { mayManage } from '@fsc/domain/access/permissions';
import type { Person } from '@fsc/domain/accounts/user';
import { update, type Change } from '@fsc/domain/changes/change';
import type { HeldWork } from '@fsc/domain/held-work/held-work';
import { asIfAssigned, type HeldWorkChoice } from '@fsc/domain/held-work/rules';
import { RefusalError } from '@fsc/domain/refusals';
import { uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import { toOrder } from '../commands/order';
import { apply, type Run } from '../commands/run-batch';
import type { Queryable } from '../database/database';
import { fieldsOf, recordJson } from '../database/json';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';

const actions = { accepted: 'acceptHeldWork', dismissed: 'dismissHeldWork' } as const;

type Authored = HeldWork & { author: Person };

interface Settlement {
  settled: number;
  stillHeld: number;
}

function loadStillHeld(tx: Queryable, { complaintId, ids }: HeldWorkChoice): Promise<Authored[]> {
  return tx.rows(sql`
    select ${fieldsOf('heldWork', 'h')}, ${recordJson('users', 'u')} as author
    from held_work h join users u on u.id = h.author_id
    where h.complaint_id = ${complaintId} and h.id = any(${ids}) and h.state = 'held'
    order by h.position`);
}

/** Runs held work as its author, at its own times. Returns why it does not pass, if it does not. */
async function replay(
  run: Run,
  { author, name, input, at, receivedAt }: Authored,
): Promise<string | null> {
  const order = toOrder({ name, input, at }, receivedAt);
  const allowed = order.command ? { ...order, command: asIfAssigned(order.command) } : order;
  run.actor = author;
  const answer = await apply(run, allowed);
  return 'refusal' in answer ? answer.refusal.detail : null;
}

function summaryOf(settled: Authored[]): string {
  const authors = uniq(settled.map(({ author }) => author.name)).join(', ');
  return `${settled.length} ${settled.length === 1 ? 'item' : 'items'} from ${authors}`;
}

/** Accepts or dismisses held work. What no longer passes stays held, with the reason. */
export function settleHeldWork(
  services: Services,
  supervisor: Person,
  choice: HeldWorkChoice,
  state: keyof typeof actions,
): Promise<Settlement> {
  return inJournal(services, async (journal) => {
    const complaints = await journal.lockComplaints([choice.complaintId]);
    const complaint = complaints.get(choice.complaintId);
    if (!complaint || !mayManage(supervisor, complaint)) throw new RefusalError('not-permitted');
    if (complaint.status === 'Closed') throw new RefusalError('complaint-closed');

    const { timeZone } = services.settings.organisation;
    const run: Run = { journal, actor: supervisor, timeZone, complaints };
    const decided = { state, obstacle: null, decidedAt: services.clock.now() };
    const settled: Authored[] = [];
    const changes: Change[] = [];

    for (const work of await loadStillHeld(journal.tx, choice)) {
      const obstacle = state === 'accepted' ? await replay(run, work) : null;
      changes.push(update('heldWork', work, obstacle ? { obstacle } : decided));
      if (!obstacle) settled.push(work);
    }

    // The held rows are audited outside the chain, as their arrival was. The timeline gets a summary.
    const action = actions[state];
    const stamp = { actorId: supervisor.id };
    if (changes.length > 0) journal.record([{ action, changes }], stamp);
    if (settled.length > 0) {
      const detail = summaryOf(settled);
      const updated = complaints.get(complaint.id);
      journal.record([{ action, complaint: updated, detail, changes: [] }], stamp);
    }
    return { settled: settled.length, stillHeld: changes.length - settled.length };
  });
}
