import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import { verifyComplaints } from '@fsc/server/audit/verify';
import { complaintsWithSites, documentJson } from '@fsc/server/complaints/document-sql';
import { chunk, range, zip } from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, onTestFinished } from 'vitest';
import { newPhoto, newSwap, resolving } from '../support/field-work';
import { holdLock, writeLock } from '../support/locks';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../support/sample';
import { startServer } from '../support/server';
import { test } from './fixtures';

/** Sends `[name, input]` pairs in one sync and returns each command's outcome. */
async function syncCommands(caller, pairs) {
  const commands = pairs.map(([name, input]) => ({ key: randomUUID(), name, input }));
  const { body } = await caller.post('/api/sync', { commands });
  return body.outcomes.map(({ outcome }) => outcome);
}

test('Close snapshots a serial that was swapped on another complaint in the same sync', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const resolvedId = complaintId('resolved');
  const sibling = newComplaint({ serialNo: 'INV-22410', customer: undefined, unit: undefined });
  const photo = newPhoto(sibling.id);

  await syncCommands(supervisor, [
    ['createComplaint', sibling],
    ['addEvidence', photo],
    ['recordReplacement', newSwap(photo, 'INV-22410', 'INV-90001')],
    ['changeStatus', { complaintId: resolvedId, from: 'Resolved', to: 'Closed' }],
  ]);

  expect((await supervisor.complaint(resolvedId)).snapshot.unit.serialNo).toBe('INV-90001');
});

test('a constraint violation refuses only its own command', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const firstLog = newLog(complaintId('open'), 'Batch: first');
  const logWithSameId = { ...newLog(complaintId('inProgress'), 'Batch: second'), id: firstLog.id };

  const outcomes = await syncCommands(supervisor, [
    ['addWorkLog', firstLog],
    ['addWorkLog', logWithSameId],
    ['addWorkLog', newLog(complaintId('lowPriority'), 'Batch: third')],
  ]);

  expect(outcomes).toEqual(['applied', 'refused', 'applied']);
  const savedLogs = await server.services.db.rows(
    sql`select text from work_logs where text like 'Batch:%' order by position`,
  );
  expect(savedLogs).toEqual([{ text: 'Batch: first' }, { text: 'Batch: third' }]);
});

test('a duplicate id is refused although the same sync then deletes the original', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const photo = newPhoto(complaintId('open'));
  await supervisor.command('addEvidence', photo);

  const outcomes = await syncCommands(supervisor, [
    ['addEvidence', { ...photo, complaintId: complaintId('lowPriority') }],
    ['deleteEvidence', { id: photo.id, complaintId: photo.complaintId }],
  ]);

  expect(outcomes).toEqual(['refused', 'applied']);
  expect((await supervisor.complaint(photo.complaintId)).evidence).toEqual([]);
});

test('two syncs that deadlock on the same units both apply', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const editUnits = (serials, warrantyEnd) =>
    syncCommands(
      supervisor,
      serials.map((serial) => ['editUnit', { unitId: sampleId('unit', serial), warrantyEnd }]),
    );

  // Each sync locks its first unit, and then blocks on `writeLock` before it locks the second.
  const lock = await holdLock(server.services.db, writeLock);
  const outcomes = Promise.all([
    editUnits(['INV-20931', 'INV-31877'], '2098-01-01'),
    editUnits(['INV-31877', 'INV-20931'], '2099-01-01'),
  ]);
  await lock.untilWaiting(2);
  await lock.release();

  expect((await outcomes).flat()).toEqual(['applied', 'applied', 'applied', 'applied']);
});

