import Joi from 'joi';
import { mayWorkOn } from '../access/permissions';
import { insert, remove } from '../changes/change';
import { complaintCommand, type RecordRef } from '../commands/command';
import { recordRef } from '../complaints/fields';
import { pinOf } from '../customers/customer';
import { latitude, longitude, oneOf, optional, reason } from '../input/fields';
import { refuse } from '../refusals';
import { isCited, mayDelete } from './deleting';
import { evidenceTags, evidenceTitle, mediaTypes, type Evidence } from './evidence';
import { brokenLimit } from './limits';

type NewEvidence = RecordRef &
  Pick<Evidence, 'tag' | 'source' | 'mediaType' | 'sha256' | 'sizeBytes'> &
  Partial<Pick<Evidence, 'durationSeconds' | 'lat' | 'lng'>>;

/** Registers a photo or video by its hash. The bytes follow through the upload queue. */
export const addEvidence = complaintCommand<NewEvidence>({
  input: Joi.object({
    ...recordRef,
    tag: oneOf('Tag must be defect, repair, replacement or site', evidenceTags).required(),
    source: oneOf('Source must be camera or gallery', ['camera', 'gallery']).required(),
    mediaType: oneOf(refuse('not-media').detail, Object.keys(mediaTypes)).required(),
    sha256: Joi.string().lowercase().hex().length(64).required(),
    sizeBytes: Joi.number().integer().min(1).required(),
    durationSeconds: Joi.number().min(0).allow(null),
    lat: latitude,
    lng: longitude,
  }),
  adds: 'evidence',
  allow: mayWorkOn,
  decide({ actor, complaint, at, receivedAt }, input) {
    const refusal = brokenLimit(input, complaint.evidence.length);
    if (refusal) return refusal;

    const { kind, extension } = mediaTypes[input.mediaType];
    const change = insert('evidence', {
      ...input,
      // Where the phone is now says nothing about where a gallery picture was taken.
      ...pinOf(input.source === 'camera' ? input : {}),
      kind,
      durationSeconds: input.durationSeconds ?? null,
      uploaderId: actor.id,
      objectKey: `complaints/${complaint.id}/${input.id}.${extension}`,
      uploadState: 'queued',
      capturedAt: at,
      receivedAt,
    });
    const detail = evidenceTitle({ tag: input.tag, kind });
    return [{ action: 'addEvidence', detail, changes: [change] }];
  },
});

export const deleteEvidence = complaintCommand<RecordRef & { reason?: string | null }>({
  input: Joi.object({ ...recordRef, reason: optional(reason) }),
  allow(actor, complaint, input) {
    const item = complaint.evidence.find(({ id }) => id === input.id);
    return mayDelete(actor, complaint, item);
  },
  decide({ complaint }, input) {
    const item = complaint.evidence.find(({ id }) => id === input.id);
    if (!item) return [];
    if (isCited(complaint, item)) return refuse('evidence-cited');

    const what = `${evidenceTitle(item)}, SHA-256 ${item.sha256}`;
    const detail = input.reason ? `${what}: ${input.reason}` : what;
    return [{ action: 'deleteEvidence', detail, changes: [remove('evidence', item)] }];
  },
});
