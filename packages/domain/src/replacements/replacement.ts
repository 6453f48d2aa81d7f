import type { Evidence } from '../evidence/evidence';
import type { Instant } from '../time/calendar';
import type { ProductUnit } from '../units/unit';

export interface Replacement {
  id: string;
  complaintId: string;
  oldSerial: string;
  newSerial: string;
  evidenceIds: string[];
  /** Decided once, from `createdAt` and the `warrantyEnd` that the unit had then. */
  underWarranty: boolean;
  warrantyEnd: string;
  /** The unit's former serials before the swap, which a void puts back. */
  formerSerials: string[];
  /** Why a supervisor undid the swap. */
  voidReason: string | null;
  createdBy: string;
  createdAt: Instant;
  receivedAt: Instant;
}

/** A swap that has not been voided. */
export function isStanding(replacement: Replacement): boolean {
  return replacement.voidReason === null;
}

/** The complaint's latest swap, unless the unit has had another serial since. */
export function voidableSwap(complaint: {
  replacements: Replacement[];
  unit: ProductUnit;
}): Replacement | undefined {
  const swap = complaint.replacements.findLast(isStanding);
  const { serialNo, formerSerials } = complaint.unit;
  const isLatestChange = swap?.newSerial === serialNo && swap.oldSerial === formerSerials.at(-1);
  return isLatestChange ? swap : undefined;
}

/** What a swap may cite. A photo that is still queued counts: its hash is already on record. */
export function replacementPhotos(complaint: { evidence: Evidence[] }): Evidence[] {
  return complaint.evidence.filter(({ kind, tag }) => kind === 'photo' && tag === 'replacement');
}
