import { mayCarryOut, mayManage, supervises } from '../access/permissions';
import type { Person } from '../accounts/user';
import type { Complaint, Status } from '../complaints/complaint';

export interface Transition {
  name: 'Start' | 'Resolve' | 'Close' | 'Reopen';
  from: Status;
  to: Status;
  allow: (person: Person, complaint: Complaint) => boolean;
}

const transitions: Transition[] = [
  { name: 'Start', from: 'Open', to: 'InProgress', allow: mayCarryOut },
  { name: 'Resolve', from: 'InProgress', to: 'Resolved', allow: mayCarryOut },
  { name: 'Close', from: 'Resolved', to: 'Closed', allow: mayManage },
  { name: 'Reopen', from: 'Resolved', to: 'InProgress', allow: supervises },
];

export function transitionBetween(from: Status, to: Status): Transition | undefined {
  return transitions.find((transition) => transition.from === from && transition.to === to);
}

/** The buttons that a person sees. A guard that fails leaves its button, to show its message. */
export function transitionsFor(person: Person, complaint: Complaint): Transition[] {
  return transitions.filter(
    ({ from, allow }) => from === complaint.status && allow(person, complaint),
  );
}
