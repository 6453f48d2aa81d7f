import { randomUUID } from 'node:crypto';
import { lostRace } from '@fsc/server/database/errors';
import { noop } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { newPhoto, newSwap, resolving } from '../support/field-work';
import { holdLock, writeLock } from '../support/locks';
import { complaintId, newComplaint, newLog, newSignOff } from '../support/sample';
import { test } from './fixtures';

const id = complaintId('inProgress');
const verdictsOf = (replies) => replies.map(({ body }) => body.outcome ?? body.detail);

/** Starts the second call while the first has decided and not yet committed. */
async function race(server, first, second) {
  const lock = await holdLock(server.services.db, writeLock);
  const replies = [first()];
  await lock.untilWaiting(1);
  replies.push(second());
  await lock.untilWaiting(2);
  await lock.release();
  return Promise.all(replies);
}

async function readySwap(caller, complaint, oldSerial, newSerial) {
  const photo = newPhoto(complaint);
  await caller.command('addEvidence', photo);
  return () => caller.command('recordReplacement', newSwap(photo, oldSerial, newSerial));
}

test('case 1: a save that is sent again while it still runs gets one record and one answer', async ({
  server,
}) => {
  const newcomer = await server.as('newcomer');
  const input = newComplaint();
  const save = () => newcomer.command('createComplaint', input, 'the-same-key');

  const [first, second] = await race(server, save, save);

  expect(second.body).toEqual(first.body);
  const { items } = (await newcomer.get('/api/complaints')).body;
  expect(items).toMatchObject([{ id: input.id, ticketNo: first.body.ticketNo }]);
});

test('of two people resolving at once, the second is told of the first', async ({ server }) => {
  const [technician, supervisor] = await Promise.all([
    server.as('technician'),
    server.as('supervisor'),
  ]);
  await technician.command('addWorkLog', newLog(id, 'Dried the junction box', 'resolution'));
  await technician.command('recordSignOff', await newSignOff(id));

  const replies = await race(
    server,
    () => technician.command('changeStatus', resolving(id)),
    () => supervisor.command('changeStatus', resolving(id)),
  );

  expect(verdictsOf(replies)).toEqual(['applied', 'Status changed by another user']);
  const { audit } = await supervisor.complaint(id);
  expect(audit.filter(({ toStatus }) => toStatus === 'Resolved')).toHaveLength(1);
});

test('of two swaps to one serial, one applies', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const replies = await race(
    server,
    await readySwap(supervisor, id, 'INV-31877', 'INV-90001'),
    await readySwap(supervisor, complaintId('open'), 'INV-20931', 'INV-90001'),
  );
  expect(verdictsOf(replies)).toEqual(['applied', 'Serial already in use']);
});

test('of two swaps of one unit on different complaints, one applies', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const twin = { id: randomUUID(), serialNo: 'INV-31877', customer: undefined, unit: undefined };
  await supervisor.command('createComplaint', newComplaint(twin));

  const replies = await race(
    server,
    await readySwap(supervisor, id, 'INV-31877', 'INV-90001'),
    await readySwap(supervisor, twin.id, 'INV-31877', 'INV-90002'),
  );

  expect(verdictsOf(replies)).toEqual(['applied', "Old serial is not this unit's current serial"]);
  expect((await supervisor.complaint(twin.id)).unit.serialNo).toBe('INV-90001');
});

test('a log that races Close and loses is kept as late work', async ({ server }) => {
  const [technician, supervisor] = await Promise.all([
    server.as('technician'),
    server.as('supervisor'),
  ]);
  const done = complaintId('resolved');
  const log = { key: 'late', name: 'addWorkLog', input: newLog(done, 'One more thing') };

  const [, synced] = await race(
    server,
    () => supervisor.command('changeStatus', { complaintId: done, from: 'Resolved', to: 'Closed' }),
    () => technician.post('/api/sync', { commands: [log] }),
  );

  expect(synced.body.outcomes).toMatchObject([{ outcome: 'held' }]);
  expect(synced.body.documents.at(-1).body).toMatchObject({ isLate: true, input: log.input });
  expect((await supervisor.complaint(done)).audit.at(-1).toStatus).toBe('Closed');
});

test('a transaction fails with its first error, so that a deadlock is retried', async ({
  server,
}) => {
  const transaction = server.services.db.transaction(async (tx) => {
    // As in a `Promise.all` of look-ups, where the second query's rejection can arrive first.
    tx.rows(sql`do 'begin raise deadlock_detected; end'`).catch(noop);
    await tx.rows(sql`select 1`);
  });

  await expect(transaction).rejects.toSatisfy(lostRace);
});
