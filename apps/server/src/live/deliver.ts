import { mayRead, readershipFields, type Readership } from '@fsc/domain/access/scope';
import { complaintKey, type LiveMessage } from '@fsc/domain/sync/protocol';
import { isEqual, uniqWith } from 'es-toolkit';
import sql from 'sql-template-tag';
import { loadForAnyReader, type RawComplaint } from '../complaints/load';
import type { Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import { documentText, withRawField } from '../sync/raw-document';
import type { ComplaintEvent, LiveEvent, UserEvent } from './events';
import { sendChecked, type Dispatch, type Viewer } from './viewers';

const STALE: LiveMessage = { type: 'stale' };
const readership = fieldsOf('complaints', 'c', readershipFields);

function sameForAll(to: Viewer[], message: LiveMessage): Dispatch {
  const text = JSON.stringify(message);
  return { to, textFor: () => text };
}

function findReaders(viewers: Viewer[], complaints: Readership[]): Viewer[] {
  return viewers.filter(({ user }) => complaints.some((complaint) => mayRead(user, complaint)));
}

function findRecipients(viewers: Viewer[], event: ComplaintEvent): Viewer[] {
  const readers = findReaders(viewers, uniqWith([event.before, event.after], isEqual));
  return readers.filter(({ claims }) => claims.sid !== event.originSessionId);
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
    .map((event) => ({ ...event, to: findRecipients(viewers, event) }))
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
    select distinct ${readership}
    from complaints c
    where (c.unit_id = any(${siteIds}) or c.customer_id = any(${siteIds}))
      and c.id <> all(${changedIds})`);
}

/** An alert names its complaint's customer, so it too goes only to someone who may read that now. */
async function userDispatches(
  db: Queryable,
  viewers: Viewer[],
  events: UserEvent[],
): Promise<Dispatch[]> {
  const addressed = events
    .map(({ userId, message }) => ({
      message,
      about: message.type === 'notification' ? message.payload.data.complaintId : undefined,
      to: viewers.filter(({ user }) => user.id === userId),
    }))
    .filter(({ to }) => to.length > 0);
  const ids = addressed.flatMap(({ about }) => about ?? []);
  const complaints =
    ids.length === 0
      ? []
      : await db.rows<Readership & { id: string }>(
          sql`select c.id, ${readership} from complaints c where c.id = any(${ids})`,
        );

  return addressed.map(({ message, about, to }) => {
    const complaint = complaints.find(({ id }) => id === about);
    return {
      to,
      textFor: (user) => JSON.stringify(!complaint || mayRead(user, complaint) ? message : STALE),
    };
  });
}

/** Tells this server's sockets of a batch of events. */
export async function deliverEvents(
  db: Queryable,
  viewers: Viewer[],
  events: LiveEvent[],
): Promise<void> {
  if (viewers.length === 0) return;
  const complaintEvents = events.filter((event) => event.kind === 'complaint');
  const userEvents = events.filter((event) => event.kind === 'user');
  const [pushes, personal, renewed] = await Promise.all([
    complaintDispatches(db, viewers, complaintEvents),
    userDispatches(db, viewers, userEvents),
    neighbours(db, events),
  ]);

  const isAllStale = events.some(({ kind }) => kind === 'everything');
  const prompt = sameForAll(isAllStale ? viewers : findReaders(viewers, renewed), STALE);
  await sendChecked(db, [...pushes, ...personal, prompt]);
}
