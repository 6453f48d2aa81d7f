import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { EmptyState, Loading } from '../kit/states';
import { useSession } from './context';
import { useIsOnline } from './state';

/** The placeholder for data that the first sync has not cached: a spinner, or the cause and a retry. */
export function NotSyncedYet({ loadingLabel }: { loadingLabel?: string }): ReactNode {
  const { sync, syncFailure } = useSession();
  const failure = useAtomValue(syncFailure);
  const isOnline = useIsOnline();

  if (isOnline && !failure) return <Loading label={loadingLabel} />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Not downloaded yet"
      text={failure?.detail ?? 'Connect once to save it on this device.'}
    >
      <Button label="Try again" onPress={sync} />
    </EmptyState>
  );
}
