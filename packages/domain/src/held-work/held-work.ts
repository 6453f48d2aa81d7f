import type { Instant } from '../time/calendar';

/** A queued command from someone who could once work on its complaint and no longer can. */
export interface HeldWork {
  id: string;
  complaintId: string;
  authorId: string;
  name: string;
  input: object;
  at: Instant;
  receivedAt: Instant;
  state: 'held' | 'accepted' | 'dismissed';
  /** Why it did not pass when a supervisor last tried to accept it. */
  obstacle: string | null;
  decidedAt: Instant | null;
}
