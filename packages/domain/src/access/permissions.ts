import type { Person } from '../accounts/user';
import { mayRead, type Readership } from './scope';

interface InRegion {
  regionId: string;
}

export function isAdmin(person: Person): boolean {
  return person.active && person.role === 'admin';
}

/** An active technician or supervisor of the region: someone a complaint can be assigned to. */
export function worksIn(person: Person, { regionId }: InRegion): boolean {
  const isFieldStaff = person.role === 'technician' || person.role === 'supervisor';
  return person.active && isFieldStaff && person.regionId === regionId;
}

/** Reopen, void a swap, sign in the customer's place. */
export function supervises(person: Person, place: InRegion): boolean {
  return person.role === 'supervisor' && worksIn(person, place);
}

/** Assign, change priority, decide parts, Close, and edit units. */
export function mayManage(person: Person, place: InRegion): boolean {
  return isAdmin(person) || supervises(person, place);
}

/** See the dashboard and the claims queue, each limited to the complaints that they may read. */
export function oversees(person: Person): boolean {
  return isAdmin(person) || (person.active && person.role === 'supervisor');
}

/** Look up and create complaints, customers and units. */
export function mayServe(person: Person, place: InRegion): boolean {
  return isAdmin(person) || worksIn(person, place);
}

/** Start, swap and Resolve. */
export function mayCarryOut(person: Person, complaint: Readership): boolean {
  const isAssignee = complaint.assigneeId === person.id && mayRead(person, complaint);
  return isAssignee || supervises(person, complaint);
}

/** Record visits, logs, evidence, part requests and sign-offs, and edit the description. */
export function mayWorkOn(person: Person, complaint: Readership): boolean {
  const isWaitingCreator = complaint.assigneeId === null && complaint.createdBy === person.id;
  return mayCarryOut(person, complaint) || (isWaitingCreator && mayRead(person, complaint));
}
