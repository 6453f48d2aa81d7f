import { sampleId } from '@fsc/dev/sample/ids';
import { historyFrom } from '@fsc/domain/history/service-history';
import { expect } from 'vitest';
import { newPhoto, newSwap } from '../support/field-work';
import { complaintId, newComplaint } from '../support/sample';
import { test } from './fixtures';

const customerId = sampleId('customer', 'Sunita Joshi');
const unitId = sampleId('unit', 'INV-20931');
const nashik = sampleId('region', 'Nashik');

test("case 15: a colleague's complaint is a summary in the history, and nothing more", async ({
  server,
}) => {
  const technician = await server.as('technician');
  const theirs = await (await server.as('supervisor')).complaint(complaintId('closedWithFuse'));
  const { id, ticketNo, category, status, createdAt, resolvedAt, closedAt } = theirs;
  const parts = [{ partId: theirs.partRequests[0].partId, qty: 1 }];
  const summary = {
    id,
    ticketNo,
    unitId,
    category,
    status,
    createdAt,
    resolvedAt,
    closedAt,
    parts,
    swaps: [],
  };

  expect((await technician.complaint(complaintId('open'))).history).toEqual([summary]);
  for (const path of [`/api/units/${unitId}`, `/api/customers/${customerId}`]) {
    expect((await technician.get(path)).body.complaints).toEqual([
      expect.objectContaining({ id: complaintId('open'), mayOpen: true }),
      { ...summary, mayOpen: false },
    ]);
  }
  expect((await technician.get(`/api/complaints/${id}`)).status).toBe(403);
});

test('a customer or unit of another region looks the same as one that does not exist', async ({
  server,
}) => {
  const { get } = await server.as('supervisor2');
  const paths = [
    `customers/${customerId}`,
    `units/${unitId}`,
    `units/${customerId}`,
    'customers/nonsense',
  ];
  for (const path of paths) {
    expect((await get(`/api/${path}`)).body).toMatchObject({
      status: 403,
      detail: 'Not permitted',
    });
  }
});

test("the history that a phone works out offline is the server's", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('technician');
  const { get } = await server.as('technician');
  const cached = [...phone.get(phone.session.view).complaints.values()];
  expect(cached.length).toBeGreaterThan(3);

  for (const { unit } of cached) {
    const ofUnit = cached.filter((complaint) => complaint.unitId === unit.id);
    expect(historyFrom(ofUnit)).toEqual((await get(`/api/units/${unit.id}`)).body);
  }
});

test('a technician edits a customer only through their own unclosed complaint', async ({
  server,
}) => {
  const { command, complaint } = await server.as('technician');
  const edit = async (input) => (await command('editCustomer', { customerId, ...input })).body;
  const through = { complaintId: complaintId('open') };
  const afterClose = {
    customerId: sampleId('customer', 'Annapurna Dairy'),
    complaintId: complaintId('closedWithSwap'),
  };

  expect((await edit({ name: 'X' })).code).toBe('not-permitted');
  expect((await edit({ name: 'X', ...afterClose })).code).toBe('not-permitted');
  expect((await edit({ name: 'X', complaintId: complaintId('inProgress') })).code).toBe(
    'customer-changed',
  );
  expect((await edit({ ...through, lat: 18.5, lng: '' })).detail).toBe(
    'Give both latitude and longitude, or neither',
  );

  await edit({ ...through, address: '2 Lake Road, Thane' });
  expect((await complaint(through.complaintId)).customer).toMatchObject({
    name: 'Sunita Joshi',
    address: '2 Lake Road, Thane',
    lat: 18.5074,
  });
  await edit({ ...through, lat: '', lng: '' });
  expect((await complaint(through.complaintId)).customer).toMatchObject({ lat: null, lng: null });
});

