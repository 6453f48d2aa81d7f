import Joi from 'joi';
import type { Complaint } from '../complaints/complaint';

/** How often the complaint had been reopened when the author last saw it. */
export const reopenCountSeen = Joi.number().integer().min(0);

/**
 * The round of work that a record belongs to. This, not its time, decides whether a resolution or
 * sign-off is new after a reopen. A caller that gives none means the current round.
 */
export function roundOf(complaint: Complaint, seen = complaint.reopenCount): number {
  return Math.min(seen, complaint.reopenCount);
}
