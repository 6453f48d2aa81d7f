import { mayWorkOn, supervises } from '../access/permissions';
import type { Person } from '../accounts/user';
import type { ComplaintFile } from '../complaints/document';
import type { Evidence } from './evidence';

/** The uploader or a supervisor. An item that has gone already counts as one's own. */
export function mayDelete(person: Person, complaint: ComplaintFile, item?: Evidence): boolean {
  const isOwn = item === undefined || item.uploaderId === person.id;
  return supervises(person, complaint) || (isOwn && mayWorkOn(person, complaint));
}

export function isCited({ replacements }: ComplaintFile, item: Evidence): boolean {
  return replacements.some(({ evidenceIds }) => evidenceIds.includes(item.id));
}