test('a supervisor corrects a unit, which a Closed complaint keeps as it was', async ({
  server,
}) => {
  const { command, complaint } = await server.as('supervisor');
  const edit = async (input) => (await command('editUnit', { unitId, ...input })).body;
  for (const username of ['technician', 'supervisor2']) {
    const other = await server.as(username);
    expect((await other.command('editUnit', { unitId, serialNo: 'INV-20932' })).status).toBe(403);
  }
  expect((await edit({ serialNo: 'inv-60218' })).detail).toBe('Serial already in use');
  expect((await edit({ warrantyEnd: '2001-01-01' })).code).toBe('warranty-before-install');

  await edit({ serialNo: 'inv-20932', warrantyEnd: '2099-03-31' });
  const { unit, snapshot } = await complaint(complaintId('closedWithFuse'));
  expect(unit).toMatchObject({
    serialNo: 'INV-20932',
    formerSerials: ['INV-20931'],
    warrantyEnd: '2099-03-31',
  });
  expect(snapshot.unit.serialNo).toBe('INV-20931');
});

test('only an admin moves a customer, which unassigns their unclosed complaints', async ({
  server,
}) => {
  const [admin, pune, inNashik, technician, creator] = await Promise.all(
    ['admin', 'supervisor', 'supervisor2', 'technician', 'newcomer'].map(server.as),
  );
  const second = newComplaint();
  await creator.command('createComplaint', {
    ...second,
    customer: { ...second.customer, id: customerId },
  });
  const move = { customerId, regionId: nashik };
  expect((await pune.command('moveCustomer', move)).status).toBe(403);

  await admin.command('moveCustomer', move);

  expect(await inNashik.complaint(complaintId('open'))).toMatchObject({ assigneeId: null });
  expect(await inNashik.complaint(complaintId('closedWithFuse'))).toMatchObject({
    assigneeId: expect.any(String),
  });
  const page = `/api/customers/${customerId}`;
  expect((await pune.get(page)).status).toBe(403);
  expect((await technician.get(page)).status).toBe(403);
  // Whoever logged a complaint still reads it, and so sees that unit and no other.
  expect((await creator.get(page)).body).toMatchObject({
    units: [{ id: second.unit.id }],
    complaints: [{ id: second.id }],
  });
});

test('a supervisor moves a complaint to the right unit of their region, with a reason', async ({
  server,
}) => {
  const { command, complaint } = await server.as('supervisor');
  const technician = await server.as('technician');
  const move = {
    complaintId: complaintId('lowPriority'),
    serialNo: 'INV-20931',
    reason: 'Misheard',
  };

  expect((await technician.command('moveComplaint', move)).status).toBe(403);
  expect((await command('moveComplaint', { ...move, reason: '' })).body.detail).toBe(
    'Reason is required',
  );
  expect((await command('moveComplaint', { ...move, serialNo: 'INV-60218' })).body.code).toBe(
    'unknown-serial',
  );

  await command('moveComplaint', move);
  const moved = await complaint(move.complaintId);
  expect(moved).toMatchObject({ customerId, unitId });
  expect(moved.audit.at(-1).detail).toBe('PNL-5540-0187 to INV-20931: Misheard');
  expect((await complaint(complaintId('open'))).history[0].id).toBe(move.complaintId);

  const photo = newPhoto(move.complaintId);
  await technician.command('changeStatus', {
    complaintId: move.complaintId,
    from: 'Open',
    to: 'InProgress',
  });
  await technician.command('addEvidence', photo);
  await technician.command('recordReplacement', newSwap(photo, 'INV-20931', 'INV-99001'));
  expect((await command('moveComplaint', { ...move, serialNo: 'INV-18204' })).body.code).toBe(
    'complaint-has-swap',
  );
});

test('customers can be looked up by three characters, and never listed', async ({ server }) => {
  const technician = await server.as('technician');
  const lookUp = (q) => technician.get(`/api/sites?${new URLSearchParams({ q })}`);

  for (const q of ['', 'jo', '%%%', 'j - o']) expect((await lookUp(q)).status, q).toBe(400);
  expect((await lookUp('jos')).body.items).toMatchObject([{ customer: { name: 'Sunita Joshi' } }]);
});
