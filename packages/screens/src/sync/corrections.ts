import type { OutboxEntry } from '@fsc/client/outbox/entry';
import type { CommandName } from '@fsc/domain/commands/registry';

type Ids = Partial<Record<'id' | 'customerId' | 'unitId' | 'status', string>>;

/** The form that makes a command. A command with none can only be retried or discarded. */
function formOf(name: CommandName, complaintId: string | null, input: Ids): string | undefined {
  const job = `/complaints/${complaintId}`;
  const visit = `${job}/visits/${input.id}`;
  const part = `${job}/parts/${input.id}`;
  const forms: Partial<Record<CommandName, string>> = {
    createComplaint: '/complaints/new',
    editComplaint: `${job}/edit`,
    assignComplaint: `${job}/assign`,
    moveComplaint: `${job}/move`,
    addWorkLog: `${job}/log`,
    planVisit: `${job}/visits/new`,
    moveVisit: `${visit}/move`,
    cancelVisit: `${visit}/cancel`,
    checkOut: `${visit}/check-out`,
    requestPart: `${job}/parts/new`,
    decidePart: `${part}/${input.status === 'approved' ? 'approve' : 'reject'}`,
    assignStockSerial: `${part}/serial`,
    recordReplacement: `${job}/replacements/new`,
    editCustomer: `/customers/${input.customerId}/edit`,
    editUnit: `/units/${input.unitId}/edit`,
  };
  return forms[name];
}

export function correctionPathOf(entry: OutboxEntry): string | undefined {
  const { id, name, complaintId, input, state } = entry;
  const path = state === 'refused' ? formOf(name, complaintId, input) : undefined;
  return path && `${path}?correct=${id}`;
}
