import Joi from 'joi';
import { mayWorkOn } from '../access/permissions';
import { insert, remove } from '../changes/change';
import { complaintCommand, type RecordRef } from '../commands/command';
import { recordRef } from '../complaints/fields';
import { latitude, longitude, oneOf, optional, reason } from '../input/fields';
import { refuse } from '../refusals';
import { isCited, mayDelete } from './deleting';
import { evidenceTags, evidenceTitle, mediaTypes } from './evidence';
import { brokenLimit } from './limits';
import { evidenceFrom, type NewEvidence } from './new-evidence';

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

    const item = evidenceFrom({ input, authorId: actor.id, at, receivedAt });
    return [
      { action: 'addEvidence', detail: evidenceTitle(item), changes: [insert('evidence', item)] },
    ];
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
