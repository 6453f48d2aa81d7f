import type { Pictured } from '@fsc/client/media/pictures';
import type { PictureSize } from '@fsc/domain/evidence/transfer';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/context';

const KEPT_IN_MEMORY_MS = 30_000;

/** A data URI: undefined while it loads, and null while there is none. It asks again after a sync. */
export function usePicture(item: Pictured, size: PictureSize): string | null | undefined {
  const { media } = useSession();
  return useQuery({
    queryKey: ['picture', item.id, size],
    queryFn: async () => (await media.picture(item, size)) ?? null,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: KEPT_IN_MEMORY_MS,
  }).data;
}
