import { randomUUID } from 'node:crypto';

/** Input for `addEvidence`: a replacement photo whose bytes never follow. */
export function newPhoto(complaintId: string) {
  return {
    id: randomUUID(),
    complaintId,
    tag: 'replacement',
    source: 'camera',
    mediaType: 'image/jpeg',
    sha256: 'a'.repeat(64),
    sizeBytes: 1000,
  };
}

export function newSwap(
  photo: { id: string; complaintId: string },
  oldSerial: string,
  newSerial: string,
) {
  const { complaintId } = photo;
  return { id: randomUUID(), complaintId, oldSerial, newSerial, evidenceIds: [photo.id] };
}

export function resolving(complaintId: string) {
  return { complaintId, from: 'InProgress', to: 'Resolved' };
}

/** Swaps a complaint's unit over HTTP, citing a photo that is still on its way. */
export async function swapUnit(caller, complaintId: string, newSerial: string) {
  const photo = newPhoto(complaintId);
  await caller.command('addEvidence', photo);
  const swap = newSwap(photo, (await caller.complaint(complaintId)).unit.serialNo, newSerial);
  const { status, body } = await caller.command('recordReplacement', swap);
  if (status !== 200) throw new Error(body.detail);
  return { id: swap.id, complaintId };
}
