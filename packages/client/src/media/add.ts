import type { Pin } from '@fsc/domain/customers/customer';
import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { brokenLimit } from '@fsc/domain/evidence/limits';
import { HEAD_BYTES, realTypeOf } from '@fsc/domain/evidence/real-type';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import { makingRoom } from '../cache/make-room';
import type { Outbox } from '../outbox/outbox';
import type { Workspace } from '../workspace';
import type { Capture } from './files';
import type { Pictures } from './pictures';
import type { Queue, Upload } from './queue';

export type NewMedia = Capture & Pick<Evidence, 'complaintId' | 'tag' | 'source'> & Partial<Pin>;

/** Judges the file itself, before any time is spent on hashing or keeping it. */
async function describe(
  { platform, store, state }: Workspace,
  { file, ...facts }: NewMedia,
): Promise<Upload['input'] | Refusal> {
  const mediaType = realTypeOf(await file.read(0, Math.min(HEAD_BYTES, file.size)));
  if (!mediaType) return refuse('not-media');

  const item = { ...facts, mediaType, sizeBytes: file.size };
  const count = store.get(state.view).complaints.get(facts.complaintId)?.evidence.length ?? 0;
  return brokenLimit(item, count) ?? { ...item, id: platform.newId(), sha256: await file.sha256() };
}

interface Parts {
  queue: Queue;
  pictures: Pictures;
  submit: Outbox['submit'];
}

/** Saves the file, its upload and its command, in that order: no record exists without its bytes. */
export async function addMedia(
  workspace: Workspace,
  { queue, pictures, submit }: Parts,
  media: NewMedia,
): Promise<Refusal | undefined> {
  const at = workspace.now();
  const input = await describe(workspace, media).catch(() => refuse('file-unreadable'));
  if (isRefusal(input)) return input;
  const upload = { input, kind: mediaTypes[input.mediaType].kind, at, failures: 0, stalledAt: 0 };
  const keep = (): Promise<void> => media.file.keepAs(queue.originalPath(input));
  const enqueueUpload = (): Promise<void> =>
    queue.shelf.change((_, position) => ({ put: [[input.id, { ...upload, position }]] }));

  const save = async (): Promise<Refusal | undefined> => {
    // Copies can be fetched again, so they give way to an original.
    await keep().catch(() => pictures.wipe().then(keep));
    await makingRoom(workspace, enqueueUpload, input.complaintId);
    return submit('addEvidence', input, at);
  };

  return queue.whileSettled(async () => {
    const refusal = await save().catch(() => refuse('not-saved'));
    if (refusal) {
      await queue.shelf.change(() => ({ remove: [input.id] }));
      await workspace.platform.files.remove(queue.originalPath(input));
    }
    return refusal;
  });
}
