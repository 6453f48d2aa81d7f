import type { Evidence } from '@fsc/domain/evidence/evidence';
import type { Workspace } from '../workspace';
import type { Queue, Upload } from './queue';

function buildUpload(item: Evidence, position: number): Upload {
  const { id, complaintId, tag, source, mediaType, sha256, sizeBytes, lat, lng } = item;
  const durationSeconds = item.durationSeconds ?? undefined;
  return {
    input: {
      id,
      complaintId,
      tag,
      source,
      mediaType,
      sha256,
      sizeBytes,
      lat,
      lng,
      durationSeconds,
    },
    kind: item.kind,
    at: item.capturedAt,
    position,
    failures: 0,
    stalledAt: 0,
  };
}

/** Rebuilds each unreadable entry of `queue` from its evidence record, so its file is still sent. */
export async function restoreDamagedUploads(
  { store, state }: Workspace,
  queue: Queue,
): Promise<void> {
  const damagedIds = store.get(queue.shelf.damaged);
  if (damagedIds.length === 0) return;

  const items = [...store.get(state.view).complaints.values()]
    .flatMap(({ evidence }) => evidence)
    .filter(({ id }) => damagedIds.includes(id));
  await queue.shelf.change((_entries, position) => ({
    put: items.map((item) => [item.id, buildUpload(item, position)]),
  }));
}
