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
