import { sampleId } from '@fsc/dev/sample/ids';
import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { swapUnit } from '../support/field-work';
import { signInOverHttp } from '../support/http';
import { complaintId, userId } from '../support/sample';
import type { TestServer } from '../support/server';
import { exported, sendFile, unitsCsv } from '../support/sheets';
import { test } from './fixtures';

function importEvents({ services }: TestServer) {
  return services.db.rows(sql`select * from audit_events where action = 'importRows' order by id`);
}

function newSites({ services }: TestServer) {
  return services.db.rows(sql`
    select u.serial_no, u.warranty_end, cu.* from units u join customers cu on cu.id = u.customer_id
    where u.serial_no like 'NEW-%' order by u.serial_no`);
}

function manyUnits(count: number) {
  return range(count).map((n) => ({
    serialNo: `NEW-${10_000 + n}`,
    customerName: `Owner ${n % 300}`,
  }));
}

test('units with the same customer name, phone and region share a customer', async ({ server }) => {
  const admin = await server.as('admin');
  const file = unitsCsv(
    { serialNo: 'new-00001' },
    {
      serialNo: 'NEW-00002',
      customerName: 'ASHA  BHOSALE',
      phone: '+91 98765 43210',
      lat: '18.5',
      lng: '73.8',
    },
    { serialNo: 'NEW-00003', region: 'nashik', warrantyEnd: '2031-01-01' },
    { serialNo: 'NEW-00004', phone: '9000043210' },
  );
  expect((await sendFile(admin, 'units', file)).body).toMatchObject({ saved: true, created: 4 });
  const later = await sendFile(
    admin,
    'units',
    unitsCsv({ serialNo: 'NEW-00005', address: 'Farm' }),
  );
  expect(later.body.rows[0].note).toBe('Asha Bhosale already has another address, which is kept');

  const sites = await newSites(server);
  expect(sites.map(({ id }) => id === sites[0].id)).toEqual([true, true, false, false, true]);
  expect(sites[0]).toMatchObject({ warranty_end: '2029-02-28', lat: 18.5, address: '5 FC Road' });
  expect(sites[2].warranty_end).toBe('2031-01-01');
});

test.for([
  { mode: 'a dry run', query: '?dryRun=true', rowsBetween: 600 },
  { mode: 'an import', query: '', rowsBetween: 0 },
  { mode: 'an import', query: '', rowsBetween: 300 },
])(
  "$mode reports a customer's second pin, $rowsBetween rows after the first",
  async ({ query, rowsBetween }, { server }) => {
    const admin = await server.as('admin');
    await sendFile(admin, 'units', unitsCsv({ serialNo: 'NEW-00001' }, { serialNo: 'NEW-00002' }));
    const file = unitsCsv(
      { serialNo: 'NEW-00001', lat: '18.5', lng: '73.8' },
      ...manyUnits(rowsBetween),
      { serialNo: 'NEW-00002', lat: '19.9', lng: '73.7' },
    );

    const { body } = await sendFile(admin, `units${query}`, file);

    expect(body.rows.at(-1).note).toBe('Asha Bhosale already has another pin, which is kept');
  },
);

test('a dry run saves nothing, and a second import changes nothing', async ({ server }) => {
  const admin = await server.as('admin');
  const file = unitsCsv(...manyUnits(600));

  const dryRun = await sendFile(admin, 'units?dryRun=true', file);
  expect(dryRun.body).toMatchObject({ saved: false, created: 600 });
  expect(await newSites(server)).toEqual([]);

  await Promise.all([sendFile(admin, 'units', file), sendFile(admin, 'units', file)]);
  const [sites, events] = [await newSites(server), await importEvents(server)];
  expect(new Set(sites.map(({ id }) => id)).size).toBe(300);
  expect(events.flatMap(({ changes }) => changes)).toHaveLength(900);
  expect(events).toContainEqual(
    expect.objectContaining({ actor_id: userId('admin'), detail: 'Units, rows 2–251' }),
  );

  expect((await sendFile(admin, 'units', file)).body).toMatchObject({ created: 0, unchanged: 600 });
  expect([await newSites(server), await importEvents(server)]).toEqual([sites, events]);
});

test('an old file undoes no swap, no correction and no warranty date', async ({ server }) => {
  const admin = await server.as('admin');
  const file = (await admin.get('/api/exports/units.csv')).body;
  const { id, unit } = await admin.complaint(complaintId('inProgress'));
  await swapUnit(await server.as('supervisor'), id, 'SWAPPED-IN');
  const { customerId } = await admin.complaint(complaintId('open'));
  await admin.command('editCustomer', { customerId, phone: '9000000001', lat: 18.1, lng: 73.1 });
  await sendFile(admin, 'models', 'name,warrantyMonths\nHelio 5 kW inverter,12');
  const before = await exported(admin, 'units');

  const { body } = await sendFile(admin, 'units?column.warrantyEnd=', file);

  expect(body).toMatchObject({ created: 0, updated: 0, skipped: 1 });
  expect(body.rows.find(({ key }) => key === unit.serialNo).note).toBe('Replaced by SWAPPED-IN');
  expect(await exported(admin, 'units')).toEqual(before);
});

