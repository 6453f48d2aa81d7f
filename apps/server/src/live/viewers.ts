import type { Person } from '@fsc/domain/accounts/user';
import { SOCKET_REFUSED } from '@fsc/domain/sync/protocol';
import type { WebSocket } from '@fastify/websocket';
import { accountsOfSessions, lapseOf, obstacleOf, type Caller } from '../auth/accounts';
import type { Queryable } from '../database/database';
import { limits } from '../http/limits';

/** A signed-in socket. */
export interface Viewer extends Caller {
  socket: WebSocket;
}

/** Something to send. `textFor` decides from the account as it is at the moment of sending. */
export interface Dispatch {
  to: Viewer[];
  textFor: (user: Person) => string;
}

/**
 * Sends to viewers after checking their accounts in the database, as every request does. The socket
 * of one that has lapsed is closed instead.
 */
export async function sendChecked(db: Queryable, dispatches: Dispatch[]): Promise<void> {
  const viewers = new Set(dispatches.flatMap(({ to }) => to));
  if (viewers.size === 0) return;
  const sessionIds = [...viewers].map(({ claims }) => claims.sid);
  const accounts = await accountsOfSessions(db, sessionIds);

  const texts = new Map<Viewer, Set<string>>();
  for (const viewer of viewers) {
    const user = accounts.get(viewer.claims.sid);
    if (!user || lapseOf({ user, claims: viewer.claims }) || obstacleOf(user)) {
      viewer.socket.close(SOCKET_REFUSED);
    } else {
      viewer.user = user;
      texts.set(viewer, new Set());
    }
  }

  for (const { to, textFor } of dispatches) {
    for (const viewer of to) texts.get(viewer)?.add(textFor(viewer.user));
  }
  for (const [{ socket }, messages] of texts) {
    // A device that cannot keep up syncs when it reconnects, instead of filling the server's memory.
    if (socket.bufferedAmount > limits.socketBacklogBytes) socket.terminate();
    else for (const text of messages) socket.send(text);
  }
}
