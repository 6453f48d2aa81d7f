import { isId } from '@fsc/domain/input/fields';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { EmptyState, Loading } from '../kit/states';
import { useSession } from '../session/context';
import { useCachedComplaint, useIsOnline } from '../session/state';
import { Screen } from '../shell/screen';
import { ComplaintContext } from './context';

/** A watched complaint that a sync did not bring is one that the user may not read. */
function NotOnDevice(): ReactNode {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const [hasAsked, setAsked] = useState(false);

  useEffect(() => {
    void sync().then(() => setAsked(true));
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
  if (!hasAsked) return <Loading />;
  return (
    <EmptyState
      icon={Lock}
      title="Not permitted"
      text="It may have been given to someone else. Ask your supervisor."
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
          <NotOnDevice key={id} />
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
