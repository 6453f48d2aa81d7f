import type { NotificationPayload } from '@fsc/domain/notifications/notification';
import type { Refusal } from '@fsc/domain/refusals';
import type { Instant } from '@fsc/domain/time/calendar';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { correctedNow, type Contact, type Profile } from './account/profile';
import { openDocuments, type Documents } from './cache/documents';
import { createState, type State } from './cache/state';
import type { Host } from './host';
import { openApi, type Api } from './http/api';
import type { OutboxEntry } from './outbox/entry';
import { openShelf, type Shelf } from './storage/shelf';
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
  /** Complaints that the device does not hold may have passed out of the user's reach. */
  accessInDoubt: () => void;
}

/** One user's storage and connection, which the outbox, sync and live channel all work on. */
export interface Workspace extends Host {
  userId: string;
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
  onContact: SessionOwner['onContact'];
}

export interface SessionOwner {
  profile: Atom<Profile>;
  /** `sentAtMs` is the device's clock when the request was sent. */
  onContact: (contact: Contact, sentAtMs: number) => Promise<void>;
  onRefused: (refusal: Refusal) => void;
}

export async function openWorkspace(
  host: Host,
  owner: SessionOwner,
  signal: AbortSignal,
): Promise<Workspace> {
  const { platform, store } = host;
  const { profile, onContact } = owner;
  const userId = store.get(profile).user.id;

  function onRefused(refusal: Refusal): void {
    if (!signal.aborted) owner.onRefused(refusal);
  }

  const [api, outbox, documents, watches] = await Promise.all([
    openApi(platform, { userId, onGrant: onContact, onRefused }),
    openShelf<OutboxEntry>(host, `${userId}/outbox`),
    openDocuments(host, userId),
    openShelf<Watch>(host, `${userId}/watches`, { isCache: true }),
  ]);
  return {
    ...host,
    userId,
    api,
    documents,
    outbox,
    watches,
    state: createState(profile, documents, outbox),
    isOnline: atom(true),
    events: createNanoEvents(),
    signal,
    now: () => correctedNow(platform, store.get(profile)),
    onContact,
  };
}
