import type { Alarms } from '@fsc/client/notifications/reminders';
import type { Alert } from '@fsc/domain/notifications/alert';

export type AlertPermission = 'granted' | 'denied' | 'undecided';

export interface TappedAlert {
  id: string;
  /** Left out for a summary. */
  complaintId?: string;
}

/** The system's own notifications. */
export interface Alerts {
  permission: () => Promise<AlertPermission>;
  askPermission: () => Promise<void>;
  /** Where someone who refused can change their mind. A browser lets no page lead there. */
  openSettings?: () => Promise<void>;
  raise: (alert: Alert) => Promise<void>;
  /** Only a phone can ring with the app closed. */
  alarms?: Alarms;
  /** Also reports a tap that came before it was called, such as the one that launched the app. */
  onTap: (listener: (tapped: TappedAlert) => void) => () => void;
  /** Takes away all that is showing, and cancels every alarm. */
  clear: () => Promise<void>;
}
