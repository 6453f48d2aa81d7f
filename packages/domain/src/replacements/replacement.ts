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
  /** The unit has had the new serial before. */
  refitted: boolean;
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
  return swap?.newSerial === complaint.unit.serialNo ? swap : undefined;
}

/** What a swap may cite. A photo that is still queued counts: its hash is already on record. */
export function replacementPhotos(complaint: { evidence: Evidence[] }): Evidence[] {
  return complaint.evidence.filter(({ kind, tag }) => kind === 'photo' && tag === 'replacement');
}
