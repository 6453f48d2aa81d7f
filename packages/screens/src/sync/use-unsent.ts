import type { UploadStatus } from '@fsc/client/media/queue';
import type { OutboxEntry } from '@fsc/client/outbox/entry';
import { partition } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';

export interface Pile {
  entries: OutboxEntry[];
  uploads: UploadStatus[];
  count: number;
}

function pile(entries: OutboxEntry[], uploads: UploadStatus[]): Pile {
  return { entries, uploads, count: entries.length + uploads.length };
}

/** All that has not reached the server. A photo counts once: as its command, and then as its bytes. */
export function useUnsent(): Record<'pending' | 'stuck', Pile> {
  const { unsent, media } = useSession();
  const uploads = useAtomValue(media.uploads).filter(({ state }) => state !== 'in-outbox');
  const [failed, queued] = partition(uploads, ({ state }) => state === 'failed');
  const [pending, stuck] = partition(useAtomValue(unsent), ({ state }) => state === 'pending');
  return { pending: pile(pending, queued), stuck: pile(stuck, failed) };
}
