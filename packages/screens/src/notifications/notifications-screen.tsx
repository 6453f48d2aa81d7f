import { payloadOf } from '@fsc/domain/notifications/notification';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Group, Row } from '../kit/group';
import { EmptyState } from '../kit/states';
import { useSession } from '../session/context';
import { Screen } from '../shell/screen';
import { useTimes } from '../time/use-times';

export function NotificationsScreen(): ReactNode {
  const inbox = useAtomValue(useSession().inbox);
  const { moment } = useTimes();
  return (
    <Screen title="Notifications" back="never">
      {inbox.length === 0 && <EmptyState icon={Bell} title="No notifications yet" />}
      <Group>
        {inbox.map((notification) => {
          const { title, body } = payloadOf(notification);
          return (
            <Row
              key={notification.id}
              title={title}
              detail={`${body} · ${moment(notification.createdAt)}`}
              onPress={() => router.push(`/complaints/${notification.complaintId}`)}
            />
          );
        })}
      </Group>
    </Screen>
  );
}
