import Joi from 'joi';
import { oneOf, text } from '../input/fields';
import type { Instant } from '../time/calendar';
import { claimStatuses, type Claim, type ClaimStatus } from './claim';

/** Where the claims go for a model that has no manufacturer in the catalogue. */
export const NO_MANUFACTURER = 'Manufacturer not set';

export const claimStatus = oneOf(
  `Status must be one of ${claimStatuses.join(', ')}`,
  claimStatuses,
);

export interface ClaimFilters {
  status: ClaimStatus;
  manufacturer?: string;
  /** The `next` of the page before. */
  after?: number;
}

export const claimFilters = Joi.object<ClaimFilters>({
  status: claimStatus.empty('').default('to-claim'),
  manufacturer: text('Manufacturer', 200).empty(''),
  after: Joi.number().integer().min(0).empty(''),
});

/** A claim with what the queue shows of its swap. */
export interface ClaimCard extends Claim {
  complaintId: string;
  ticketNo: string;
  customerName: string;
  manufacturer: string;
  modelName: string;
  oldSerial: string;
  newSerial: string;
  swappedAt: Instant;
}

export interface ClaimPage {
  items: ClaimCard[];
  next: number | null;
}

export interface ClaimCount {
  manufacturer: string;
  status: ClaimStatus;
  count: number;
}

export function packNameOf({ ticketNo, oldSerial }: ClaimCard): string {
  return `claim-${ticketNo}-${oldSerial}.zip`;
}
