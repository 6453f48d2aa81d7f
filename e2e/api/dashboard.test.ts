import { randomUUID } from 'node:crypto';
import { act } from '@fsc/dev/sample/act';
import { sampleId } from '@fsc/dev/sample/ids';
import { wasFixedFirstTime } from '@fsc/domain/dashboard/first-time-fix';
import { addDays, addHours, dayOf, instantOfWallTime } from '@fsc/domain/time/calendar';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../support/sample';
import type { TestServer } from '../support/server';
import { test } from './fixtures';

const ZONE = 'Asia/Kolkata';
const INVERTER = 'Helio 5 kW inverter';
const BATTERY = 'Urja 5 kWh battery';
const nashik = sampleId('region', 'Nashik');

/** 2 to 29 March 2020 is four weeks from a Monday, and before any of the sample's units. */
const MARCH = 'from=2020-03-02&to=2020-03-29';
const RESOLVED_IN_MARCH = 'resolvedFrom=2020-03-02&resolvedTo=2020-03-29';

/** All are P2, due in 72 hours. Times are the organisation's. */
const jobs = {
  // Opened the minute before the period, and resolved within it.
  early: { unit: 'INV-A00', opened: '03-01T23:59', hours: 10, visits: 1 },
  // Its unit comes back 30 days and a minute after Resolve, which is too late to count.
  clean: { unit: 'INV-B00', opened: '03-02T00:00', hours: 20, visits: 1 },
  // Its unit comes back exactly 30 days after Resolve.
  repeated: { unit: 'INV-C00', opened: '03-08T23:59', hours: 30, visits: 1 },
  twoVisitsLate: { unit: 'BAT-D00', opened: '03-10T09:00', hours: 73, visits: 2 },
  reopened: { unit: 'BAT-E00', opened: '03-11T09:00', hours: 72, visits: 1, reopened: true },
  byPhone: { unit: 'BAT-E00', opened: '03-24T09:00', hours: 2, visits: 0 },
  inNashik: { unit: 'INV-F00', opened: '03-25T09:00', hours: 100, visits: 1, inNashik: true },
  // Opened in the period's last minute, and resolved after it.
  last: { unit: 'INV-G00', opened: '03-29T23:59', hours: 5, visits: 1 },
  afterClean: { unit: 'INV-B00', opened: '04-01T20:01' },
  afterRepeated: { unit: 'INV-C00', opened: '04-09T05:59' },
};

const idOf = (name: string) => sampleId('dashboard', name);

async function playJob(server: TestServer, name: string, job, opened: string) {
  const by = job.inNashik ? 'supervisor2' : 'supervisor';
  const id = idOf(name);
  const run = (hours: number, command, input) =>
    act({ ...server.services, clock: { now: () => addHours(opened, hours) } }, by, command, input);
  const move = (hours: number, from, to) =>
    run(hours, 'changeStatus', { complaintId: id, from, to, note: 'Again' });

  async function resolve(hours: number) {
    await run(hours, 'addWorkLog', newLog(id, 'Fixed', 'resolution'));
    await run(hours, 'recordSignOff', await newSignOff(id));
    await move(hours, 'InProgress', 'Resolved');
  }

  const input = newComplaint({ id, serialNo: job.unit, assigneeId: userId(by) });
  input.unit.installDate = '2019-01-01';
  input.unit.modelId = sampleId('model', job.unit.startsWith('BAT') ? BATTERY : INVERTER);
  if (job.inNashik) input.customer.regionId = nashik;
  await run(0, 'createComplaint', input);
  if (!job.hours) return;

  await move(0, 'Open', 'InProgress');
  for (let count = 0; count < job.visits; count += 1) {
    const visit = { id: randomUUID(), complaintId: id };
    await run(1, 'checkIn', visit);
    await run(1, 'checkOut', { ...visit, outcome: 'Done' });
  }
  if (job.reopened) {
    await resolve(2);
    await move(3, 'Resolved', 'InProgress');
  }
  await resolve(job.hours);
}

