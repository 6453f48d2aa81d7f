import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import { expect } from 'vitest';
import { swapUnit } from '../support/field-work';
import { complaintId, userId } from '../support/sample';
import { test } from './fixtures';

const job = complaintId('inProgress');
const otherJob = complaintId('outOfWarranty');
const fuse = { partId: sampleId('part', 'FUSE-15'), qty: 2, reason: 'Both are blown' };

async function request(caller, id = job) {
  const ref = { id: randomUUID(), complaintId: id };
  expect((await caller.command('requestPart', { ...ref, ...fuse })).status).toBe(200);
  return ref;
}

/** The code of the refusal, or "applied". */
async function outcome(caller, name, input) {
  const { body } = await caller.command(name, input);
  return body.code ?? body.outcome;
}

test('a part is requested, decided once by a supervisor, and then installed', async ({
  server,
}) => {
  const technician = await server.as('technician');
  const supervisor = await server.as('supervisor');
  const ref = await request(technician);
  const approval = { ...ref, status: 'approved', assignedSerial: 'fus-000123' };

  expect(await outcome(technician, 'installPart', ref)).toBe('request-not-approved');
  expect(await outcome(technician, 'decidePart', approval)).toBe('not-permitted');
  expect(await outcome(supervisor, 'decidePart', approval)).toBe('applied');
  expect(await outcome(supervisor, 'decidePart', { ...ref, status: 'rejected' })).toBe(
    'request-decided',
  );
  expect(await outcome(technician, 'installPart', ref)).toBe('applied');
  expect(await outcome(technician, 'cancelPartRequest', { ...ref, reason: 'Oops' })).toBe(
    'request-finished',
  );

  expect((await technician.complaint(job)).partRequests).toMatchObject([
    { ...fuse, status: 'installed', assignedSerial: 'FUS-000123', decidedBy: userId('supervisor') },
  ]);
});

test('a request names a catalogue part and a quantity of 1–99', async ({ server }) => {
  const technician = await server.as('technician');
  const said = async (edits) =>
    (
      await technician.command('requestPart', {
        id: randomUUID(),
        complaintId: job,
        ...fuse,
        ...edits,
      })
    ).body.detail;

  for (const qty of [0, 100, 1.5, 'two']) expect(await said({ qty })).toBe('Quantity must be 1–99');
  expect(await said({ partId: randomUUID() })).toBe('Choose a part from the catalogue');
  expect(await said({ qty: '९९' })).toBeUndefined();
});

test('a stock serial sits on one live request and on no unit', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const [first, second] = [await request(supervisor), await request(supervisor, otherJob)];
  const assign = (ref, assignedSerial) =>
    outcome(supervisor, 'assignStockSerial', { ...ref, assignedSerial });
  for (const ref of [first, second])
    await supervisor.command('decidePart', { ...ref, status: 'approved' });

  expect(await assign(first, 'INV-60218')).toBe('serial-in-use');
  expect(await assign(first, 'STOCK-01')).toBe('applied');
  expect(await assign(second, 'STOCK-01')).toBe('serial-in-use');
  await expect(swapUnit(supervisor, otherJob, 'STOCK-01')).rejects.toThrow('Serial already in use');

  await supervisor.command('cancelPartRequest', { ...first, reason: 'Not needed' });
  expect(await assign(second, 'STOCK-01')).toBe('applied');
});

test('a swap that uses a stock serial installs its request, until it is voided', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const ref = await request(supervisor);
  const status = async () => (await supervisor.complaint(job)).partRequests[0].status;
  await supervisor.command('decidePart', {
    ...ref,
    status: 'approved',
    assignedSerial: 'STOCK-01',
  });

  const swap = await swapUnit(supervisor, job, 'stock-01');
  expect(await status()).toBe('installed');

  await supervisor.command('voidReplacement', { ...swap, reason: 'Wrong site' });
  expect(await status()).toBe('approved');
});

test('Close cancels a request that was never installed, which frees its stock serial', async ({
  server,
}) => {
  const supervisor = await server.as('supervisor');
  const resolved = complaintId('resolved');
  const approval = { status: 'approved', assignedSerial: 'STOCK-0001' };
  await supervisor.command('decidePart', { ...(await request(supervisor, resolved)), ...approval });
  const next = { ...(await request(supervisor)), ...approval };
  expect(await outcome(supervisor, 'decidePart', next)).toBe('serial-in-use');

  await supervisor.command('changeStatus', {
    complaintId: resolved,
    from: 'Resolved',
    to: 'Closed',
  });

  const { partRequests, audit } = await supervisor.complaint(resolved);
  expect(partRequests).toMatchObject([{ status: 'cancelled' }]);
  expect(audit.slice(-2)).toMatchObject([{ action: 'cancelPartRequest' }, { toStatus: 'Closed' }]);
  expect(await outcome(supervisor, 'decidePart', next)).toBe('applied');
});
