import type { PasswordChange } from '@fsc/domain/accounts/credentials';
import type { CommandName } from '@fsc/domain/commands/registry';
import type { HeldWorkChoice } from '@fsc/domain/held-work/rules';
import type { Refusal } from '@fsc/domain/refusals';
import { atom, type Atom } from 'jotai/vanilla';
import type { Profile } from './account/profile';
import type { State } from './cache/state';
import type { Host } from './host';
import { refusalOf } from './http/api';
import { createLiveChannel } from './live/channel';
import { openMedia, type Media } from './media/media';
import { openNotifications, type Notifications } from './notifications/notifications';
import { createOutbox, type Outbox, type Typed } from './outbox/outbox';
import { emptyShelf, openShelf, type Shelf } from './storage/shelf';
import { createSync, type Sync } from './sync/sync';
import { openWorkspace, type SessionOwner, type Workspace } from './workspace';

/** One user's time on one device, from sign-in or launch until sign-out. */
export interface Session extends State, Outbox, Pick<Workspace, 'api' | 'events' | 'now'> {
  profile: Atom<Profile>;
  isOnline: Atom<boolean>;
  syncFailure: Sync['failure'];
  /** Outbox entries that storage can no longer read. They can only be discarded. */
  damagedEntryIds: Atom<string[]>;
  /** False until the first sync after sign-in has brought something. */
  hasCache: Atom<boolean>;
  /** Half-written forms, by form. */
  drafts: Shelf<object>;
  media: Media;
  notifications: Notifications;
  sync: Sync['run'];
  watch: Sync['watch'];
  /** Runs a command on the server now, for admin work and for records that are not cached. */
  send: <Name extends CommandName>(name: Name, input: Typed<Name>) => Promise<Refusal | undefined>;
  settleHeldWork: (
    verdict: 'accept' | 'dismiss',
    choice: HeldWorkChoice,
  ) => Promise<Refusal | undefined>;
  changePassword: (change: PasswordChange) => Promise<Refusal | undefined>;
  /** Unsent work always stays, for when this user next signs in. */
  close: (options: { wipeCache: boolean }) => Promise<void>;
}

export async function openSession(host: Host, owner: SessionOwner): Promise<Session> {
  const ending = new AbortController();
  const workspace = await openWorkspace(host, owner, ending.signal);
  const { api, documents, state, isOnline } = workspace;

  const sync = createSync(workspace);
  const live = createLiveChannel(workspace, sync);
  const outbox = createOutbox(workspace, sync.run);
  const [drafts, media, notifications] = await Promise.all([
    openShelf<object>(host, `${workspace.userId}/drafts`),
    openMedia(workspace, outbox.submit, sync.run),
    openNotifications(workspace, owner.profile),
  ]);

  // A device can be wrong about having no network, so only a failed call means offline.
  const stopWatching = host.platform.network.watch(() => {
    void sync.run();
    void live.connect();
  });

  function thenSync(call: Promise<unknown>): Promise<Refusal | undefined> {
    return call.then(sync.run).then(() => undefined, refusalOf);
  }

  return {
    ...state,
    ...outbox,
    profile: owner.profile,
    api,
    events: workspace.events,
    now: workspace.now,
    isOnline,
    syncFailure: sync.failure,
    damagedEntryIds: workspace.outbox.damaged,
    hasCache: atom((get) => get(documents.entries).size > 0),
    drafts,
    media,
    notifications,
    sync: sync.run,
    watch: sync.watch,
    send: (name, input) => thenSync(api.post(`/api/commands/${name}`, input)),
    settleHeldWork: (verdict, choice) => thenSync(api.post(`/api/held-work/${verdict}`, choice)),
    changePassword: (change) => thenSync(api.post('/api/auth/password', change)),
    async close({ wipeCache }) {
      ending.abort();
      stopWatching();
      for (const shelf of [documents, workspace.outbox, workspace.watches, drafts]) shelf.close();
      if (wipeCache) await emptyShelf(documents);
      await media.close({ wipeCache });
      await notifications.close({ wipeCache });
    },
  };
}
