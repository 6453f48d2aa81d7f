import { payloadOf, type Notification } from '@fsc/domain/notifications/notification';
import sql from 'sql-template-tag';
import { isOneOf } from '../database/one-of';
import type { Services } from '../services';
import { notificationFields, notificationsWithComplaints } from './inbox';

/** Never fails: the rows are saved already, and reach each list with its next sync. */
export async function deliverNotifications(
  { db, channel, log }: Services,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  try {
    const notifications = await db.rows<Notification>(sql`
      select ${notificationFields} from ${notificationsWithComplaints} where n.id ${isOneOf(ids)}`);
    await Promise.all(notifications.map((each) => channel.deliver(each.userId, payloadOf(each))));
  } catch (error) {
    log.warn({ err: error }, 'notifications were saved but not delivered');
  }
}
