import { refuse } from '@fsc/domain/refusals';
import { currentResolution } from '@fsc/domain/work-logs/work-log';
import { expect } from 'vitest';
import { faultyPlatform, loseReply } from '../support/faulty-platform';
import { newPhoto, newSwap, resolving } from '../support/field-work';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../support/sample';
import { test } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const id = complaintId('inProgress');
const statesOn = (phone) => phone.unsent().map(({ name, state }) => `${name} ${state}`);

test('case 1: Save tapped twice makes one complaint', async ({ openPhone }) => {
  const phone = await openPhone('technician');
  const input = newComplaint();
  phone.goOffline();
  await Promise.all([1, 2].map(() => phone.session.submit('createComplaint', input)));
  expect(phone.unsent()).toHaveLength(1);
  expect(phone.complaint(input.id).ticketNo).toBeNull();

  await phone.goOnline();
  expect(phone.complaint(input.id)).toMatchObject({ ticketNo: expect.any(String), auditCount: 1 });
});

test('case 2: a swap whose reply was lost, and what follows it, apply once the next day', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  const photo = newPhoto(id);
  await phone.session.send('addEvidence', photo);
  const eventsBefore = phone.complaint(id).audit.length;

  platform.faults.set('/api/sync', loseReply);
  await phone.session.submit('recordReplacement', newSwap(photo, 'INV-31877', 'INV-90001'));
  await phone.session.sync();
  phone.goOffline();
  await phone.session.submit('addWorkLog', newLog(id, 'Swapped the unit', 'resolution'));
  await phone.session.submit('recordSignOff', await newSignOff(id));
  await phone.session.submit('changeStatus', resolving(id));
  expect(phone.unsent()).toHaveLength(4);
  expect((await (await server.as('admin')).complaint(id)).replacements).toHaveLength(1);

  server.advanceClock(DAY_MS);
  platform.faults.clear();
  await phone.goOnline();

  expect(phone.unsent()).toEqual([]);
  expect(phone.complaint(id)).toMatchObject({ status: 'Resolved', slaBreached: false });
  expect(
    phone
      .complaint(id)
      .audit.slice(eventsBefore)
      .map(({ action }) => action),
  ).toEqual(['recordReplacement', 'addWorkLog', 'recordSignOff', 'checkOut', 'changeStatus']);
});

test('case 9: a refused swap holds up only its own sign-off and Resolve, until corrected', async ({
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const other = complaintId('open');
  const photo = newPhoto(id);
  const swap = newSwap(photo, 'INV-31877', 'INV-60218');
  phone.goOffline();
  await phone.session.submit('addEvidence', photo);
  await phone.session.submit('recordReplacement', swap);
  await phone.session.submit('addWorkLog', newLog(id, 'Swapped the unit', 'resolution'));
  await phone.session.submit('recordSignOff', await newSignOff(id));
  await phone.session.submit('changeStatus', resolving(id));
  for (const text of '123456') await phone.session.submit('addWorkLog', newLog(other, text));
  await phone.goOnline();

  expect(phone.complaint(other).workLogs).toHaveLength(6);
  expect(statesOn(phone)).toEqual([
    'recordReplacement refused',
    'recordSignOff pending',
    'changeStatus pending',
  ]);
  const [refused] = phone.unsent();
  expect(refused.refusal.detail).toBe('Serial already in use');

  await phone.session.correct(refused, { ...swap, newSerial: 'INV-90002' });
  await phone.session.sync();
  expect(phone.unsent()).toEqual([]);
  expect(phone.complaint(id)).toMatchObject({
    status: 'Resolved',
    replacements: [{ id: swap.id, newSerial: 'INV-90002', createdAt: refused.at }],
  });
});

test('case 10: editing a complaint that has committed but still shows pending makes no second one', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('newcomer', platform);
  const input = newComplaint();
  const description = 'The inverter starts, then trips.';

  platform.faults.set('/api/sync', loseReply);
  await phone.session.submit('createComplaint', input);
  await phone.session.sync();
  await phone.session.submit('editComplaint', { complaintId: input.id, description });
  platform.faults.clear();
  await phone.session.sync();

  expect(phone.unsent()).toEqual([]);
  expect([...phone.get(phone.session.view).complaints.values()]).toMatchObject([{ description }]);
});

