import type { NotificationPayload } from '@fsc/domain/notifications/notification';

/** The system's own notifications. Without permission these do nothing, and the list still fills. */
export interface Alerts {
  askPermission: () => Promise<void>;
  raise: (payload: NotificationPayload) => Promise<void>;
}
