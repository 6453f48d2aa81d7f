import { isStanding, type Replacement } from '../replacements/replacement';

export const claimStatuses = ['to-claim', 'submitted', 'accepted', 'rejected'] as const;
export type ClaimStatus = (typeof claimStatuses)[number];

export const claimStatusLabels: Record<ClaimStatus, string> = {
  'to-claim': 'To claim',
  submitted: 'Submitted',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

/** How far the cost of one swap has been recovered from the manufacturer. */
export interface Claim {
  /** The id of its swap. */
  id: string;
  status: ClaimStatus;
  /** The manufacturer's own number for the claim. */
  reference: string | null;
  /** Whether the failed unit went back to the manufacturer. */
  unitReturned: boolean;
  note: string | null;
}

/** Every claimable swap has this claim until someone saves another. */
export const untouchedClaim: Omit<Claim, 'id'> = {
  status: 'to-claim',
  reference: null,
  unitReturned: false,
  note: null,
};

export function isClaimable(swap: Replacement): boolean {
  return swap.underWarranty && isStanding(swap);
}
