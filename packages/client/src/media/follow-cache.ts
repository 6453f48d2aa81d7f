import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { atom } from 'jotai/vanilla';
import type { Workspace } from '../workspace';
import { picturedIn, type Pictured, type Pictures } from './pictures';

/** Changes when a picture comes, goes or is received, and not with every other edit. */
function summaryOf(items: Pictured[]): string {
  return items.map((item) => item.id + ('uploadState' in item ? item.uploadState : '')).join();
}

/**
 * Keeps the copies in step with the cache. The user's own open jobs get theirs in advance, so that
 * a report can be made on site. Any other picture is kept once it has been seen.
 */
export function followCache(workspace: Workspace, pictures: Pictures): (() => void)[] {
  const { store, state, isOnline, signal, userId } = workspace;
  const fetching = new Mutex();
  const complaints = atom((get) => [...get(state.view).complaints.values()]);

  const wanted = atom((get) => {
    const { marks } = get(state.view);
    return get(complaints)
      .filter(
        ({ id, assigneeId, closedAt }) => marks.has(id) || (assigneeId === userId && !closedAt),
      )
      .flatMap(picturedIn);
  });

  async function keepWanted(): Promise<void> {
    for (const item of store.get(wanted)) {
      if (!signal.aborted) await pictures.keep(item);
    }
  }

  // Copies are only a cache, so a failure here waits for the next change.
  const tidy = (): void => void pictures.tidy().catch(noop);
  const keep = (): void => void fetching.runExclusive(keepWanted).catch(noop);
  const cachedSummary = atom((get) => summaryOf(get(complaints).flatMap(picturedIn)));
  const wantedSummary = atom((get) => `${get(isOnline)} ${summaryOf(get(wanted))}`);

  tidy();
  keep();
  return [store.sub(cachedSummary, tidy), store.sub(wantedSummary, keep)];
}
