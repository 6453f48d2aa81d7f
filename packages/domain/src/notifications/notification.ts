import type { Instant } from '../time/calendar';

export const notificationTitles = {
  assignment: 'New assignment',
  'visit-pending': 'Visit coming up',
  'sla-breach': 'SLA breached',
  unassigned: 'Waiting for assignment',
  'part-requested': 'Part requested',
  'part-decided': 'Part request decided',
  'ready-to-review': 'Ready to review',
  reopened: 'Complaint reopened',
  'work-held': 'Late work held',
} as const;

export type NotificationType = keyof typeof notificationTitles;

/** These reach their recipients even when one of them caused it. The others skip who acted. */
export const typesSentToActor: NotificationType[] = ['assignment', 'visit-pending', 'sla-breach'];

/** A rule's request to tell people about a step's complaint. The server finds the recipients. */
export interface Notice {
  type: NotificationType;
  /** For a step outside the complaint's audit chain. */
  complaintId?: string;
  userId?: string | null;
  /** A region id. Where it has no active supervisor, the admins are told. */
  supervisorsOf?: string;
  /** Nobody is told twice about one complaint with the same type and value here. */
  oncePer?: string;
}

/** How many of a user's latest notifications their list holds. */
export const INBOX_SIZE = 100;

export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  complaintId: string;
  ticketNo: string;
  customerName: string;
  read: boolean;
  /** One of the user's devices has raised it. */
  delivered: boolean;
  createdAt: Instant;
}

export interface NotificationPayload {
  title: string;
  body: string;
  data: { complaintId: string; type: NotificationType };
}

type Subject = Pick<Notification, 'type' | 'complaintId' | 'ticketNo' | 'customerName'>;

export function payloadOf(subject: Subject): NotificationPayload {
  const { type, complaintId, ticketNo, customerName } = subject;
  return {
    title: notificationTitles[type],
    body: `${ticketNo} · ${customerName}`,
    data: { complaintId, type },
  };
}
