import { mayRead, readershipFields, type Readership } from '@fsc/domain/access/scope';
import type { Person } from '@fsc/domain/accounts/user';
import { areMany } from '@fsc/domain/notifications/alert';
import { payloadOf, type Notification } from '@fsc/domain/notifications/notification';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { recordJson } from '../database/json';
import { isOneOf } from '../database/one-of';
import type { Services } from '../services';
import { complaintOfNotification, notificationFields } from './inbox';

async function loadDeliverable(db: Queryable, ids: string[]): Promise<Notification[]> {
  const rows = await db.rows<Notification & { recipient: Person; complaint: Readership }>(sql`
    select ${notificationFields}, ${recordJson('users', 'u')} as recipient,
      ${recordJson('complaints', 'c', readershipFields)} as complaint
    from notifications n ${complaintOfNotification} join users u on u.id = n.user_id
    where n.id ${isOneOf(ids)} order by n.position`);
  return rows.filter(({ recipient, complaint }) => mayRead(recipient, complaint));
}

/** Many at a time travel with a sync instead, and the device raises them as one summary. */
async function deliverTo(
  { bus, channel }: Services,
  userId: string,
  notifications: Notification[],
): Promise<void> {
  if (areMany(notifications.length)) {
    bus.publish([{ kind: 'user', userId, message: { type: 'stale' } }]);
    return;
  }
  for (const each of notifications) await channel.deliver(userId, payloadOf(each), each.id);
}

/** Never fails: the rows are saved already, and reach each device with its next sync. */
export async function deliverNotifications(services: Services, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  try {
    const byUser = groupBy(await loadDeliverable(services.db, ids), ({ userId }) => userId);
    await Promise.all(Object.entries(byUser).map((entry) => deliverTo(services, ...entry)));
  } catch (error) {
    services.log.warn({ err: error }, 'notifications were saved but not delivered');
  }
}