/** A whole job, from a new complaint on the unit `serialNo` to a log that arrives after Close. */
async function buildJob(serialNo: string, newSerial: string) {
  const id = randomUUID();
  const visit = { id: randomUUID(), complaintId: id };
  const request = { id: randomUUID(), complaintId: id };
  const photo = newPhoto(id);
  const restoredPhoto = newPhoto(id);
  const site = newComplaint();
  const unit = { ...site.unit, id: sampleId('unit', serialNo) };
  return [
    ['createComplaint', { ...site, id, serialNo, unit }],
    ['planVisit', { ...visit, plannedAt: '2030-01-01T10:00:00Z' }],
    ['assignComplaint', { complaintId: id, assigneeId: userId('technician') }],
    ['changeStatus', { complaintId: id, from: 'Open', to: 'InProgress' }],
    ['checkIn', visit],
    ['editCustomer', { complaintId: id, customerId: site.customer.id, name: `Owner ${newSerial}` }],
    ['addEvidence', restoredPhoto],
    ['addEvidence', photo],
    ['deleteEvidence', { id: restoredPhoto.id, complaintId: id }],
    ['addEvidence', restoredPhoto],
    ['requestPart', { ...request, partId: sampleId('part', 'INV-5K'), qty: 1, reason: 'Dead' }],
    ['decidePart', { ...request, status: 'approved', assignedSerial: newSerial }],
    ['addWorkLog', newLog(id, 'Replaced the unit', 'resolution')],
    ['recordSignOff', await newSignOff(id)],
    ['changeStatus', resolving(id)],
    ['recordReplacement', newSwap(photo, serialNo, newSerial)],
    ['changeStatus', { complaintId: id, from: 'Resolved', to: 'Closed' }],
    ['addWorkLog', newLog(id, 'After Close')],
  ];
}

/** Merges `jobs` in a seeded random order that keeps the order within each job. */
function interleaveJobs(jobs: unknown[][], seed: number) {
  const jobIndexes = jobs.flatMap((job, index) => job.map(() => index));
  const permutation = fc.shuffledSubarray(jobIndexes, { minLength: jobIndexes.length });
  const [shuffledIndexes] = fc.sample(fc.noBias(permutation), { seed, numRuns: 1 });
  const iterators = jobs.map((job) => job.values());
  return shuffledIndexes.map((index) => iterators[index].next().value);
}

/** The rows that commands and their triggers write, without random values. */
async function readState({ services }) {
  const { db } = services;
  const documents = await db.rows(sql`
    select ${documentJson}::jsonb - 'auditHash' as document from ${complaintsWithSites} order by c.id`);
  const auditFaults = [];
  for await (const { faults } of verifyComplaints(services)) auditFaults.push(...faults);
  return {
    documents,
    auditFaults,
    search: await db.rows(sql`select * from complaint_search order by id`),
    facts: await db.rows(sql`select * from complaint_facts order by id`),
    heldWork: await db.rows(sql`select name, input, state from held_work order by position`),
    notifications: await db.rows(
      sql`select user_id, type, complaint_id from notifications order by user_id, position`,
    ),
  };
}

test('commands have the same result in batches as one per request', async ({ server }) => {
  const reference = await startServer();
  onTestFinished(() => reference.stop());
  const batchCaller = await server.as('supervisor');
  const referenceCaller = await reference.as('supervisor');
  // Two jobs share each unit, so one of their swaps is refused.
  const jobs = await Promise.all(
    range(4).map((index) => buildJob(`SHARED-${index % 2}`, `STOCK-${index}`)),
  );

  for (const batch of chunk(interleaveJobs(jobs, 20_931), 24)) {
    const now = new Date().toISOString();
    for (const { services } of [server, reference]) services.clock.now = () => now;

    const outcomes = await syncCommands(batchCaller, batch);
    for (const [command, outcome] of zip(batch, outcomes)) {
      // An outbox does not send a command that waits behind a refused one.
      if (outcome === 'waiting') continue;
      expect(await syncCommands(referenceCaller, [command])).toEqual([outcome]);
    }
  }

  expect(await readState(server)).toEqual({ ...(await readState(reference)), auditFaults: [] });
});
