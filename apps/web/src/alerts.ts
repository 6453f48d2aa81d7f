import type { AlertPermission, Alerts, TappedAlert } from '@fsc/screens/device/alerts';

const showing = new Set<Notification>();
const listeners = new Set<(tapped: TappedAlert) => void>();

function permission(): AlertPermission {
  // Safari on an iPhone gives ordinary pages no notifications.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

export const alerts: Alerts = {
  permission: async () => permission(),
  async askPermission() {
    await Notification.requestPermission();
  },
  async raise({ id, title, body, data }) {
    const notification = new Notification(title, { tag: id, body, data });
    showing.add(notification);
    notification.addEventListener('close', () => showing.delete(notification));
    notification.addEventListener('click', () => {
      focus();
      notification.close();
      for (const listener of listeners) listener({ id, complaintId: data?.complaintId });
    });
  },
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async clear() {
    for (const notification of showing) notification.close();
  },
};
