import { expect } from 'vitest';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../support/sample';
import { test } from './fixtures';

test('a complaint goes from logged to Closed, with the field work done offline', async ({
  openPhone,
}) => {
  const desk = await openPhone('supervisor');
  const phone = await openPhone('technician');
  const alerts = [];
  phone.session.events.on('notification', (payload) => alerts.push(payload));

  const input = newComplaint({ assigneeId: userId('technician') });
  const { id } = input;
  const move = (from, to) => ({ complaintId: id, from, to });
  expect(await desk.session.submit('createComplaint', input)).toBeUndefined();
  await expect.poll(() => phone.complaint(id)?.status).toBe('Open');
  expect(alerts).toContainEqual(
    expect.objectContaining({ data: { complaintId: id, type: 'assignment' } }),
  );

  phone.goOffline();
  await phone.session.submit('changeStatus', move('Open', 'InProgress'));
  await phone.session.submit('addWorkLog', newLog(id, 'Reset the inverter', 'resolution'));
  await phone.session.submit('recordSignOff', await newSignOff(id));
  await phone.session.submit('changeStatus', move('InProgress', 'Resolved'));
  expect(phone.complaint(id).status).toBe('Resolved');
  expect(phone.unsent()).toHaveLength(4);

  await phone.goOnline();
  expect(phone.unsent()).toEqual([]);
  await expect.poll(() => desk.complaint(id).status).toBe('Resolved');

  await desk.session.submit('changeStatus', move('Resolved', 'Closed'));
  await expect.poll(() => phone.complaint(id).status).toBe('Closed');
  expect(phone.complaint(id).audit.map(({ action, toStatus }) => toStatus ?? action)).toEqual([
    'Open',
    'assignComplaint',
    'InProgress',
    'addWorkLog',
    'recordSignOff',
    'Resolved',
    'Closed',
  ]);
  expect(await phone.session.submit('addWorkLog', newLog(id))).toMatchObject({
    code: 'complaint-closed',
  });
});

test('a work log shows live to another viewer', async ({ server, openPhone }) => {
  const id = complaintId('inProgress');
  const desk = await openPhone('supervisor');
  const technician = await server.as('technician');

  await technician.command('addWorkLog', newLog(id, 'Dried the junction box'));

  await expect.poll(() => desk.complaint(id).workLogs.at(-1).text).toBe('Dried the junction box');
});
