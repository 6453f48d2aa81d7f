import type { SignInInput } from '@fsc/domain/accounts/credentials';
import { RefusalError, type Refusal } from '@fsc/domain/refusals';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { atom, createStore, type Atom } from 'jotai/vanilla';
import { changingCookie, endCookie } from './account/cookie';
import { profileFrom, updateProfile, type Profile } from './account/profile';
import { giveUpTokens, obtainTokens } from './account/sign-in';
import { wipeAllDocuments } from './cache/documents';
import type { Store } from './host';
import { refusalOf } from './http/api';
import type { Platform } from './platform';
import { openSession, type Session } from './session';
import { openShelf, type Entries } from './storage/shelf';
import type { SessionOwner } from './workspace';

export interface Client {
  store: Store;
  /** Null while nobody is signed in. */
  session: Atom<Session | null>;
  /** Why the server ended the last session, if it did. */
  signOutReason: Atom<string | null>;
  signIn: (credentials: SignInInput) => Promise<Refusal | undefined>;
  signOut: () => Promise<void>;
  /** Stops all activity and leaves storage as it is. */
  close: () => Promise<void>;
}

const CURRENT = 'current';

/** Opens the client on what is stored, with no need for a connection. */
export async function openClient(platform: Platform): Promise<Client> {
  const store = createStore();
  const host = { platform, store };
  const account = await openShelf<Profile>(host, 'account');
  const session = atom<Session | null>(null);
  const signOutReason = atom<string | null>(null);
  const switching = new Mutex();
  let stopEndingCookie = noop;

  function profileOf(userId: string, entries: Entries<Profile>): Profile | undefined {
    const profile = entries.get(CURRENT);
    return profile?.user.id === userId ? profile : undefined;
  }

  function ownerFor(first: Profile): SessionOwner {
    const userId = first.user.id;
    return {
      profile: atom((get) => profileOf(userId, get(account.entries)) ?? first),
      // Full storage must not stop a sync, which is what frees it.
      onContact: (contact, sentAtMs) =>
        account
          .change((entries) => {
            const previous = profileOf(userId, entries);
            if (!previous) return {};
            return { put: [[CURRENT, updateProfile(platform, previous, contact, sentAtMs)]] };
          })
          .catch(noop),
      onRefused({ detail }) {
        store.set(signOutReason, detail);
        signOut(userId).catch(noop);
      },
    };
  }

  async function isSignedIn(): Promise<boolean> {
    return (await account.read()).has(CURRENT);
  }

  /** The stored account decides who is signed in, so every tab follows the one that changed it. */
  function followAccount(): Promise<void> {
    return switching.runExclusive(async () => {
      const stored = store.get(account.entries).get(CURRENT);
      const profile = stored?.serverUrl === platform.serverUrl ? stored : undefined;
      const open = store.get(session);
      if (open && store.get(open.user).id === profile?.user.id) return;

      store.set(session, null);
      await open?.close({ wipeCache: true });
      stopEndingCookie();
      if (profile) store.set(session, await openSession(host, ownerFor(profile)));
      else if (platform.secrets.useCookie) stopEndingCookie = endCookie(platform, isSignedIn);
    });
  }

  async function signOut(userId: string): Promise<void> {
    await account.change((entries) => (profileOf(userId, entries) ? { remove: [CURRENT] } : {}));
    await Promise.all([followAccount(), giveUpTokens(platform, userId)]);
  }

  async function signIn(credentials: SignInInput): Promise<undefined> {
    await changingCookie(platform, async () => {
      const grant = await obtainTokens(platform, credentials);
      await account
        .change(() => ({ put: [[CURRENT, profileFrom(platform, grant)]] }))
        .catch(() => {
          throw new RefusalError('not-saved');
        });
    });
    store.set(signOutReason, null);
    await followAccount();
  }

  if (!(await isSignedIn())) await wipeAllDocuments(platform.storage);
  const stopFollowing = store.sub(account.entries, () => void followAccount().catch(noop));
  await followAccount();

  return {
    store,
    session,
    signOutReason,
    signIn: (credentials) => signIn(credentials).catch(refusalOf),
    async signOut() {
      const userId = store.get(account.entries).get(CURRENT)?.user.id;
      if (userId) await signOut(userId);
    },
    async close() {
      stopFollowing();
      account.close();
      await switching.runExclusive(() => store.get(session)?.close({ wipeCache: false }));
      stopEndingCookie();
    },
  };
}
