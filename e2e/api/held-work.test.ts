import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import { currentSignOff } from '@fsc/domain/sign-off/sign-off';
import { currentResolution } from '@fsc/domain/work-logs/work-log';
import { expect } from 'vitest';
import { newPhoto, newSwap, resolving } from '../support/field-work';
import { makePhoto } from '../support/media-files';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../support/sample';
import { test } from './fixtures';

const id = complaintId('inProgress');
const handOver = { complaintId: id, assigneeId: userId('technician2') };
const heldOn = (phone) => phone.get(phone.session.heldWork);
const allHeldOn = (desk) => ({
  complaintId: heldOn(desk)[0].complaintId,
  ids: heldOn(desk).map((work) => work.id),
});

test('case 8: work done offline on a job that was then reassigned is held, and can be accepted', async ({
  server,
  openPhone,
}) => {
  const [phone, desk, successor] = await Promise.all([
    openPhone('technician'),
    openPhone('supervisor'),
    openPhone('technician2'),
  ]);
  const log = newLog(id, 'Dried the junction box', 'resolution');
  const photo = newPhoto(id);
  phone.goOffline();
  await phone.session.submit('checkIn', { id: randomUUID(), complaintId: id });
  await phone.session.submit('addWorkLog', log);
  await phone.session.submit('addEvidence', photo);
  await phone.session.submit('recordSignOff', await newSignOff(id));
  await phone.session.submit('changeStatus', resolving(id));
  const loggedAt = phone.unsent()[1].at;

  await desk.session.send('assignComplaint', handOver);
  const before = desk.complaint(id);
  await phone.goOnline();

  const names = ['checkIn', 'addWorkLog', 'addEvidence', 'recordSignOff'];
  expect(phone.unsent()).toMatchObject([{ state: 'dropped', refusal: { code: 'reassigned' } }]);
  expect(heldOn(phone).map(({ name }) => name)).toEqual(names);
  expect(phone.complaint(id)).toBeUndefined();
  expect(JSON.stringify(heldOn(phone))).not.toContain(before.customer.name);

  await Promise.all([desk.session.sync(), successor.session.sync()]);
  expect(heldOn(desk)).toEqual(heldOn(phone));
  expect(heldOn(successor)).toEqual([]);
  expect(desk.complaint(id)).toEqual(before);
  expect(desk.get(desk.session.inbox).filter(({ type }) => type === 'work-held')).toHaveLength(1);

  const choice = allHeldOn(desk);
  for (const { session } of [phone, successor]) {
    expect(await session.settleHeldWork('accept', choice)).toMatchObject({ status: 403 });
  }
  await Promise.all([1, 2].map(() => desk.session.settleHeldWork('accept', choice)));

  const after = desk.complaint(id);
  const author = userId('technician');
  expect(after.status).toBe('InProgress');
  expect(after.workLogs.at(-1)).toMatchObject({ ...log, authorId: author, createdAt: loggedAt });
  expect(after.evidence.at(-1)).toMatchObject({ id: photo.id, uploaderId: author });
  expect(after.audit.slice(before.audit.length)).toMatchObject([
    ...names.map((action) => ({ action, actorId: author })),
    { action: 'acceptHeldWork', actorId: userId('supervisor'), detail: '4 items from Ravi Patil' },
  ]);
  const signature = `/api/sign-offs/${after.signOffs[0].id}/signature`;
  expect((await (await server.as('supervisor')).get(signature)).status).toBe(200);
  await expect.poll(() => heldOn(phone)).toEqual([]);
});

test('held work that no longer passes stays held with its reason until dismissed', async ({
  openPhone,
}) => {
  const [phone, desk] = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  const photo = newPhoto(id);
  phone.goOffline();
  await phone.session.submit('addEvidence', photo);
  await phone.session.submit('recordReplacement', newSwap(photo, 'INV-31877', 'INV-60218'));
  await phone.session.submit('addWorkLog', newLog(id, 'Swapped the unit'));
  await desk.session.send('assignComplaint', handOver);
  await phone.goOnline();
  await desk.session.sync();

  await desk.session.settleHeldWork('accept', allHeldOn(desk));
  expect(desk.complaint(id).workLogs.at(-1).text).toBe('Swapped the unit');
  expect(heldOn(desk)).toMatchObject([{ obstacle: 'Serial already in use' }]);

  await desk.session.settleHeldWork('dismiss', allHeldOn(desk));
  expect(heldOn(desk)).toEqual([]);
  expect(desk.complaint(id).replacements).toEqual([]);
  await expect.poll(() => heldOn(phone)).toMatchObject([{ state: 'dismissed' }]);
});

test('work that arrives after Close stays readable and is never applied', async ({ openPhone }) => {
  const [phone, desk] = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  const done = complaintId('resolved');
  phone.goOffline();
  await phone.session.submit('addWorkLog', newLog(done, 'Left the ladder on site'));
  await desk.session.send('changeStatus', { complaintId: done, from: 'Resolved', to: 'Closed' });
  const closed = desk.complaint(done);
  await phone.goOnline();
  await desk.session.sync();

  expect(phone.unsent()).toEqual([]);
  expect(heldOn(phone)).toMatchObject([
    { isLate: true, input: { text: 'Left the ladder on site' } },
  ]);
  expect(heldOn(desk)).toEqual(heldOn(phone));
  expect(await desk.session.settleHeldWork('accept', allHeldOn(desk))).toMatchObject({
    code: 'complaint-closed',
  });
  expect(desk.complaint(done)).toEqual(closed);
});

