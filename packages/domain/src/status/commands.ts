import Joi from 'joi';
import { mayRead } from '../access/scope';
import { command } from '../commands/command';
import { statuses, type Status } from '../complaints/complaint';
import { complaintId } from '../complaints/fields';
import { oneOf, optional, text } from '../input/fields';
import { refuse } from '../refusals';
import { effects } from './effects';
import { reopenCountSeen } from './reopen-count';
import { transitionBetween } from './transitions';

interface StatusChange {
  complaintId: string;
  from: Status;
  to: Status;
  note?: string | null;
  reopenCount?: number;
}

const status = oneOf(`{#label} must be one of ${statuses.join(', ')}`, statuses).required();

export const changeStatus = command<StatusChange>({
  input: Joi.object({
    complaintId,
    from: status,
    to: status,
    note: optional(text('Note', 2000)),
    reopenCount: reopenCountSeen,
  }),

  complaintIdOf: (input) => input.complaintId,

  allow({ actor, complaint }, { from, to }) {
    if (!complaint || !mayRead(actor, complaint)) return false;
    return transitionBetween(from, to)?.allow(actor, complaint) ?? true;
  },

  decide({ complaint, ...context }, { from, to, note, reopenCount }) {
    if (!complaint) return refuse('not-permitted');
    const transition = transitionBetween(from, to);
    if (!transition) return refuse('invalid-transition');

    const reopenedSince = reopenCount !== undefined && reopenCount !== complaint.reopenCount;
    if (complaint.status !== from || reopenedSince) return refuse('status-conflict');
    return effects[transition.name]({ ...context, complaint }, note);
  },
});
