import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { newPhoto, newSwap } from '../support/field-work';
import { holdLock, writeLock } from '../support/locks';
import { complaintId, newComplaint, newLog } from '../support/sample';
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
