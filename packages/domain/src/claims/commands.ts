import Joi from 'joi';
import { mayManage } from '../access/permissions';
import { save } from '../changes/change';
import { command, type RecordRef } from '../commands/command';
import { recordRef } from '../complaints/fields';
import { optional, text } from '../input/fields';
import { refuse } from '../refusals';
import { isClaimable, untouchedClaim, type Claim } from './claim';
import { claimStatus } from './queue';

export const updateClaim = command<RecordRef & Partial<Claim>>({
  input: Joi.object({
    ...recordRef,
    status: claimStatus,
    reference: optional(text('Reference', 100)),
    unitReturned: Joi.boolean(),
    note: optional(text('Note', 1000)),
  }),
  complaintIdOf: (input) => input.complaintId,
  needs: (input) => ({ claim: input.id }),
  allow: ({ actor, complaint }) => complaint !== undefined && mayManage(actor, complaint),
  decide({ complaint, claim: saved }, { complaintId: _id, ...edits }) {
    const swap = complaint?.replacements.find(({ id }) => id === edits.id);
    if (!swap || !isClaimable(swap)) return refuse('not-claimable');

    const claim = { ...untouchedClaim, ...saved, ...edits };
    const isWithMaker = claim.status === 'submitted' || claim.status === 'accepted';
    if (isWithMaker && !claim.reference) return refuse('claim-reference-required', 'reference');

    // The step names no complaint: a claim outlives Close, where the complaint's chain ends.
    return [{ action: 'updateClaim', changes: [save('claims', saved, claim)] }];
  },
});
