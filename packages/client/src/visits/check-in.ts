import type { Position } from '@fsc/domain/places/position';
import type { Refusal } from '@fsc/domain/refusals';
import type { Instant } from '@fsc/domain/time/calendar';
import { noop } from 'es-toolkit';
import type { Session } from '../session';

interface Tap {
  complaintId: string;
  visitId: string;
  /** Also moves the complaint from Open to In-Progress. */
  starts: boolean;
}

/** A check-in that has its time and is waiting for its position. */
interface Arrival extends Tap {
  arrivedAt: Instant;
}

function keyOf({ complaintId }: Tap): string {
  return `arrival/${complaintId}`;
}

function isArrival(draft: object | undefined): draft is Arrival {
  return draft !== undefined && 'arrivedAt' in draft;
}

async function record(
  { submit, drafts }: Session,
  arrival: Arrival,
  position: Position | null,
): Promise<Refusal | undefined> {
  const { complaintId, visitId, starts, arrivedAt } = arrival;
  let refusal = await submit('checkIn', { id: visitId, complaintId, ...position }, arrivedAt);
  if (!refusal && starts) {
    const start = { complaintId, from: 'Open', to: 'InProgress', reopenCount: 0 };
    refusal = await submit('changeStatus', start, arrivedAt);
  }

  if (refusal?.code !== 'not-saved') await drafts.change(() => ({ remove: [keyOf(arrival)] }));
  // A conflict here means that the job was started during the wait, which is what was wanted.
  return refusal?.code === 'status-conflict' ? undefined : refusal;
}

/** Stores the time of the tap at once, and queues the check-in once the wait for a fix is over. */
export async function checkInNow(
  session: Session,
  tap: Tap,
  fix: Promise<Position | null>,
): Promise<Refusal | undefined> {
  let arrival: Arrival = { ...tap, arrivedAt: session.now() };

  await session.drafts
    .change((drafts) => {
      const earlierTap = drafts.get(keyOf(tap));
      if (isArrival(earlierTap)) arrival = earlierTap;
      return { put: [[keyOf(tap), arrival]] };
    })
    // With full storage the outbox makes room for the check-in itself, or says "not saved".
    .catch(noop);

  return record(session, arrival, await fix);
}

/**
 * Queues the check-ins that the app was killed in the middle of. They keep their times and get no
 * position, since the phone may be somewhere else by now. Gives the refusals, if there are any.
 */
export async function finishInterruptedCheckIns(session: Session): Promise<Refusal[]> {
  const arrivals = [...(await session.drafts.read()).values()].filter(isArrival);
  const answers = await Promise.all(arrivals.map((arrival) => record(session, arrival, null)));
  return answers.filter((refusal) => refusal !== undefined);
}
