interface Queued {
  name: string;
  input: object;
  complaintId: string | null;
}

/** These vouch for all the work before them. */
const MILESTONES = new Set(['changeStatus', 'recordSignOff']);

/** The records that a command makes or acts on: its own `id` and those of its nested records. */
function recordIdsOf(input: object): unknown[] {
  return [input, ...Object.values(input)].flatMap((record: unknown) =>
    record && typeof record === 'object' && 'id' in record ? [record.id] : [],
  );
}

function citesRecordOf(later: Queued, stuck: Queued): boolean {
  const mentioned = new Set<unknown>(Object.values(later.input).flat());
  return recordIdsOf(stuck.input).some((id) => mentioned.has(id));
}

function getReopenCount({ input }: Queued): number | undefined {
  const count = 'reopenCount' in input ? input.reopenCount : undefined;
  return typeof count === 'number' ? count : undefined;
}

/** Sent ahead of its reopen, a record with a higher `reopenCount` would join the previous round. */
function isFromLaterRound(later: Queued, stuck: Queued): boolean {
  const [laterCount, stuckCount] = [getReopenCount(later), getReopenCount(stuck)];
  return laterCount !== undefined && stuckCount !== undefined && laterCount > stuckCount;
}

/** A refused status change is dropped with its reason. Any other refusal awaits its author. */
export function isDroppedWhenRefused({ name }: Pick<Queued, 'name'>): boolean {
  return name === 'changeStatus';
}

/**
 * Whether a command must wait for an earlier one that is stuck. The phone applies this to its
 * outbox, and the server to the rest of a batch.
 */
export function waitsBehind(later: Queued, stuck: Queued): boolean {
  if (later.complaintId === null) return citesRecordOf(later, stuck);
  if (later.complaintId !== stuck.complaintId) return false;
  return (
    MILESTONES.has(later.name) || citesRecordOf(later, stuck) || isFromLaterRound(later, stuck)
  );
}
