import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { sampleId } from '@fsc/dev/sample/ids';
import { refuse } from '@fsc/domain/refusals';
import { expect } from 'vitest';
import { answerWith, faultyPlatform, loseReply } from '../support/faulty-platform';
import { complaintId, newComplaint, newLog, userId } from '../support/sample';
import { test } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const id = complaintId('inProgress');

test("case 13: the next person on a phone neither sees nor sends the last one's work", async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('supervisor', platform);
  const desk = await server.as('supervisor');
  const signIn = (username) => phone.client.signIn({ username, password: SAMPLE_PASSWORD });
  const lastLog = async () => (await desk.complaint(id)).workLogs.at(-1);

  const replyIsDelayed = new Promise<() => void>((delayed) => {
    platform.faults.set('/api/sync', async (send, body) => {
      const reply = await send();
      if (body.includes('In flight')) await new Promise<void>((land) => delayed(land));
      return reply;
    });
  });
  await phone.session.submit('addWorkLog', newLog(id, 'In flight'));
  const landReply = await replyIsDelayed;
  await phone.session.submit('addWorkLog', newLog(id, 'Queued'));
  const lateSync = phone.session.sync();
  platform.faults.clear();

  await phone.client.signOut();
  await signIn('newcomer');
  landReply();
  await Promise.all([lateSync, phone.session.sync()]);

  expect(phone.get(phone.session.view).complaints.size).toBe(0);
  expect(phone.unsent()).toEqual([]);
  expect([...platform.disk.values()].join()).not.toContain('INV-31877');
  expect((await lastLog()).text).toBe('In flight');

  await phone.client.signOut();
  await signIn('supervisor');
  await phone.session.sync();
  expect(await lastLog()).toMatchObject({ text: 'Queued', authorId: userId('supervisor') });
});

test('case 14: a month-old complaint moves whole to its new technician and leaves the old one', async ({
  server,
  openPhone,
}) => {
  const supervisor = await server.as('supervisor');
  const low = complaintId('lowPriority');
  for (const text of '12345') await supervisor.command('addWorkLog', newLog(low, text));
  server.advanceClock(31 * DAY_MS);

  const platform = faultyPlatform(server.url);
  const heard = [];
  const listening = (url) => {
    const socket = platform.openSocket(url);
    socket.addEventListener('message', ({ data }) => heard.push(data));
    return socket;
  };
  const first = await openPhone('technician', { ...platform, openSocket: listening });
  const [second, desk] = await Promise.all([openPhone('newcomer'), openPhone('supervisor')]);
  const own = newComplaint();
  await first.session.send('createComplaint', own);

  for (const moved of [low, own.id]) {
    await desk.session.send('assignComplaint', {
      complaintId: moved,
      assigneeId: userId('newcomer'),
    });
  }
  await expect.poll(() => second.complaint(low)?.workLogs).toHaveLength(5);
  await second.session.send('addWorkLog', newLog(low, 'After the move'));
  await second.session.send('addWorkLog', newLog(own.id, 'For its creator too'));

  await expect.poll(() => first.complaint(own.id).workLogs).toHaveLength(1);
  expect(first.complaint(low)).toBeUndefined();
  expect([...platform.disk.values()].join()).not.toContain('PNL-5540-0187');
  expect(heard.join()).not.toContain('After the move');
});

test('case 18: five calls share one refresh, and losing its reply signs nobody out', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  const readFive = () =>
    Promise.allSettled([1, 2, 3, 4, 5].map(() => phone.session.api.get(`/api/complaints/${id}`)));
  let refused = 0;
  let refreshes = 0;
  platform.faults.set(`/api/complaints/${id}`, (send) => send().finally(() => (refused += 1)));
  platform.faults.set('/api/auth/refresh', async (send, body) => {
    refreshes += 1;
    await expect.poll(() => refused).toBe(5);
    return loseReply(send, body);
  });

  server.advanceClock(DAY_MS);
  expect((await readFive()).map(({ status }) => status)).not.toContain('fulfilled');
  expect(refreshes).toBe(1);

  platform.faults.clear();
  expect((await readFive()).map(({ status }) => status)).not.toContain('rejected');
});

test('a sync that keeps failing says so, and its work goes once the fault is gone', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  const faults = {
    'server-fault': answerWith(
      500,
      'application/problem+json',
      JSON.stringify(refuse('server-fault')),
    ),
    'app-fault': answerWith(200, 'application/json', '{}'),
  };

  for (const [code, fault] of Object.entries(faults)) {
    platform.faults.set('/api/sync', fault);
    await phone.session.submit('addWorkLog', newLog(id));
    await phone.session.sync();
    await phone.session.sync();
    expect(phone.get(phone.session.syncFailure)).toMatchObject({ code });
    expect(phone.unsent()).toMatchObject([{ state: 'pending' }]);

    platform.faults.clear();
    await phone.session.sync();
    expect(phone.get(phone.session.syncFailure)).toBeNull();
    expect(phone.unsent()).toEqual([]);
  }
});

const customerId = sampleId('customer', 'Sunita Joshi');
const unitId = sampleId('unit', 'INV-20931');
const newPhone = { phone: '9822000001' };
const newWarranty = { warrantyEnd: '2099-03-31' };

test.for([
  ['editUnit', { unitId, ...newWarranty }, { unit: newWarranty }],
  ['editCustomer', { customerId, ...newPhone }, { customer: newPhone }],
  [
    'editCustomer',
    { customerId, complaintId: complaintId('open'), ...newPhone },
    { customer: newPhone },
  ],
])(
  '%s stays visible on every complaint of the site when the connection drops after its reply',
  async ([name, input, expected], { server, openPhone }) => {
    const sibling = newComplaint({ serialNo: 'INV-20931', customer: undefined, unit: undefined });
    await (await server.as('supervisor')).command('createComplaint', sibling);
    const platform = faultyPlatform(server.url);
    const phone = await openPhone('supervisor', platform);
    platform.faults.set('/api/sync', (send, body) => {
      if (body.includes(name)) platform.faults.set('/api/sync', loseReply);
      return send();
    });

    await phone.session.submit(name, input);
    await phone.session.sync();

    expect(phone.unsent()).toEqual([]);
    expect(phone.complaint(complaintId('open'))).toMatchObject(expected);
    expect(phone.complaint(sibling.id)).toMatchObject(expected);
  },
);
