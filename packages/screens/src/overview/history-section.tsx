import { mayManage } from '@fsc/domain/access/permissions';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { HistoryGroup } from '../history/history-group';
import { useSession } from '../session/context';
import { useUser } from '../session/state';

/** The unit's other complaints. They share this one's region, so whoever manages it reads them. */
export function HistorySection(): ReactNode {
  const complaint = useComplaint();
  const { complaints: cached } = useAtomValue(useSession().view);
  const readsAll = mayManage(useUser(), complaint);
  const records = complaint.history.map((entry) => ({
    ...entry,
    mayOpen: readsAll || cached.has(entry.id),
  }));
  return <HistoryGroup records={records} whenEmpty="No other complaints on this unit" />;
}
