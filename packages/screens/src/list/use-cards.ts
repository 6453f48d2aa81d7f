import { refusalOf } from '@fsc/client/http/api';
import { scopeOf } from '@fsc/domain/access/scope';
import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { filterQuery, type ComplaintFilters, type ComplaintPage } from '@fsc/domain/search/filters';
import { searchComplaints } from '@fsc/domain/search/match';
import { useInfiniteQuery } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../session/context';
import { useCatalogue, useIsOnline, useUser } from '../session/state';
import { useTimes } from '../time/use-times';
import { useCache } from './use-cache';
import { useSettled } from './use-settled';

/** A list this short has its end in or near sight without any scrolling. */
const SHORT_LIST = 10;

export interface Cards {
  cards: ComplaintCard[];
  isLoading: boolean;
  /** Why the server's part of the list is missing. */
  problem: string | undefined;
  retry: () => void;
  onEndReached: () => void;
}

/**
 * The device's matches at once, with unsent work applied, and after them those that only the server
 * has. The server is asked only when the end of the list is near.
 */
export function useCards(filters: ComplaintFilters): Cards {
  const { api } = useSession();
  const { complaints, hasAllUnclosed } = useCache();
  const { now, timeZone } = useTimes();
  const people = useCatalogue('people');
  const isOnline = useIsOnline();
  const cached = searchComplaints(complaints, filters, { now, timeZone, people });

  const query = filterQuery(filters);
  const isSettled = useSettled(query) === query;
  const [end, setEnd] = useState({ query, length: 0 });
  const scrolledTo = end.query === query ? end.length : 0;
  const lengthSeen = Math.max(SHORT_LIST, scrolledTo);

  // All that the server can add to a plain list is Closed and cannot change, so a weak signal is
  // spared reading it again after each sync.
  const addsOnlyClosed = hasAllUnclosed && query === '';
  const needsServer = isOnline && (cached.length <= SHORT_LIST || scrolledTo > 0);
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['complaints', query, scopeOf(useUser())],
      queryFn: ({ pageParam }) =>
        api.get<ComplaintPage>(`/api/complaints?after=${pageParam}&${query}`),
      initialPageParam: '',
      getNextPageParam: ({ next }) => next,
      enabled: needsServer && isSettled,
      meta: { isFinal: addsOnlyClosed },
      gcTime: 0,
    });

  const others = useMemo(() => {
    const items = isOnline ? (data?.pages.flatMap((page) => page.items) ?? []) : [];
    const wanted = items.filter(({ status }) => !addsOnlyClosed || status === 'Closed');
    return differenceBy(wanted, complaints, ({ id }) => id);
  }, [data, complaints, isOnline, addsOnlyClosed]);

  const cards = [...cached, ...others];
  const wantsNextPage = needsServer && hasNextPage && !error && cards.length <= lengthSeen;
  useEffect(() => {
    if (data && wantsNextPage && !isFetching) void fetchNextPage();
  }, [data, wantsNextPage, isFetching, fetchNextPage]);

  return {
    cards,
    isLoading: (needsServer && isPending) || wantsNextPage,
    problem: error && isOnline ? refusalOf(error).detail : undefined,
    retry: () => void refetch(),
    onEndReached() {
      if (cards.length > lengthSeen) setEnd({ query, length: cards.length });
    },
  };
}
