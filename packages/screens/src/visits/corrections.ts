import type { OutboxEntry } from '@fsc/client/outbox/entry';
import type { CommandName } from '@fsc/domain/commands/registry';

interface Refused extends Pick<OutboxEntry, 'complaintId'> {
  input: { id?: string; customerId?: string; unitId?: string };
}

function visitForm(form: string): (entry: Refused) => string {
  return ({ complaintId, input }) => `/complaints/${complaintId}/visits/${input.id}/${form}`;
}

/** Where each refused command about a visit or its site is corrected. */
export const visitAndSiteForms: Partial<Record<CommandName, (entry: Refused) => string>> = {
  planVisit: ({ complaintId }) => `/complaints/${complaintId}/visits/new`,
  moveVisit: visitForm('move'),
  cancelVisit: visitForm('cancel'),
  checkOut: visitForm('check-out'),
  editCustomer: ({ input }) => `/customers/${input.customerId}/edit`,
  editUnit: ({ input }) => `/units/${input.unitId}/edit`,
  moveComplaint: ({ complaintId }) => `/complaints/${complaintId}/move`,
};
