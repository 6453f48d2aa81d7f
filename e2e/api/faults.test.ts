import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import { PING_INTERVAL_MS, SOCKET_REFUSED } from '@fsc/domain/sync/protocol';
import { connectionConfig } from '@fsc/server/database/connection';
import { createServer } from '@fsc/server/server';
import { closeServices, createLog, openServices } from '@fsc/server/services';
import { expect, onTestFinished, vi } from 'vitest';
import { httpCaller, signInOverHttp } from '../support/http';
import { openLiveSocket } from '../support/live-socket';
import { complaintLock, holdLock, writeLock } from '../support/locks';
import { addressOf, openRelay } from '../support/relay';
import { complaintId, newLog, userId } from '../support/sample';
import { startProcess } from '../support/server-process';
import { test } from './fixtures';

const id = complaintId('open');
const logsOf = (complaint) => complaint.workLogs.map(({ text }) => text);

/** Runs `work` with another server on the same database, which it reaches through a proxy. */
async function withSecondServer({ services: first }, parameters, work) {
  const { host, port } = connectionConfig(first.settings.databaseUrl);
  const target = {
    host: host || process.env.PGHOST || 'localhost',
    port: port ?? process.env.PGPORT ?? 5432,
  };
  const isUnixSocket = target.host.startsWith('/');
  const proxy = await openRelay(
    isUnixSocket ? { path: `${target.host}/.s.PGSQL.${target.port}` } : target,
  );
  onTestFinished(proxy.close);

  const address = new URL(first.settings.databaseUrl);
  for (const [name, value] of Object.entries({
    host: '127.0.0.1',
    port: proxy.port,
    ...parameters,
  })) {
    address.searchParams.set(name, String(value));
  }
  const settings = { ...first.settings, databaseUrl: address.href };
  const services = await openServices(settings, { log: createLog('silent') });
  const app = await createServer(services);
  try {
    await work(await app.listen({ host: '127.0.0.1', port: 0 }), proxy);
  } finally {
    await app.close();
    proxy.cut();
    await closeServices(services);
  }
}

async function proxyTo(serverUrl) {
  const proxy = await openRelay(addressOf(serverUrl));
  onTestFinished(proxy.close);
  return proxy;
}

test('a server that is killed mid-command saves each command once, and a stopped one finishes first', async ({
  server,
  openPhone,
}) => {
  const { db } = server.services;
  const killed = await startProcess(server);
  const [early, late] = await Promise.all(
    ['technician', 'supervisor'].map((name) => openPhone(name, standInPlatform(killed.url))),
  );
  const starting = { complaintId: complaintId('lowPriority'), from: 'Open', to: 'InProgress' };

  // One command dies before it has decided, and one with its write and commit already sent.
  const locks = [await holdLock(db, complaintLock(id)), await holdLock(db, writeLock)];
  await early.session.submit('addWorkLog', newLog(id, 'Before the kill'));
  await late.session.submit('changeStatus', starting);
  await locks[0].untilWaiting(2);
  await killed.stop('SIGKILL');
  await Promise.all(locks.map((lock) => lock.release()));

  const restarted = await startProcess(server, new URL(killed.url).port);
  await Promise.all([early.session.sync(), late.session.sync()]);
  expect([...early.unsent(), ...late.unsent()]).toEqual([]);
  expect(logsOf(early.complaint(id))).toEqual(['Before the kill']);
  expect(late.complaint(starting.complaintId).status).toBe('InProgress');

  const caller = await signInOverHttp(restarted.url, 'supervisor');
  const vanishing = await proxyTo(restarted.url);
  await openLiveSocket(vanishing.url, caller.accessToken);
  vanishing.hang();
  await caller.get('/api/complaints?q=9822011223');
  await caller.post('/api/auth/refresh', { refreshToken: caller.refreshToken });

  const lock = await holdLock(db, writeLock);
  const underWay = caller.command('addWorkLog', newLog(id, 'During the shutdown'));
  await lock.untilWaiting(1);
  const stopping = restarted.stop('SIGTERM');
  const isServing = () =>
    httpCaller(restarted.url)
      .get('/healthz')
      .then(
        ({ status }) => status === 200,
        () => false,
      );
  await expect.poll(isServing).toBe(false);
  await lock.release();

  const { exitCode, output } = await stopping;
  expect([(await underWay).status, exitCode]).toEqual([200, 0]);
  expect(output).toContain('/api/auth/sign-in');
  for (const secret of ['sample-password', caller.accessToken, caller.refreshToken, '9822011223']) {
    expect(output).not.toContain(secret);
  }
}, 150_000);

