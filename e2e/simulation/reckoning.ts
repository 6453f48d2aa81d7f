import { isDeepStrictEqual } from 'node:util';
import { sortPending } from '@fsc/client/outbox/entry';
import { sampleId } from '@fsc/dev/sample/ids';
import { verifyComplaints } from '@fsc/server/audit/verify';
import { countBy, groupBy, isString, uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { TestServer } from '../support/server';
import type { Device } from './device';
import { leaksOn, mayRead } from './leaks';
import { savedAs, type Saved } from './work';

/** What the users saw, and what went wrong. A run passes when every list of findings is empty. */
export async function openLedger({ services }: TestServer) {
  const earlier = await services.db.rows<{ id: string }>(sql`select id from audit_events`);
  const findings = { lost: [], doubled: [], leaked: [], disagreed: [], serverFaults: [] };
  const saved: Saved[] = [];
  const discarded: Saved[] = [];
  return { saved, discarded, findings, earlierEventIds: earlier.map(({ id }) => id) };
}

type Ledger = Awaited<ReturnType<typeof openLedger>>;

/** The one complaint of the sample that is too old to be cached. */
const CLOSED_LONG_AGO = sampleId('complaint', 'closedWithFuse');

/** These rightly change nothing when someone else has brought about the same thing. */
const MAY_FIND_IT_DONE = new Set(['assignComplaint', 'changePriority', 'checkIn']);

const keyOf = ({ name, complaintId, actorId, mark }: Saved) =>
  `${name} ${mark} on ${complaintId} by ${actorId}`;

/** Every action that an audit event could be the effect of. Receipts are not consulted. */
function effectsOf({ action: name, actorId, complaintId, changes }): Saved[] {
  const marks = uniq(changes.flatMap(({ id, after }) => [id, ...Object.values(after ?? {})]));
  return marks.filter(isString).map((mark) => ({ name, actorId, complaintId, mark }));
}

/** What a device shows its user as turned down, waiting behind that, or held. */
function shownOn({ session, get }, user) {
  const unsent = get(session.unsent);
  const held = get(session.heldWork).filter(({ authorId }) => authorId === user.id);
  const shown = [
    ...unsent.filter(({ refusal }) => refusal),
    ...sortPending(unsent).waiting,
    ...held,
  ];
  return shown.map((item) => [item.id, savedAs(user.id, item)]);
}

async function disagreementsOn({ user, hardware }: Device, complaints) {
  const keyFor = ({ id }) => `${user.id}/documents/complaints/${id}`;
  const readable = complaints.filter((job) => mayRead(user, job) && job.id !== CLOSED_LONG_AGO);
  const stored = await hardware.storage.getMany(readable.map(keyFor));
  return readable
    .filter((job) => !isDeepStrictEqual(JSON.parse(stored[keyFor(job)])?.value.body, job))
    .map(keyFor);
}

function countEffects(
  { saved, discarded, findings, earlierEventIds }: Ledger,
  events,
  shown: Saved[],
) {
  const effects = events.filter(({ id }) => !earlierEventIds.includes(id)).flatMap(effectsOf);
  const accounted = countBy([...effects, ...shown, ...discarded], keyOf);
  const broughtAbout = new Set(
    events.flatMap(effectsOf).map(({ complaintId, mark }) => `${complaintId} ${mark}`),
  );

  for (const [key, alike] of Object.entries(groupBy(saved, keyOf))) {
    const [{ name, complaintId, mark }] = alike;
    const wasDone = MAY_FIND_IT_DONE.has(name) && broughtAbout.has(`${complaintId} ${mark}`);
    const found = accounted[key] ?? 0;
    if (found > alike.length) findings.doubled.push(key);
    if (found < alike.length && !wasDone) findings.lost.push(key);
  }
}

/** Compares the ledger, the server and the devices, once all is quiet. */
export async function reckon(server: TestServer, devices: Device[], ledger: Ledger) {
  const { findings } = ledger;
  const admin = await server.as('admin');
  const ids = await server.services.db.rows<{ id: string }>(sql`select id from complaints`);
  const complaints = await Promise.all(ids.map(({ id }) => admin.complaint(id)));

  const events = await server.services.db.rows(sql`
    select id, action, actor_id as "actorId", complaint_id as "complaintId", changes
    from audit_events`);

  for await (const { ticketNo, faults } of verifyComplaints(server.services)) {
    findings.disagreed.push(...faults.map((fault) => `${ticketNo}: ${fault}`));
  }
  for (const { id, uploadState } of complaints.flatMap(({ evidence }) => evidence)) {
    if (uploadState !== 'done') findings.lost.push(`the bytes of photo ${id}`);
  }

  const shown = [];
  for (const device of devices) {
    shown.push(...(await device.use((app) => shownOn(app, device.user))));
    findings.leaked.push(...(await leaksOn(device, complaints)));
    findings.disagreed.push(...(await disagreementsOn(device, complaints)));
  }
  // Held work shows on each of its author's devices, and counts once.
  countEffects(ledger, events, [...new Map<string, Saved>(shown).values()]);
  return complaints;
}
