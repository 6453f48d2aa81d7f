import type { Marks } from '@fsc/domain/notifications/marks';
import { INBOX_SIZE } from '@fsc/domain/notifications/notification';
import { addHours, type Instant } from '@fsc/domain/time/calendar';
import { chunk, noop } from 'es-toolkit';
import type { Shelf } from '../storage/shelf';
import type { Workspace } from '../workspace';

/** A notification that has a mark was raised on this device, or read here first. */
export interface Mark {
  read: boolean;
  /** The server has it. */
  sent: boolean;
  at: Instant;
}

export interface MarkKeeper {
  /** Marks those that no tab has raised yet, and gives their ids. */
  claim: (ids: string[]) => Promise<string[]>;
  markRead: (ids: string[]) => Promise<void>;
  /** What cannot be sent now waits for the next call. */
  send: () => Promise<void>;
}

/** Long enough for the inbox to show a mark that was sent, and for a sleeping tab to see it. */
const KEPT_HOURS = 24;

export function createMarkKeeper(workspace: Workspace, shelf: Shelf<Mark>): MarkKeeper {
  const { api, platform, signal, now } = workspace;

  async function sendBatch(batch: [string, Mark][]): Promise<void> {
    const marks: Marks = {
      delivered: batch.map(([id]) => id),
      read: batch.filter(([, { read }]) => read).map(([id]) => id),
    };
    await api.post('/api/notifications/marks', marks);
    await shelf.change((current) => ({
      put: batch
        .filter(([id, { read }]) => current.get(id)?.read === read)
        .map(([id, mark]) => [id, { ...mark, sent: true }]),
    }));
  }

  async function sendAll(): Promise<void> {
    if (signal.aborted) return;
    const unsent = [...(await shelf.read())].filter(([, { sent }]) => !sent);
    for (const batch of chunk(unsent, INBOX_SIZE)) await sendBatch(batch);

    const oldest = addHours(now(), -KEPT_HOURS);
    await shelf.change((current) => ({
      remove: [...current].filter(([, { sent, at }]) => sent && at < oldest).map(([id]) => id),
    }));
  }

  function send(): Promise<void> {
    return platform.tabs.exclusive('sending-marks', sendAll).catch(noop);
  }

  async function add(ids: string[], read: boolean): Promise<string[]> {
    let added: string[] = [];
    await shelf.change((current) => {
      added = ids.filter((id) => (read ? !current.get(id)?.read : !current.has(id)));
      return { put: added.map((id) => [id, { read, sent: false, at: now() }]) };
    });
    if (added.length > 0) void send();
    return added;
  }

  return {
    claim: (ids) => add(ids, false),
    markRead: (ids) => add(ids, true).then(noop),
    send,
  };
}
