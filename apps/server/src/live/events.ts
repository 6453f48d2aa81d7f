import { readershipFields, type Readership } from '@fsc/domain/access/scope';
import type { Step } from '@fsc/domain/changes/step';
import { isChildTable, type Table } from '@fsc/domain/changes/tables';
import type { LiveMessage, Version } from '@fsc/domain/sync/protocol';
import { pick } from 'es-toolkit';

export interface ComplaintEvent {
  kind: 'complaint';
  id: string;
  /** The document's version before the change, where the writer knew it. */
  follows: Version | null;
  before: Readership;
  after: Readership;
  /** The session whose sync made the change. It gets the document in that reply, not as a push. */
  originSessionId?: string;
}

export interface UserEvent {
  kind: 'user';
  userId: string;
  message: LiveMessage;
}

/** What servers tell each other, and themselves, after a commit. */
export type LiveEvent =
  | ComplaintEvent
  /** Every complaint on this unit, or of this customer, has a new version. */
  | { kind: 'site'; id: string }
  | UserEvent
  | { kind: 'everything' };

/** Past this, as after an import or a big SLA run, it is cheaper to have every device sync. */
const MOST_EVENTS = 200;

const UNSYNCED_TABLES = new Set<Table>(['claims', 'siteAliases']);

export function buildLiveEvents(
  steps: Step[],
  openedVersions: Map<string, Version>,
  originSessionId?: string,
): LiveEvent[] {
  const complaints = new Map<string, ComplaintEvent>();
  const others = new Map<string, LiveEvent>();

  for (const { complaint, changes } of steps) {
    if (complaint && !complaints.has(complaint.id)) {
      const { id } = complaint;
      const before = pick(complaint, readershipFields);
      const follows = openedVersions.get(id) ?? null;
      complaints.set(id, {
        kind: 'complaint',
        id,
        follows,
        before,
        after: before,
        originSessionId,
      });
    }

    for (const { table, id, before, after } of changes) {
      if (table === 'complaints') {
        const event = complaints.get(id);
        if (event) event.after = pick({ ...event.after, ...after }, readershipFields);
        else others.set('everything', { kind: 'everything' });
      } else if (table === 'customers' || table === 'units') {
        if (before) others.set(id, { kind: 'site', id });
      } else if (!isChildTable(table) && !UNSYNCED_TABLES.has(table)) {
        others.set('everything', { kind: 'everything' });
      }
    }
  }

  const events = [...complaints.values(), ...others.values()];
  return events.length > MOST_EVENTS ? [{ kind: 'everything' }] : events;
}
