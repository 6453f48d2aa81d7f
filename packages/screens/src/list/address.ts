import { parseFilters } from '@fsc/domain/search/filter-schemas';
import { filterParams, filterQuery, type ComplaintFilters } from '@fsc/domain/search/filters';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, type Ref } from 'react';
import { PAUSE_IN_TYPING_MS } from './use-settled';

const COMPLAINT_PATH = /^\/complaints\/[0-9a-f-]{36}$/;

export interface Opener {
  open: (complaintId: string) => void;
}

interface Props {
  ref: Ref<Opener>;
  filters: ComplaintFilters;
  onChange: (filters: ComplaintFilters) => void;
}

/** A complaint's address carries the filters too, and opens on the tab that its queue is about. */
export function pushComplaint(id: string, filters: ComplaintFilters): void {
  const tab = filters.queue === 'parts' ? { tab: 'parts' } : {};
  router.push({ pathname: `/complaints/${id}`, params: { ...filterParams(filters), ...tab } });
}

/** A normal launch has no `params`. Skipping validation then keeps joi from loading before the list. */
function extractFilterQuery(params: Record<string, unknown>): string {
  return Object.keys(params).length > 0 ? filterQuery(parseFilters(params)) : '';
}

/**
 * Keeps the list's filters and the address in step. It is a component of its own, which draws
 * nothing, so that navigating does not redraw the list.
 */
export function ListAddress({ ref, filters, onChange }: Props): null {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const inAddress = useMemo(() => extractFilterQuery(params), [params]);
  const wanted = filterQuery(filters);
  const isHome = pathname === '/';
  const carriesFilters = isHome || COMPLAINT_PATH.test(pathname);

  // The query that each address last held. Coming back to that changes nothing, so Back keeps the
  // newest filters. Any other query came from a link or a reload, and the list takes it up.
  const lastHeld = useRef(new Map<string, string>());

  useLayoutEffect(() => {
    if (!carriesFilters) return;
    const isNew = inAddress !== (lastHeld.current.get(pathname) ?? '');
    if (isNew && (isHome || inAddress !== '')) {
      onChange(parseFilters(Object.fromEntries(new URLSearchParams(inAddress))));
    }
    if (isHome) lastHeld.current.clear();
    lastHeld.current.set(pathname, inAddress);
  }, [carriesFilters, isHome, pathname, inAddress, onChange]);

  useEffect(() => {
    if (!carriesFilters || wanted === inAddress) return undefined;
    const timer = setTimeout(() => {
      lastHeld.current.set(pathname, wanted);
      const dropped = [...new URLSearchParams(inAddress).keys()].map((name) => [name, undefined]);
      router.setParams(Object.fromEntries([...dropped, ...new URLSearchParams(wanted)]));
    }, PAUSE_IN_TYPING_MS);
    return () => clearTimeout(timer);
  }, [carriesFilters, pathname, inAddress, wanted]);

  useImperativeHandle(ref, () => ({
    open(id) {
      if (!isHome) router.dismissTo(`/?${lastHeld.current.get('/') ?? ''}`);
      pushComplaint(id, filters);
    },
  }));
  return null;
}
