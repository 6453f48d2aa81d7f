import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex } from '@scure/base';
import Joi from 'joi';
import { mayWorkOn, supervises } from '../access/permissions';
import { insert } from '../changes/change';
import { complaintCommand, type RecordRef } from '../commands/command';
import { recordRef } from '../complaints/fields';
import { optional, reason, text } from '../input/fields';
import { refuse } from '../refusals';
import { reopenCountSeen, roundOf } from '../status/reopen-count';
import { NOT_SIGNED_BY_CUSTOMER, type SignOff } from './sign-off';
import { LONGEST_SUMMARY } from './summary';

interface NewSignOff extends RecordRef {
  customerName: string;
  /** The image travels inside the command, so a sign-off never exists without it. */
  signaturePng: string;
  summary: string;
  remark?: string | null;
  unsignedReason?: string;
  reopenCount?: number;
}

const PNG_HEADER_IN_BASE64 = /^iVBORw0KGg/;

const signaturePng = Joi.string()
  .description('A PNG of up to 300 KB, in base64')
  .max(400_000)
  .pattern(PNG_HEADER_IN_BASE64)
  .custom((value: string) => base64.encode(base64.decode(value)))
  .messages({
    '*': refuse('signature-required').detail,
    'string.max': 'The signature image can be up to 300 KB',
  });

export const recordSignOff = complaintCommand<NewSignOff>({
  input: Joi.object({
    ...recordRef,
    customerName: text('Name', 200).required(),
    signaturePng: signaturePng.required(),
    summary: text('Summary', LONGEST_SUMMARY).required(),
    remark: optional(text('Remark', 1000)),
    unsignedReason: reason,
    reopenCount: reopenCountSeen,
  }),
  adds: 'signOffs',
  needs: (input) => ({ hasInk: input.signaturePng }),
  allow: (actor, complaint, { unsignedReason }) =>
    unsignedReason ? supervises(actor, complaint) : mayWorkOn(actor, complaint),
  decide({ actor, complaint, at, receivedAt, hasInk = true }, input) {
    if (!hasInk) return refuse('signature-required', 'signaturePng');

    const { id, summary, remark = null, unsignedReason = null } = input;
    const bytes = base64.decode(input.signaturePng);
    const signOff: SignOff = {
      id,
      complaintId: complaint.id,
      customerName: unsignedReason ? actor.name : input.customerName,
      signatureKey: `signatures/${complaint.id}/${id}.png`,
      sha256: hex.encode(sha256(bytes)),
      summary,
      remark,
      unsignedReason,
      collectedBy: actor.id,
      reopenCount: roundOf(complaint, input.reopenCount),
      signedAt: at,
      receivedAt,
    };
    return [
      {
        action: 'recordSignOff',
        detail: unsignedReason
          ? `${NOT_SIGNED_BY_CUSTOMER}: ${unsignedReason}`
          : `Signed by ${signOff.customerName}`,
        changes: [insert('signOffs', signOff)],
        files: [{ key: signOff.signatureKey, bytes }],
      },
    ];
  },
});
