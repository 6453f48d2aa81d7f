import type { Complaint } from '../complaints/complaint';
import { isUnderWarranty } from '../units/warranty';
import type { Replacement } from './replacement';

export const REPORTED_IN_WARRANTY = 'Reported in warranty, swapped after it ended';

export function warrantyLabel({ underWarranty }: Pick<Replacement, 'underWarranty'>): string {
  return underWarranty ? 'Under warranty' : 'Not under warranty';
}

/** The swap is not under warranty, though the fault was reported in time. */
export function lapsedWhileWaiting(
  complaint: Pick<Complaint, 'createdAt'>,
  swap: Pick<Replacement, 'underWarranty' | 'warrantyEnd'>,
  timeZone: string,
): boolean {
  return !swap.underWarranty && isUnderWarranty(swap, complaint.createdAt, timeZone);
}
