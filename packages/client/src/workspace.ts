import type { NotificationPayload } from '@fsc/domain/notifications/notification';
import type { Instant } from '@fsc/domain/time/calendar';
import type { PrimitiveAtom } from 'jotai/vanilla';
import type { Emitter } from 'nanoevents';
import type { Contact } from './account/profile';
import type { Documents } from './cache/documents';
import type { State } from './cache/state';
import type { Host } from './host';
import type { Api } from './http/api';
import type { OutboxEntry } from './outbox/entry';
import type { Shelf } from './storage/shelf';
import type { Watch } from './sync/watching';

export interface SessionEvents {
  notification: (payload: NotificationPayload, id: string) => void;
  /** The server refused, dropped or failed a queued command. */
  turnedDown: (entry: OutboxEntry) => void;
  /** Its author has given up a command that did not go through. */
  discarded: (entry: OutboxEntry) => void;
  /** The server is holding queued work for a supervisor. */
  held: () => void;
  /** Work that had been waiting for a connection has reached the server. */
  caughtUp: (count: number) => void;
}

/** One user's storage and connection, which the outbox, sync and live channel all work on. */
export interface Workspace extends Host {
  api: Api;
  documents: Documents;
  outbox: Shelf<OutboxEntry>;
  /** The complaints that are on screen, in any tab. */
  watches: Shelf<Watch>;
  state: State;
  isOnline: PrimitiveAtom<boolean>;
  events: Emitter<SessionEvents>;
  /** Aborted when the session ends. Nothing that arrives afterwards may be stored. */
  signal: AbortSignal;
  now: () => Instant;
  onContact: (contact: Contact) => Promise<void>;
}
