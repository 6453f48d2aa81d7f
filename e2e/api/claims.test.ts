import { appendFile, readFile, rm } from 'node:fs/promises';
import { sampleId } from '@fsc/dev/sample/ids';
import { expect } from 'vitest';
import { swapUnit } from '../support/field-work';
import { unpack } from '../support/pack';
import { complaintId } from '../support/sample';
import { test } from './fixtures';

const closed = complaintId('closedWithSwap');

async function serialsIn(caller, query = '') {
  return (await caller.get(`/api/claims?${query}`)).body.items.map(({ oldSerial }) => oldSerial);
}

async function sampleClaim(caller) {
  return { id: (await caller.complaint(closed)).replacements[0].id, complaintId: closed };
}

test('blank query parameters are ignored', async ({ server }) => {
  const supervisor = await server.as('supervisor');

  expect(await serialsIn(supervisor, 'status=&manufacturer=&after=')).toEqual(['INV-27755']);
});

test('the queue holds standing under-warranty swaps, by manufacturer', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const swap = await swapUnit(supervisor, complaintId('inProgress'), 'INV-90001');
  const uncovered = await swapUnit(supervisor, complaintId('outOfWarranty'), 'BAT-90002');

  expect(await serialsIn(supervisor)).toEqual(['INV-27755', 'INV-31877']);
  expect(await serialsIn(supervisor, 'manufacturer=Arka Electric')).toEqual(['INV-31877']);
  expect((await supervisor.get('/api/claims/counts')).body.items).toEqual([
    { manufacturer: 'Arka Electric', status: 'to-claim', count: 1 },
    { manufacturer: 'Helio Power', status: 'to-claim', count: 1 },
  ]);

  await supervisor.command('voidReplacement', { ...swap, reason: 'Wrong unit' });
  expect(await serialsIn(supervisor)).toEqual(['INV-27755']);
  for (const ref of [swap, uncovered]) {
    const { body } = await supervisor.command('updateClaim', { ...ref, unitReturned: true });
    expect(body.code).toBe('not-claimable');
  }

  const name = 'Helio 5 kW inverter';
  await (
    await server.as('admin')
  ).command('saveModel', { id: sampleId('model', name), name, warrantyMonths: 60 });
  expect(await serialsIn(supervisor, 'manufacturer=Manufacturer not set')).toEqual(['INV-27755']);
});

test('a claim moves on after Close, and leaves the ended chain alone', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const before = await supervisor.complaint(closed);
  const ref = await sampleClaim(supervisor);
  const update = (edits) => supervisor.command('updateClaim', { ...ref, ...edits });

  expect((await update({ status: 'submitted' })).body.code).toBe('claim-reference-required');
  await update({ status: 'submitted', reference: ' RMA-4471 ' });
  expect(await serialsIn(supervisor)).toEqual([]);
  expect(await serialsIn(supervisor, 'status=submitted')).toEqual(['INV-27755']);

  await Promise.all([update({ unitReturned: true }), update({ status: 'accepted' })]);
  expect((await supervisor.get(`/api/claims/${ref.id}`)).body).toMatchObject({
    status: 'accepted',
    reference: 'RMA-4471',
    unitReturned: true,
  });
  expect(await supervisor.complaint(closed)).toEqual(before);
});

test('claims and packs obey row access, and are closed to technicians', async ({ server }) => {
  const [admin, stranger, technician] = await Promise.all(
    ['admin', 'supervisor2', 'technician'].map(server.as),
  );
  const ref = await sampleClaim(admin);

  expect(await serialsIn(admin)).toEqual(['INV-27755']);
  expect(await serialsIn(stranger)).toEqual([]);
  expect((await stranger.get('/api/claims/counts')).body.items).toEqual([]);
  expect((await technician.get('/api/claims')).status).toBe(403);
  expect((await admin.get('/api/claims/nonsense')).status).toBe(403);
  expect((await admin.get('/api/claims?after=x')).status).toBe(400);
  for (const caller of [stranger, technician]) {
    expect((await caller.get(`/api/claims/${ref.id}`)).status).toBe(403);
    expect((await caller.get(`/api/claims/${ref.id}/pack.zip`)).status).toBe(403);
    expect((await caller.command('updateClaim', { ...ref, unitReturned: true })).status).toBe(403);
  }
});

test('the queue is paged, oldest first', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const ids = [(await sampleClaim(supervisor)).id];
  for (let swap = 0; swap < 51; swap += 1) {
    const story = swap % 2 ? 'inProgress' : 'breached';
    ids.push((await swapUnit(supervisor, complaintId(story), `SWAPPED-${swap}`)).id);
  }

  const first = (await supervisor.get('/api/claims')).body;
  const second = (await supervisor.get(`/api/claims?after=${first.next}`)).body;
  expect([first.items.length, second.items.length, second.next]).toEqual([50, 2, null]);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
});

test('an outsider can check a pack’s files and chain with stock tools', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const { auditHash, evidence, replacements } = await supervisor.complaint(closed);
  const pack = unpack(
    server,
    (await supervisor.get(`/api/claims/${replacements[0].id}/pack.zip`)).body,
  );

  expect(pack.checkSums().status).toBe(0);
  expect(pack.checkChain()).toBe(auditHash);
  expect(pack.checkFilesAreInChain()).toBe('');
  expect(String(pack.read('report.html'))).toContain(auditHash);
  const original = await readFile(server.services.media.pathOf(evidence[0].objectKey));
  expect(pack.read('evidence/01-defect.jpg').equals(original)).toBe(true);
  expect(JSON.parse(String(pack.read('claim.json')))).toMatchObject({
    oldSerial: 'INV-27755',
    newSerial: 'INV-41062',
    swappedAt: replacements[0].createdAt,
    diagnoses: ['The output relay has failed open.'],
    readings: [{ testName: 'AC voltage', value: 0, pass: false }],
  });
});

test('a file altered or lost on the server fails the outsider’s check', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const { evidence, replacements } = await supervisor.complaint(closed);
  await appendFile(server.services.media.pathOf(evidence[0].objectKey), 'x');
  await rm(server.services.media.pathOf(evidence[1].objectKey));

  const { body } = await supervisor.get(`/api/claims/${replacements[0].id}/pack.zip`);
  const { status, output } = unpack(server, body).checkSums();
  expect(status).toBe(1);
  expect(output.match(/^\S+(?=: FAILED)/gm)).toEqual([
    'evidence/01-defect.jpg',
    'evidence/02-replacement.jpg',
  ]);
});

test('a photo that is still on its way is said to be so, and fails no check', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const swap = await swapUnit(supervisor, complaintId('inProgress'), 'INV-90001');
  const pack = unpack(server, (await supervisor.get(`/api/claims/${swap.id}/pack.zip`)).body);

  expect(pack.checkSums().status).toBe(0);
  expect(String(pack.read('report.html'))).toContain('Photo not received');
});