test("two servers deliver each other's live events, also after their connections were cut", async ({
  server,
  openPhone,
}) => {
  await withSecondServer(server, {}, async (url, database) => {
    const phone = await openPhone('technician', standInPlatform(url));
    const desk = await openPhone('supervisor');
    await desk.session.send('addWorkLog', newLog(id, 'a'));
    await expect.poll(() => logsOf(phone.complaint(id))).toEqual(['a']);

    const lock = await holdLock(server.services.db, writeLock);
    await phone.session.submit('addWorkLog', newLog(id, 'b'));
    await lock.untilWaiting(1);
    database.cut();
    await lock.release();
    await expect.poll(() => phone.unsent()).toEqual([]);

    await desk.session.send('addWorkLog', newLog(id, 'c'));
    await expect.poll(() => logsOf(phone.complaint(id))).toEqual(['a', 'b', 'c']);
    await phone.session.submit('addWorkLog', newLog(id, 'd'));
    await expect.poll(() => logsOf(desk.complaint(id))).toEqual(['a', 'b', 'c', 'd']);
  });
});

test('a database connection that hangs gives a 503, and lets go of its complaint', async ({
  server,
}) => {
  const patience = { query_timeout: 2000, idle_in_transaction_session_timeout: 2000 };
  await withSecondServer(server, patience, async (url, database) => {
    const caller = await signInOverHttp(url, 'technician');
    const log = newLog(id, 'a');

    const lock = await holdLock(server.services.db, complaintLock(id));
    const hanging = caller.command('addWorkLog', log, 'a-key');
    await lock.untilWaiting(1);
    database.hang();
    await lock.release();

    expect((await hanging).body).toMatchObject({ status: 503, code: 'database-unavailable' });
    await expect
      .poll(() => caller.command('addWorkLog', log, 'a-key'))
      .toMatchObject({ status: 200 });
    expect(logsOf(await (await server.as('admin')).complaint(id))).toEqual(['a']);
  });
});

test('both ends give up on a half-open socket, and the device catches up', async ({
  server,
  openPhone,
}) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const proxy = await proxyTo(server.url);
  const platform = standInPlatform(server.url);
  const opened = [];
  function openSocket() {
    opened.push(platform.openSocket(`${proxy.url}/api/live`));
    return opened.at(-1);
  }
  const phone = await openPhone('technician', { ...platform, openSocket });
  const supervisor = await server.as('supervisor');
  await supervisor.command('addWorkLog', newLog(id, 'a'));
  await expect.poll(() => logsOf(phone.complaint(id))).toEqual(['a']);
  const [halfOpen] = server.app.websocketServer.clients;

  proxy.hang();
  await supervisor.command('addWorkLog', newLog(id, 'b'));
  vi.advanceTimersByTime(3 * PING_INTERVAL_MS);

  await expect.poll(() => opened).toHaveLength(2);
  await expect.poll(() => logsOf(phone.complaint(id))).toEqual(['a', 'b']);
  expect(halfOpen.readyState).toBe(halfOpen.CLOSED);
});

test("case 16: a deactivated user's socket is closed and hears nothing more", async ({
  server,
}) => {
  const [admin, supervisor, technician] = await Promise.all(
    ['admin', 'supervisor', 'technician'].map(server.as),
  );
  const socket = await openLiveSocket(server.url, technician.accessToken);

  await admin.command('editUser', { id: userId('technician'), active: false });
  await supervisor.command('addWorkLog', newLog(id));

  expect(await socket.closed).toContain(SOCKET_REFUSED);
  expect(socket.heard).toEqual([]);
});