async function playMarch(server: TestServer) {
  for (const [name, job] of Object.entries(jobs)) {
    await playJob(server, name, job, instantOfWallTime(`2020-${job.opened}`, ZONE));
  }
}

async function listed(caller, query: string) {
  const ids = (await caller.get(`/api/complaints?${query}`)).body.items.map(({ id }) => id);
  return ids.map((id) => Object.keys(jobs).find((name) => idOf(name) === id)).toReversed();
}

test('each figure matches the worked data set, and leads to its complaints', async ({ server }) => {
  await playMarch(server);
  const pune = await server.as('supervisor');

  expect((await pune.get(`/api/dashboard?${MARCH}`)).body).toMatchObject({
    opened: 6,
    resolved: 6,
    trend: [
      { from: '2020-03-02', to: '2020-03-08', opened: 2, resolved: 2 },
      { from: '2020-03-09', to: '2020-03-15', opened: 2, resolved: 3 },
      { from: '2020-03-16', to: '2020-03-22', opened: 0, resolved: 0 },
      { from: '2020-03-23', to: '2020-03-29', opened: 2, resolved: 1 },
    ],
    sla: { met: 5, missed: 1 },
    // The middle of 2, 10, 20, 30, 72 and 73.
    medianHoursToResolve: 25,
    firstTimeFix: { met: 2, missed: 3 },
    models: [
      { name: BATTERY, complaints: 3, units: 2 },
      { name: INVERTER, complaints: 3, units: 4 },
    ],
  });

  const resolved = (filter: string) => listed(pune, `${RESOLVED_IN_MARCH}&${filter}`);
  expect(await resolved('slaBreached=true')).toEqual(['twoVisitsLate']);
  expect(await resolved('firstTimeFix=true')).toEqual(['early', 'clean']);
  expect(await resolved('firstTimeFix=false')).toEqual(['repeated', 'twoVisitsLate', 'reopened']);
  const inverters = `createdFrom=2020-03-02&createdTo=2020-03-29&modelId=${sampleId('model', INVERTER)}`;
  expect(await listed(pune, inverters)).toEqual(['clean', 'repeated', 'last']);

  const onDevice = {
    early: true,
    clean: true,
    repeated: false,
    twoVisitsLate: false,
    reopened: false,
    byPhone: undefined,
    afterClean: undefined,
  };
  for (const [name, verdict] of Object.entries(onDevice)) {
    expect(wasFixedFirstTime(await pune.complaint(idOf(name))), name).toBe(verdict);
  }
});

test('every figure obeys row access', async ({ server }) => {
  await playMarch(server);
  const ask = async (username, more = '') =>
    (await server.as(username)).get(`/api/dashboard?${MARCH}${more}`);

  const own = (await ask('supervisor2')).body;
  expect(own).toMatchObject({
    opened: 1,
    sla: { met: 0, missed: 1 },
    medianHoursToResolve: 100,
    firstTimeFix: { met: 1, missed: 0 },
    models: [{ name: INVERTER, complaints: 1, units: 1 }],
  });
  expect((await ask('admin', `&regionId=${nashik}`)).body).toEqual({ ...own, regionId: nashik });
  expect((await ask('admin')).body).toMatchObject({
    opened: 7,
    sla: { met: 5, missed: 2 },
    medianHoursToResolve: 30,
    models: [{ units: 2 }, { complaints: 4, units: 5 }],
  });

  const other = (await ask('supervisor', `&regionId=${nashik}`)).body;
  expect(other).toMatchObject({ opened: 0, resolved: 0, medianHoursToResolve: null, models: [] });
  expect(other.backlog.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0]);
  expect((await ask('technician')).status).toBe(403);
});

