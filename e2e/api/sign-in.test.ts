import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import { DAY_MS, MINUTE_MS } from '@fsc/domain/time/calendar';
import { expect } from 'vitest';
import { httpCaller } from '../support/http';
import { complaintId, userId } from '../support/sample';
import { test } from './fixtures';

const OWN_COMPLAINT = `/api/complaints/${complaintId('open')}`;

function signIn(server, username, password, more = {}) {
  return httpCaller(server.url).post('/api/auth/sign-in', { username, password, ...more });
}

test('a username ignores case and outer spaces, and the token carries sub and role', async ({
  server,
}) => {
  const { body } = await signIn(server, '  TechNician ', SAMPLE_PASSWORD);

  const claims = JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url').toString());
  expect(claims).toMatchObject({ sub: userId('technician'), role: 'technician' });
  expect(body.user).toMatchObject({ externalId: 'technician', name: 'Ravi Patil' });
  expect(JSON.stringify(body)).not.toContain('argon2');
});

test('an unknown user and a wrong password get the same answer', async ({ server }) => {
  const unknown = await signIn(server, 'nobody', SAMPLE_PASSWORD);
  const wrong = await signIn(server, 'technician', 'not-the-password');

  expect(unknown.status).toBe(401);
  expect(unknown.headers.get('content-type')).toContain('application/problem+json');
  expect(wrong.body).toEqual(unknown.body);
});

test('guesses from one address lock out neither other accounts nor other addresses', async ({
  server,
}) => {
  async function attempt(remoteAddress, username, password) {
    const payload = { username, password };
    const reply = await server.app.inject({
      method: 'POST',
      url: '/api/auth/sign-in',
      remoteAddress,
      payload,
    });
    return reply.statusCode;
  }
  for (let guess = 0; guess < 120; guess += 1) await attempt('127.0.0.2', 'admin', 'guess');

  expect(await attempt('127.0.0.2', 'admin', SAMPLE_PASSWORD)).toBe(429);
  expect(await attempt('127.0.0.2', 'technician', SAMPLE_PASSWORD)).toBe(200);
  expect(await attempt('127.0.0.3', 'admin', SAMPLE_PASSWORD)).toBe(200);
  server.advanceClock(16 * MINUTE_MS);
  expect(await attempt('127.0.0.2', 'admin', SAMPLE_PASSWORD)).toBe(200);
});

test('an access token lasts 15 minutes, and a refresh token 30 days from its last use', async ({
  server,
}) => {
  const technician = await server.as('technician');
  const refresh = () =>
    technician.post('/api/auth/refresh', { refreshToken: technician.refreshToken });

  server.advanceClock(14 * MINUTE_MS);
  expect((await technician.get(OWN_COMPLAINT)).status).toBe(200);
  server.advanceClock(2 * MINUTE_MS);
  expect((await technician.get(OWN_COMPLAINT)).status).toBe(401);

  for (const [days, status] of [
    [29, 200],
    [29, 200],
    [31, 401],
  ]) {
    server.advanceClock(days * DAY_MS);
    expect((await refresh()).status).toBe(status);
  }
});

test('a browser gets its refresh token only as an HttpOnly cookie', async ({ server }) => {
  const { body, headers } = await signIn(server, 'supervisor', SAMPLE_PASSWORD, {
    useCookie: true,
  });

  expect(body.refreshToken).toBeUndefined();
  expect(headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=/);
});

test('a user with no role signs in and can read nothing', async ({ server }) => {
  const norole = await server.as('norole');

  expect((await norole.get(OWN_COMPLAINT)).body).toMatchObject({
    status: 403,
    detail: 'Contact your admin',
  });
  expect((await norole.post('/api/sync', { versions: {} })).status).toBe(403);
});

test('a token with a stale role gets 401, and the app carries on in the new role', async ({
  server,
  openPhone,
}) => {
  const [admin, before] = [await server.as('admin'), await server.as('newcomer')];
  const phone = await openPhone('newcomer');

  await admin.command('editUser', { id: userId('newcomer'), role: 'supervisor' });

  expect((await before.get(OWN_COMPLAINT)).status).toBe(401);
  await expect.poll(() => phone.complaint(complaintId('open'))).toBeDefined();
  expect(phone.get(phone.session.user).role).toBe('supervisor');
});

test('a deactivated user is refused and signed out', async ({ server, openPhone }) => {
  const [admin, technician] = [await server.as('admin'), await server.as('technician')];
  const phone = await openPhone('technician');

  await admin.command('editUser', { id: userId('technician'), active: false });

  expect((await technician.get(OWN_COMPLAINT)).status).toBe(401);
  expect((await signIn(server, 'technician', SAMPLE_PASSWORD)).body.code).toBe(
    'account-deactivated',
  );
  await expect.poll(() => phone.session).toBeNull();
});

test('changing a password signs out the other devices only', async ({ server }) => {
  const [here, elsewhere] = [await server.as('technician'), await server.as('technician')];
  const change = (currentPassword) =>
    here.post('/api/auth/password', { currentPassword, newPassword: 'a better password' });

  expect((await change('wrong')).body.fields).toEqual({
    currentPassword: 'That is not your current password',
  });
  expect((await change(SAMPLE_PASSWORD)).status).toBe(200);

  expect((await here.get(OWN_COMPLAINT)).status).toBe(200);
  expect((await elsewhere.get(OWN_COMPLAINT)).status).toBe(401);
  expect((await signIn(server, 'technician', 'a better password')).status).toBe(200);
});

test('with no signal, sign-in says so, and a cached sign-in opens the jobs', async ({
  server,
  openPhone,
}) => {
  const platform = standInPlatform(server.url);
  const phone = await openPhone(undefined, platform);
  const credentials = { username: 'technician', password: SAMPLE_PASSWORD };

  phone.goOffline();
  expect((await phone.client.signIn(credentials)).detail).toBe('Cannot reach sign-in, retry');

  await phone.goOnline();
  await phone.client.signIn(credentials);
  await phone.session.sync();
  await phone.client.close();
  phone.goOffline();

  const relaunched = await openPhone(undefined, platform);
  await relaunched.session.sync();
  expect(relaunched.complaint(complaintId('open')).customer.name).toBe('Sunita Joshi');
  expect(relaunched.get(relaunched.session.isOnline)).toBe(false);
});
