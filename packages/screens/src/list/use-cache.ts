import type { View } from '@fsc/client/cache/replay';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { syncLimits } from '@fsc/domain/sync/protocol';
import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';

interface Cache {
  /** Work in hand by deadline, then what awaits review, then the closed, latest first. */
  complaints: ComplaintDocument[];
  /** False when the unclosed alone fill the device, so that the server may have more of them. */
  hasAllUnclosed: boolean;
}

function rising(one: string, other: string): number {
  return Number(one > other) - Number(one < other);
}

function inListOrder(one: ComplaintDocument, other: ComplaintDocument): number {
  return (
    rising(other.closedAt ?? 'unclosed', one.closedAt ?? 'unclosed') ||
    rising(one.resolvedAt ?? '', other.resolvedAt ?? '') ||
    rising(one.dueAt, other.dueAt) ||
    rising(one.id, other.id)
  );
}

function sortCache(byId: View['complaints']): Cache {
  const complaints = [...byId.values()];
  complaints.sort(inListOrder);
  const unclosed = complaints.filter(({ status }) => status !== 'Closed');
  return { complaints, hasAllUnclosed: unclosed.length < syncLimits.complaintsPerDevice };
}

/** The list, the queues and the home pane share one sorting of each view. */
const sorted = new WeakMap<View['complaints'], Cache>();

export function useCache(): Cache {
  const byId = useAtomValue(useSession().view).complaints;
  const cache = sorted.get(byId) ?? sortCache(byId);
  sorted.set(byId, cache);
  return cache;
}
