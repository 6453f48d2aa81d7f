import { act } from '@fsc/dev/sample/act';
import { sampleId } from '@fsc/dev/sample/ids';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import { DAY_MS } from '@fsc/domain/time/calendar';
import { endExpiredSessions } from '@fsc/server/auth/sessions';
import { valueOf } from '@fsc/server/database/database';
import sql from 'sql-template-tag';
import { describe, expect, vi } from 'vitest';
import { assignNew, raisedOn, reassign, whoWasTold } from '../support/alerts';
import { resolving } from '../support/field-work';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../support/sample';
import { test } from './fixtures';

function countOnServer({ services }, username, condition) {
  return valueOf(
    services.db,
    sql`select count(*) as value from notifications where user_id = ${userId(username)} and ${condition}`,
  );
}

const listOn = (phone) => phone.get(phone.session.notifications.list);
const unreadOn = (phone) => listOn(phone).filter(({ read }) => !read);
const subjectsOf = (raised) => raised.map(({ data }) => data.complaintId);

function pushTokenOf({ services }, username) {
  return valueOf(
    services.db,
    sql`select push_token as value from users where id = ${userId(username)}`,
  );
}

describe('raising', () => {
  test("the socket alone raises one, with the spec's payload", async ({ server, openPhone }) => {
    const platform = standInPlatform(server.url);
    const calls = vi.spyOn(platform, 'fetch');
    const raised = raisedOn(await openPhone('newcomer', platform));
    await expect.poll(() => pushTokenOf(server, 'newcomer')).not.toBeNull();
    calls.mockRejectedValue(new TypeError('No signal'));

    const id = await assignNew(server, 'newcomer');

    await expect
      .poll(() => raised)
      .toEqual([
        {
          id: expect.any(String),
          title: 'New assignment',
          body: expect.stringMatching(/^SC-\d+ · Asha Bhosale$/),
          data: { complaintId: id, type: 'assignment' },
        },
      ]);
  });

  test('one sent into a half-open socket is raised at the next connection, once', async ({
    server,
    openPhone,
  }) => {
    const platform = standInPlatform(server.url);
    const sockets = vi.spyOn(platform, 'openSocket');
    const deaf = await openPhone('newcomer', platform);
    await expect.poll(() => pushTokenOf(server, 'newcomer')).not.toBeNull();
    const lost = [];
    const socket = sockets.mock.results[0].value.removeAllListeners('message');
    socket.on('message', (text) => lost.push(JSON.parse(text).type));
    const missed = await assignNew(server, 'newcomer');
    await expect.poll(() => lost).toContain('notification');
    await deaf.client.close();

    const relaunched = await openPhone(undefined, platform);
    const raised = raisedOn(relaunched);
    await expect.poll(() => subjectsOf(raised)).toEqual([missed]);
    await expect.poll(() => countOnServer(server, 'newcomer', sql`delivered`)).toBe(1);
    await relaunched.client.close();

    const raisedElsewhere = raisedOn(await openPhone('newcomer'));
    const next = await assignNew(server, 'newcomer');
    await expect.poll(() => subjectsOf(raisedElsewhere)).toEqual([next]);
  });

  test('a channel that fails loses neither the row nor the alert', async ({
    server,
    openPhone,
  }) => {
    server.services.channel.deliver = () => Promise.reject(new Error('The gateway is down'));
    const id = await assignNew(server, 'newcomer');

    const phone = await openPhone('newcomer');
    const raised = raisedOn(phone);
    expect(listOn(phone)).toMatchObject([{ type: 'assignment', complaintId: id, read: false }]);
    await expect.poll(() => subjectsOf(raised)).toEqual([id]);
  });

  test('many become one summary, without those about lost complaints', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone('newcomer');
    const raised = raisedOn(phone);
    phone.goOffline();
    const ids = await Promise.all([1, 2, 3, 4, 5].map(() => assignNew(server, 'newcomer')));
    await reassign(server, ids[0], 'technician');

    await phone.goOnline();
    await expect
      .poll(() => raised)
      .toEqual([{ id: 'summary', title: '4 new notifications', body: 'New assignment' }]);
    expect(listOn(phone).map((each) => each.complaintId)).not.toContain(ids[0]);
  });

  test('nothing goes to someone who can no longer read the complaint', async ({ server }) => {
    const id = complaintId('breached');
    const [request] = (await (await server.as('supervisor')).complaint(id)).partRequests;
    await act(server.services, 'admin', 'editUser', { id: userId('technician2'), role: null });
    const deliver = vi.spyOn(server.services.channel, 'deliver');

    const decision = { id: request.id, complaintId: id, status: 'approved' };
    await act(server.services, 'supervisor', 'decidePart', decision);

    expect(await whoWasTold(server, 'part-decided', id)).toEqual(['technician2']);
    expect(deliver).not.toHaveBeenCalled();
  });
});

