import { isUnderway, isUpcoming } from '@fsc/domain/visits/visit';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { Group } from '../kit/group';
import { VisitEntry } from './visit-entry';

/** The visits that are finished or cancelled, newest first. */
export function VisitHistory(): ReactNode {
  const over = useComplaint().visits.filter((visit) => !isUpcoming(visit) && !isUnderway(visit));
  if (over.length === 0) return null;
  return (
    <Group title="Visit history">
      {orderBy(over, [(visit) => visit.checkInAt ?? visit.plannedAt], ['desc']).map((visit) => (
        <VisitEntry key={visit.id} visit={visit} />
      ))}
    </Group>
  );
}