test('the backlog is banded by calendar days, and each band is a list filter', async ({
  server,
}) => {
  // At noon 60 days on, Nashik's two sample complaints are both over 30 days old.
  const today = addDays(dayOf(server.services.clock.now(), ZONE), 60);
  server.advanceClock(Date.parse(instantOfWallTime(`${today}T12:00`, ZONE)) - Date.now());
  const edges = {
    0: '00:00',
    1: '23:59',
    2: '00:00',
    3: '23:59',
    7: '00:00',
    8: '23:59',
    30: '00:00',
    31: '23:59',
  };
  for (const [age, clock] of Object.entries(edges)) {
    const opened = instantOfWallTime(`${addDays(today, -Number(age))}T${clock}`, ZONE);
    await playJob(server, age, { unit: `AGED-${age}-DAYS`, inNashik: true }, opened);
  }

  const caller = await server.as('supervisor2');
  const { backlog } = (await caller.get(`/api/dashboard?${MARCH}`)).body;
  expect(backlog.map(({ count }) => count)).toEqual([1, 2, 2, 2, 3]);
  for (const { label: _label, count, ...dates } of backlog) {
    const query = new URLSearchParams({ ...dates, status: 'Open,InProgress' });
    expect(await listed(caller, String(query))).toHaveLength(count);
  }
});

test('the kept facts follow every kind of correction, and equal a rebuild', async ({ server }) => {
  const { services } = server;
  const rowsOf = (table) => services.db.rows(sql`select * from ${table} order by id`);
  const job = complaintId('resolved');
  const { customerId, unitId } = await (await server.as('admin')).complaint(job);
  const { customer: _customer, unit: _unit, ...repeat } = newComplaint({ serialNo: 'INV-22410' });

  const corrections = [
    () => act(services, 'supervisor', 'createComplaint', repeat),
    () =>
      act(services, 'supervisor', 'moveComplaint', {
        complaintId: repeat.id,
        serialNo: 'INV-41062',
        reason: 'Wrong unit',
      }),
    () => act(services, 'supervisor', 'changePriority', { complaintId: job, priority: 'P1' }),
    () => act(services, 'supervisor', 'checkIn', { id: randomUUID(), complaintId: job }),
    () =>
      act(services, 'supervisor', 'changeStatus', {
        complaintId: job,
        from: 'Resolved',
        to: 'InProgress',
        note: 'Again',
      }),
    () => act(services, 'admin', 'moveCustomer', { customerId, regionId: nashik }),
    () =>
      services.db.rows(
        sql`update units set model_id = ${sampleId('model', BATTERY)} where id = ${unitId}`,
      ),
  ];
  for (const correct of corrections) {
    const before = await rowsOf(sql`complaint_facts`);
    await correct();
    expect(await rowsOf(sql`complaint_facts`)).not.toEqual(before);
    expect(await rowsOf(sql`complaint_facts`)).toEqual(await rowsOf(sql`complaint_facts_source`));
  }

  const kept = await rowsOf(sql`complaint_facts`);
  await services.db.rows(sql`delete from complaint_facts`);
  await services.db.rows(sql`select rebuild_complaint_facts()`);
  expect(await rowsOf(sql`complaint_facts`)).toEqual(kept);
});

test('a period that is backwards, too long or no date is refused by name', async ({ server }) => {
  const admin = await server.as('admin');
  const refusal = async (query: string) => (await admin.get(`/api/dashboard?${query}`)).body.detail;
  expect(await refusal('from=2026-02-02&to=2026-02-01')).toBe(
    'The period cannot end before it starts',
  );
  expect(await refusal('from=2020-01-01&to=2026-02-01')).toBe(
    'The period can be up to three years',
  );
  expect(await refusal('from=2026-02-30&to=2026-03-01')).toBe('From must be a real date');
});

test('a blank regionId is ignored', async ({ server }) => {
  const admin = await server.as('admin');
  const expected = (await admin.get(`/api/dashboard?${MARCH}`)).body;

  expect((await admin.get(`/api/dashboard?${MARCH}&regionId=`)).body).toEqual(expected);
});