describe('reading', () => {
  test('marks made offline last through a relaunch and reach other devices', async ({
    openPhone,
  }) => {
    const desk = await openPhone('technician');
    const phone = await openPhone('technician');
    const [first, ...others] = unreadOn(phone);
    expect(others).not.toEqual([]);

    phone.goOffline();
    await phone.session.notifications.markRead([first.id]);
    await phone.client.close();
    const relaunched = await openPhone(undefined, phone.platform);
    expect(unreadOn(relaunched)).toEqual(others);

    await relaunched.goOnline();
    await expect.poll(() => unreadOn(desk)).toEqual(others);
  });

  test("nobody can mark another's, and bad input is refused", async ({ server, openPhone }) => {
    const read = unreadOn(await openPhone('technician')).map(({ id }) => id);
    const admin = await server.as('admin');
    const statusOf = async (body) => (await admin.post('/api/notifications/marks', body)).status;

    expect(await statusOf({ read })).toBe(200);
    expect(await countOnServer(server, 'technician', sql`not read`)).toBe(read.length);
    for (const bad of [['x'], 'all', [null], Array(101).fill(read[0])]) {
      expect(await statusOf({ read: bad })).toBe(400);
    }
  });
});

describe('pushToken', () => {
  test('follows the devices that are signed in', async ({ server, openPhone }) => {
    const token = () => pushTokenOf(server, 'technician');
    const first = await openPhone('technician');
    await expect.poll(token).not.toBeNull();
    const firstToken = await token();
    const second = await openPhone('technician');
    await expect.poll(token).not.toBe(firstToken);

    await second.client.signOut();
    await expect.poll(token).toBe(firstToken);
    await first.client.signOut();
    await expect.poll(token).toBeNull();
  });

  test('outlasts lost signal, but not deactivation or expiry', async ({ server, openPhone }) => {
    for (const username of ['technician', 'technician2'] as const) {
      const phone = await openPhone(username);
      await expect.poll(() => pushTokenOf(server, username)).not.toBeNull();
      phone.goOffline();
    }

    await act(server.services, 'admin', 'editUser', { id: userId('technician'), active: false });
    await endExpiredSessions(server.services);
    expect(await pushTokenOf(server, 'technician')).toBeNull();
    expect(await pushTokenOf(server, 'technician2')).not.toBeNull();

    server.advanceClock(31 * DAY_MS);
    await endExpiredSessions(server.services);
    expect(await pushTokenOf(server, 'technician2')).toBeNull();
  });
});

test('each step tells whoever is now waited for, unless they took it', async ({ server }) => {
  const by = (username, name, input) => act(server.services, username, name, input);
  const [theirs, own] = [newComplaint(), newComplaint()];
  await by('technician', 'createComplaint', theirs);
  await by('supervisor', 'createComplaint', own);
  expect(await whoWasTold(server, 'unassigned', theirs.id)).toEqual(['supervisor']);
  expect(await whoWasTold(server, 'unassigned', own.id)).toEqual([]);

  const id = complaintId('inProgress');
  const request = { id: crypto.randomUUID(), complaintId: id };
  const fuse = { partId: sampleId('part', 'FUSE-15'), qty: 1, reason: 'Blown' };
  const reopening = { complaintId: id, from: 'Resolved', to: 'InProgress', note: 'It tripped' };
  await by('technician', 'requestPart', { ...request, ...fuse });
  await by('supervisor', 'decidePart', { ...request, status: 'approved' });
  await by('technician', 'addWorkLog', newLog(id, 'Fixed', 'resolution'));
  await by('technician', 'recordSignOff', await newSignOff(id));
  await by('technician', 'changeStatus', resolving(id));
  await by('supervisor', 'changeStatus', reopening);

  expect(await whoWasTold(server, 'part-requested', id)).toEqual(['supervisor']);
  expect(await whoWasTold(server, 'part-decided', id)).toEqual(['technician']);
  expect(await whoWasTold(server, 'ready-to-review', id)).toEqual(['supervisor']);
  expect(await whoWasTold(server, 'reopened', id)).toEqual(['technician']);
});
