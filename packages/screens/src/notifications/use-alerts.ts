import type { Notifications } from '@fsc/client/notifications/notifications';
import { isId } from '@fsc/domain/input/fields';
import type { Alert } from '@fsc/domain/notifications/alert';
import { invariant, noop, once } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import type { TappedAlert } from '../device/alerts';
import { useDevice } from '../device/context';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { useAlertPermission } from './use-alert-permission';

/** Whatever was open gives way, so that Back leads to the list. */
function open(notifications: Notifications, { id, complaintId }: TappedAlert): void {
  toast.dismiss(id);
  if (isId(id)) notifications.markRead([id]).catch(noop);
  router.dismissTo('/');
  router.push(complaintId ? `/complaints/${complaintId}` : '/notifications');
}

function showAlertToast(notifications: Notifications, { id, title, body, data }: Alert): void {
  const onPress = (): void => open(notifications, { id, complaintId: data?.complaintId });
  showToast('info', title, { id, description: body, onPress });
}

/** Raises notifications and sets visit reminders while a user is signed in, and follows taps on them. */
export function useAlerts(): void {
  const { alerts } = useDevice();
  const { notifications } = useSession();
  const [, ask] = useAlertPermission();

  useEffect(() => {
    const { alarms } = alerts;
    const askOnce = once(ask);

    /** Asks when there is first something to tell, since the reason for asking is then plain. */
    async function requirePermission(): Promise<void> {
      if ((await alerts.permission()) === 'undecided') await askOnce();
      invariant((await alerts.permission()) === 'granted', 'Notifications are not allowed');
    }

    const stopFollowingTaps = alerts.onTap((tapped) => open(notifications, tapped));
    const stopRaising = notifications.raiseWith((alert) => {
      showAlertToast(notifications, alert);
      requirePermission()
        .then(() => alerts.raise(alert))
        .catch(noop);
    });
    const stopReminding =
      alarms &&
      notifications.remindWith({
        set: (alert, epochMs) => requirePermission().then(() => alarms.set(alert, epochMs)),
        cancel: alarms.cancel,
      });

    return () => {
      stopFollowingTaps();
      stopRaising();
      stopReminding?.();
    };
  }, [alerts, notifications, ask]);
}

/** For screens that show once a user's access has ended: nothing of theirs may show or ring. */
export function useClearedAlerts(): void {
  const { alerts } = useDevice();
  useEffect(() => {
    toast.dismiss();
    alerts.clear().catch(noop);
  }, [alerts]);
}