test('case 12: an offline description edit leaves a raised priority alone', async ({
  openPhone,
}) => {
  const [phone, desk] = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  const low = complaintId('lowPriority');
  const description = 'Two panels are cracked, not one.';
  phone.goOffline();
  await phone.session.submit('editComplaint', { complaintId: low, description });
  await desk.session.send('changePriority', { complaintId: low, priority: 'P1' });
  await phone.goOnline();

  expect(phone.unsent()).toEqual([]);
  expect(phone.complaint(low)).toMatchObject({ description, priority: 'P1' });
});

test('a status change that someone else got to first is dropped, and the rest applies', async ({
  openPhone,
}) => {
  const [phone, desk] = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  const start = { complaintId: complaintId('open'), from: 'Open', to: 'InProgress' };
  phone.goOffline();
  await phone.session.submit('changeStatus', start);
  await phone.session.submit('recordSignOff', await newSignOff(start.complaintId));
  await desk.session.send('changeStatus', start);
  await phone.goOnline();

  expect(phone.unsent()).toMatchObject([
    { state: 'dropped', refusal: { detail: 'Status changed by another user' } },
  ]);
});

test('a unit typed in offline joins the one that exists only if its owner matches', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('newcomer');
  const { customer, unit } = await (await server.as('admin')).complaint(id);
  const stranger = newComplaint({ serialNo: unit.serialNo });
  const same = newComplaint({ serialNo: unit.serialNo });
  same.customer.phone = customer.phone;

  async function logOffline(input) {
    phone.goOffline();
    await phone.session.submit('createComplaint', input);
    await phone.session.submit('addWorkLog', newLog(input.id));
    await phone.goOnline();
  }

  await logOffline(stranger);
  expect(statesOn(phone)).toEqual(['createComplaint refused', 'addWorkLog pending']);
  expect(phone.unsent()[0].refusal).toEqual(refuse('serial-in-use', 'serialNo'));
  await phone.session.correct(phone.unsent()[0], { ...stranger, serialNo: 'INV-90003' });
  await phone.session.sync();

  await logOffline(same);
  expect(phone.unsent()).toEqual([]);
  expect(phone.complaint(same.id)).toMatchObject({ unitId: unit.id, customer, workLogs: [{}] });
});

test("a record's time is the phone's, corrected, between the last contact and its receipt", async ({
  server,
  openPhone,
}) => {
  let clockErrorMs = -365 * DAY_MS;
  const platform = { ...faultyPlatform(server.url), now: () => Date.now() + clockErrorMs };
  const phone = await openPhone('technician', platform);
  phone.goOffline();
  await phone.session.sync();
  const lastContact = phone.get(phone.session.profile).serverTime;

  // A day passes, and then the clock is set back and forward by hand.
  for (const jumpMs of [DAY_MS, -100 * DAY_MS, 900 * DAY_MS]) {
    clockErrorMs += jumpMs;
    await phone.session.submit('addWorkLog', newLog(id));
  }
  server.advanceClock(2 * DAY_MS);
  await phone.goOnline();

  const [corrected, setBack, setForward] = phone.complaint(id).workLogs.slice(-3);
  const daysOn = (time) => (Date.parse(time) - Date.parse(lastContact)) / DAY_MS;
  expect(daysOn(corrected.createdAt)).toBeCloseTo(1);
  expect(daysOn(corrected.receivedAt)).toBeCloseTo(2);
  expect(setBack.createdAt).toBe(lastContact);
  expect(setForward.createdAt).toBe(setForward.receivedAt);
});

