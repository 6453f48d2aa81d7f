import type { Catalogue } from '@fsc/client/cache/catalogues';
import type { SyncMark } from '@fsc/client/cache/replay';
import type { SignedInUser } from '@fsc/domain/accounts/user';
import type { CatalogueName } from '@fsc/domain/catalogues/records';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { Organisation } from '@fsc/domain/organisation';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useSession } from './context';

export function useUser(): SignedInUser {
  return useAtomValue(useSession().user);
}

export function useOrganisation(): Organisation {
  return useAtomValue(useSession().organisation);
}

export function useIsOnline(): boolean {
  return useAtomValue(useSession().isOnline);
}

export function useHasCache(): boolean {
  return useAtomValue(useSession().hasCache);
}

export function useCatalogue<Name extends CatalogueName>(name: Name): Catalogue<Name> {
  return useAtomValue<Catalogue<Name>>(useSession().catalogues[name]);
}

export function useCachedComplaint(id: string): ComplaintDocument | undefined {
  const { view } = useSession();
  return useAtomValue(useMemo(() => atom((get) => get(view).complaints.get(id)), [view, id]));
}

export function useSyncMark(id: string): SyncMark | undefined {
  const { view } = useSession();
  return useAtomValue(useMemo(() => atom((get) => get(view).marks.get(id)), [view, id]));
}