test("a supervisor's queued note is held when the complaint has left their region", async ({
  server,
  openPhone,
}) => {
  const [desk, admin] = await Promise.all([openPhone('supervisor'), server.as('admin')]);
  desk.goOffline();
  await desk.session.submit('addWorkLog', newLog(id));
  await desk.session.submit('changePriority', { complaintId: id, priority: 'P3' });
  const move = {
    customerId: desk.complaint(id).customerId,
    regionId: sampleId('region', 'Nashik'),
  };
  expect((await admin.command('moveCustomer', move)).status).toBe(200);
  await desk.goOnline();

  expect(heldOn(desk)).toMatchObject([{ name: 'addWorkLog' }]);
  expect(desk.unsent()).toMatchObject([{ name: 'changePriority', state: 'refused' }]);
});

test.for([
  ['region', { regionId: sampleId('region', 'Nashik') }],
  ['role', { role: 'technician' }],
] as const)(
  "a supervisor's first note on a complaint is held when their %s has changed",
  async ([, edits], { server, openPhone }) => {
    const admin = await server.as('admin');
    const complaint = newComplaint();
    await admin.command('createComplaint', complaint);
    const desk = await openPhone('supervisor');
    desk.goOffline();
    await desk.session.submit('addWorkLog', newLog(complaint.id));
    await admin.command('editUser', { id: userId('supervisor'), ...edits });

    await desk.goOnline();

    expect(heldOn(desk)).toMatchObject([{ name: 'addWorkLog' }]);
  },
);

test('work on a complaint created after its author left the region is refused', async ({
  server,
}) => {
  const admin = await server.as('admin');
  const regionId = sampleId('region', 'Nashik');
  await admin.command('editUser', { id: userId('supervisor'), regionId });
  server.advanceClock(60_000);
  const complaint = newComplaint();
  await admin.command('createComplaint', complaint);
  const formerSupervisor = await server.as('supervisor');

  const { body } = await formerSupervisor.post('/api/sync', {
    commands: [{ key: 'a-key', name: 'addWorkLog', input: newLog(complaint.id) }],
  });

  expect(body.outcomes).toMatchObject([{ outcome: 'refused', refusal: { code: 'not-permitted' } }]);
});

test('a photo is kept as late work when its complaint is Closed while it is hashed', async ({
  server,
  openPhone,
}) => {
  const [phone, supervisor] = await Promise.all([openPhone('technician'), server.as('supervisor')]);
  const job = { complaintId: complaintId('resolved') };
  const photo = phone.platform.files.temporary(await makePhoto());
  async function hashAfterClose() {
    await supervisor.command('changeStatus', { ...job, from: 'Resolved', to: 'Closed' });
    await phone.session.sync();
    return photo.sha256();
  }

  const file = { ...photo, sha256: hashAfterClose };
  await phone.session.media.add({ ...job, file, tag: 'repair', source: 'camera' });
  await phone.session.sync();

  expect(heldOn(phone)).toMatchObject([{ name: 'addEvidence', isLate: true }]);
});

test('a direct call, and queued work from a stranger to the job, are refused and not held', async ({
  server,
}) => {
  const [supervisor, former, stranger] = await Promise.all([
    server.as('supervisor'),
    server.as('technician'),
    server.as('newcomer'),
  ]);
  await supervisor.command('assignComplaint', handOver);

  const direct = await former.command('addWorkLog', newLog(id), 'a-key');
  const queued = await stranger.post('/api/sync', {
    commands: [{ key: 'a-key', name: 'addWorkLog', input: newLog(id) }],
  });

  expect(direct.body).toMatchObject({ status: 403, detail: 'Not permitted' });
  expect(queued.body.outcomes).toMatchObject([{ refusal: { detail: 'Not permitted' } }]);
  const { documents } = (await supervisor.post('/api/sync', { versions: {} })).body;
  expect(documents.filter(({ key }) => key.startsWith('heldWork/'))).toEqual([]);
});

test('accepted work does not displace a later resolution or sign-off', async ({
  server,
  openPhone,
}) => {
  const [phone, desk] = await Promise.all([openPhone('technician'), openPhone('supervisor')]);
  phone.goOffline();
  await phone.session.submit('addWorkLog', newLog(id, 'Morning', 'resolution'));
  await phone.session.submit('recordSignOff', await newSignOff(id, { remark: 'Morning' }));

  server.advanceClock(60_000);
  await desk.session.send('assignComplaint', handOver);
  await desk.session.send('addWorkLog', newLog(id, 'Afternoon', 'resolution'));
  await desk.session.send('recordSignOff', await newSignOff(id, { remark: 'Afternoon' }));
  await phone.goOnline();
  await desk.session.sync();
  await desk.session.settleHeldWork('accept', allHeldOn(desk));

  const complaint = desk.complaint(id);
  expect(complaint.signOffs.map(({ remark }) => remark)).toEqual(['Afternoon', 'Morning']);
  expect(currentSignOff(complaint).remark).toBe('Afternoon');
  expect(currentResolution(complaint).text).toBe('Afternoon');
});
