import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { signInOverHttp } from '../support/http';
import { complaintId, userId } from '../support/sample';
import { test } from './fixtures';

const RESET = '/api/auth/reset-password';
const SIGN_OUT = '/api/auth/sign-out-everywhere';
const A_JOB = `/api/complaints/${complaintId('inProgress')}`;
const technicianRef = { userId: userId('technician') };

async function expectRevoked(caller) {
  const { refreshToken } = caller;
  expect((await caller.get(A_JOB)).status).toBe(401);
  expect((await caller.post('/api/auth/refresh', { refreshToken })).status).toBe(401);
}

function audited(server, action) {
  return server.services.db.rows(sql`
    select actor_id as "actorId", detail, changes from audit_events where action = ${action}`);
}

test('only admins list users, reset passwords and sign people out', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const admin = await server.as('admin');

  expect((await supervisor.get('/api/users')).body.detail).toBe('Not permitted');
  for (const path of [RESET, SIGN_OUT]) {
    expect((await supervisor.post(path, technicianRef)).body.detail).toBe('Not permitted');
    expect((await admin.post(path, { userId: randomUUID() })).body.code).toBe('unknown-record');
    expect((await admin.post(path, { userId: 'ravi' })).status).toBe(400);
  }
  expect((await admin.post(RESET, { userId: userId('admin') })).body.code).toBe('own-password');
  expect((await admin.get('/api/users')).body.items).toContainEqual({
    id: userId('norole'),
    externalId: 'norole',
    name: 'Karan Mehta',
    role: null,
    regionId: null,
    active: true,
    mustChangePassword: false,
    lastContactAt: null,
  });
});

test('a new user needs a free username, and a region for work in the field', async ({ server }) => {
  const admin = await server.as('admin');
  const user = { id: randomUUID(), name: 'Tara Rao', externalId: 'tara', role: 'technician' };
  const regionId = sampleId('region', 'Pune');
  const create = async (edits) => (await admin.command('createUser', { ...user, ...edits })).body;

  expect(await create({})).toMatchObject({ code: 'region-required' });
  expect(await create({ regionId, externalId: ' Admin ' })).toMatchObject({
    code: 'username-in-use',
  });
  expect(await create({ regionId })).toMatchObject({ outcome: 'applied' });
  expect(await create({ regionId })).toMatchObject({ outcome: 'applied' });
});

test('a reset ends every session and a lock-out, and its password must be changed', async ({
  server,
  openPhone,
}) => {
  const admin = await server.as('admin');
  const before = await server.as('technician');
  const phone = await openPhone('technician');
  const guess = { username: 'technician', password: 'forgotten' };
  for (let count = 0; count < 10; count += 1) await before.post('/api/auth/sign-in', guess);

  const { temporaryPassword } = (await admin.post(RESET, technicianRef)).body;

  await expect.poll(() => phone.session).toBeNull();
  await expectRevoked(before);
  await expect(server.as('technician')).rejects.toThrow('Wrong username or password');
  const after = await signInOverHttp(server.url, 'technician', temporaryPassword);
  expect((await after.get(A_JOB)).body.code).toBe('password-change-required');

  const events = await audited(server, 'resetPassword');
  expect(events).toMatchObject([{ actorId: userId('admin'), detail: 'technician' }]);
  expect(JSON.stringify(events)).not.toMatch(new RegExp(`argon2|${temporaryPassword}`));
});

test('sign out everywhere reaches an open app, and leaves the password and other users alone', async ({
  server,
  openPhone,
}) => {
  const admin = await server.as('admin');
  const laptop = await server.as('technician');
  const phone = await openPhone('technician');

  await admin.post(SIGN_OUT, technicianRef);

  await expect.poll(() => phone.session).toBeNull();
  await expectRevoked(laptop);
  expect((await (await server.as('technician')).get(A_JOB)).status).toBe(200);
  expect((await admin.get(A_JOB)).status).toBe(200);
  expect(await audited(server, 'signOutEverywhere')).toMatchObject([{ actorId: userId('admin') }]);
});

