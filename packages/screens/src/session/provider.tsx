import type { Session } from '@fsc/client/session';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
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

interface Props {
  session: Session;
  children: ReactNode;
}

/** Server reads live and die with the session, so the next user sees none of them. */
export function SessionProvider({ session, children }: Props): ReactNode {
  const store = useStore();
  const [queries] = useState(createQueryClient);

  useEffect(() => {
    const reread = throttle(() => void queries.invalidateQueries(), REREAD_AT_MOST_EVERY_MS);
    const stops = [store.sub(session.profile, reread), store.sub(session.view, reread)];
    return () => {
      for (const stop of stops) stop();
      reread.cancel();
      queries.clear();
    };
  }, [queries, session, store]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
