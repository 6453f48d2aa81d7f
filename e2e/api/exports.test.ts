import { randomUUID } from 'node:crypto';
import { exportKinds, importKinds } from '@fsc/domain/transfers/kinds';
import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { swapUnit } from '../support/field-work';
import { complaintId, newComplaint } from '../support/sample';
import { exported, sendFile, unitsCsv } from '../support/sheets';
import { test } from './fixtures';

const awkwardNames = [
  '=1+1',
  "'=2",
  '@SUM(A1)',
  '-5 °C; "cold"',
  'Two\r\nlines',
  'Jose\u0301\u00a0R',
  '#N/A',
  '???',
];

function tickets(rows: { ticketNo?: string }[]) {
  return rows.map(({ ticketNo }) => ticketNo);
}

test('exports are safe in a spreadsheet, and import back unchanged', async ({ server }) => {
  const admin = await server.as('admin');
  for (const name of awkwardNames) {
    const input = newComplaint();
    const customer = { ...input.customer, name, phone: '+91 98765 43210', lat: -1.5, lng: 36.8 };
    await admin.command('createComplaint', { ...input, customer });
    await admin.command('savePart', { id: randomUUID(), code: name, name });
    await admin.command('saveModel', {
      id: randomUUID(),
      name,
      manufacturer: name,
      warrantyMonths: 0,
    });
  }

  expect(
    (await exported(admin, 'units')).find(({ customerName }) => customerName === "'=1+1"),
  ).toMatchObject({ phone: "'+91 98765 43210", lat: '-1.5' });
  for (const kind of exportKinds) {
    const cells = (await exported(admin, kind)).flatMap(Object.values);
    expect(
      cells.filter((cell) => /^[=+\-@]/.test(cell) && cell !== '-1.5'),
      kind,
    ).toEqual([]);
  }

  for (const kind of importKinds) {
    const file = (await admin.get(`/api/exports/${kind}.csv`)).body;
    const template = (await admin.get(`/api/imports/${kind}/template.csv`)).body;
    expect(file.toString().split('\n')[0]).toBe(template.toString().split('\n')[0]);

    const { body } = await sendFile(admin, kind, file);
    expect(body, kind).toMatchObject({
      errors: [],
      unchanged: (await exported(admin, kind)).length,
    });
  }
});

test('exports obey row access and the filters of the list', async ({ server }) => {
  const allowed = {
    technician: ['complaints'],
    supervisor2: ['models', 'parts', 'units', 'complaints', 'replacements'],
    admin: exportKinds,
  };
  for (const [username, kinds] of Object.entries(allowed)) {
    const caller = await server.as(username);
    for (const kind of exportKinds) {
      const { status } = await caller.get(`/api/exports/${kind}.csv`);
      expect(status, `${username} ${kind}`).toBe(kinds.includes(kind) ? 200 : 403);
    }
    for (const query of ['', 'status=Open,Closed', 'q=INV-20931&status=Open']) {
      const listed = (await caller.get(`/api/complaints?${query}`)).body.items;
      expect(tickets(await exported(caller, 'complaints', query))).toEqual(tickets(listed));
    }
  }

  const [pune, nashik] = [await server.as('supervisor'), await server.as('supervisor2')];
  expect(new Set((await exported(nashik, 'units')).map(({ region }) => region))).toEqual(
    new Set(['Nashik']),
  );

  const { ticketNo, replacements } = await pune.complaint(complaintId('closedWithSwap'));
  const [{ oldSerial, newSerial }] = replacements;
  expect(await exported(pune, 'replacements', `q=${ticketNo}`)).toMatchObject([
    { oldSerial, newSerial },
  ]);
  expect(await exported(nashik, 'replacements', `q=${ticketNo}`)).toEqual([]);
  expect((await pune.get('/api/exports/complaints.csv?status=Lost')).status).toBe(400);
});

test('an export of many pages has each row once, with times by the local clock', async ({
  server,
}) => {
  const admin = await server.as('admin');
  const serials = range(1500).map((n) => `PAGE-${10_000 + n}`);
  await sendFile(admin, 'units', unitsCsv(...serials.map((serialNo) => ({ serialNo }))));
  await server.services.db.rows(sql`
    insert into complaints
    select copy.* from complaints c, generate_series(1, 1500) n, jsonb_populate_record(c,
      jsonb_build_object('id', md5(n::text), 'ticket_no', 'PAGE-' || n, 'created_at', '2026-03-31T18:40Z')) copy
    where c.id = ${complaintId('open')}`);

  const units = await exported(admin, 'units');
  expect(
    units.map(({ serialNo }) => serialNo).filter((serial) => serial.startsWith('PAGE')),
  ).toEqual(serials);

  const copies = (await exported(admin, 'complaints')).filter(({ ticketNo }) =>
    ticketNo.startsWith('PAGE'),
  );
  expect([copies.length, new Set(tickets(copies)).size]).toEqual([1500, 1500]);
  expect(copies[0].createdAt).toBe('2026-04-01 00:10');
});

test('a Closed complaint is exported with the serial and customer of its day', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const { customerId } = await supervisor.complaint(complaintId('open'));
  await swapUnit(supervisor, complaintId('open'), 'INV-20932');
  await supervisor.command('editCustomer', { customerId, name: 'Sunita Rao' });

  expect(await exported(supervisor, 'complaints', `customerId=${customerId}`)).toMatchObject([
    { status: 'Open', serialNo: 'INV-20932', customerName: 'Sunita Rao' },
    { status: 'Closed', serialNo: 'INV-20931', customerName: 'Sunita Joshi' },
  ]);
});

test('a Closed complaint is exported with the model that its unit had at Close', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const { unitId } = await supervisor.complaint(complaintId('open'));
  const { unit: otherUnit } = await supervisor.complaint(complaintId('lowPriority'));
  await supervisor.command('editUnit', { unitId, modelId: otherUnit.modelId });

  expect(await exported(supervisor, 'complaints', `unitId=${unitId}`)).toMatchObject([
    { status: 'Open', model: 'Tejas 540 W panel' },
    { status: 'Closed', model: 'Helio 5 kW inverter' },
  ]);
});
