import { sampleId } from '@fsc/dev/sample/ids';
import { expect } from 'vitest';
import { complaintId, newComplaint } from '../support/sample';
import { test } from './fixtures';

/** Logs a complaint that enters an existing customer and unit under new ids, as an offline phone can. */
async function reenterSite(caller) {
  const existing = await caller.complaint(complaintId('inProgress'));
  const entered = newComplaint({ serialNo: existing.unit.serialNo });
  entered.customer.phone = existing.customer.phone;
  await caller.command('createComplaint', entered);
  return { entered, existing };
}

test('an edit of a re-entered unit applies to the existing unit', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const { entered, existing } = await reenterSite(supervisor);
  const edits = { serialNo: entered.serialNo, warrantyEnd: '2099-03-31' };

  await supervisor.command('editUnit', { unitId: entered.unit.id, ...edits });

  expect((await supervisor.complaint(existing.id)).unit).toEqual({ ...existing.unit, ...edits });
});

test('a second unit of a re-entered customer joins the existing customer', async ({ server }) => {
  const technician = await server.as('technician');
  const { entered, existing } = await reenterSite(technician);
  const secondComplaint = newComplaint({ customer: entered.customer });

  await technician.command('createComplaint', secondComplaint);

  expect((await technician.complaint(secondComplaint.id)).customerId).toBe(existing.customerId);
});

test('an alias grants no access to another region', async ({ server }) => {
  const { entered } = await reenterSite(await server.as('supervisor'));
  const outsider = await server.as('supervisor2');

  const edit = { unitId: entered.unit.id, warrantyEnd: '2099-03-31' };

  expect((await outsider.command('editUnit', edit)).status).toBe(403);
});

test("moving a re-entered customer moves the existing customer's complaints", async ({
  server,
}) => {
  const admin = await server.as('admin');
  const { entered, existing } = await reenterSite(admin);
  const regionId = sampleId('region', 'Nashik');

  await admin.command('moveCustomer', { customerId: entered.customer.id, regionId });

  expect(await admin.complaint(existing.id)).toMatchObject({ regionId, customer: { regionId } });
});
