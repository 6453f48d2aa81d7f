import type { Instant } from '../time/calendar';
import type { Site } from '../units/unit';

export const statuses = ['Open', 'InProgress', 'Resolved', 'Closed'] as const;
export type Status = (typeof statuses)[number];

export const priorities = ['P1', 'P2', 'P3'] as const;
export type Priority = (typeof priorities)[number];

export const categories = ['not-working', 'low-output', 'damage', 'other'] as const;
export type Category = (typeof categories)[number];

export const statusLabels: Record<Status, string> = {
  Open: 'Open',
  InProgress: 'In-Progress',
  Resolved: 'Resolved',
  Closed: 'Closed',
};

export const categoryLabels: Record<Category, string> = {
  'not-working': 'Not working',
  'low-output': 'Low output',
  damage: 'Damage',
  other: 'Other',
};

export interface Complaint {
  id: string;
  /** Null only on the device that made the complaint, until the server numbers it. */
  ticketNo: string | null;
  customerId: string;
  unitId: string;
  /** Always the customer's region. */
  regionId: string;
  category: Category;
  description: string;
  priority: Priority;
  status: Status;
  assigneeId: string | null;
  /** Their queued work is held for a supervisor instead of being refused. */
  formerAssigneeIds: string[];
  nextAction: string | null;
  dueAt: Instant;
  slaBreached: boolean;
  reopenCount: number;
  createdBy: string;
  createdAt: Instant;
  receivedAt: Instant;
  resolvedAt: Instant | null;
  resolveReceivedAt: Instant | null;
  closedAt: Instant | null;
  /** The customer and unit as they were at Close. */
  snapshot: Site | null;
  /** The length and latest hash of the audit chain, kept by the server. */
  auditCount: number;
  auditHash: string | null;
}

export function ticketLabel({ ticketNo }: Pick<Complaint, 'ticketNo'>): string {
  return ticketNo ?? 'Ticket pending';
}
