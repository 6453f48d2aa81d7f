import { mayWorkOn } from '@fsc/domain/access/permissions';
import type { Person } from '@fsc/domain/accounts/user';
import { ticketLabel } from '@fsc/domain/complaints/complaint';
import { siteOf, type ComplaintDocument } from '@fsc/domain/complaints/document';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { useCatalogue, useUser } from '../session/state';

export const ComplaintContext = createContext<ComplaintDocument | null>(null);

/** The complaint in the address, live. For screens wrapped in `forComplaint`. */
export function useComplaint(): ComplaintDocument {
  const complaint = use(ComplaintContext);
  invariant(complaint, 'This screen needs a complaint');
  return complaint;
}

export type Rule = (user: Person, complaint: ComplaintDocument) => boolean;

/** Whether to show a control: the complaint is not Closed, and the user passes the command's rule. */
export function useMay(rule: Rule = mayWorkOn): boolean {
  const user = useUser();
  const complaint = useComplaint();
  return complaint.status !== 'Closed' && rule(user, complaint);
}

/** Names the people in the complaint. A null id is the server acting by itself. */
export function useNameOf(): (userId: string | null) => string {
  const user = useUser();
  const colleagues = useCatalogue('people');
  const { people } = useComplaint();
  return (userId) => {
    if (userId === null) return 'Automatic';
    if (userId === user.id) return user.name;
    return colleagues.get(userId)?.name ?? people[userId] ?? 'A colleague';
  };
}

/** "SC-100009 · Sunita Joshi". */
export function captionOf(complaint: ComplaintDocument): string {
  return `${ticketLabel(complaint)} · ${siteOf(complaint).customer.name}`;
}
