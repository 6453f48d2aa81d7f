import { hash } from 'node:crypto';
import { statuses } from '@fsc/domain/complaints/complaint';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { complaintId, newLog, newSignOff, userId } from '../support/sample';
import { test } from './fixtures';

/** The sentence that a status change gets, or 'applied'. */
async function move(user, id, from, to, more = {}) {
  const { body } = await user.command('changeStatus', { complaintId: id, from, to, ...more });
  return body.detail ?? body.outcome;
}

test('only the four transitions exist', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const inStatus = {
    Open: 'open',
    InProgress: 'inProgress',
    Resolved: 'resolved',
    Closed: 'closedWithSwap',
  };
  const allowed = new Set([
    'Open InProgress',
    'InProgress Resolved',
    'Resolved Closed',
    'Resolved InProgress',
  ]);

  for (const from of statuses) {
    for (const to of statuses.filter((status) => !allowed.has(`${from} ${status}`))) {
      expect(await move(supervisor, complaintId(inStatus[from]), from, to)).toBe(
        'That status change is not allowed',
      );
    }
  }
});

test('Start needs an assignee, and is for the assignee or a supervisor', async ({ server }) => {
  const start = async (username, story) =>
    move(await server.as(username), complaintId(story), 'Open', 'InProgress');

  expect(await start('supervisor', 'unassigned')).toBe('Assign the complaint before starting it');
  expect(await start('technician2', 'open')).toBe('Not permitted');
  expect(await start('admin', 'open')).toBe('Not permitted');
  expect(await start('supervisor', 'open')).toBe('applied');
  expect(await start('technician', 'open')).toBe('Status changed by another user');
});

test('Resolve asks for the sign-off first and then the log', async ({ server }) => {
  const technician = await server.as('technician');
  const id = complaintId('inProgress');
  const resolve = () => move(technician, id, 'InProgress', 'Resolved');

  expect(await resolve()).toBe('Customer sign-off required');
  await technician.command('recordSignOff', await newSignOff(id));
  expect(await resolve()).toBe('Resolution log required');
  await technician.command('addWorkLog', newLog(id, 'Sealed the box', 'resolution'));
  expect(await resolve()).toBe('applied');

  const { visits, resolvedAt } = await technician.complaint(id);
  expect(visits).toMatchObject([{ checkOutAt: resolvedAt, outcome: 'Sealed the box' }]);
});

test('a reopen needs a note, and then work from the new round', async ({ server }) => {
  const [supervisor, technician] = [await server.as('supervisor'), await server.as('technician')];
  const id = complaintId('resolved');
  const resolve = (reopenCount) => move(technician, id, 'InProgress', 'Resolved', { reopenCount });

  expect(await move(technician, id, 'Resolved', 'InProgress', { note: 'Oops' })).toBe(
    'Not permitted',
  );
  expect(await move(supervisor, id, 'Resolved', 'InProgress', { note: ' ' })).toBe(
    'Say why the complaint is reopened',
  );
  expect(await move(supervisor, id, 'Resolved', 'InProgress', { note: 'Still low' })).toBe(
    'applied',
  );
  expect((await technician.complaint(id)).workLogs.at(-1)).toMatchObject({
    text: 'Still low',
    authorId: userId('supervisor'),
  });

  await technician.command('recordSignOff', await newSignOff(id, { reopenCount: 0 }));
  expect(await resolve(1)).toBe('Customer sign-off required');
  await technician.command('recordSignOff', await newSignOff(id, { reopenCount: 1 }));
  expect(await resolve(1)).toBe('Resolution log required');
  await technician.command('addWorkLog', newLog(id, 'Replaced the connector', 'resolution'));
  expect(await resolve(0)).toBe('Status changed by another user');
  expect(await resolve(1)).toBe('applied');
});

test('a Closed complaint is read-only and keeps the customer of its day', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const id = complaintId('resolved');
  expect(await move(await server.as('technician'), id, 'Resolved', 'Closed')).toBe('Not permitted');
  expect(await move(await server.as('admin'), id, 'Resolved', 'Closed')).toBe('applied');
  const closed = await supervisor.complaint(id);

  const attempts = {
    addWorkLog: newLog(id),
    recordSignOff: await newSignOff(id),
    editComplaint: { complaintId: id, category: 'other' },
    changePriority: { complaintId: id, priority: 'P1' },
    assignComplaint: { complaintId: id, assigneeId: userId('newcomer') },
    deleteEvidence: { complaintId: id, id: closed.evidence[0].id },
  };
  for (const [name, input] of Object.entries(attempts)) {
    expect((await supervisor.command(name, input)).body.detail).toBe(
      'Closed complaints are read-only',
    );
  }

  await supervisor.command('editCustomer', { customerId: closed.customerId, name: 'Priya Menon' });
  expect(await supervisor.complaint(id)).toMatchObject({
    auditHash: closed.auditHash,
    customer: { name: 'Priya Menon' },
    snapshot: { customer: { name: 'Priya Nair' } },
  });
});

test('a sign-off keeps its own image and the hash of it', async ({ server }) => {
  const technician = await server.as('technician');
  const id = complaintId('inProgress');
  const input = await newSignOff(id);
  await technician.command('recordSignOff', input);

  expect((await technician.complaint(id)).signOffs).toMatchObject([
    {
      signatureKey: `signatures/${id}/${input.id}.png`,
      sha256: hash('sha256', Buffer.from(input.signaturePng, 'base64')),
      summary: input.summary,
    },
  ]);
});

test('the database refuses to rewrite audit events and work logs', async ({ server }) => {
  for (const statement of [
    sql`update audit_events set detail = 'changed'`,
    sql`delete from audit_events`,
    sql`update work_logs set text = 'changed'`,
    sql`delete from work_logs`,
  ]) {
    await expect(server.services.db.rows(statement)).rejects.toThrow('can only be added to');
  }
});
