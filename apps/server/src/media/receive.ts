import { link, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { receiveEvidence } from '@fsc/domain/evidence/receive';
import type { UploadProgress } from '@fsc/domain/evidence/transfer';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';
import {
  stagedBytes,
  stagedPath,
  stagePiece,
  stagingKey,
  type Piece,
  type Promised,
} from './staging';
import { verifyStaged } from './verify';

function isSameFile(one: Promised, other: Promised): boolean {
  return (['sha256', 'sizeBytes', 'mediaType'] as const).every((fact) => one[fact] === other[fact]);
}

/**
 * Gives a verified file its key and marks its record done. The complaint's lock lets only one
 * server do so. A file whose command is held has no record yet, and stays where it is.
 */
async function admit(services: Services, file: Promised): Promise<void> {
  const { media } = services;
  const hasRecord = await inJournal(services, async (journal) => {
    const complaints = await journal.lockComplaints([file.complaintId]);
    const complaint = complaints.get(file.complaintId);
    const item = complaint?.evidence.find(({ id }) => id === file.id);
    if (!complaint || !item || !isSameFile(item, file)) return false;
    if (item.uploadState === 'done') return true;

    // A link leaves the staged file in place, for another try if the commit fails.
    const stored = media.pathOf(item.objectKey);
    await media.remove(item.objectKey);
    await mkdir(path.dirname(stored), { recursive: true });
    await link(stagedPath(media, file, 'verified'), stored);
    journal.record([receiveEvidence(complaint, item)], { actorId: null });
    return true;
  });
  if (hasRecord) await media.remove(stagingKey(file));
}

/** How far an upload has got. It finishes one that was verified but never marked done. */
export async function resumeUpload(services: Services, file: Promised): Promise<UploadProgress> {
  const { media } = services;
  if ((await stagedBytes(media, file, 'verified')) === file.sizeBytes) {
    await admit(services, file);
    return { offset: file.sizeBytes, done: true };
  }
  // The last byte starts the check, so it is asked for again if a server died while checking.
  const offset = Math.min(await stagedBytes(media, file, 'partial'), file.sizeBytes - 1);
  return { offset, done: false };
}

/** Takes in a piece of a file. The piece that ends it has the whole file verified and stored. */
export async function receivePiece(
  services: Services,
  file: Promised,
  piece: Piece,
): Promise<UploadProgress> {
  const { media } = services;
  await stagePiece(media, file, piece);
  const isWhole = (await stagedBytes(media, file, 'partial')) === file.sizeBytes;
  if (isWhole && piece.end === file.sizeBytes) await verifyStaged(media, file);
  return resumeUpload(services, file);
}
