import type { Instant } from '../time/calendar';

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
