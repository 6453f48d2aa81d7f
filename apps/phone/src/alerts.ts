import type { Alerts } from '@fsc/screens/device/alerts';
import * as Notifications from 'expo-notifications';

const channelId = 'jobs';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const alerts: Alerts = {
  async askPermission() {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: 'Jobs and visits',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },
  async raise(content) {
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId } });
  },
};
