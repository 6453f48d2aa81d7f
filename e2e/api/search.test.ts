import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { copyComplaint } from '../support/copies';
import { complaintId, newComplaint, userId } from '../support/sample';
import { test } from './fixtures';

async function found(caller, params: Record<string, string>) {
  const { status, body } = await caller.get(`/api/complaints?${new URLSearchParams(params)}`);
  expect(status, JSON.stringify(body)).toBe(200);
  return body.items.map(({ id }) => id);
}

async function serialsFound(caller, q: string) {
  const { body } = await caller.get(`/api/sites?${new URLSearchParams({ q })}`);
  return body.items.map(({ unit }) => unit.serialNo);
}

async function logFor(caller, customer: object, overrides = {}) {
  const input = newComplaint(overrides);
  Object.assign(input.customer, customer);
  expect((await caller.command('createComplaint', input)).status).toBe(200);
  return input;
}

test('lists what each role may read, newest first, with the fields of a complaint', async ({
  server,
}) => {
  const blank = 'q=&status=&assigneeId=&createdFrom=&createdTo=&visitFrom=&visitTo=&after=';
  const nashik = await server.as('supervisor2');
  const { body } = await nashik.get(`/api/complaints?${blank}`);

  expect(body.next).toBeNull();
  expect(body.items.map(({ id }) => id)).toEqual([
    complaintId('nashikUnassigned'),
    complaintId('nashikInProgress'),
  ]);
  expect(await nashik.complaint(body.items[0].id)).toMatchObject(body.items[0]);
  expect(body.items[0]).toMatchObject({
    description: expect.stringContaining('Rats'),
    nextAction: null,
    customer: { name: 'Lata Gaikwad' },
    unit: { serialNo: 'PMP-61930' },
  });

  const pune = { q: 'joshi', regionId: sampleId('region', 'Pune') };
  expect(await found(nashik, pune)).toEqual([]);
  expect(await found(await server.as('technician'), pune)).toEqual([complaintId('open')]);
  expect(await found(await server.as('admin'), pune)).toHaveLength(2);
  expect(await found(await server.as('newcomer'), {})).toEqual([]);
});

test('finds complaints and sites however the words and numbers are typed', async ({ server }) => {
  const desk = await server.as('supervisor');
  const { id, serialNo } = await logFor(
    desk,
    { name: 'José M. D’Souza', phone: '088050 61234' },
    { serialNo: 'ZX-700-451' },
  );

  for (const q of [
    'JOSE',
    "d'souza",
    'dsouza jose',
    'ouz',
    'zx 700451',
    '७००४५१',
    '8805061234',
    '+91 88050 61234',
    '918805061234',
    '0091-88050-61234',
    '+91 880',
  ]) {
    expect(await found(desk, { q }), q).toEqual([id]);
    expect(await serialsFound(desk, q), q).toEqual([serialNo]);
  }
  for (const q of ['x', 'zx', (await desk.complaint(id)).ticketNo.toLowerCase()]) {
    expect(await found(desk, { q }), q).toEqual([id]);
  }
  for (const q of ['%', '_', '*', '\\', 'J%za', 'J_se', "'; --", '\0', '7705061234']) {
    expect(await found(desk, { q }), q).toEqual([]);
  }
  expect(await serialsFound(desk, '098220 10431')).toEqual(['INV-20931']);
  expect(await found(desk, { q: 'शिंदे' })).toEqual([complaintId('breached')]);
  expect(await serialsFound(await server.as('supervisor2'), 'jose')).toEqual([]);
});

test('date filters include both end days in the organisation’s zone', async ({ server }) => {
  const desk = await server.as('supervisor');
  const times = ['03-09T23:59:59', '03-10T00:00:00', '03-11T23:59:59', '03-12T00:00:00'];
  const ids = [];
  for (const time of times) {
    const { id } = await logFor(desk, {}, { assigneeId: userId('technician') });
    const visitId = randomUUID();
    const plannedAt = new Date(Date.now() + 3_600_000).toISOString();
    await desk.command('planVisit', { id: visitId, complaintId: id, plannedAt });
    // The visits are dated a year before their complaints, as a slip of the finger could do.
    await server.services.db.rows(sql`
      with moved as (update visits set planned_at = ${`2024-${time}+05:30`} where id = ${visitId})
      update complaints set created_at = ${`2025-${time}+05:30`} where id = ${id}`);
    ids.push(id);
  }

  const inside = [ids[2], ids[1]];
  for (const q of ['', 'bhosale']) {
    expect(await found(desk, { q, createdFrom: '2025-03-10', createdTo: '2025-03-11' })).toEqual(
      inside,
    );
    expect(await found(desk, { q, visitFrom: '2024-03-10', visitTo: '2024-03-11' })).toEqual(
      inside,
    );
  }
});

