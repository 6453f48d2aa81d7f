import type { Command } from '@fsc/domain/commands/command';
import { commands, isCommandName } from '@fsc/domain/commands/registry';
import { isId } from '@fsc/domain/input/fields';
import { validate } from '@fsc/domain/input/validate';
import { refuse, type Refusal } from '@fsc/domain/refusals';
import type { Envelope } from '@fsc/domain/sync/protocol';
import { instantAt, type Instant } from '@fsc/domain/time/calendar';

/** A command as a caller sends it. One with no key gets no receipt, and with no time happens now. */
export interface Submission extends Partial<Pick<Envelope, 'key' | 'at'>> {
  name: string;
  input: unknown;
  /** From an outbox, so its author may since have lost the complaint without knowing. */
  isQueued?: boolean;
}

interface OrderFacts {
  key: string | undefined;
  name: string;
  input: object;
  complaintId: string | null;
  isQueued: boolean;
  at: Instant;
  receivedAt: Instant;
}

/** A submission after its input was checked: ready to run, or refused already. */
export type Order = OrderFacts &
  ({ command: Command; refusal?: undefined } | { command?: undefined; refusal: Refusal });

function happenedAt(claimed: string | undefined, receivedAt: Instant): Instant {
  const epochMs = Date.parse(claimed ?? receivedAt);
  return epochMs >= 0 && epochMs < Date.parse(receivedAt) ? instantAt(epochMs) : receivedAt;
}

export function toOrder(submission: Submission, receivedAt: Instant): Order {
  const { key, name, input, at, isQueued = false } = submission;
  const facts = { key, name, isQueued, at: happenedAt(at, receivedAt), receivedAt };
  if (!isCommandName(name)) {
    return { ...facts, input: {}, complaintId: null, refusal: refuse('unknown-command') };
  }

  const command = commands[name];
  const { value, refusal } = validate(command.input, input);
  if (!refusal)
    return { ...facts, command, input: value, complaintId: command.complaintIdOf(value) };

  // Malformed input may still name its complaint, whose sign-off and status changes must then wait.
  const unchecked = typeof input === 'object' && input !== null ? input : {};
  const named: unknown = command.complaintIdOf(unchecked);
  const complaintId = typeof named === 'string' && isId(named) ? named : null;
  return { ...facts, input: unchecked, complaintId, refusal };
}
