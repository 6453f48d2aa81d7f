import { complaintKey } from '@fsc/domain/sync/protocol';
import { attemptAsync, chunk, orderBy } from 'es-toolkit';
import type { Workspace } from '../workspace';

const EVICTED_AT_A_TIME = 25;

/** Closed complaints go first, and then the oldest. `keptId` and those with unsent work stay. */
function getEvictionOrder({ store, state }: Workspace, keptId: string | null): string[][] {
  const { complaints, marks } = store.get(state.view);
  const spare = [...complaints.values()].filter(({ id }) => id !== keptId && !marks.has(id));
  const ordered = orderBy(spare, [({ closedAt }) => closedAt === null, 'createdAt'], ['asc']);
  const keys = ordered.map(({ id }) => complaintKey(id));
  return chunk(keys, EVICTED_AT_A_TIME);
}

/**
 * Saves unsent work for `complaintId`, evicting other cached complaints until it fits. It throws if it
 * never does.
 */
export async function makingRoom(
  workspace: Workspace,
  save: () => Promise<void>,
  complaintId: string | null = null,
): Promise<void> {
  let [error] = await attemptAsync(save);
  if (!error) return;

  for (const keys of getEvictionOrder(workspace, complaintId)) {
    await workspace.documents.evict(keys);
    [error] = await attemptAsync(save);
    if (!error) return;
  }
  throw error;
}
