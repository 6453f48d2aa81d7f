import Joi from 'joi';
import { mayCarryOut, supervises } from '../access/permissions';
import { insert, update } from '../changes/change';
import { complaintCommand, type RecordRef } from '../commands/command';
import type { ComplaintFile } from '../complaints/document';
import { recordRef } from '../complaints/fields';
import { evidenceLimits } from '../evidence/limits';
import { id, reason } from '../input/fields';
import { refuse } from '../refusals';
import { serial } from '../units/serial';
import { withSerial } from '../units/unit';
import { isUnderWarranty } from '../units/warranty';
import { replacementPhotos, voidableSwap, type Replacement } from './replacement';

type Swap = RecordRef & Pick<Replacement, 'oldSerial' | 'newSerial' | 'evidenceIds'>;

function citesReplacementPhotos(complaint: ComplaintFile, { evidenceIds }: Swap): boolean {
  const photoIds = replacementPhotos(complaint).map((photo) => photo.id);
  return evidenceIds.length > 0 && evidenceIds.every((cited) => photoIds.includes(cited));
}

export const recordReplacement = complaintCommand<Swap>({
  input: Joi.object({
    ...recordRef,
    oldSerial: serial.required(),
    newSerial: serial.required(),
    evidenceIds: Joi.array().items(id()).unique().max(evidenceLimits.itemsPerComplaint).default([]),
  }),
  adds: 'replacements',
  needs: ({ newSerial }, complaint) => ({
    siteBySerial: newSerial,
    site: complaint.unitId,
    requestBySerial: newSerial,
  }),
  allow: mayCarryOut,
  decide(context, input) {
    const { actor, complaint, at, receivedAt, siteBySerial, requestBySerial: stock } = context;
    const { unit } = context.site ?? complaint;

    const isReservedElsewhere = stock && stock.complaintId !== complaint.id;
    if (siteBySerial || isReservedElsewhere || input.newSerial === input.oldSerial) {
      return refuse('serial-in-use', 'newSerial');
    }
    if (input.oldSerial !== unit.serialNo) return refuse('wrong-old-serial', 'oldSerial');
    if (!citesReplacementPhotos(complaint, input)) {
      return refuse('replacement-photo-required', 'evidenceIds');
    }

    const changes = [
      insert('replacements', {
        ...input,
        underWarranty: isUnderWarranty(unit, at, context.timeZone),
        warrantyEnd: unit.warrantyEnd,
        formerSerials: unit.formerSerials,
        voidReason: null,
        createdBy: actor.id,
        createdAt: at,
        receivedAt,
      }),
      update('units', unit, withSerial(unit, input.newSerial)),
      ...(stock ? [update('partRequests', stock, { status: 'installed' })] : []),
    ];
    const detail = `${input.oldSerial} to ${input.newSerial}`;
    return [{ action: 'recordReplacement', detail, changes }];
  },
});

export const voidReplacement = complaintCommand<RecordRef & { reason: string }>({
  input: Joi.object({ ...recordRef, reason: reason.required() }),
  needs(input, complaint) {
    const oldSerial = complaint.replacements.find((swap) => swap.id === input.id)?.oldSerial;
    return { siteBySerial: oldSerial, site: complaint.unitId, requestBySerial: oldSerial };
  },
  allow: supervises,
  decide({ complaint, site, siteBySerial, requestBySerial }, input) {
    const { unit } = site ?? complaint;
    const swap = voidableSwap({ ...complaint, unit });
    if (swap?.id !== input.id) return refuse('swap-not-latest');
    if (siteBySerial || requestBySerial) return refuse('serial-in-use');

    const stock = complaint.partRequests.findLast(
      ({ status, assignedSerial }) => status === 'installed' && assignedSerial === swap.newSerial,
    );
    const changes = [
      update('replacements', swap, { voidReason: input.reason }),
      update('units', unit, { serialNo: swap.oldSerial, formerSerials: swap.formerSerials }),
      ...(stock ? [update('partRequests', stock, { status: 'approved' })] : []),
    ];
    return [{ action: 'voidReplacement', detail: input.reason, changes }];
  },
});