test('reactivating a user revives none of their old sessions', async ({ server }) => {
  const admin = await server.as('admin');
  const lostPhone = await server.as('technician');

  await admin.command('editUser', { id: userId('technician'), active: false });
  expect((await lostPhone.get(A_JOB)).body.code).toBe('account-deactivated');
  await admin.command('editUser', { id: userId('technician'), active: true });

  await expectRevoked(lostPhone);
  expect((await (await server.as('technician')).get(A_JOB)).status).toBe(200);
});

test('the last active admin cannot be demoted or deactivated', async ({ server }) => {
  const admin = await server.as('admin');
  await admin.command('editUser', { id: userId('norole'), role: 'admin', active: false });

  for (const edit of [{ active: false }, { role: null }]) {
    const { body } = await admin.command('editUser', { id: userId('admin'), ...edit });
    expect(body.code).toBe('last-admin');
  }
});

test('when two admins deactivate each other at once, one stays', async ({ server }) => {
  const { db } = server.services;
  const first = await server.as('admin');
  await first.command('editUser', { id: userId('norole'), role: 'admin' });
  const second = await server.as('norole');
  const blocked = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  // Neither can save until both are under way, so the race happens on every run.
  const replies = await db.transaction(async (tx) => {
    await tx.rows(sql`select from users for update`);
    const calls = [
      first.command('editUser', { id: userId('norole'), active: false }),
      second.command('editUser', { id: userId('admin'), active: false }),
    ];
    await expect.poll(() => db.rows(blocked)).toHaveLength(2);
    return calls;
  });

  expect((await Promise.all(replies)).flatMap(({ body }) => body.code ?? [])).toEqual([
    'last-admin',
  ]);
  expect(await db.rows(sql`select from users where role = 'admin' and active`)).toHaveLength(1);
});

test('presets start with the solar tests, and an edit reaches phones and rewrites no result', async ({
  server,
  openPhone,
}) => {
  const admin = await server.as('admin');
  const phone = await openPhone('technician');
  const presets = () => [...phone.get(phone.session.catalogues.testPresets).values()];
  const insulation = presets().find(({ name }) => name === 'Insulation resistance');
  const save = async (edits) =>
    (await admin.command('saveTestPreset', { ...insulation, ...edits })).body;
  expect(presets()).toHaveLength(7);
  expect(insulation).toMatchObject({ unit: 'MΩ', min: 1, max: null });

  const job = complaintId('inProgress');
  const result = { testName: insulation.name, value: 1.5, testLimit: { min: 1 }, pass: true };
  phone.goOffline();
  await phone.session.submit('addWorkLog', {
    id: randomUUID(),
    complaintId: job,
    type: 'test',
    ...result,
  });
  expect((await save({ max: 0.5 })).fields).toEqual({
    max: 'Highest value cannot be below the lowest',
  });
  expect((await save({ name: 'string voc' })).fields).toEqual({ name: 'Name already in use' });
  await save({ min: '2,5' });
  await phone.goOnline();

  expect(presets()).toContainEqual({ ...insulation, min: 2.5 });
  expect((await admin.complaint(job)).workLogs.at(-1)).toMatchObject(result);
});

test('editing or archiving a model rewrites no unit', async ({ server }) => {
  const admin = await server.as('admin');
  const { unit } = (await admin.get(A_JOB)).body;

  const model = { id: unit.modelId, name: 'Arka 10K', warrantyMonths: 1, archived: true };
  expect((await admin.command('saveModel', model)).status).toBe(200);

  expect((await admin.get(A_JOB)).body.unit).toEqual(unit);
});

test.for([
  ['createUser', { id: randomUUID(), externalId: 'asha', name: 'Asha', role: 'technician' }],
  ['editUser', { id: userId('technician') }],
])('%s refuses a region that does not exist', async ([name, input], { server }) => {
  const admin = await server.as('admin');
  const { body } = await admin.command(name, { ...input, regionId: randomUUID() });
  expect(body.code).toBe('unknown-region');
});
