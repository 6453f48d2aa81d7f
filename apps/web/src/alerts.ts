import type { Alerts } from '@fsc/screens/device/alerts';

export const alerts: Alerts = {
  async askPermission() {
    await Notification.requestPermission();
  },
  async raise({ title, body, data }) {
    if (Notification.permission !== 'granted') return;
    const notification = new Notification(title, { body, data });
    notification.addEventListener('click', () => focus());
  },
};