test('refuses a filter that it cannot read, naming the cause', async ({ server }) => {
  const desk = await server.as('supervisor');
  for (const [query, detail] of [
    ['status=Open,Done', /^Status must be/],
    ['createdFrom=2026-02-30', /^Created from must be a real date/],
    ['visitFrom=2026-02-03&visitTo=2026-02-02', /^Visit to cannot be before Visit from/],
    ['assigneeId=ravi', /^assigneeId must be a UUID/],
    ['after=99999999999999999999_1', /^after must be/],
    ['q=a&q=b', /^Search for/],
    [`q=${'a'.repeat(201)}`, /^Search for up to 200/],
    ['stauts=Open', /^stauts is not allowed/],
  ] as const) {
    const { body } = await desk.get(`/api/complaints?${query}`);
    expect(body).toMatchObject({ code: 'invalid-input', detail: expect.stringMatching(detail) });
  }
});

test('pages hold 50 and miss nothing, though all were created in the same microsecond', async ({
  server,
}) => {
  const desk = await server.as('supervisor');
  await copyComplaint(server, complaintId('closedWithFuse'), 100);

  for (const [query, sizes] of [
    ['q=old', [50, 50]],
    ['q=ol&status=Closed', [50, 50]],
    ['', [50, 50, 9]],
  ] as const) {
    const pages = [];
    for (let after = ''; after !== null;) {
      const { body } = await desk.get(`/api/complaints?${query}&after=${after}`);
      pages.push(body.items.map(({ id }) => id));
      after = body.next;
    }
    expect(pages.map(({ length }) => length)).toEqual(sizes);
    expect(new Set(pages.flat()).size).toBe(pages.flat().length);
  }
});

test('case 22: a unit swapped twice is found by every serial that it has had', async ({
  server,
}) => {
  const id = complaintId('inProgress');
  const technician = await server.as('technician');
  const serials = ['INV-31877', 'INV-50001', 'INV-50002'];
  const [photo] = await server.services.db.rows<{ id: string }>(
    sql`update evidence set tag = 'replacement' where complaint_id = ${id} returning id`,
  );
  const swaps = [0, 1].map((index) => ({
    oldSerial: serials[index],
    newSerial: serials[index + 1],
  }));
  for (const swap of swaps) {
    await technician.command('recordReplacement', {
      ...swap,
      id: randomUUID(),
      complaintId: id,
      evidenceIds: [photo.id],
    });
  }

  for (const caller of [technician, await server.as('supervisor')]) {
    for (const q of serials) {
      expect(await found(caller, { q })).toEqual([id]);
      expect(await serialsFound(caller, q)).toEqual(['INV-50002']);
    }
  }
  expect((await technician.complaint(id)).replacements).toMatchObject(swaps);
});

test('search follows a rename, a move and two changes that overlap in time', async ({ server }) => {
  const { db } = server.services;
  const admin = await server.as('admin');
  const { id, customer, unit } = await logFor(admin, {});

  await admin.command('editCustomer', { customerId: customer.id, name: 'Zoya Qureshi' });
  await admin.command('moveCustomer', {
    customerId: customer.id,
    regionId: sampleId('region', 'Nashik'),
  });
  expect(await found(admin, { q: 'bhosale' })).toEqual([]);
  expect(await found(await server.as('supervisor'), { q: 'qureshi' })).toEqual([]);
  expect(await found(await server.as('supervisor2'), { q: 'qureshi' })).toEqual([id]);

  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const { second } = await db.transaction(async (tx) => {
    await tx.rows(sql`update customers set phone = '7001002003' where id = ${customer.id}`);
    const overlapping = db.rows(sql`update units set serial_no = 'LATE-01' where id = ${unit.id}`);
    await expect.poll(() => db.rows(waiting)).toHaveLength(1);
    return { second: overlapping };
  });
  await second;
  expect(await found(admin, { q: '7001002003' })).toEqual([id]);
  expect(await found(admin, { q: 'late01' })).toEqual([id]);
});
