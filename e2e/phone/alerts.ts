import type { Alert } from '@fsc/domain/notifications/alert';
import type { AlertPermission, Alerts, TappedAlert } from '@fsc/screens/device/alerts';

/** A phone's notification tray and alarms, whose user allows them when asked. */
export function standInAlerts(launchedBy?: TappedAlert) {
  const tray: Alert[] = [];
  const alarmsSet = new Map<string, Alert>();
  let permission: AlertPermission = 'undecided';

  const alerts: Alerts = {
    permission: async () => permission,
    async askPermission() {
      permission = 'granted';
    },
    raise: async (alert) => void tray.push(alert),
    alarms: {
      set: async (alert) => void alarmsSet.set(alert.id, alert),
      cancel: async (id) => void alarmsSet.delete(id),
    },
    onTap(listener) {
      if (launchedBy) listener(launchedBy);
      return () => {};
    },
    async clear() {
      tray.length = 0;
      alarmsSet.clear();
    },
  };
  return { ...alerts, tray, alarmsSet };
}
