import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Column } from '../kit/layout';
import { useSession } from '../session/context';

export function useSyncTroubleCount(): number {
  const { syncFailure, damagedEntryIds } = useSession();
  return (useAtomValue(syncFailure) ? 1 : 0) + useAtomValue(damagedEntryIds).length;
}

/** Trouble that belongs to no one item: a sync that keeps failing, or storage that was damaged. */
export function SyncTrouble(): ReactNode {
  const session = useSession();
  const failure = useAtomValue(session.syncFailure);
  const damaged = useAtomValue(session.damagedEntryIds);

  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          text={`Sync keeps failing, so your work stays on this device for now. ${failure.detail}.`}
        />
      )}
      {damaged.map((id) => (
        <Column key={id} gap="s">
          <Banner
            tone="danger"
            icon={TriangleAlert}
            text="An unsent item was damaged in this device's storage. Check your latest work and enter what is missing again."
          />
          <Button label="Dismiss" onPress={() => report(session.discard({ id }))} />
        </Column>
      ))}
    </>
  );
}
