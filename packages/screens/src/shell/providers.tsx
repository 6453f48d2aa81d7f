import { openClient, type Client } from '@fsc/client/client';
import { Provider } from 'jotai';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DeviceContext, useDevice } from '../device/context';
import type { Device } from '../device/device';
import { EmptyState } from '../kit/states';
import { useColours } from '../kit/theme';
import { ClientContext } from '../session/context';

function ClientProvider({ children }: PropsWithChildren): ReactNode {
  const { platform } = useDevice();
  const [client, setClient] = useState<Client | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const opening = openClient(platform).catch(() => 'failed' as const);
    void opening.then(setClient);
    return () => void opening.then((opened) => (opened === 'failed' ? undefined : opened.close()));
  }, [platform]);

  if (client === 'opening') return null;
  if (client === 'failed') {
    const advice = 'Nothing was deleted. Close the app and open it again.';
    return <EmptyState icon={HardDrive} title="Cannot read this device's storage" text={advice} />;
  }
  return (
    <ClientContext value={client}>
      <Provider store={client.store}>{children}</Provider>
    </ClientContext>
  );
}

/** What goes around the router. */
export function providersFor(device: Device): ComponentType<PropsWithChildren> {
  return function Providers({ children }): ReactNode {
    const backgroundColor = useColours().ground;
    return (
      <GestureHandlerRootView style={{ flex: 1, justifyContent: 'center', backgroundColor }}>
        <DeviceContext value={device}>
          <ClientProvider>{children}</ClientProvider>
        </DeviceContext>
      </GestureHandlerRootView>
    );
  };
}
