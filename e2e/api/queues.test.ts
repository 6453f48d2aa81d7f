import { sampleId } from '@fsc/dev/sample/ids';
import { HOUR_MS } from '@fsc/domain/time/calendar';
import { expect } from 'vitest';
import { complaintId, userId } from '../support/sample';
import { test } from './fixtures';

const none = { unassigned: 0, 'due-soon': 0, breached: 0, parts: 0, review: 0, reassign: 0 };

async function counts(caller) {
  return (await caller.get('/api/queues')).body;
}

test('queue counts keep to the reader’s region and follow the work and the clock', async ({
  server,
}) => {
  const desk = await server.as('supervisor');
  const atFirst = { ...none, unassigned: 1, 'due-soon': 1, breached: 1, parts: 1, review: 1 };
  expect(await counts(desk)).toEqual(atFirst);
  expect(await counts(await server.as('supervisor2'))).toEqual({ ...none, unassigned: 1 });
  expect(await counts(await server.as('admin'))).toEqual({ ...atFirst, unassigned: 2 });
  expect(await counts(await server.as('newcomer'))).toEqual(none);

  await desk.command('assignComplaint', {
    complaintId: complaintId('unassigned'),
    assigneeId: userId('newcomer'),
  });
  await desk.command('changeStatus', {
    complaintId: complaintId('resolved'),
    from: 'Resolved',
    to: 'Closed',
  });
  server.advanceClock(6 * HOUR_MS);
  expect(await counts(await server.as('supervisor'))).toEqual({ ...none, breached: 2, parts: 1 });
});

test('the unresolved jobs of someone deactivated or moved away wait to be reassigned', async ({
  server,
}) => {
  const admin = await server.as('admin');
  const desk = await server.as('supervisor');

  await admin.command('editUser', { id: userId('technician2'), active: false });
  const { body } = await desk.get('/api/complaints?queue=reassign');
  expect(body.items.map(({ id }) => id)).toEqual([complaintId('breached')]);

  await admin.command('editUser', {
    id: userId('technician'),
    regionId: sampleId('region', 'Nashik'),
  });
  expect(await counts(desk)).toMatchObject({ reassign: 5 });
});

test('those who assign in a region see each person’s open jobs and last contact', async ({
  server,
  openPhone,
}) => {
  const path = `/api/workloads?regionId=${sampleId('region', 'Pune')}`;
  const before = server.services.clock.now();
  await openPhone('technician');

  const { items } = (await (await server.as('supervisor')).get(path)).body;
  const ravi = items.find((item) => item.userId === userId('technician'));
  expect(items).toHaveLength(4);
  expect(items).toContainEqual({ userId: userId('newcomer'), openJobs: 0, lastContactAt: null });
  expect(ravi.openJobs).toBe(4);
  expect(ravi.lastContactAt >= before).toBe(true);

  for (const username of ['technician', 'supervisor2'] as const) {
    expect((await (await server.as(username)).get(path)).status).toBe(403);
  }
});
