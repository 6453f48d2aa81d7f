import { claimStatuses, claimStatusLabels, type ClaimStatus } from '@fsc/domain/claims/claim';
import type { ClaimCount } from '@fsc/domain/claims/queue';
import { sumBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { Picker } from '../kit/picker';
import { Tabs } from '../kit/tabs';
import { useServerRead } from '../session/use-server-read';
import { Screen } from '../shell/screen';
import { ClaimList } from './claim-list';

const icons = { 'to-claim': Inbox, submitted: Send, accepted: CircleCheck, rejected: CircleX };

export function ClaimsScreen(): ReactNode {
  const [status, setStatus] = useState<ClaimStatus>('to-claim');
  const [chosenMaker, setMaker] = useState('');
  const counts = useServerRead<{ items: ClaimCount[] }>('/api/claims/counts').data?.items ?? [];

  const tabs = claimStatuses.map((key) => {
    const total = sumBy(counts, (row) => (row.status === key ? row.count : 0));
    const label = total > 0 ? `${claimStatusLabels[key]} ${total}` : claimStatusLabels[key];
    return { key, label, icon: icons[key] };
  });
  const makers = counts
    .filter((row) => row.status === status)
    .map((row) => ({ value: row.manufacturer, label: `${row.manufacturer} (${row.count})` }));
  const manufacturer = makers.some(({ value }) => value === chosenMaker) ? chosenMaker : '';

  return (
    <Screen
      title="Claims"
      subtitle="Swaps made under warranty"
      back="phone"
      header={<Tabs tabs={tabs} selected={status} onSelect={setStatus} />}
    >
      {makers.length > 1 && (
        <Picker
          label="Manufacturer"
          options={[{ value: '', label: 'All manufacturers' }, ...makers]}
          value={manufacturer}
          onChange={setMaker}
        />
      )}
      <ClaimList key={`${status}/${manufacturer}`} status={status} manufacturer={manufacturer} />
    </Screen>
  );
}
