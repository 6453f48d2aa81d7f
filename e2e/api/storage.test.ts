import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sumBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { faultyPlatform, loseReply } from '../support/faulty-platform';
import { makePhoto } from '../support/media-files';
import { complaintId, newLog, userId } from '../support/sample';
import { test } from './fixtures';
import { capture, uploadsOn } from './media-phone';

const MB = 1024 * 1024;
const id = complaintId('open');
const logsOn = (phone) => phone.complaint(id).workLogs.map(({ text }) => text);

async function queueLogs(phone, texts) {
  phone.goOffline();
  for (const text of texts) await phone.session.submit('addWorkLog', newLog(id, text));
}

const killPoints = {
  'before the send': (platform) =>
    platform.faults.set('/api/sync', () => Promise.reject(new Error('Killed'))),
  'after the send': (platform) => platform.faults.set('/api/sync', loseReply),
  'before the reply is stored whole'(platform) {
    platform.storage.removeMany = () => Promise.reject(new Error('Killed'));
  },
};

for (const [moment, dieThere] of Object.entries(killPoints)) {
  test(`case 3: an app that is killed ${moment} sends each log once`, async ({
    server,
    openPhone,
  }) => {
    const platform = faultyPlatform(server.url);
    const storage = { ...platform.storage };
    const killed = await openPhone('technician', platform);
    await queueLogs(killed, 'abc');
    dieThere(platform);
    await killed.goOnline();
    expect(killed.unsent()).toHaveLength(3);
    await killed.client.close();

    platform.faults.clear();
    const phone = await openPhone(undefined, { ...platform, storage });
    await phone.session.sync();
    expect(phone.unsent()).toEqual([]);
    expect(logsOn(phone)).toEqual(['a', 'b', 'c']);
  });
}

test('a command is not replayed on a document that already includes it', async ({ openPhone }) => {
  const phone = await openPhone('technician');
  const visit = { id: randomUUID(), complaintId: id, plannedAt: '2099-01-01T10:00Z' };
  phone.goOffline();
  await phone.session.submit('editComplaint', { complaintId: id, nextAction: 'Call first' });
  await phone.session.submit('planVisit', { ...visit, nextAction: 'Bring a ladder' });
  phone.platform.storage.removeMany = () => Promise.reject(new Error('Killed'));

  await phone.goOnline();

  expect(phone.unsent()).toHaveLength(2);
  expect(phone.complaint(id).nextAction).toBe('Bring a ladder');
});

