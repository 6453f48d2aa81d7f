import type { OutboxEntry } from '@fsc/client/outbox/entry';
import type { CommandName } from '@fsc/domain/commands/registry';

interface Refused extends Pick<OutboxEntry, 'complaintId'> {
  input: { id?: string; status?: string };
}

function requestPath({ complaintId, input }: Refused): string {
  return `/complaints/${complaintId}/parts/${input.id}`;
}

/** Where each refused command of the Parts tab is corrected. */
export const partForms: Partial<Record<CommandName, (entry: Refused) => string>> = {
  requestPart: ({ complaintId }) => `/complaints/${complaintId}/parts/new`,
  decidePart: (entry) =>
    `${requestPath(entry)}/${entry.input.status === 'approved' ? 'approve' : 'reject'}`,
  assignStockSerial: (entry) => `${requestPath(entry)}/serial`,
  recordReplacement: ({ complaintId }) => `/complaints/${complaintId}/replacements/new`,
};
