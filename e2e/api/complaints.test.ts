import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import { addHours } from '@fsc/domain/time/calendar';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { complaintId, newComplaint, newLog, userId } from '../support/sample';
import { test } from './fixtures';

const bySerial = (serialNo, more = {}) =>
  newComplaint({ serialNo, customer: undefined, unit: undefined, ...more });

test('another system logs a complaint by serial, due by its priority', async ({ server }) => {
  const supervisor = await server.as('supervisor');

  for (const [priority, hours] of [
    ['P1', 24],
    ['P2', 72],
    ['P3', 168],
  ]) {
    const { body } = await supervisor.command(
      'createComplaint',
      bySerial('inv-20931', { priority }),
    );
    const complaint = await supervisor.complaint(body.complaintId);
    expect(complaint).toMatchObject({
      ticketNo: body.ticketNo,
      status: 'Open',
      dueAt: addHours(complaint.createdAt, hours),
      customer: { name: 'Sunita Joshi' },
    });
  }
});

test("an unknown serial and another region's get the same answer", async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const unknown = await supervisor.command('createComplaint', bySerial('NO-SUCH-UNIT'));
  const foreign = await supervisor.command('createComplaint', bySerial('INV-60218'));

  expect(unknown.body.detail).toBe('No unit has this serial');
  expect(foreign.body).toEqual(unknown.body);
});

test("a technician's complaint waits for assignment, and is theirs to work on until then", async ({
  server,
}) => {
  const [creator, supervisor] = [await server.as('newcomer'), await server.as('supervisor')];
  const input = newComplaint();
  const inNashik = { ...input.customer, regionId: sampleId('region', 'Nashik') };

  expect((await creator.command('createComplaint', { ...input, customer: inNashik })).status).toBe(
    403,
  );
  expect(
    (await creator.command('createComplaint', { ...input, assigneeId: userId('newcomer') })).status,
  ).toBe(403);
  await creator.command('createComplaint', input);
  expect((await creator.command('addWorkLog', newLog(input.id))).status).toBe(200);

  await supervisor.command('assignComplaint', {
    complaintId: input.id,
    assigneeId: userId('technician'),
  });
  expect((await creator.command('addWorkLog', newLog(input.id))).status).toBe(403);
  expect(await creator.complaint(input.id)).toMatchObject({
    status: 'Open',
    unit: { warrantyEnd: '2030-08-31' },
  });
});

test('an assignee is an active technician or supervisor of the region', async ({ server }) => {
  const admin = await server.as('admin');
  await admin.command('editUser', { id: userId('newcomer'), active: false });

  for (const assigneeId of [
    ...['supervisor2', 'admin', 'norole', 'newcomer'].map(userId),
    randomUUID(),
  ]) {
    const { body } = await admin.command('assignComplaint', {
      complaintId: complaintId('open'),
      assigneeId,
    });
    expect(body.code).toBe('invalid-assignee');
  }
});

test('a forbidden complaint and a missing one both get "Not permitted"', async ({ server }) => {
  const technician = await server.as('technician');

  for (const id of [complaintId('breached'), randomUUID(), 'no-id']) {
    expect(await technician.complaint(id)).toMatchObject({ status: 403, detail: 'Not permitted' });
  }
});

test('a priority change counts from creation, and an SLA rule moves no deadline', async ({
  server,
}) => {
  const admin = await server.as('admin');
  const id = complaintId('lowPriority');
  const before = await admin.complaint(id);

  await admin.command('saveSlaRule', { priority: 'P3', resolveHours: 1 });
  expect((await admin.complaint(id)).dueAt).toBe(before.dueAt);

  await admin.command('changePriority', { complaintId: id, priority: 'P1' });
  expect(await admin.complaint(id)).toMatchObject({
    dueAt: addHours(before.createdAt, 24),
    slaBreached: true,
  });
  await admin.command('changePriority', { complaintId: id, priority: 'P2' });
  const { audit } = await admin.complaint(id);
  expect(audit.slice(-4).map(({ action }) => action)).toEqual([
    'changePriority',
    'flagBreach',
    'changePriority',
    'clearBreach',
  ]);
});

test('a test result needs a name and a verdict, and 0 and fail are values', async ({ server }) => {
  const technician = await server.as('technician');
  const id = complaintId('inProgress');
  const entry = newLog(id, '', 'test');

  const { status, body } = await technician.command('addWorkLog', entry);
  expect([status, body.fields]).toEqual([
    400,
    { testName: 'Test name is required', pass: 'Choose pass or fail' },
  ]);

  await technician.command('addWorkLog', {
    ...entry,
    testName: 'Isc',
    value: 0,
    unit: 'A',
    pass: false,
  });
  expect((await technician.complaint(id)).workLogs.at(-1)).toMatchObject({ value: 0, pass: false });
});

test('an edit is audited with its actor, before and after', async ({ server }) => {
  const technician = await server.as('technician');
  const id = complaintId('open');
  await technician.command('editComplaint', { complaintId: id, category: 'damage' });

  const events = await server.services.db.rows(
    sql`select actor_id, changes from audit_events where action = 'editComplaint'`,
  );
  expect(events).toEqual([
    {
      actor_id: userId('technician'),
      changes: [
        {
          table: 'complaints',
          id,
          before: { category: 'low-output' },
          after: { category: 'damage' },
        },
      ],
    },
  ]);
});
