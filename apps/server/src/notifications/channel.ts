import type { NotificationPayload } from '@fsc/domain/notifications/notification';
import sql from 'sql-template-tag';
import type { Database } from '../database/database';
import type { Bus } from '../live/bus';

export interface NotificationChannel {
  register: (userId: string, deviceToken: string) => Promise<void>;
  deliver: (userId: string, payload: NotificationPayload) => Promise<void>;
}

/** Delivers over the live channel, on whichever server holds the user's socket. */
export function createSocketChannel(db: Database, bus: Bus): NotificationChannel {
  return {
    async register(userId, deviceToken) {
      await db.rows(sql`update users set push_token = ${deviceToken} where id = ${userId}`);
    },
    async deliver(userId, payload) {
      bus.publish([{ kind: 'user', userId, message: { type: 'notification', payload } }]);
    },
  };
}
