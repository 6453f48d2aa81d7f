import type { RecordRef } from '../commands/command';
import { pinOf } from '../customers/customer';
import type { Instant } from '../time/calendar';
import { mediaTypes, type Evidence } from './evidence';

export type NewEvidence = RecordRef &
  Pick<Evidence, 'tag' | 'source' | 'mediaType' | 'sha256' | 'sizeBytes'> &
  Partial<Pick<Evidence, 'durationSeconds' | 'lat' | 'lng'>>;

/** An `addEvidence` command, whether it is being applied or is held. */
export interface EvidenceCommand {
  input: NewEvidence;
  authorId: string;
  at: Instant;
  receivedAt: Instant;
}

export function addsEvidence<Work extends { name: string }>(
  work: Work,
): work is Work & Pick<EvidenceCommand, 'input'> {
  return work.name === 'addEvidence';
}

export function evidenceFrom({ input, authorId, at, receivedAt }: EvidenceCommand): Evidence {
  const { kind, extension } = mediaTypes[input.mediaType];
  return {
    ...input,
    // Where the phone is now says nothing about where a gallery picture was taken.
    ...pinOf(input.source === 'camera' ? input : {}),
    kind,
    durationSeconds: input.durationSeconds ?? null,
    uploaderId: authorId,
    objectKey: `complaints/${input.complaintId}/${input.id}.${extension}`,
    uploadState: 'queued',
    capturedAt: at,
    receivedAt,
  };
}
