import type { Evidence } from '@fsc/domain/evidence/evidence';
import { useEffect, useState } from 'react';
import { useSession } from '../session/context';

/** Where the original can be read: undefined while that is asked, and null if it cannot be. */
export function useOriginal({ id, mediaType }: Evidence): string | null | undefined {
  const { media } = useSession();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    const finding = media.address({ id, mediaType }).catch(() => undefined);
    void finding.then((address) => setUri(address?.uri ?? null));
    return () => void finding.then((address) => address?.release?.());
  }, [id, mediaType, media]);

  return uri;
}
