import type { ComplaintFile } from '@fsc/domain/complaints/document';
import type { Evidence } from '@fsc/domain/evidence/evidence';
import {
  evidencePath,
  pictureSizes,
  signaturePath,
  type PictureSize,
} from '@fsc/domain/evidence/transfer';
import type { SignOff } from '@fsc/domain/sign-off/sign-off';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { noop } from 'es-toolkit';
import { fetchWithin, readReply } from '../http/transport';
import { recordIdOf } from '../outbox/entry';
import type { Workspace } from '../workspace';
import { removeAllBut } from './files';
import type { Queue } from './queue';

export type Pictured = Evidence | SignOff;

/** Small upright copies of photos and signatures, kept while their complaint is cached. */
export interface Pictures {
  /** A data URI, or nothing where neither this device nor the server can give a picture now. */
  picture: (item: Pictured, size?: PictureSize) => Promise<string | undefined>;
  /** Makes sure of a report-sized copy, if one can be had. */
  keep: (item: Pictured) => Promise<void>;
  /** Removes the copies of whatever has left the cache. */
  tidy: () => Promise<void>;
  wipe: () => Promise<void>;
}

export function picturedIn({ evidence, signOffs }: ComplaintFile): Pictured[] {
  return [...signOffs, ...evidence.filter(({ kind }) => kind === 'photo')];
}

function isSignOff(item: Pictured): item is SignOff {
  return 'signatureKey' in item;
}

/** Resolves to undefined while offline, where each request would block a report until its timeout. */
async function downloadPicture(
  workspace: Workspace,
  path: string,
): Promise<Uint8Array | undefined> {
  if (!workspace.store.get(workspace.isOnline)) return undefined;
  return workspace.api.withToken((token) =>
    fetchWithin(workspace, {
      path,
      headers: { authorization: `Bearer ${token}` },
      timeoutMs: MINUTE_MS,
      async read(response) {
        const isImage = response.ok && response.headers.get('content-type')?.startsWith('image/');
        return isImage ? new Uint8Array(await response.arrayBuffer()) : readReply<never>(response);
      },
    }),
  );
}

export function createPictures(workspace: Workspace, queue: Queue): Pictures {
  const { store, state, signal } = workspace;
  const { files } = workspace.platform;
  const folder = `${workspace.userId}/copies`;
  const writing = new Mutex();
  // A cheap phone has the memory to decode one full-sized photo at a time.
  const decoding = new Mutex();

  const pathOf = ({ id }: Pictured, size: PictureSize): string => `${folder}/${id}.${size}`;

  async function obtain(item: Pictured, size: PictureSize): Promise<Uint8Array | undefined> {
    if (isSignOff(item)) {
      const { input = {} } = store.get(state.unsent).find((e) => recordIdOf(e) === item.id) ?? {};
      if ('signaturePng' in input) return toByteArray(String(input.signaturePng));
      return downloadPicture(workspace, signaturePath(item.id));
    }
    if (item.kind === 'video') return undefined;

    const original = await files.open(queue.originalPath(item));
    if (original) return decoding.runExclusive(() => original.shrink(pictureSizes[size]));
    if (item.uploadState !== 'done') return undefined;
    return downloadPicture(workspace, evidencePath(item.id, size));
  }

  async function obtainAndKeep(item: Pictured, size: PictureSize): Promise<Uint8Array | undefined> {
    const bytes = await obtain(item, size).catch(() => undefined);
    await writing.runExclusive(async () => {
      const isCached = !signal.aborted && store.get(state.view).complaints.has(item.complaintId);
      if (bytes && isCached) await files.write(pathOf(item, size), bytes).catch(noop);
    });
    return bytes;
  }

  function readKept(item: Pictured, size: PictureSize): Promise<Uint8Array | undefined> {
    return files
      .open(pathOf(item, size))
      .then((file) => file?.read(0, file.size))
      .catch(() => undefined);
  }

  function cachedPaths(): string[] {
    const items = [...store.get(state.view).complaints.values()].flatMap(picturedIn);
    return items.flatMap((item) => [pathOf(item, 'report'), pathOf(item, 'thumbnail')]);
  }

  return {
    async picture(item, size = 'report') {
      const bytes =
        (await readKept(item, size)) ??
        (await obtainAndKeep(item, size)) ??
        (await readKept(item, size === 'report' ? 'thumbnail' : 'report'));
      const type = isSignOff(item) ? 'image/png' : 'image/jpeg';
      return bytes && `data:${type};base64,${fromByteArray(bytes)}`;
    },
    async keep(item) {
      if (!(await files.open(pathOf(item, 'report')))) await obtainAndKeep(item, 'report');
    },
    tidy: () => writing.runExclusive(() => removeAllBut(files, folder, cachedPaths())),
    wipe: () => writing.runExclusive(() => removeAllBut(files, folder, [])),
  };
}
