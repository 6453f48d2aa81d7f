import { dayOf } from '@fsc/domain/time/calendar';
import { groupBy, orderBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { Group } from '../kit/group';
import { EmptyState } from '../kit/states';
import { useSession } from '../session/context';
import { NotSyncedYet } from '../session/not-synced-yet';
import { useHasCache } from '../session/state';
import { Screen } from '../shell/screen';
import { formatNearDay } from '../time/format';
import { useTimes } from '../time/use-times';
import { NotificationRow } from './notification-row';
import { PermissionNotice } from './permission-notice';

function NoNotifications(): ReactNode {
  if (!useHasCache()) return <NotSyncedYet loadingLabel="Fetching your notifications" />;
  return (
    <EmptyState
      icon={Bell}
      title="No notifications yet"
      text="New jobs, coming visits and missed deadlines appear here."
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { list, markRead } = useSession().notifications;
  const notifications = orderBy(useAtomValue(list), ['createdAt'], ['desc']);
  const { today, timeZone } = useTimes();
  const byDay = groupBy(notifications, ({ createdAt }) => dayOf(createdAt, timeZone));
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);

  return (
    <Screen
      title="Notifications"
      back="never"
      actions={
        unreadIds.length > 0 && (
          <Button label="Mark all read" look="plain" onPress={() => markRead(unreadIds)} />
        )
      }
    >
      <PermissionNotice />
      {notifications.length === 0 && <NoNotifications />}
      {Object.entries(byDay).map(([day, ofDay]) => (
        <Group key={day} title={formatNearDay(day, today)}>
          {ofDay.map((notification) => (
            <NotificationRow key={notification.id} notification={notification} />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
