import { supervises } from '../access/permissions';
import type { Person } from '../accounts/user';
import type { CommandName, InputOf } from '../commands/registry';
import type { ComplaintFile } from '../complaints/document';
import { currentResolution } from '../work-logs/work-log';

export interface UnsignedFinish {
  logId: string;
  signOffId: string;
  /** The resolution, used where the complaint has none yet. */
  text: string;
  unsignedReason: string;
  signaturePng: string;
  summary: string;
}

type Call = { [Name in CommandName]: { name: Name; input: InputOf<Name> } }[CommandName];

export function mayFinishUnsigned(person: Person, complaint: ComplaintFile): boolean {
  return complaint.resolvedAt === null && supervises(person, complaint);
}

/**
 * The ordinary commands that are still needed to resolve a job that a supervisor signs for. There
 * is no short cut: each one is checked and audited as it always is.
 */
export function callsToFinishUnsigned(
  complaint: ComplaintFile,
  supervisor: Person,
  { logId, signOffId, text, ...signed }: UnsignedFinish,
): Call[] {
  const { id: complaintId, reopenCount } = complaint;
  const round = { complaintId, reopenCount };
  const calls: Call[] = [];

  if (!complaint.assigneeId) {
    calls.push({ name: 'assignComplaint', input: { complaintId, assigneeId: supervisor.id } });
  }
  if (complaint.status === 'Open') {
    calls.push({ name: 'changeStatus', input: { ...round, from: 'Open', to: 'InProgress' } });
  }
  if (!currentResolution(complaint)) {
    calls.push({ name: 'addWorkLog', input: { ...round, id: logId, type: 'resolution', text } });
  }
  const signOff = { ...round, ...signed, id: signOffId, customerName: supervisor.name };
  return [
    ...calls,
    { name: 'recordSignOff', input: signOff },
    { name: 'changeStatus', input: { ...round, from: 'InProgress', to: 'Resolved' } },
  ];
}
