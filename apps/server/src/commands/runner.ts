import type { Person } from '@fsc/domain/accounts/user';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import type { Outcome } from '@fsc/domain/sync/protocol';
import { DatabaseUnavailable } from '../database/errors';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';
import { refusalOfDuplicate } from './duplicates';
import { groupByComplaint, toOrder, type Order, type Submission } from './order';
import { decide, runGroup } from './run-group';

function outcomeOfError({ log }: Services, order: Order, error: unknown): Outcome {
  const refusal = refusalOfDuplicate(error);
  if (refusal) return { outcome: 'refused', refusal };

  log.error({ err: error, command: order.name, complaintId: order.complaintId }, 'command failed');
  return { outcome: 'failed', refusal: refuse('server-fault') };
}

/** The one runner of commands. It answers each order, in the order given. */
export async function runOrders(
  services: Services,
  actor: Person,
  orders: Order[],
  originSessionId?: string,
): Promise<Outcome[]> {
  const { timeZone } = services.settings.organisation;
  const outcomes = new Map<Order, Outcome>();

  async function run(group: Order[]): Promise<void> {
    try {
      const groupOutcomes = await inJournal(
        services,
        (journal) => runGroup({ journal, actor, timeZone }, group, outcomes),
        { originSessionId },
      );
      for (const [order, outcome] of groupOutcomes) outcomes.set(order, outcome);
    } catch (error) {
      if (error instanceof DatabaseUnavailable) throw error;
      // The group was rolled back. Run one at a time, its fault stays with the order that has it.
      for (const order of group) {
        if (group.length === 1) outcomes.set(order, outcomeOfError(services, order, error));
        else await run([order]);
      }
    }
  }

  for (const group of groupByComplaint(orders)) await run(group);
  return orders.map((order) => outcomes.get(order) ?? { outcome: 'waiting' });
}

export async function runCommand(
  services: Services,
  actor: Person,
  submission: Submission,
): Promise<Outcome> {
  const [outcome] = await runOrders(services, actor, [toOrder(submission, services.clock.now())]);
  return outcome ?? { outcome: 'waiting' };
}

/** The refusal that a command would get now, if any. It saves nothing and uses no ticket number. */
export function rehearseCommand(
  services: Services,
  actor: Person,
  submission: Submission,
): Promise<Refusal | undefined> {
  const order = toOrder(submission, services.clock.now());
  const { timeZone } = services.settings.organisation;

  return inJournal(services, async (journal) => {
    const complaint = order.complaintId ? await journal.open(order.complaintId) : undefined;
    const run = { journal, actor, timeZone, complaint };
    const decision = await decide(run, order, { ticketNo: null });
    return isRefusal(decision) ? decision : undefined;
  });
}
