import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { Mutex } from 'async-mutex';
import { isEqual, noop } from 'es-toolkit';
import { atom, type Atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import type { Workspace } from '../workspace';
import { picturedIn, type Pictures } from './pictures';

/** Documents are immutable, so each one's fingerprint is computed once. */
const fingerprints = new WeakMap<ComplaintFile, string>();

/** A string that changes only when `complaint` gains or loses a picture, or an `uploadState` changes. */
function getPictureFingerprint(complaint: ComplaintFile): string {
  const cached = fingerprints.get(complaint);
  if (cached !== undefined) return cached;

  const fingerprint = picturedIn(complaint)
    .map((item) => item.id + ('uploadState' in item ? item.uploadState : ''))
    .join();
  fingerprints.set(complaint, fingerprint);
  return fingerprint;
}

function selectFingerprints(complaints: Atom<ComplaintFile[]>): Atom<string[]> {
  return selectAtom(complaints, (list) => list.map(getPictureFingerprint).filter(Boolean), isEqual);
}

/**
 * Keeps the copies in step with the cache. The user's own open jobs get theirs in advance, so that
 * a report can be made on site. Any other picture is kept once it has been seen.
 */
export function followCache(workspace: Workspace, pictures: Pictures): (() => void)[] {
  const { store, state, isOnline, signal, userId } = workspace;
  const fetching = new Mutex();
  const complaints = atom((get) => [...get(state.view).complaints.values()]);

  const complaintsToPrefetch = atom((get) => {
    const { marks } = get(state.view);
    return get(complaints).filter(
      ({ id, assigneeId, closedAt }) => marks.has(id) || (assigneeId === userId && !closedAt),
    );
  });

  async function prefetchPictures(): Promise<void> {
    for (const item of store.get(complaintsToPrefetch).flatMap(picturedIn)) {
      if (!signal.aborted) await pictures.keep(item);
    }
  }

  // Copies are only a cache, so a failure here waits for the next change.
  const evictPictures = (): void => void pictures.tidy().catch(noop);
  const startPrefetch = (): void => void fetching.runExclusive(prefetchPictures).catch(noop);

  evictPictures();
  startPrefetch();
  return [
    store.sub(selectFingerprints(complaints), evictPictures),
    store.sub(selectFingerprints(complaintsToPrefetch), startPrefetch),
    store.sub(isOnline, startPrefetch),
  ];
}
