import type { Evidence } from '@fsc/domain/evidence/evidence';
import { addsEvidence } from '@fsc/domain/evidence/new-evidence';
import { evidencePath } from '@fsc/domain/evidence/transfer';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import { noop } from 'es-toolkit';
import type { Outbox } from '../outbox/outbox';
import type { Workspace } from '../workspace';
import { addMedia, type NewMedia } from './add';
import { removeAllBut, type Address } from './files';
import { followCache } from './follow-cache';
import { createPictures, type Pictures } from './pictures';
import { openQueue, WAIT_FOR_WIFI, type Queue, type Upload } from './queue';
import { restoreDamagedUploads } from './restore';
import { createUploader, type Uploader } from './uploader';

type Saving = Promise<Refusal | undefined>;

/** A user's photos, videos and signatures on this device. */
export interface Media extends Pick<Queue, 'uploads' | 'progress' | 'videosWaitForWifi'> {
  /** Resolves once the file and its command are on disk, or else with the reason that they are not. */
  add: (media: NewMedia) => Saving;
  picture: Pictures['picture'];
  /** Where a player finds the original: on this device, or else behind a short-lived link. */
  address: (item: Pick<Evidence, 'id' | 'mediaType'>) => Promise<Address>;
  send: Uploader['runNow'];
  retry: (upload: Upload) => Saving;
  discard: (upload: Upload) => Saving;
  setVideosWaitForWifi: (shouldWait: boolean) => Saving;
  /** Originals always stay, for when this user next signs in. */
  close: (options: { wipeCache: boolean }) => Promise<void>;
}

function saving(work: Promise<unknown>): Saving {
  return work.then(
    () => undefined,
    () => refuse('not-saved'),
  );
}

/** Sends whenever there is something new to send, or a new chance of getting through. */
function sendByItself(workspace: Workspace, queue: Queue, uploader: Uploader): (() => void)[] {
  const { platform, store, isOnline, events } = workspace;
  return [
    store.sub(queue.uploads, () => {
      if (store.get(queue.uploads).length > 0) void uploader.run();
    }),
    store.sub(isOnline, () => {
      if (store.get(isOnline)) void uploader.runNow();
    }),
    platform.network.watch(({ metered }) => {
      store.set(queue.isMetered, metered);
      void uploader.runNow();
    }),
    events.on('discarded', (entry) => {
      if (addsEvidence(entry)) void saving(queue.end(entry.input.id));
    }),
  ];
}

/** An app that is killed while adding or ending an upload can leave a file with no entry. */
function removeStrayOriginals({ platform, store }: Workspace, queue: Queue): Promise<void> {
  return queue.whileSettled(() => {
    const kept = store.get(queue.uploads).map(({ input }) => queue.originalPath(input));
    return removeAllBut(platform.files, queue.originalsFolder, kept);
  });
}

export async function openMedia(
  workspace: Workspace,
  submit: Outbox['submit'],
  sync: () => Promise<void>,
): Promise<Media> {
  const { platform, store, state, api } = workspace;
  const queue = await openQueue(workspace);
  const pictures = createPictures(workspace, queue);

  const uploader = createUploader(workspace, queue, ({ input }) => {
    const complaint = store.get(state.view).complaints.get(input.complaintId);
    const item = complaint?.evidence.find(({ id }) => id === input.id);
    // The sync brings `done`, so the item never shows as "not received" in between.
    return Promise.all([item && pictures.keep(item), sync()]);
  });

  await restoreDamagedUploads(workspace, queue).catch(noop);
  // A file whose entry could not be read is not a stray.
  if (store.get(queue.shelf.damaged).length === 0) {
    removeStrayOriginals(workspace, queue).catch(noop);
  }
  const stops = [...followCache(workspace, pictures), ...sendByItself(workspace, queue, uploader)];

  return {
    uploads: queue.uploads,
    progress: queue.progress,
    videosWaitForWifi: queue.videosWaitForWifi,
    add: (media) => addMedia(workspace, { queue, pictures, submit }, media),
    picture: pictures.picture,
    async address(item) {
      const original = await platform.files.open(queue.originalPath(item));
      if (original) return original.address();
      const { path } = await api.post<{ path: string }>(evidencePath(item.id, 'link'), undefined);
      return { uri: platform.serverUrl + path };
    },
    send: uploader.runNow,
    async retry({ input, at, refusal }) {
      // The server has no such record: the app died before queueing it, or a backup was restored.
      const unregistered =
        refusal?.code === 'not-permitted' && (await submit('addEvidence', input, at));
      if (unregistered) return unregistered;

      const afresh = { failures: 0, stalledAt: 0, refusal: undefined };
      return saving(
        queue.shelf.change((entries) => {
          const upload = entries.get(input.id);
          return upload ? { put: [[input.id, { ...upload, ...afresh }]] } : {};
        }),
      );
    },
    discard: ({ input }) => saving(queue.end(input.id)),
    setVideosWaitForWifi: (shouldWait) =>
      saving(queue.preferences.change(() => ({ put: [[WAIT_FOR_WIFI, shouldWait]] }))),
    async close({ wipeCache }) {
      for (const stop of stops) stop();
      queue.shelf.close();
      queue.preferences.close();
      if (wipeCache) await pictures.wipe();
    },
  };
}
