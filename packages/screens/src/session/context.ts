import type { Client } from '@fsc/client/client';
import type { Session } from '@fsc/client/session';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

export const ClientContext = createContext<Client | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  invariant(client, 'The client has not opened');
  return client;
}

/** For every screen behind sign-in. */
export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, 'Nobody is signed in');
  return session;
}
