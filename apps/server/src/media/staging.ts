import { constants } from 'node:fs';
import { mkdir, open, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { RefusalError } from '@fsc/domain/refusals';
import type { MediaStore } from './store';

/** What `addEvidence` promised about a file. */
export type Promised = Pick<Evidence, 'id' | 'complaintId' | 'mediaType' | 'sha256' | 'sizeBytes'>;

/** Bytes of a file, from `start` up to but not including `end`. */
export interface Piece {
  start: number;
  end: number;
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export const STAGING_FOLDER = 'uploads';

/** The folder where an upload stays until its record is done. */
export function stagingKey({ complaintId, id }: Pick<Promised, 'id' | 'complaintId'>): string {
  return `${STAGING_FOLDER}/${complaintId}_${id}`;
}

/** Hash and type are in the name, so bytes sent under one promise never count towards another. */
export function stagedKey(file: Promised, stage: string): string {
  return `${stagingKey(file)}/${file.sha256}.${mediaTypes[file.mediaType].extension}.${stage}`;
}

export function stagedPath(media: MediaStore, file: Promised, stage: string): string {
  return media.pathOf(stagedKey(file, stage));
}

export function stagedBytes(media: MediaStore, file: Promised, stage: string): Promise<number> {
  return stat(stagedPath(media, file, stage)).then(
    ({ size }) => size,
    () => 0,
  );
}

async function* withinRange({ start, end, bytes }: Piece): AsyncIterable<Uint8Array> {
  let position = start;
  for await (const chunk of bytes) {
    position += chunk.length;
    if (position > end) throw new RefusalError('upload-range');
    yield chunk;
  }
}

/**
 * Writes a piece at its own place in the file, and keeps whatever arrives before a cut. A repeated
 * or concurrent piece writes the same bytes to the same place, so servers need no lock.
 */
export async function stagePiece(media: MediaStore, file: Promised, piece: Piece): Promise<void> {
  const partial = stagedPath(media, file, 'partial');
  await mkdir(path.dirname(partial), { recursive: true });
  const handle = await open(partial, constants.O_WRONLY | constants.O_CREAT);
  try {
    if (piece.start > (await handle.stat()).size) throw new RefusalError('upload-gap');
    await pipeline(withinRange(piece), handle.createWriteStream({ start: piece.start }));
  } finally {
    await handle.close();
  }
}
