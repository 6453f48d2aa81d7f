import type { View } from '@fsc/client/cache/replay';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { syncLimits } from '@fsc/domain/sync/protocol';
import { orderBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useDeferredValue } from 'react';
import { useSession } from '../session/context';

interface Cache {
  /** Work in hand by deadline, then what awaits review, then the closed, latest first. */
  complaints: ComplaintDocument[];
  /** False when the unclosed alone fill the device, so that the server may have more of them. */
  hasAllUnclosed: boolean;
}

function sortCache(byId: View['complaints']): Cache {
  const complaints = orderBy(
    [...byId.values()],
    [({ closedAt }) => closedAt ?? 'unclosed', ({ resolvedAt }) => resolvedAt ?? '', 'dueAt', 'id'],
    ['desc', 'asc'],
  );
  const unclosed = complaints.filter(({ status }) => status !== 'Closed');
  return { complaints, hasAllUnclosed: unclosed.length < syncLimits.complaintsPerDevice };
}

/** The list, the queues and the home pane share one sorting of each view. */
const sorted = new WeakMap<View['complaints'], Cache>();

function cacheOf(byId: View['complaints']): Cache {
  const cache = sorted.get(byId) ?? sortCache(byId);
  sorted.set(byId, cache);
  return cache;
}

export function useCache(): Cache {
  // The list stays mounted behind every form. Deferring it lets a save show first.
  return cacheOf(useDeferredValue(useAtomValue(useSession().view).complaints));
}
