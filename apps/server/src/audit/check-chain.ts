import type { Complaint } from '@fsc/domain/complaints/complaint';
import { hashOfEvent, type AuditEvent } from './chain';

function missing(first: number, last: number): string {
  return first === last
    ? `audit event ${first} is missing`
    : `audit events ${first} to ${last} are missing`;
}

/** Recomputes each event's hash, and follows the links up to the head that the complaint holds. */
export function chainFaults({ auditCount, auditHash }: Complaint, chain: AuditEvent[]): string[] {
  const faults: string[] = [];
  let previous: { seq: number; hash: string | null } = { seq: 0, hash: null };

  for (const { hash, ...event } of chain) {
    const seq = event.seq ?? 0;
    const name = `audit event ${seq} (${event.action})`;

    if (seq > previous.seq + 1) faults.push(missing(previous.seq + 1, seq - 1));
    else if (event.previousHash !== previous.hash)
      faults.push(`${name} does not follow the event before it`);

    if (hashOfEvent(event) !== hash) faults.push(`${name} was altered`);
    if (seq > auditCount) faults.push(`${name} was added after the end of the chain`);
    previous = { seq, hash };
  }

  if (previous.seq < auditCount) faults.push(missing(previous.seq + 1, auditCount));
  if (previous.seq === auditCount && previous.hash !== auditHash) {
    faults.push(`audit event ${auditCount} does not have the hash that the complaint holds`);
  }
  return faults;
}
