import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { syncLimits } from '@fsc/domain/sync/protocol';
import { orderBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo } from 'react';
import { useSession } from '../session/context';

interface Cache {
  /** Work in hand by deadline, then what awaits review, then the closed, latest first. */
  complaints: ComplaintDocument[];
  /** False when the unclosed alone fill the device, so that the server may have more of them. */
  hasAllUnclosed: boolean;
}

export function useCache(): Cache {
  // The list stays mounted behind every form. Deferring it lets a save show first.
  const byId = useDeferredValue(useAtomValue(useSession().view).complaints);
  return useMemo(() => {
    const complaints = orderBy(
      [...byId.values()],
      [
        ({ closedAt }) => closedAt ?? 'unclosed',
        ({ resolvedAt }) => resolvedAt ?? '',
        'dueAt',
        'id',
      ],
      ['desc', 'asc'],
    );
    const unclosed = complaints.filter(({ status }) => status !== 'Closed');
    return { complaints, hasAllUnclosed: unclosed.length < syncLimits.complaintsPerDevice };
  }, [byId]);
}
