import { sortPending } from '@fsc/client/outbox/entry';
import { useAtomValue } from 'jotai';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { UploadSettings } from '../evidence/upload-settings';
import { OwnHeldWork } from '../held-work/own-held-work';
import { Button } from '../kit/button';
import { Group, Row } from '../kit/group';
import { EmptyState } from '../kit/states';
import { Detail } from '../kit/text';
import { useSession } from '../session/context';
import { useIsOnline } from '../session/state';
import { Screen } from '../shell/screen';
import { useTimes } from '../time/use-times';
import { SyncTrouble, useSyncTroubleCount } from './sync-trouble';
import { UnsentEntry } from './unsent-entry';
import { UnsentUpload } from './unsent-upload';
import { useUnsent, type Pile } from './use-unsent';

const PENDING_SHOWN = 50;

function Pending({ entries, uploads, count }: Pile): ReactNode {
  const { waiting } = sortPending(useAtomValue(useSession().unsent));
  const whyPending = useIsOnline() ? 'Sending' : 'Waiting for a connection';
  const shownEntries = entries.slice(0, PENDING_SHOWN);

  return (
    <Group title="Pending sync" note="These are saved on this device and send by themselves.">
      {shownEntries.map((entry) => (
        <UnsentEntry
          key={entry.id}
          entry={entry}
          why={waiting.includes(entry) ? 'Waiting for an item that needs attention' : whyPending}
        />
      ))}
      {uploads.slice(0, PENDING_SHOWN - shownEntries.length).map((upload) => (
        <UnsentUpload key={upload.input.id} upload={upload} />
      ))}
      {count > PENDING_SHOWN && <Row title={`And ${count - PENDING_SHOWN} more`} />}
    </Group>
  );
}

function Stuck({ entries, uploads }: Pile): ReactNode {
  return (
    <Group title="Needs attention">
      {entries.map((entry) => (
        <UnsentEntry key={entry.id} entry={entry} />
      ))}
      {uploads.map((upload) => (
        <UnsentUpload key={upload.input.id} upload={upload} />
      ))}
    </Group>
  );
}

export function SyncScreen(): ReactNode {
  const { profile, media, sync } = useSession();
  const syncedAt = useTimes().moment(useAtomValue(profile).serverTime);
  const { pending, stuck } = useUnsent();
  const isOnline = useIsOnline();
  const troubles = useSyncTroubleCount();

  function syncNow(): Promise<void> {
    void media.send();
    return sync();
  }

  return (
    <Screen
      title="Sync"
      subtitle={`Last contact with the server: ${syncedAt}`}
      footer={
        <>
          {!isOnline && <Detail centred>No connection to the server</Detail>}
          <Button label="Sync now" look="main" icon={RefreshCw} onPress={syncNow} />
        </>
      }
    >
      <SyncTrouble />
      {pending.count + stuck.count + troubles === 0 && (
        <EmptyState
          icon={CloudCheck}
          title="Nothing left to send"
          text="All your work has reached the server."
        />
      )}
      {stuck.count > 0 && <Stuck {...stuck} />}
      {pending.count > 0 && <Pending {...pending} />}
      {pending.uploads.some(({ kind }) => kind === 'video') && <UploadSettings />}
      <OwnHeldWork />
    </Screen>
  );
}
