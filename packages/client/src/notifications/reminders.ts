import { ticketLabel } from '@fsc/domain/complaints/complaint';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { Alert } from '@fsc/domain/notifications/alert';
import { payloadOf } from '@fsc/domain/notifications/notification';
import { isDueReminder, isPending, remindAt } from '@fsc/domain/notifications/reminder';
import { instantAt, MINUTE_MS } from '@fsc/domain/time/calendar';
import type { Visit } from '@fsc/domain/visits/visit';
import { sortBy } from 'es-toolkit';
import type { Shelf } from '../storage/shelf';
import type { Workspace } from '../workspace';

/** Alerts that the system raises later by itself, with no signal and the app closed. */
export interface Alarms {
  /** The time is by the device's own clock. */
  set: (alert: Alert, epochMs: number) => Promise<void>;
  cancel: (id: string) => Promise<void>;
}

/** The ids of the reminders that this device has set, including those that have rung. */
export type AlarmRecord = Shelf<true>;

interface Reminder {
  visit: Visit;
  alert: Alert;
  dueInMs: number;
}

/** iOS keeps no more. The later ones are set as the earlier ones ring. */
const MOST_ALARMS = 64;

function remindersOf({ userId, now }: Workspace, complaint: ComplaintDocument): Reminder[] {
  return complaint.visits
    .filter((visit) => visit.technicianId === userId && isPending(visit, complaint))
    .map((visit) => ({
      visit,
      dueInMs: Date.parse(remindAt(visit)) - Date.parse(now()),
      alert: {
        // A visit that moves gets a new reminder.
        id: `${visit.id}@${visit.plannedAt}`,
        ...payloadOf({
          type: 'visit-pending',
          complaintId: complaint.id,
          ticketNo: ticketLabel(complaint),
          customerName: complaint.customer.name,
        }),
      },
    }));
}

/** True for the server's reminder of a visit that this device rang for, or that is no longer due. */
export function isSpentReminder(workspace: Workspace, record: AlarmRecord, alert: Alert): boolean {
  const { store, state, now } = workspace;
  if (alert.data?.type !== 'visit-pending') return false;
  const complaint = store.get(state.view).complaints.get(alert.data.complaintId);
  if (!complaint) return false;

  // The corrected clock runs a little behind the server's.
  const serverNow = instantAt(Date.parse(now()) + MINUTE_MS);
  return remindersOf(workspace, complaint)
    .filter(({ visit }) => isDueReminder(visit, serverNow))
    .every((reminder) => store.get(record.entries).has(reminder.alert.id));
}

/** Gives a function that brings the device's alarms into line with its user's visits. */
export function alarmUpdater(
  workspace: Workspace,
  record: AlarmRecord,
  alarms: Alarms,
): () => Promise<void> {
  const { platform, store, state, signal } = workspace;
  // Android drops the alarms of an app that is force-stopped, so each launch sets them afresh.
  const bodiesSet = new Map<string, string>();

  async function set({ alert, dueInMs }: Reminder): Promise<void> {
    if (signal.aborted || bodiesSet.get(alert.id) === alert.body) return;
    await alarms.set(alert, platform.now() + dueInMs);
    await record.change(() => (signal.aborted ? {} : { put: [[alert.id, true]] }));
    bodiesSet.set(alert.id, alert.body);
  }

  async function cancel(id: string): Promise<void> {
    await alarms.cancel(id);
    await record.change(() => ({ remove: [id] }));
    bodiesSet.delete(id);
  }

  async function update(): Promise<void> {
    const complaints = [...store.get(state.view).complaints.values()];
    const reminders = complaints.flatMap((complaint) => remindersOf(workspace, complaint));

    const wanted = new Set(reminders.map(({ alert }) => alert.id));
    for (const id of store.get(record.entries).keys()) {
      if (!wanted.has(id)) await cancel(id);
    }
    const ahead = reminders.filter(({ dueInMs }) => dueInMs > 0);
    for (const reminder of sortBy(ahead, ['dueInMs']).slice(0, MOST_ALARMS)) await set(reminder);
  }

  return () => platform.tabs.exclusive('setting-alarms', update);
}
