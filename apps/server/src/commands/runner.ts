import type { Person } from '@fsc/domain/accounts/user';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import type { Outcome } from '@fsc/domain/sync/protocol';
import { DatabaseUnavailable } from '../database/errors';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';
import { refusalOfDuplicate } from './duplicates';
import { toOrder, type Order, type Submission } from './order';
import { decide, getComplaintIds, runBatch } from './run-batch';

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

  async function runInTransaction(batch: Order[]): Promise<void> {
    try {
      const batchOutcomes = await inJournal(
        services,
        (journal) => runBatch({ journal, actor, timeZone }, batch, outcomes),
        { originSessionId },
      );
      for (const [order, outcome] of batchOutcomes) outcomes.set(order, outcome);
    } catch (error) {
      if (error instanceof DatabaseUnavailable) throw error;
      // The batch was rolled back. A transaction for each order confines the error to its cause.
      for (const order of batch) {
        if (batch.length === 1) outcomes.set(order, outcomeOfError(services, order, error));
        else await runInTransaction([order]);
      }
    }
  }

  if (orders.length > 0) await runInTransaction(orders);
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
    const complaints = await journal.lockComplaints(getComplaintIds([order]));
    const run = { journal, actor, timeZone, complaints };
    const decision = await decide(run, order, { ticketNo: null });
    return isRefusal(decision) ? decision : undefined;
  });
}