test('one bad row stops the whole file, and every error is named', async ({ server }) => {
  const file = unitsCsv(
    ...manyUnits(300),
    { serialNo: '1.22334E+11', phone: '9.19877E+11' },
    { model: 'Helio 35 kW inverter', region: 'Goa', installDate: '31/02/2024', address: '' },
    { serialNo: 'new-10000', phone: '12' },
    { serialNo: 'INV-20931' },
    { serialNo: 'NEW-00002', warrantyEnd: '2020-01-01' },
    { serialNo: 'NEW-00003', lat: '18.5' },
    { serialNo: 'NEW-00004', customerName: '???? ????', warrantyEnd: '#REF!' },
    { serialNo: 'NEW-00005', address: '5, FC Road', lat: '18.5', lng: '73.8' },
  );
  const { status, headers, body } = await sendFile(await server.as('admin'), 'units', file);

  expect([status, body.code]).toEqual([422, 'import-refused']);
  expect(headers.get('content-type')).toContain('application/problem+json');
  expect(
    body.errors.map(({ row, column, message }) => `${row} ${column}: ${message.split('. ')[0]}`),
  ).toEqual([
    '302 serialNo: A spreadsheet turned this into scientific notation and lost digits',
    '302 phone: A spreadsheet turned this into scientific notation and lost digits',
    '303 model: No model has this name',
    '303 installDate: Install date must be a real date',
    '303 address: Address is required',
    '303 region: No region has this name',
    '304 serialNo: Row 2 has the same serial',
    '304 phone: Phone must be 7–15 digits',
    '305 serialNo: Serial already in use',
    '306 warrantyEnd: Warranty cannot end before the install date',
    '307 lng: Give both latitude and longitude, or neither',
    '308 warrantyEnd: The cell holds a spreadsheet error, not a value',
    '308 customerName: Letters were lost or garbled when the file was saved',
    '309 null: The row has more cells than the header',
  ]);
  expect([await newSites(server), await importEvents(server)]).toEqual([[], []]);
});

test('a fault in the last batch leaves none of the earlier ones', async ({ server }) => {
  await server.services.db.rows(sql`alter table units add check (serial_no <> 'NEW-10599')`);
  server.services.log.level = 'silent';

  const { status } = await sendFile(await server.as('admin'), 'units', unitsCsv(...manyUnits(600)));

  expect(status).toBe(500);
  expect([await newSites(server), await importEvents(server)]).toEqual([[], []]);
});

test('progress is streamed to a caller that asks for it', async ({ server }) => {
  const { accessToken } = await server.as('admin');
  const response = await fetch(`${server.url}/api/imports/units`, {
    method: 'POST',
    headers: { accept: 'application/x-ndjson', authorization: `Bearer ${accessToken}` },
    body: unitsCsv(...manyUnits(300)),
  });
  const lines = (await response.text()).trim().split('\n');

  expect(lines.map(JSON.parse)).toMatchObject([
    { progress: { stage: 'saving', done: 250, total: 300 } },
    { progress: { stage: 'saving', done: 300 } },
    { report: { saved: true, created: 300 } },
  ]);
});

test('new users get temporary passwords, once, and the last admin stays', async ({ server }) => {
  const admin = await server.as('admin');
  const file =
    'username,name,role,region\n Nisha ,निशा राव,Service Engineer,Pune\nnewcomer,Sneha Jadhav,technician,Nashik';
  expect((await sendFile(admin, 'users?dryRun=true', file)).body.passwords).toEqual([]);

  const { passwords, rows } = (await sendFile(admin, 'users', file)).body;
  expect(rows[1]).toMatchObject({ outcome: 'updated', note: 'Region: Pune → Nashik' });
  expect(passwords).toHaveLength(1);
  expect((await sendFile(admin, 'users', file)).body).toMatchObject({
    unchanged: 2,
    passwords: [],
  });

  const { user } = await signInOverHttp(server.url, 'nisha', passwords[0].password);
  expect(user).toMatchObject({ name: 'निशा राव', role: 'supervisor', mustChangePassword: true });
  expect(JSON.stringify(await importEvents(server))).not.toContain(passwords[0].password);

  const refused =
    'username,name,role,region\nadmin,Meera,technician,Pune\na,A,technician,\nb,B,,Pune';
  expect(
    (await sendFile(admin, 'users', refused)).body.errors.map(({ message }) => message),
  ).toEqual([
    'The last active admin cannot be demoted or deactivated',
    'Technicians and supervisors need a region',
    'A new user needs a role: technician, supervisor or admin',
  ]);
});

test('catalogues are added to and corrected, and reach devices', async ({ server, openPhone }) => {
  const admin = await server.as('admin');
  const phone = await openPhone('technician');
  const models = 'name,warrantyMonths\nhelio 3 kW inverter,84\nSurya 1 kW,0\nSURYA  1 kW,0';

  expect((await sendFile(admin, 'models', models)).body.rows).toMatchObject([
    { outcome: 'updated', note: 'Warranty months: 60 → 84' },
    { outcome: 'created' },
    { outcome: 'skipped', note: 'Repeats row 3' },
  ]);
  const model = () =>
    phone.get(phone.session.catalogues.models).get(sampleId('model', 'Helio 3 kW inverter'));
  await expect.poll(model).toMatchObject({ warrantyMonths: 84, manufacturer: 'Helio Power' });

  const { body } = await sendFile(admin, 'parts', 'code,name\n007,Gland\n007,Clamp');
  expect(body.errors).toEqual([
    { row: 3, column: 'code', value: '007', message: 'Row 2 has the same code' },
  ]);
});

test('only admins import, and mistyped options are refused', async ({ server }) => {
  const file = 'code,name\nX-1,Gland';
  expect((await sendFile(await server.as('supervisor'), 'parts', file)).status).toBe(403);

  const admin = await server.as('admin');
  expect((await sendFile(admin, 'complaints', file)).status).toBe(404);
  for (const query of ['dryrun=true', 'dryRun=maybe', 'dateOrder=x', 'value.colour=red']) {
    expect((await sendFile(admin, `parts?${query}`, file)).status).toBe(400);
  }
  expect(await importEvents(server)).toEqual([]);
});