test('a pending record treats an undefined form field as omitted, as the server does', async ({
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const note = newLog(complaintId('open'));
  phone.goOffline();

  await phone.session.submit('addWorkLog', { ...note, pass: undefined, value: undefined });

  expect(phone.complaint(note.complaintId).workLogs).toMatchObject([{ pass: null, value: null }]);
});

test('a sync reply that is read after the app was suspended does not set the clock back', async ({
  server,
  openPhone,
}) => {
  let suspendedMs = 0;
  const platform = { ...faultyPlatform(server.url), now: () => Date.now() + suspendedMs };
  const phone = await openPhone('technician', platform);
  platform.faults.set('/api/sync', async (send) => {
    const reply = await send();
    suspendedMs = DAY_MS;
    phone.goOffline();
    return reply;
  });

  await phone.session.sync();

  expect(Date.parse(phone.session.now())).toBeCloseTo(platform.now(), -5);
});

test('a refused unit edit does not hide the confirmed serial', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  const { unitId } = phone.complaint(id);
  phone.goOffline();
  await phone.session.submit('editUnit', { unitId, serialNo: 'INV-60218' });

  await phone.goOnline();

  expect(statesOn(phone)).toEqual(['editUnit refused']);
  expect(phone.complaint(id).unit.serialNo).toBe('INV-31877');
});

test("a refused customer edit does not show on the complaint's new customer", async ({
  server,
  openPhone,
}) => {
  const [phone, supervisor] = await Promise.all([openPhone('technician'), server.as('supervisor')]);
  const { customerId } = phone.complaint(id);
  phone.goOffline();
  await phone.session.submit('editCustomer', { customerId, complaintId: id, address: '9 Hill Rd' });
  const move = { complaintId: id, serialNo: 'INV-20931', reason: 'Wrong unit' };
  await supervisor.command('moveComplaint', move);
  const reassignment = { complaintId: complaintId('open'), assigneeId: userId('technician2') };
  await supervisor.command('assignComplaint', reassignment);

  await phone.goOnline();

  expect(phone.unsent()).toMatchObject([{ refusal: { code: 'customer-changed' } }]);
  expect(phone.complaint(id).customer).toEqual((await supervisor.complaint(id)).customer);
});

test('a unit edit waits behind the refused complaint that creates its unit', async ({
  openPhone,
}) => {
  const phone = await openPhone('supervisor');
  const input = newComplaint({ serialNo: 'INV-60218' });
  phone.goOffline();
  await phone.session.submit('createComplaint', input);
  await phone.session.submit('editUnit', { unitId: input.unit.id, warrantyEnd: '2099-03-31' });
  await phone.goOnline();

  await phone.session.correct(phone.unsent()[0], { ...input, serialNo: 'INV-90004' });
  await phone.session.sync();

  expect(phone.unsent()).toEqual([]);
  expect(phone.complaint(input.id).unit.warrantyEnd).toBe('2099-03-31');
});

test('a resolution waits behind the blocked reopen that starts its round', async ({
  server,
  openPhone,
}) => {
  const [phone, admin] = await Promise.all([openPhone('supervisor'), server.as('admin')]);
  const { submit } = phone.session;
  const resolvedId = complaintId('resolved');
  const reopen = { from: 'Resolved', to: 'InProgress', note: 'Tripped again', reopenCount: 0 };
  phone.goOffline();
  await submit('assignComplaint', { complaintId: resolvedId, assigneeId: userId('newcomer') });
  await submit('changeStatus', { complaintId: resolvedId, ...reopen });
  await submit('addWorkLog', { ...newLog(resolvedId, 'Reset it', 'resolution'), reopenCount: 1 });
  await admin.command('editUser', { id: userId('newcomer'), active: false });
  await phone.goOnline();

  await phone.session.discard(phone.unsent()[0]);
  await phone.session.sync();

  expect(phone.unsent()).toEqual([]);
  expect(currentResolution(phone.complaint(resolvedId))).toMatchObject({ text: 'Reset it' });
});
