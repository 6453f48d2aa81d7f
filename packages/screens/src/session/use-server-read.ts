import { refusalOf } from '@fsc/client/http/api';
import type { Refusal } from '@fsc/domain/refusals';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from './context';

export interface ServerRead<Data> {
  data: Data | undefined;
  refusal: Refusal | undefined;
  isLoading: boolean;
  retry: () => void;
}

/**
 * Reads what the device does not cache, and reads it again after each sync. A null path reads
 * nothing. `keepPrevious` goes on showing the last path's data while the next loads. `everyMs` is
 * for costly reads, which follow the clock instead of the syncs.
 */
export function useServerRead<Data>(
  path: string | null,
  { keepPrevious = false, everyMs = 0 } = {},
): ServerRead<Data> {
  const { api } = useSession();
  const query = useQuery({
    queryKey: [path],
    queryFn: () => api.get<Data>(path ?? ''),
    enabled: path !== null,
    ...(everyMs > 0 && { staleTime: 'static', refetchInterval: everyMs, gcTime: 0 }),
    placeholderData: keepPrevious && path !== null ? keepPreviousData : undefined,
  });
  const refusal = query.error ? refusalOf(query.error) : undefined;
  return {
    data: refusal?.status === 403 ? undefined : query.data,
    refusal,
    isLoading: query.isLoading || query.isPlaceholderData,
    retry: () => void query.refetch(),
  };
}
