import { randomUUID } from 'node:crypto';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import { addHours, DAY_MS, HOUR_MS } from '@fsc/domain/time/calendar';
import { runJobs } from '@fsc/server/jobs/schedule';
import { expect } from 'vitest';
import { assignNew, moveVisit, planVisit, raisedOn, reassign } from '../support/alerts';
import { complaintId } from '../support/sample';
import { test } from './fixtures';

/** Gives a function that says in how many hours, by the phone's own clock, each alarm rings. */
function alarmsOn({ session, platform }) {
  const alarms = new Map<string, number>();
  session.notifications.remindWith({
    set: async ({ id }, epochMs) => void alarms.set(id, epochMs - platform.now()),
    cancel: async (id) => void alarms.delete(id),
  });
  return () => [...alarms.values()].map((ms) => Math.round(ms / HOUR_MS));
}

test('alarms follow visits with no signal, on a phone whose clock is wrong', async ({
  server,
  openPhone,
}) => {
  const visit = { id: randomUUID(), complaintId: await assignNew(server, 'newcomer') };
  const slow = { ...standInPlatform(server.url), now: () => Date.now() - 365 * DAY_MS };
  const phone = await openPhone('newcomer', slow);
  const alarms = alarmsOn(phone);
  const { submit, now } = phone.session;
  phone.goOffline();

  await submit('planVisit', { ...visit, plannedAt: addHours(now(), 5) });
  await expect.poll(alarms).toEqual([3]);
  await submit('moveVisit', { ...visit, plannedAt: addHours(now(), 9) });
  await expect.poll(alarms).toEqual([7]);
  await submit('checkIn', visit);
  await expect.poll(alarms).toEqual([]);
});

test('a reassignment moves the alarm to the other phone', async ({ server, openPhone }) => {
  const before = alarmsOn(await openPhone('technician'));
  const after = alarmsOn(await openPhone('newcomer'));
  await expect.poll(before).toHaveLength(1);

  await reassign(server, complaintId('open'), 'newcomer');
  await expect.poll(before).toEqual([]);
  await expect.poll(after).toHaveLength(1);
});

test('only the nearest 64 are set, and later ones follow', async ({ server, openPhone }) => {
  const id = await assignNew(server, 'newcomer');
  for (let hours = 68; hours >= 3; hours -= 1) await planVisit(server, id, hours);
  const phone = await openPhone('newcomer');
  const alarms = alarmsOn(phone);
  await expect.poll(alarms).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));

  server.advanceClock(HOUR_MS);
  await phone.session.sync();
  await expect.poll(alarms).toHaveLength(65);
});

test("the server's reminder is raised only where no alarm rang", async ({ server, openPhone }) => {
  const rang = complaintId('open');
  const broughtForward = await planVisit(server, complaintId('lowPriority'), 30);
  const attended = await planVisit(server, complaintId('outOfWarranty'), 1);
  const phone = await openPhone('technician');
  const alarms = alarmsOn(phone);
  const raised = raisedOn(phone);
  await expect.poll(alarms).toHaveLength(2);

  phone.goOffline();
  server.advanceClock(3.5 * HOUR_MS);
  await moveVisit(server, broughtForward, 1);
  expect(await runJobs(server.services)).toMatchObject({ reminders: 3 });
  await phone.session.submit('checkIn', attended);
  await phone.goOnline();

  await expect
    .poll(() => raised.map(({ data }) => data))
    .toEqual([{ type: 'visit-pending', complaintId: broughtForward.complaintId }]);
  expect(phone.get(phone.session.notifications.list)).toContainEqual(
    expect.objectContaining({ type: 'visit-pending', complaintId: rang }),
  );
});

test("when an alarm cannot be set, the server's reminder is raised", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const raised = raisedOn(phone);
  phone.session.notifications.remindWith({
    set: () => Promise.reject(new Error('Not allowed')),
    cancel: async () => {},
  });

  server.advanceClock(3.5 * HOUR_MS);
  await phone.session.sync();
  await runJobs(server.services);
  await phone.session.sync();
  await expect.poll(() => raised).toMatchObject([{ title: 'Visit coming up' }]);
});
