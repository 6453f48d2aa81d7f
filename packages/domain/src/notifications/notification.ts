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

export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  complaintId: string;
  ticketNo: string;
  customerName: string;
  read: boolean;
  createdAt: Instant;
}

export interface NotificationPayload {
  title: string;
  body: string;
  data: { complaintId: string; type: NotificationType };
}

export function payloadOf(notification: Notification): NotificationPayload {
  const { type, complaintId, ticketNo, customerName } = notification;
  return {
    title: notificationTitles[type],
    body: `${ticketNo} · ${customerName}`,
    data: { complaintId, type },
  };
}
