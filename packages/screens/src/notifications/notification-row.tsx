import {
  payloadOf,
  type Notification,
  type NotificationType,
} from '@fsc/domain/notifications/notification';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { Row } from '../kit/group';
import type { Glyph } from '../kit/icon';
import { Column } from '../kit/layout';
import { Detail } from '../kit/text';
import { useSession } from '../session/context';
import { useTimes } from '../time/use-times';

const icons: Record<NotificationType, Glyph> = {
  assignment: ClipboardList,
  'visit-pending': CalendarClock,
  'sla-breach': TriangleAlert,
  unassigned: UserPlus,
  'part-requested': Package,
  'part-decided': Package,
  'ready-to-review': ClipboardCheck,
  reopened: RotateCcw,
  'work-held': Hourglass,
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, type, complaintId, read, createdAt } = notification;
  const { title, body } = payloadOf(notification);
  const { markRead } = useSession().notifications;
  const { clock } = useTimes();

  function open(): void {
    if (!read) void markRead([id]);
    router.push(`/complaints/${complaintId}`);
  }

  return (
    <Row
      icon={icons[type]}
      colour={read ? 'neutral' : 'text'}
      title={title}
      detail={body}
      onPress={open}
      trailing={
        <Column gap="xs" style={{ alignItems: 'flex-end' }}>
          <Detail>{clock(createdAt)}</Detail>
          {!read && <Badge label="New" tone={type === 'sla-breach' ? 'danger' : 'accent'} />}
        </Column>
      }
    />
  );
}
