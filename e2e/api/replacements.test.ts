import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, dayOf } from '@fsc/domain/time/calendar';
import { expect } from 'vitest';
import { newPhoto, newSwap, swapUnit } from '../support/field-work';
import { complaintId } from '../support/sample';
import { test } from './fixtures';

const job = complaintId('inProgress');
const SERIAL = 'INV-31877';

async function anotherComplaintOn(caller, serialNo) {
  const id = randomUUID();
  const problem = { category: 'other', description: 'It has failed again.', priority: 'P2' };
  await caller.command('createComplaint', { id, serialNo, ...problem });
  return id;
}

async function endWarrantyInDays(server, days) {
  const supervisor = await server.as('supervisor');
  const { unitId } = await supervisor.complaint(job);
  const warrantyEnd = addDays(dayOf(server.services.clock.now(), 'Asia/Kolkata'), days);
  await supervisor.command('editUnit', { unitId, warrantyEnd });
}

async function swapOffline(phone) {
  const photo = newPhoto(job);
  phone.goOffline();
  await phone.session.submit('addEvidence', photo);
  await phone.session.submit('recordReplacement', newSwap(photo, SERIAL, 'INV-90001'));
}

async function savedSwaps(server) {
  return (await (await server.as('supervisor')).complaint(job)).replacements;
}

test('a swap is checked for format, a serial in use, the old serial and the photo, in that order', async ({
  server,
}) => {
  const technician = await server.as('technician');
  const [photo, strayPhoto] = [newPhoto(job), newPhoto(complaintId('open'))];
  for (const each of [photo, strayPhoto]) await technician.command('addEvidence', each);
  const defectPhoto = (await technician.complaint(job)).evidence[0];
  const said = async (oldSerial, newSerial, ...cited) => {
    const swap = {
      ...newSwap(photo, oldSerial, newSerial),
      evidenceIds: cited.map(({ id }) => id),
    };
    return (await technician.command('recordReplacement', swap)).body.detail;
  };

  expect(await said('WRONG-1', 'INV 1')).toBe('Serial must be 6–30 letters, digits or hyphens');
  expect(await said('WRONG-1', 'inv-20931')).toBe('Serial already in use');
  expect(await said('WRONG-1', SERIAL)).toBe('Serial already in use');
  expect(await said('WRONG-1', 'INV-90001')).toBe("Old serial is not this unit's current serial");
  for (const cited of [[], [defectPhoto], [strayPhoto]]) {
    expect(await said(SERIAL, 'INV-90001', ...cited)).toBe('Attach a photo tagged replacement');
  }
  expect(await said(SERIAL, 'INV-90001', photo)).toBeUndefined();
});

test('case 19: a phone whose clock is a year slow gains no warranty by it', async ({
  server,
  openPhone,
}) => {
  await endWarrantyInDays(server, -2);
  const phone = await openPhone('technician');
  phone.platform.now = () => Date.now() - 365 * DAY_MS;

  await swapOffline(phone);
  expect(phone.complaint(job).replacements).toMatchObject([{ underWarranty: false }]);

  await phone.goOnline();
  expect(await savedSwaps(server)).toMatchObject([{ underWarranty: false }]);
});

test('a swap made in warranty and synced after it is under warranty, for good', async ({
  server,
  openPhone,
}) => {
  await endWarrantyInDays(server, 1);
  const phone = await openPhone('technician');
  await swapOffline(phone);

  server.advanceClock(3 * DAY_MS);
  await phone.goOnline();
  await endWarrantyInDays(server, -100);

  expect(await savedSwaps(server)).toMatchObject([{ underWarranty: true }]);
});

test('case 22: a unit swapped twice is found by its first serial, and each swap keeps its own', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const { warrantyEnd } = (await supervisor.complaint(job)).unit;
  await swapUnit(supervisor, job, 'INV-90001');
  const later = await anotherComplaintOn(supervisor, 'INV-90001');
  await swapUnit(supervisor, later, 'INV-90002');

  const { body } = await supervisor.get(`/api/complaints?q=${SERIAL}`);
  expect(body.items.map(({ id }) => id)).toEqual([later, job]);
  expect(await supervisor.complaint(later)).toMatchObject({
    unit: { serialNo: 'INV-90002', formerSerials: [SERIAL, 'INV-90001'], warrantyEnd },
    replacements: [{ oldSerial: 'INV-90001', newSerial: 'INV-90002' }],
    history: [{ swaps: [{ oldSerial: SERIAL, newSerial: 'INV-90001' }] }],
  });
});

test('a supervisor voids only the latest swap, and the unit keeps the serials it really had', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const technician = await server.as('technician');
  const voiding = async (caller, swap) =>
    (await caller.command('voidReplacement', { ...swap, reason: 'Entered wrongly' })).body.code;
  const unit = async () => (await supervisor.complaint(job)).unit;
  const first = await swapUnit(technician, job, 'INV-90001');
  const refit = await swapUnit(technician, job, SERIAL);

  expect(await voiding(technician, refit)).toBe('not-permitted');
  expect(await voiding(supervisor, first)).toBe('swap-not-latest');
  await voiding(supervisor, refit);
  expect(await unit()).toMatchObject({ serialNo: 'INV-90001', formerSerials: [SERIAL] });
  await voiding(supervisor, first);
  expect(await unit()).toMatchObject({ serialNo: SERIAL, formerSerials: [] });
});

test("a swap is not the latest once another complaint's swaps have come back to its serial", async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const first = await swapUnit(supervisor, job, 'INV-90001');
  const later = await anotherComplaintOn(supervisor, 'INV-90001');
  await swapUnit(supervisor, later, 'LOAN-0001');
  await swapUnit(supervisor, later, 'INV-90001');

  const { body } = await supervisor.command('voidReplacement', { ...first, reason: 'Wrong' });
  expect(body.code).toBe('swap-not-latest');
});

test('of swaps that race for one serial or one unit, one is saved', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const twin = await anotherComplaintOn(supervisor, SERIAL);
  const [here, onSameUnit, elsewhere] = [job, twin, complaintId('open')].map((id) => newPhoto(id));
  for (const photo of [here, onSameUnit, elsewhere]) await supervisor.command('addEvidence', photo);
  async function refusalsOf(...swaps) {
    const replies = await Promise.all(
      swaps.map((swap) => supervisor.command('recordReplacement', swap)),
    );
    return replies.flatMap(({ body }) => body.code ?? []);
  }

  expect(
    await refusalsOf(newSwap(here, SERIAL, 'INV-90001'), newSwap(onSameUnit, SERIAL, 'INV-90002')),
  ).toEqual(['wrong-old-serial']);
  const { serialNo } = (await supervisor.complaint(job)).unit;
  expect(
    await refusalsOf(
      newSwap(here, serialNo, 'INV-90003'),
      newSwap(elsewhere, 'INV-20931', 'INV-90003'),
    ),
  ).toEqual(['serial-in-use']);
});
