import type Joi from 'joi';
import { mayRead } from '../access/scope';
import type { Person } from '../accounts/user';
import { changesSomething } from '../changes/change';
import type { Step } from '../changes/step';
import type { ChildTable } from '../changes/tables';
import type { ComplaintFile } from '../complaints/document';
import { isRefusal, refuse, type Refusal } from '../refusals';
import type { Instant } from '../time/calendar';
import type { Facts, Needs } from './look-ups';

export interface Context extends Facts {
  actor: Person;
  /** When it happened. */
  at: Instant;
  /** When the server heard of it. */
  receivedAt: Instant;
  timeZone: string;
  complaint?: ComplaintFile;
}

export interface ComplaintContext extends Context {
  complaint: ComplaintFile;
}

export type Decision = Step[] | Refusal;

export interface Command<Input = object> {
  input: Joi.ObjectSchema<Input>;
  /** The complaint that is locked and loaded before anything else, if the command has one. */
  complaintIdOf(input: Input): string | null;
  /** Left out by commands that read and change nothing beyond their complaint. */
  needs?(input: Input, complaint: ComplaintFile | undefined): Needs;
  allow(context: Context, input: Input): boolean;
  decide(context: Context, input: Input): Decision;
}

type Definition<Input> = Pick<Command<Input>, 'input' | 'allow' | 'decide'> &
  Partial<Command<Input>>;

export function command<Input>(definition: Definition<Input>): Command<Input> {
  return { complaintIdOf: () => null, ...definition };
}

/** The input of a command about one of a complaint's records. */
export interface RecordRef {
  id: string;
  complaintId: string;
}

interface ComplaintDefinition<Input> {
  input: Joi.ObjectSchema<Input>;
  /** Where the record named by `input.id` goes. One that is already there is not added again. */
  adds?: ChildTable;
  needs?: (input: Input, complaint: ComplaintFile) => Needs;
  allow: (actor: Person, complaint: ComplaintFile, input: Input) => boolean;
  decide: (context: ComplaintContext, input: Input) => Decision;
}

/** A command on an existing complaint, which its author can read and which is not Closed. */
export function complaintCommand<Input extends { complaintId: string; id?: string }>(
  definition: ComplaintDefinition<Input>,
): Command<Input> {
  const { adds, needs, allow, decide } = definition;
  return {
    input: definition.input,
    complaintIdOf: (input) => input.complaintId,
    needs: needs && ((input, complaint) => (complaint ? needs(input, complaint) : {})),
    allow: ({ actor, complaint }, input) =>
      complaint !== undefined && mayRead(actor, complaint) && allow(actor, complaint, input),
    decide({ complaint, ...context }, input) {
      if (!complaint) return refuse('not-permitted');
      if (adds && complaint[adds].some((row) => row.id === input.id)) return [];
      if (complaint.status === 'Closed') return refuse('complaint-closed');

      const decision = decide({ ...context, complaint }, input);
      return isRefusal(decision) ? decision : decision.map((step) => ({ complaint, ...step }));
    },
  };
}

/** Runs a command's rules. The phone and the server both come through here. */
export function evaluate<Input>(rules: Command<Input>, context: Context, input: Input): Decision {
  if (!rules.allow(context, input)) return refuse('not-permitted');
  const decision = rules.decide(context, input);
  if (isRefusal(decision)) return decision;
  return decision
    .map((step) => ({ ...step, changes: step.changes.filter(changesSomething) }))
    .filter((step) => step.changes.length > 0);
}
