import { noop, sortBy } from 'es-toolkit';
import type { Shelf } from '../storage/shelf';

/** A tab that is closed leaves its marks behind, so only the latest count. */
const MOST_WATCHED = 20;

export interface Watch {
  complaintId: string;
  position: number;
}

/** Marks a complaint as on screen. The mark is stored, so that no other tab's sync drops it. */
export function watch(watches: Shelf<Watch>, key: string, complaintId: string): () => void {
  watches
    .change((current, position) => ({
      put: [[key, { complaintId, position }]],
      remove: sortBy([...current], [([, mark]) => -mark.position])
        .slice(MOST_WATCHED - 1)
        .map(([old]) => old),
    }))
    .catch(noop);
  return () => void watches.change(() => ({ remove: [key] })).catch(noop);
}
