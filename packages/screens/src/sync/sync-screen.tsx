import { sortPending } from '@fsc/client/outbox/entry';
import { partition } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { OwnHeldWork } from '../held-work/own-held-work';
import { Button } from '../kit/button';
import { Group, Row } from '../kit/group';
import { EmptyState } from '../kit/states';
import { useSession } from '../session/context';
import { useIsOnline } from '../session/state';
import { Screen } from '../shell/screen';
import { useTimes } from '../time/use-times';
import { UnsentEntry } from './unsent-entry';

const PENDING_SHOWN = 50;

export function SyncScreen(): ReactNode {
  const session = useSession();
  const unsent = useAtomValue(session.unsent);
  const syncedAt = useTimes().moment(useAtomValue(session.profile).serverTime);
  const [pending, stuck] = partition(unsent, ({ state }) => state === 'pending');
  const { waiting } = sortPending(unsent);
  const whyPending = useIsOnline() ? 'Sending' : 'Waiting for a connection';

  return (
    <Screen
      title="Sync"
      subtitle={`Last contact with the server: ${syncedAt}`}
      footer={<Button label="Sync now" look="main" icon={RefreshCw} onPress={session.sync} />}
    >
      {unsent.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title="Nothing is waiting"
          text="All your work has reached the server."
        />
      )}
      {stuck.length > 0 && (
        <Group title="Needs attention">
          {stuck.map((entry) => (
            <UnsentEntry key={entry.id} entry={entry} />
          ))}
        </Group>
      )}
      {pending.length > 0 && (
        <Group title="Pending sync" note="These are saved on this device and send by themselves.">
          {pending.slice(0, PENDING_SHOWN).map((entry) => (
            <UnsentEntry
              key={entry.id}
              entry={entry}
              why={
                waiting.includes(entry) ? 'Waiting for an item that needs attention' : whyPending
              }
            />
          ))}
          {pending.length > PENDING_SHOWN && (
            <Row title={`And ${pending.length - PENDING_SHOWN} more`} />
          )}
        </Group>
      )}
      <OwnHeldWork />
    </Screen>
  );
}