test('case 4: work saved just after a launch on slow storage joins what is there', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const earlier = await openPhone('technician', platform);
  await queueLogs(earlier, 'abc');
  await earlier.client.close();

  const { getMany } = platform.storage;
  platform.storage.getMany = (keys) => getMany(keys).finally(() => new Promise(setImmediate));
  const phone = await openPhone(undefined, platform);
  await Promise.all([queueLogs(phone, 'd'), queueLogs(phone, 'e')]);

  await phone.goOnline();
  expect(phone.unsent()).toEqual([]);
  expect(logsOn(phone)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('case 5: on full storage the list still opens offline, and the cache gives way to work', async ({
  server,
  openPhone,
}) => {
  const { db } = server.services;
  await db.rows(sql`
    with new_units as (
      insert into units (id, customer_id, model_id, serial_no, former_serials, install_date, warranty_end)
      select gen_random_uuid(), customer_id, model_id, 'MANY-' || n, '{}', install_date, warranty_end
      from units, generate_series(1, 3000) n where serial_no = 'PNL-5540-0187' returning *)
    insert into complaints
    select copy.* from complaints c, new_units u, jsonb_populate_record(c, jsonb_build_object(
      'id', u.id, 'unit_id', u.id, 'ticket_no', u.serial_no, 'version', u.version)) copy
    where c.id = ${complaintId('lowPriority')}`);
  await db.rows(sql`
    insert into work_logs (id, complaint_id, author_id, type, text, reopen_count, created_at, received_at)
    values (gen_random_uuid(), ${complaintId('unassigned')}, ${userId('supervisor')}, 'note',
      repeat('x', ${2 * MB}), 0, now(), now())`);

  const platform = faultyPlatform(server.url);
  const { disk, storage } = platform;
  const { setMany } = storage;
  let capacity = MB;
  storage.setMany = async (entries) => {
    const texts = Object.values(entries);
    if (texts.some(({ length }) => length > 2 * MB)) throw new Error('Value too large');
    if (sumBy([...disk.values(), ...texts], ({ length }) => length) > capacity)
      throw new Error('Disk full');
    await setMany(entries);
  };

  const online = await openPhone('supervisor', platform);
  const listed = (phone) => phone.get(phone.session.view).complaints.size;
  expect(listed(online)).toBe(1000);
  await queueLogs(online, Array(20).fill('x'.repeat(4000)));
  await online.client.close();

  const phone = await openPhone(undefined, platform);
  expect(listed(phone)).toBeGreaterThan(100);
  expect(phone.get(phone.session.catalogues.parts).size).toBeGreaterThan(0);
  expect(phone.unsent()).toHaveLength(20);

  capacity = 0;
  expect((await phone.session.submit('addWorkLog', newLog(id))).detail).toMatch(/^Not saved/);
  server.advanceClock(60 * 60 * 1000);
  await phone.goOnline();
  expect(phone.unsent()).toEqual([]);
  expect(logsOn(phone)).toHaveLength(20);
});

/** Makes every write to `platform.storage` fail until a key is removed. */
function fillStorage({ disk, storage }) {
  const { setMany } = storage;
  const keyLimit = disk.size;
  storage.setMany = (entries) =>
    disk.size < keyLimit ? setMany(entries) : Promise.reject(new Error('Disk full'));
}

test('full storage does not evict the complaint that the new work is for', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  fillStorage(platform);

  await queueLogs(phone, 'a');
  await phone.client.close();

  const relaunched = await openPhone(undefined, platform);
  expect(relaunched.complaint(id)).toMatchObject({ workLogs: [{ text: 'a' }] });
});

test('on full storage the cache gives way to a photo', async ({ server, openPhone }) => {
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  phone.goOffline();
  fillStorage(platform);

  expect(await capture(phone, await makePhoto())).toBeUndefined();
  expect(uploadsOn(phone)).toHaveLength(1);
});

test('no single damaged value stops the app from opening and sending the rest', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  const earlier = await openPhone('technician', platform);
  await queueLogs(earlier, 'abcd');
  const [, cutShort, unreadable] = earlier.unsent();
  await earlier.client.close();

  const { disk, storage } = platform;
  const user = userId('technician');
  for (const key of [`${user}/outbox/${cutShort.id}`, `${user}/documents/complaints/${id}`]) {
    disk.set(key, disk.get(key).slice(0, 40));
  }
  disk.set(`${user}/outbox#revision`, '\0\0');
  const { getMany } = storage;
  storage.getMany = (keys) =>
    keys.includes(`${user}/outbox/${unreadable.id}`)
      ? Promise.reject(new Error('I/O'))
      : getMany(keys);

  const phone = await openPhone(undefined, platform);
  await phone.session.submit('addWorkLog', newLog(complaintId('inProgress'), 'e'));
  expect(phone.unsent()).toMatchObject(['a', 'd', 'e'].map((text) => ({ input: { text } })));
  await phone.goOnline();
  expect(logsOn(phone)).toEqual(['a', 'd']);

  await phone.session.discard(cutShort);
  expect(phone.get(phone.session.damagedEntryIds)).toEqual([unreadable.id]);
});

test('damaged tokens lead to sign-in and keep the unsent work', async ({ server, openPhone }) => {
  const platform = faultyPlatform(server.url);
  const earlier = await openPhone('technician', platform);
  await queueLogs(earlier, 'a');
  await earlier.client.close();
  await platform.secrets.write('{"userId":');

  const signedOut = await openPhone(undefined, platform);
  await signedOut.goOnline();
  await expect.poll(() => signedOut.session).toBeNull();
  await signedOut.client.close();
  expect(logsOn(await openPhone('technician', platform))).toEqual(['a']);
});

test('a sign-out that was cut short wipes its cache at the next launch', async ({
  server,
  openPhone,
}) => {
  const platform = faultyPlatform(server.url);
  await (await openPhone('technician', platform)).client.close();
  platform.disk.delete('account/current');

  await openPhone(undefined, platform);
  expect([...platform.disk.values()].join()).not.toContain('INV-20931');
});

// Phones update late. Never edit a saved outbox: add one for each new stored format.
test('an outbox saved in format 1 is sent whole', async ({ server, openPhone }) => {
  const saved = JSON.parse(
    await readFile(new URL('outbox-format-1.json', import.meta.url), 'utf8'),
  );
  const platform = faultyPlatform(server.url);
  for (const [key, value] of Object.entries(saved)) platform.disk.set(key, JSON.stringify(value));

  const phone = await openPhone('technician', platform);

  expect(phone.unsent()).toEqual([]);
  const applied = await server.services.db.rows(
    sql`select from receipts where answer ->> 'outcome' = 'applied'`,
  );
  expect(applied).toHaveLength(Object.keys(saved).length - 1);
  expect(phone.complaint(id)).toMatchObject({
    status: 'Resolved',
    unit: { serialNo: 'INV-70001' },
  });
});
