import type { Session } from '@fsc/client/session';
import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { throttle, type ThrottledFunction } from 'es-toolkit';
import { useStore } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { SessionContext } from './context';

const REREAD_AT_MOST_EVERY_MS = 1000;

/** Sync already knows when the server is reachable and when something changed, so reads follow it. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
    },
  });
}

/** A read with `meta.isFinal` is of records that cannot change, only pass out of the user's reach. */
function rereader(queries: QueryClient, kind: { isFinal: boolean }): ThrottledFunction<() => void> {
  const predicate = ({ meta }: Query): boolean => Boolean(meta?.isFinal) === kind.isFinal;
  return throttle(() => void queries.invalidateQueries({ predicate }), REREAD_AT_MOST_EVERY_MS);
}

interface Props {
  session: Session;
  children: ReactNode;
}

/** Server reads live and die with the session, so the next user sees none of them. */
export function SessionProvider({ session, children }: Props): ReactNode {
  const store = useStore();
  const [queries] = useState(createQueryClient);

  useEffect(() => {
    const reread = rereader(queries, { isFinal: false });
    const rereadFinal = rereader(queries, { isFinal: true });
    const stops = [
      store.sub(session.profile, reread),
      store.sub(session.confirmed, reread),
      store.sub(session.isOnline, () => {
        if (store.get(session.isOnline)) reread();
      }),
      session.events.on('accessInDoubt', rereadFinal),
      reread.cancel,
      rereadFinal.cancel,
    ];
    return () => {
      for (const stop of stops) stop();
      queries.clear();
    };
  }, [queries, session, store]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
