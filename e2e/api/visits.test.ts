import { randomUUID } from 'node:crypto';
import { checkInNow, finishInterruptedCheckIns } from '@fsc/client/visits/check-in';
import { expect } from 'vitest';
import { resolving } from '../support/field-work';
import { complaintId as idOf, newLog, newSignOff, userId } from '../support/sample';
import { test } from './fixtures';

const complaintId = idOf('lowPriority');
const newRef = () => ({ id: randomUUID(), complaintId });
const newTap = () => ({ complaintId, visitId: randomUUID(), starts: true });
const here = { lat: 18.6572, lng: 73.7707 };

test('a visit is planned, moved, made and ended, and each step refuses the wrong order', async ({
  server,
}) => {
  const { command, complaint } = await server.as('technician');
  const visit = newRef();
  const refusalOf = async (name, input) => (await command(name, { ...visit, ...input })).body.code;

  await command('planVisit', {
    ...visit,
    plannedAt: '2027-03-01T10:00+05:30',
    nextAction: 'Bring a panel',
  });
  await command('moveVisit', { ...visit, plannedAt: '2027-03-02T16:00+05:30' });
  expect(await refusalOf('checkOut', { outcome: 'Fixed' })).toBe('visit-not-started');
  expect(await refusalOf('checkIn', { lat: 91, lng: 73 })).toBe('invalid-input');

  await command('checkIn', { ...visit, ...here });
  expect(await refusalOf('moveVisit', { plannedAt: '2027-03-03T10:00Z' })).toBe('visit-started');
  expect(await refusalOf('cancelVisit', { reason: 'Rain' })).toBe('visit-started');
  expect(await refusalOf('checkOut', { outcome: ' ' })).toBe('invalid-input');

  await command('checkOut', { ...visit, outcome: 'Fixed' });
  expect(await refusalOf('checkOut', { outcome: 'Not fixed' })).toBe('visit-finished');
  expect(await complaint(complaintId)).toMatchObject({
    nextAction: 'Bring a panel',
    visits: [{ plannedAt: '2027-03-02T10:30:00.000Z', checkInLat: here.lat, outcome: 'Fixed' }],
  });
});

test("a supervisor plans the assignee's visit, and a colleague or an admin cannot", async ({
  server,
}) => {
  const plan = { ...newRef(), plannedAt: '2027-03-01T10:00Z' };
  for (const username of ['technician2', 'supervisor2', 'admin']) {
    expect((await (await server.as(username)).command('planVisit', plan)).status).toBe(403);
  }

  const supervisor = await server.as('supervisor');
  await supervisor.command('planVisit', plan);
  expect((await supervisor.complaint(complaintId)).visits).toMatchObject([
    { technicianId: userId('technician') },
  ]);
});

test('a cancelled visit keeps its reason, and someone who arrived unaware still checks in', async ({
  server,
  openPhone,
}) => {
  const supervisor = await server.as('supervisor');
  const visit = newRef();
  const plan = { ...visit, plannedAt: '2027-03-01T10:00Z' };
  await supervisor.command('planVisit', plan);
  const phone = await openPhone('technician');

  phone.goOffline();
  await supervisor.command('cancelVisit', { ...visit, reason: 'School holiday' });
  expect((await supervisor.command('moveVisit', plan)).body.code).toBe('visit-cancelled');
  await phone.session.submit('checkIn', { ...visit, lat: 0, lng: 0 });
  await phone.goOnline();

  const { visits, audit } = await supervisor.complaint(complaintId);
  expect(visits).toMatchObject([
    { checkInAt: expect.any(String), checkInLat: null, cancelReason: null },
  ]);
  expect(audit.slice(-2).map(({ detail }) => detail)).toEqual(['School holiday', 'no GPS']);
});

/** Plans a visit, which the technician then checks in to with no connection. */
async function checkInOffline(supervisor, openPhone) {
  const visit = newRef();
  await supervisor.command('planVisit', { ...visit, plannedAt: '2027-03-01T10:00Z' });
  const phone = await openPhone('technician');
  phone.goOffline();
  await phone.session.submit('checkIn', { ...visit, ...here });
  return { phone, visit };
}

test("an accepted visit is kept apart from the new assignee's on the same plan", async ({
  server,
  openPhone,
}) => {
  const [supervisor, successor] = await Promise.all([
    server.as('supervisor'),
    server.as('technician2'),
  ]);
  const { phone, visit } = await checkInOffline(supervisor, openPhone);
  await phone.session.submit('checkOut', { ...visit, outcome: 'Needs a panel' });
  await supervisor.command('assignComplaint', { complaintId, assigneeId: userId('technician2') });
  await successor.command('checkIn', visit);
  await phone.goOnline();

  const ids = phone.get(phone.session.heldWork).map(({ id }) => id);
  await supervisor.post('/api/held-work/accept', { complaintId, ids });

  expect((await supervisor.complaint(complaintId)).visits).toMatchObject([
    { technicianId: userId('technician2'), checkOutAt: null },
    { technicianId: userId('technician'), checkInLat: here.lat, outcome: 'Needs a panel' },
  ]);
});

