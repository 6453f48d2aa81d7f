import type { Alert } from '@fsc/domain/notifications/alert';
import type { Alerts, TappedAlert } from '@fsc/screens/device/alerts';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const channelId = 'jobs';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither a notification nor its permission prompt until a channel exists. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Jobs and visits',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule(
  { id, title, body, data }: Alert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await openChannel();
  const content = { title, body, data: { ...data }, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

function tappedIn({ notification }: Notifications.NotificationResponse): TappedAlert {
  const { identifier: id, content } = notification.request;
  const complaintId = content.data?.complaintId;
  return typeof complaintId === 'string' ? { id, complaintId } : { id };
}

export const alerts: Alerts = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undecided' : 'denied';
  },
  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  raise: (alert) => schedule(alert, { channelId }),
  alarms: {
    set: (alert, date) =>
      schedule(alert, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }),
    cancel: Notifications.cancelScheduledNotificationAsync,
  },
  onTap(listener) {
    function tell(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Or the next user to sign in would be taken there too.
      Notifications.clearLastNotificationResponse();
      listener(tappedIn(response));
    }

    tell(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(tell);
    return () => taps.remove();
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
