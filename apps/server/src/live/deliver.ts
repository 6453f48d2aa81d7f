import { mayRead, type Readership } from '@fsc/domain/access/scope';
import { complaintKey, type LiveMessage } from '@fsc/domain/sync/protocol';
import sql from 'sql-template-tag';
import { loadForAnyReader, type RawComplaint } from '../complaints/load';
import type { Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import { documentText, withRawField } from '../sync/raw-document';
import type { ComplaintEvent, LiveEvent } from './events';
import { sendChecked, type Dispatch, type Viewer } from './viewers';

const STALE: LiveMessage = { type: 'stale' };

function sameForAll(to: Viewer[], message: LiveMessage): Dispatch {
  const text = JSON.stringify(message);
  return { to, textFor: () => text };
}

function readersOf(viewers: Viewer[], complaints: Readership[]): Viewer[] {
  return viewers.filter(({ user }) => complaints.some((complaint) => mayRead(user, complaint)));
}

function pushOrRemoval(to: Viewer[], follows: number, document: RawComplaint): Dispatch {
  const push = withRawField({ type: 'complaint', follows }, 'document', documentText(document));
  const removal = JSON.stringify({ type: 'removed', key: document.key } satisfies LiveMessage);
  return { to, textFor: (user) => (mayRead(user, document) ? push : removal) };
}

async function complaintDispatches(
  db: Queryable,
  viewers: Viewer[],
  events: ComplaintEvent[],
): Promise<Dispatch[]> {
  const watched = events
    .map((event) => ({ ...event, to: readersOf(viewers, [event.before, event.after]) }))
    .filter(({ to }) => to.length > 0);
  const pushedIds = watched.filter(({ follows }) => follows !== null).map(({ id }) => id);
  const documents = await loadForAnyReader(db, pushedIds);

  return watched.map(({ id, follows, to }) => {
    const document = documents.find(({ key }) => key === complaintKey(id));
    return document && follows !== null
      ? pushOrRemoval(to, follows, document)
      : sameForAll(to, STALE);
  });
}

/** The other complaints of the units and customers that changed. */
async function neighbours(db: Queryable, events: LiveEvent[]): Promise<Readership[]> {
  const siteIds = events.flatMap((event) => (event.kind === 'site' ? event.id : []));
  const changedIds = events.flatMap((event) => (event.kind === 'complaint' ? event.id : []));
  if (siteIds.length === 0) return [];

  return db.rows(sql`
    select distinct ${fieldsOf('complaints', 'c', ['regionId', 'assigneeId', 'createdBy'])}
    from complaints c
    where (c.unit_id = any(${siteIds}) or c.customer_id = any(${siteIds}))
      and c.id <> all(${changedIds})`);
}

/** Tells this server's sockets of a batch of events. */
export async function deliverEvents(
  db: Queryable,
  viewers: Viewer[],
  events: LiveEvent[],
): Promise<void> {
  if (viewers.length === 0) return;
  const complaintEvents = events.filter((event) => event.kind === 'complaint');
  const [dispatches, renewed] = await Promise.all([
    complaintDispatches(db, viewers, complaintEvents),
    neighbours(db, events),
  ]);
  dispatches.push(sameForAll(readersOf(viewers, renewed), STALE));

  for (const event of events) {
    if (event.kind === 'everything') dispatches.push(sameForAll(viewers, STALE));
    if (event.kind === 'user') {
      const devices = viewers.filter(({ user }) => user.id === event.userId);
      dispatches.push(sameForAll(devices, event.message));
    }
  }
  await sendChecked(db, dispatches);
}
