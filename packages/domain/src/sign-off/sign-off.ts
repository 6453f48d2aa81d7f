import { sortBy } from 'es-toolkit';
import type { Instant } from '../time/calendar';

export const NOT_SIGNED_BY_CUSTOMER = 'Not signed by customer';

export interface SignOff {
  id: string;
  complaintId: string;
  /** Who signed: the customer, or the supervisor where there is an `unsignedReason`. */
  customerName: string;
  signatureKey: string;
  sha256: string;
  /** The work summary exactly as the signer saw it. */
  summary: string;
  remark: string | null;
  /** Why a supervisor signed in the customer's place. */
  unsignedReason: string | null;
  collectedBy: string;
  reopenCount: number;
  signedAt: Instant;
  receivedAt: Instant;
}

/** The latest sign-off taken since the last reopen. An earlier one may have synced after it. */
export function currentSignOff(complaint: {
  signOffs: SignOff[];
  reopenCount: number;
}): SignOff | undefined {
  const ofRound = complaint.signOffs.filter((each) => each.reopenCount === complaint.reopenCount);
  return sortBy(ofRound, ['signedAt']).at(-1);
}
