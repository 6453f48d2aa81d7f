import { mayWorkOn } from '../access/permissions';
import type { Person } from '../accounts/user';
import type { Complaint } from '../complaints/complaint';

/** Whoever may work on an unclosed complaint may put its customer's details and pin right. */
export function worksForCustomerOf(person: Person, complaint: Complaint | undefined): boolean {
  return complaint !== undefined && complaint.status !== 'Closed' && mayWorkOn(person, complaint);
}
