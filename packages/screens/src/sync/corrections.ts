import type { OutboxEntry } from '@fsc/client/outbox/entry';
import type { CommandName } from '@fsc/domain/commands/registry';
import { partForms } from '../parts/corrections';
import { visitAndSiteForms } from '../visits/corrections';

/** The form that makes each command. A command with none can only be retried or discarded. */
const forms: Partial<Record<CommandName, (entry: OutboxEntry) => string>> = {
  createComplaint: () => '/complaints/new',
  assignComplaint: ({ complaintId }) => `/complaints/${complaintId}/assign`,
  addWorkLog: ({ complaintId }) => `/complaints/${complaintId}/log`,
  ...partForms,
  ...visitAndSiteForms,
};

export function correctionPathOf(entry: OutboxEntry): string | undefined {
  const path = entry.state === 'refused' ? forms[entry.name]?.(entry) : undefined;
  return path && `${path}?correct=${entry.id}`;
}