test("the earlier of one user's two check-ins stands, although it syncs last", async ({
  server,
  openPhone,
}) => {
  const [supervisor, secondDevice] = await Promise.all([
    server.as('supervisor'),
    server.as('technician'),
  ]);
  const { phone, visit } = await checkInOffline(supervisor, openPhone);
  const checkInAt = phone.unsent()[0].at;
  server.advanceClock(60_000);
  await secondDevice.command('checkIn', visit);

  await phone.goOnline();

  expect(phone.complaint(complaintId).visits).toMatchObject([{ checkInAt, checkInLat: here.lat }]);
});

test("a queued check-out replaces the one that a supervisor's Resolve made", async ({
  server,
  openPhone,
}) => {
  const [phone, supervisor] = await Promise.all([openPhone('technician'), server.as('supervisor')]);
  const visit = newRef();
  await phone.session.send('checkIn', visit);
  phone.goOffline();
  await phone.session.submit('checkOut', { ...visit, outcome: 'The owner would not sign' });
  const checkOutAt = phone.unsent()[0].at;
  await supervisor.command('changeStatus', { complaintId, from: 'Open', to: 'InProgress' });
  await supervisor.command('addWorkLog', newLog(complaintId, 'Replaced the panel', 'resolution'));
  await supervisor.command('recordSignOff', await newSignOff(complaintId));
  await supervisor.command('changeStatus', resolving(complaintId));

  await phone.goOnline();

  expect(await supervisor.complaint(complaintId)).toMatchObject({
    status: 'Resolved',
    visits: [{ checkOutAt, outcome: 'The owner would not sign' }],
  });
});

test('two taps while the fix is slow make one check-in and one start', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const fix = Promise.resolve(here);

  const answers = await Promise.all(
    [newTap(), newTap()].map((tap) => checkInNow(phone.session, tap, fix)),
  );
  await phone.goOnline();

  expect(answers).toEqual([undefined, undefined]);
  expect(phone.unsent()).toEqual([]);
  expect(await (await server.as('supervisor')).complaint(complaintId)).toMatchObject({
    status: 'InProgress',
    visits: [{ checkInLat: here.lat, checkInLng: here.lng }],
  });
});

test('case 25: killed while it waits for a fix, a check-in keeps the time of the tap', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  phone.goOffline();
  const tappedAt = Date.parse(phone.session.now());
  void checkInNow(phone.session, newTap(), new Promise(() => {}));
  await phone.session.drafts.read();
  await phone.client.close();

  const anHour = 3_600_000;
  server.advanceClock(anHour);
  const relaunched = await openPhone(undefined, {
    ...phone.platform,
    now: () => Date.now() + anHour,
  });
  expect(await finishInterruptedCheckIns(relaunched.session)).toEqual([]);
  await relaunched.goOnline();

  const { status, visits } = await (await server.as('supervisor')).complaint(complaintId);
  expect(status).toBe('InProgress');
  expect(visits).toMatchObject([{ checkInLat: null, checkInLng: null }]);
  expect(Date.parse(visits[0].checkInAt)).toBeCloseTo(tappedAt, -4);
  expect((await relaunched.session.drafts.read()).size).toBe(0);
});

test('a check-in that is interrupted by a sign-out is sent after the next sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const { session } = phone;
  const fixAfterSignOut = phone.client.signOut().then(() => here);

  expect(await checkInNow(session, newTap(), fixAfterSignOut)).toBeUndefined();

  await phone.client.close();
  const signedIn = await openPhone('technician', phone.platform);
  expect(signedIn.complaint(complaintId)).toMatchObject({
    status: 'InProgress',
    visits: [{ checkInLat: here.lat }],
  });
});

test('a check-in is held when its complaint is reassigned during the wait for a fix', async ({
  server,
  openPhone,
}) => {
  const [phone, supervisor] = await Promise.all([openPhone('technician'), server.as('supervisor')]);
  const fixAfterReassignment = supervisor
    .command('assignComplaint', { complaintId, assigneeId: userId('technician2') })
    .then(phone.session.sync)
    .then(() => here);

  await checkInNow(phone.session, newTap(), fixAfterReassignment);
  await phone.session.sync();

  expect(phone.get(phone.session.heldWork)).toMatchObject([{ name: 'checkIn' }]);
});
