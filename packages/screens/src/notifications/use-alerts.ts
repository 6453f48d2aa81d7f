import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { useDevice } from '../device/context';
import { useSession } from '../session/context';

/** Raises a local notification, and a toast, for each one that the server delivers. */
export function useAlerts(): void {
  const { alerts } = useDevice();
  const { events } = useSession();

  useEffect(() => {
    alerts.askPermission().catch(noop);
    return events.on('notification', (payload) => {
      toast(payload.title, { description: payload.body });
      alerts.raise(payload).catch(noop);
    });
  }, [alerts, events]);
}
