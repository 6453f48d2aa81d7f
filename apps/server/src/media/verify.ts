import { createHash, randomUUID } from 'node:crypto';
import { constants, copyFile, open, rename, rm } from 'node:fs/promises';
import { mediaTypes } from '@fsc/domain/evidence/evidence';
import { brokenFileLimit } from '@fsc/domain/evidence/limits';
import { HEAD_BYTES, realTypeOf } from '@fsc/domain/evidence/real-type';
import { RefusalError, refuse, type Refusal } from '@fsc/domain/refusals';
import { FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import { stagedPath, type Promised } from './staging';
import type { MediaStore } from './store';

const READ_BYTES = 1024 * 1024;

/** Flushes a file to disk and reads it through one buffer, however large it is. */
async function fingerprint(file: string): Promise<{ sha256: string; head: Uint8Array }> {
  const handle = await open(file, 'r+');
  try {
    await handle.sync();
    const { buffer: head } = await handle.read(Buffer.alloc(HEAD_BYTES), { position: 0 });
    const hash = createHash('sha256');
    const buffer = Buffer.alloc(READ_BYTES);
    for (;;) {
      const { bytesRead } = await handle.read(buffer);
      if (bytesRead === 0) return { sha256: hash.digest('hex'), head };
      hash.update(buffer.subarray(0, bytesRead));
    }
  } finally {
    await handle.close();
  }
}

/** Nothing for a file with no video track. */
async function videoSeconds(file: string): Promise<number | undefined> {
  const formats = [MP4, QTFF, WEBM, MATROSKA];
  const input = new Input({ source: new FilePathSource(file), formats });
  try {
    return await (await input.getPrimaryVideoTrack())?.computeDuration();
  } catch {
    return undefined;
  } finally {
    input.dispose();
  }
}

async function faultIn(file: string, promised: Promised): Promise<Refusal | undefined> {
  const { sha256, head } = await fingerprint(file);
  if (sha256 !== promised.sha256) return refuse('upload-altered');

  const realType = realTypeOf(head);
  if (!realType) return refuse('not-media');
  if (realType !== promised.mediaType) return refuse('wrong-media-type');
  if (mediaTypes[realType].kind === 'photo') return undefined;

  const durationSeconds = await videoSeconds(file);
  if (durationSeconds === undefined) return refuse('not-media');
  return brokenFileLimit({ ...promised, durationSeconds });
}

/**
 * Turns a complete partial file into a verified one, or else removes it and throws the reason.
 * It checks and keeps a private copy, because a slow PUT may still have the partial file open.
 */
export async function verifyStaged(media: MediaStore, file: Promised): Promise<void> {
  const partial = stagedPath(media, file, 'partial');
  const copy = stagedPath(media, file, randomUUID());
  try {
    await copyFile(partial, copy, constants.COPYFILE_FICLONE);
    const fault = await faultIn(copy, file);
    if (!fault) await rename(copy, stagedPath(media, file, 'verified'));
    await rm(partial, { force: true });
    if (fault) throw new RefusalError(fault);
  } finally {
    await rm(copy, { force: true });
  }
}
