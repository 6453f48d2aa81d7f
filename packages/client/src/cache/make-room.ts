import { complaintKey } from '@fsc/domain/sync/protocol';
import { attemptAsync, chunk, orderBy } from 'es-toolkit';
import type { Workspace } from '../workspace';

const EVICTED_AT_A_TIME = 25;

/** Closed complaints go first, and then the oldest. Those with unsent work stay. */
function evictionOrder({ store, state }: Workspace): string[][] {
  const { complaints, marks } = store.get(state.view);
  const spare = [...complaints.values()].filter(({ id }) => !marks.has(id));
  const ordered = orderBy(spare, [({ closedAt }) => closedAt === null, 'createdAt'], ['asc']);
  const keys = ordered.map(({ id }) => complaintKey(id));
  return chunk(keys, EVICTED_AT_A_TIME);
}

/** Saves unsent work, evicting cached complaints until it fits. It throws if it never does. */
export async function makingRoom(workspace: Workspace, save: () => Promise<void>): Promise<void> {
  let [error] = await attemptAsync(save);
  if (!error) return;

  for (const keys of evictionOrder(workspace)) {
    await workspace.documents.evict(keys);
    [error] = await attemptAsync(save);
    if (!error) return;
  }
  throw error;
}
