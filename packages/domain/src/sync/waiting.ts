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

/** A refused status change is dropped with its reason. Any other refusal awaits its author. */
export function isDroppedWhenRefused({ name }: Pick<Queued, 'name'>): boolean {
  return name === 'changeStatus';
}

/**
 * Whether a command must wait for an earlier one that is stuck. The phone applies this to its
 * outbox, and the server to the rest of a batch.
 */
export function waitsBehind(later: Queued, stuck: Queued): boolean {
  if (later.complaintId === null || later.complaintId !== stuck.complaintId) return false;
  if (MILESTONES.has(later.name)) return true;

  const mentioned: unknown[] = Object.values(later.input).flat();
  return recordIdsOf(stuck.input).some((id) => mentioned.includes(id));
}
