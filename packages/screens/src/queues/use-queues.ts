import { oversees } from '@fsc/domain/access/permissions';
import { countQueues, isInQueue, type Queue, type QueueCounts } from '@fsc/domain/search/queues';
import { useCache } from '../list/use-cache';
import { useCatalogue, useIsOnline, useUser } from '../session/state';
import { useServerRead } from '../session/use-server-read';
import { useTimes } from '../time/use-times';

/** Supervisors and admins: those who see other people's jobs, and have queues to work through. */
export function useRunsDesk(): boolean {
  return oversees(useUser());
}

interface Queues {
  counts: QueueCounts;
  /** The id of the most urgent complaint in a queue that the device holds. */
  firstIn: (queue: Queue) => string | undefined;
}

/**
 * Counted on the device, so that the figures follow unsent work and need no signal. Where it cannot
 * hold every unclosed complaint, the server counts instead.
 */
export function useQueues(): Queues {
  const { complaints, hasAllUnclosed } = useCache();
  const facts = { now: useTimes().now, people: useCatalogue('people') };
  const asksServer = useIsOnline() && !hasAllUnclosed;
  const { data } = useServerRead<QueueCounts>(asksServer ? '/api/queues' : null);
  return {
    counts: data ?? countQueues(complaints, facts),
    firstIn: (queue) => complaints.find((complaint) => isInQueue(complaint, queue, facts))?.id,
  };
}
