import { mayServe } from '@fsc/domain/access/permissions';
import { ticketLabel } from '@fsc/domain/complaints/complaint';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import {
  isSiteQuery,
  siteMatches,
  SITES_PER_SEARCH,
  type SiteMatch,
} from '@fsc/domain/search/sites';
import { uniqBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { useServerRead } from '../session/use-server-read';

function matchesAmong(complaints: ComplaintDocument[], query: string): SiteMatch[] {
  const matching = complaints.filter((complaint) => siteMatches(complaint, query));
  return uniqBy(matching, ({ unitId }) => unitId)
    .slice(0, SITES_PER_SEARCH)
    .map(({ customer, unit }) => ({
      customer,
      unit,
      unclosedTickets: matching
        .filter(({ unitId, status }) => unitId === unit.id && status !== 'Closed')
        .map(ticketLabel),
    }));
}

/** Customers and units on this device at once, and the region's others when the server answers. */
export function useSiteSearch(query: string): { matches: SiteMatch[]; isLoading: boolean } {
  const user = useUser();
  const { complaints } = useAtomValue(useSession().view);
  const isQuery = isSiteQuery(query);
  const path = isQuery ? `/api/sites?${new URLSearchParams({ q: query })}` : null;
  const { data, isLoading } = useServerRead<{ items: SiteMatch[] }>(path, { keepPrevious: true });
  if (!isQuery) return { matches: [], isLoading: false };

  const served = [...complaints.values()].filter((complaint) => mayServe(user, complaint));
  const fromServer = data?.items.filter((site) => siteMatches(site, query)) ?? [];
  const matches = uniqBy([...fromServer, ...matchesAmong(served, query)], ({ unit }) => unit.id);
  return { matches, isLoading };
}
