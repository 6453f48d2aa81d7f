import type { CommandName } from '@fsc/domain/commands/registry';
import type { Refusal } from '@fsc/domain/refusals';
import type { Envelope, Outcome } from '@fsc/domain/sync/protocol';
import { isDroppedWhenRefused, waitsBehind } from '@fsc/domain/sync/waiting';

export interface OutboxEntry extends Envelope {
  /** Stays the same when a correction or retry takes a new `key`. */
  id: string;
  name: CommandName;
  complaintId: string | null;
  /** From a stored counter, never the clock. */
  position: number;
  /** A dropped status change holds nothing up. It stays only until its author has read why. */
  state: 'pending' | 'refused' | 'failed' | 'dropped';
  refusal?: Refusal;
}

export function recordIdOf({ input }: OutboxEntry): string | undefined {
  return 'id' in input ? String(input.id) : undefined;
}

export function needsAttention({ state }: OutboxEntry): boolean {
  return state === 'refused' || state === 'failed';
}

/** Splits the pending entries into those that can go and those held up by one that is stuck. */
export function sortPending(outbox: OutboxEntry[]): Record<'ready' | 'waiting', OutboxEntry[]> {
  const stuck: OutboxEntry[] = [];
  const ready: OutboxEntry[] = [];

  for (const entry of outbox.filter(({ state }) => state !== 'dropped')) {
    const isStuck = needsAttention(entry) || stuck.some((earlier) => waitsBehind(entry, earlier));
    (isStuck ? stuck : ready).push(entry);
  }
  return { ready, waiting: stuck.filter(({ state }) => state === 'pending') };
}

/** The entry after the server's answer, or nothing once the server has the work. */
export function afterOutcome(entry: OutboxEntry, answer: Outcome): OutboxEntry | undefined {
  switch (answer.outcome) {
    case 'applied':
    case 'held':
      return undefined;
    case 'waiting':
      return entry;
    case 'failed':
      return { ...entry, state: 'failed', refusal: answer.refusal };
    case 'refused': {
      const state = isDroppedWhenRefused(entry) ? 'dropped' : 'refused';
      return { ...entry, state, refusal: answer.refusal };
    }
  }
}
