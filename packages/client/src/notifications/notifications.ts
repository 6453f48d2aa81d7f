import { summarised, type Alert } from '@fsc/domain/notifications/alert';
import { payloadOf, type Notification } from '@fsc/domain/notifications/notification';
import { debounce, noop } from 'es-toolkit';
import { atom, type Atom } from 'jotai/vanilla';
import type { Profile } from '../account/profile';
import { emptyShelf, openShelf } from '../storage/shelf';
import type { Workspace } from '../workspace';
import { createMarkKeeper, type Mark } from './marks';
import { alarmUpdater, isSpentReminder, type Alarms } from './reminders';

export interface Notifications {
  /** The inbox, newest first, with what was read here and the server may not know yet. */
  list: Atom<Notification[]>;
  markRead: (ids: string[]) => Promise<void>;
  /** Raises each new notification once, in one tab, until the returned function is called. */
  raiseWith: (raise: (alert: Alert) => void) => () => void;
  /** Keeps an alarm set for each of the user's visits, until the returned function is called. */
  remindWith: (alarms: Alarms) => () => void;
  close: (options: { wipeCache: boolean }) => Promise<void>;
}

/** Those that arrive this close together, as when a day's jobs are reassigned, count as one lot. */
const GATHER_MS = 500;

/** `profile` changes at each contact with the server, which is the time to try things again. */
export async function openNotifications(
  workspace: Workspace,
  profile: Atom<Profile>,
): Promise<Notifications> {
  const { store, state, events, signal, userId } = workspace;
  const [marks, record] = await Promise.all([
    openShelf<Mark>(workspace, `${userId}/marks`, { isCache: true }),
    openShelf<true>(workspace, `${userId}/alarms`, { isCache: true }),
  ]);
  const { claim, markRead, send } = createMarkKeeper(workspace, marks);
  const stopSending = store.sub(profile, () => void send());

  function raiseWith(raise: (alert: Alert) => void): () => void {
    let gathered = new Map<string, Alert>();

    async function raiseGathered(): Promise<void> {
      const lot = gathered;
      gathered = new Map();
      const fresh = (await claim([...lot.keys()])).flatMap((id) => lot.get(id) ?? []);
      if (signal.aborted) return;
      const news = fresh.filter((alert) => !isSpentReminder(workspace, record, alert));
      for (const alert of summarised(news)) raise(alert);
    }
    const raiseSoon = debounce(() => void raiseGathered().catch(noop), GATHER_MS, { signal });

    function gather(alert: Alert): void {
      if (gathered.has(alert.id)) return;
      gathered.set(alert.id, alert);
      raiseSoon();
    }

    function gatherUndelivered(): void {
      for (const notification of store.get(state.inbox).toReversed()) {
        if (!notification.delivered) gather({ id: notification.id, ...payloadOf(notification) });
      }
    }

    gatherUndelivered();
    const stopFollowing = store.sub(state.inbox, gatherUndelivered);
    const stopListening = events.on('notification', (payload, id) => gather({ id, ...payload }));
    return () => {
      stopFollowing();
      stopListening();
      raiseSoon.cancel();
    };
  }

  function remindWith(alarms: Alarms): () => void {
    const updateAlarms = alarmUpdater(workspace, record, alarms);
    // An alarm that could not be set is not recorded, so the server's reminder is raised instead.
    const update = (): void => void updateAlarms().catch(noop);

    update();
    const stops = [store.sub(state.view, update), store.sub(profile, update)];
    return () => stops.forEach((stop) => stop());
  }

  return {
    list: atom((get) =>
      get(state.inbox).map((each) =>
        get(marks.entries).get(each.id)?.read ? { ...each, read: true } : each,
      ),
    ),
    markRead,
    raiseWith,
    remindWith,
    async close({ wipeCache }) {
      stopSending();
      marks.close();
      record.close();
      if (wipeCache) await emptyShelf(record);
    },
  };
}
