import type { CommandName } from '../commands/registry';
import type { HeldWork } from './held-work';

/** Held work as its author and the supervisors get it: of the complaint, only the ticket number. */
export interface HeldWorkDocument extends Omit<HeldWork, 'name'> {
  name: CommandName;
  /** Orders it as its author's outbox did. */
  position: number;
  authorName: string;
  ticketNo: string;
  /** The complaint is Closed, so this stays readable and is never applied. */
  isLate: boolean;
}

export function heldWorkKey(id: string): string {
  return `heldWork/${id}`;
}
