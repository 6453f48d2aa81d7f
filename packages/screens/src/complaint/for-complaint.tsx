import { isId } from '@fsc/domain/input/fields';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { EmptyState } from '../kit/states';
import { useSession } from '../session/context';
import { NotReadYet } from '../session/not-read-yet';
import { useCachedComplaint, useIsOnline } from '../session/state';
import { useServerRead } from '../session/use-server-read';
import { Screen } from '../shell/screen';
import { ComplaintContext } from './context';

/**
 * Shown until a sync caches complaint `id`. A sync that omits it gives no cause, so a direct read
 * distinguishes a 403 from a server error.
 */
function NotOnDevice({ id }: { id: string }): ReactNode {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const serverRead = useServerRead(`/api/complaints/${encodeURIComponent(id)}`);

  useEffect(() => {
    void sync();
  }, [sync]);

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Not saved on this device"
        text="Connect to open this complaint."
      >
        <Button label="Try again" onPress={sync} />
      </EmptyState>
    );
  }
  if (serverRead.refusal?.code !== 'not-permitted') return <NotReadYet read={serverRead} />;
  return (
    <EmptyState
      icon={Lock}
      title="Not permitted"
      text="It may have been given to someone else, or discarded before it was sent. Ask your supervisor."
    />
  );
}

/** Makes a route of a screen that shows the complaint named by the `id` in its address. */
export function forComplaint(ComplaintScreen: ComponentType): ComponentType {
  return function ComplaintRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { watch } = useSession();
    const complaint = useCachedComplaint(id);

    useEffect(() => (isId(id) ? watch(id) : undefined), [id, watch]);

    if (!complaint) {
      return (
        <Screen title="Complaint" back="phone">
          <NotOnDevice key={id} id={id} />
        </Screen>
      );
    }
    return (
      <ComplaintContext value={complaint}>
        <ComplaintScreen key={id} />
      </ComplaintContext>
    );
  };
}
