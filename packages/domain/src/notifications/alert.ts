import { INBOX_SIZE, type NotificationPayload } from './notification';

/** What a device shows. One with the id of an earlier alert takes its place. */
export interface Alert {
  id: string;
  title: string;
  body: string;
  /** Left out of a summary, which is about no one complaint. */
  data?: NotificationPayload['data'];
}

export function areMany(count: number): boolean {
  return count > 3;
}

/** A few alerts are raised as they are, and many as one summary. */
export function summarised(alerts: Alert[]): Alert[] {
  if (!areMany(alerts.length)) return alerts;

  const count = alerts.length < INBOX_SIZE ? alerts.length : `${INBOX_SIZE - 1}+`;
  const kinds = new Set(alerts.map(({ title }) => title));
  return [{ id: 'summary', title: `${count} new notifications`, body: [...kinds].join(' · ') }];
}
