import type { NotificationPayload } from '@fsc/domain/notifications/notification';
import sql from 'sql-template-tag';
import type { Database } from '../database/database';
import type { Bus } from '../live/bus';

export interface NotificationChannel {
  /** The token is the user's `pushToken` until another device registers or this session ends. */
  register: (sessionId: string, deviceToken: string) => Promise<void>;
  /** It need not arrive: the device confirms by `id`, and raises what it missed when it syncs. */
  deliver: (userId: string, payload: NotificationPayload, id: string) => Promise<void>;
}

/** Delivers over the live channel, on whichever server holds the user's socket. */
export function createSocketChannel(db: Database, bus: Bus): NotificationChannel {
  return {
    async register(sessionId, deviceToken) {
      await db.rows(sql`update sessions set device_token = ${deviceToken} where id = ${sessionId}`);
    },
    async deliver(userId, payload, id) {
      bus.publish([{ kind: 'user', userId, message: { type: 'notification', id, payload } }]);
    },
  };
}
