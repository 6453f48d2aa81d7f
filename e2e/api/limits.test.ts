import { syncLimits } from '@fsc/domain/sync/protocol';
import { limits } from '@fsc/server/http/limits';
import { createServer } from '@fsc/server/server';
import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect, onTestFinished } from 'vitest';
import { answerWith, faultyPlatform } from '../support/faulty-platform';
import { openLiveSocket } from '../support/live-socket';
import { complaintId, newLog } from '../support/sample';
import { test } from './fixtures';

const id = complaintId('open');
const logsOn = (phone) => phone.complaint(id).workLogs.map(({ text }) => text);

test('a body, batch or socket message past its limit is refused in words', async ({ server }) => {
  const caller = await server.as('technician');
  const tooLarge = await caller.command('addWorkLog', newLog(id, 'x'.repeat(limits.bodyBytes)));
  expect(tooLarge.body).toMatchObject({ status: 413, code: 'too-large' });

  const commands = range(syncLimits.commandsPerRequest + 1).map((n) => ({
    key: `${n}`,
    name: 'x',
  }));
  const tooMany = await caller.post('/api/sync', { commands });
  expect(tooMany.body).toMatchObject({ status: 400, detail: expect.stringContaining('200') });

  const [wordy, chatty] = await Promise.all(
    [1, 2].map(() => openLiveSocket(server.url, caller.accessToken)),
  );
  wordy.send('x'.repeat(limits.socketMessageBytes));
  range(limits.socketMessagesPerMinute).forEach(() => chatty.send({ type: 'ping' }));
  expect(await wordy.closed).toContain(1009);
  expect(await chatty.closed).toEqual([1008, 'too-many-requests']);
});

test('a body under the limit with a vast number of faults gets a short refusal', async ({
  server,
}) => {
  const caller = await server.as('technician');
  const fields = Object.fromEntries(range(150_000).map((n) => [`f${n}`, 0]));
  const deep = Buffer.from(`{"keep":${'['.repeat(100_000)}${']'.repeat(100_000)}}`);

  for (const body of [fields, { keep: range(150_000) }, deep]) {
    const reply = await caller.post('/api/sync', body);
    expect(reply.status).toBe(400);
    expect(JSON.stringify(reply.body).length).toBeLessThan(1000);
  }
});

test('rates are counted by user, and before sign-in by the address that a trusted proxy names', async ({
  server,
}) => {
  const settings = { ...server.services.settings, trustProxy: ['127.0.0.1'] };
  const app = await createServer({ ...server.services, settings });
  onTestFinished(() => app.close());

  const [one, other] = await Promise.all([server.as('technician'), server.as('technician2')]);
  const used = [];
  for (const { accessToken } of [one, one, other]) {
    const headers = { authorization: `Bearer ${accessToken}` };
    const reply = await app.inject({ url: '/api/complaints', headers });
    used.push(limits.requestsPerUserPerMinute - Number(reply.headers['x-ratelimit-remaining']));
  }
  expect(used).toEqual([1, 2, 1]);

  const signInFrom = (address) =>
    app.inject({
      method: 'POST',
      url: '/api/auth/sign-in',
      headers: { 'x-forwarded-for': address },
    });
  await Promise.all(range(limits.signInsPerAddressPerMinute).map(() => signInFrom('192.0.2.1')));
  const refused = await signInFrom('192.0.2.1');
  expect(refused.json()).toMatchObject({ status: 429, code: 'too-many-requests' });
  expect(refused.headers).toHaveProperty('retry-after');
  expect((await signInFrom('192.0.2.2')).statusCode).toBe(400);
});

test('an outbox longer than a batch is sent in order', async ({ openPhone }) => {
  const phone = await openPhone('technician');
  const texts = range(syncLimits.commandsPerRequest + 10).map(String);
  phone.goOffline();
  for (const text of texts) await phone.session.submit('addWorkLog', newLog(id, text));
  await phone.goOnline();

  expect(phone.unsent()).toEqual([]);
  expect(logsOn(phone)).toEqual(texts);
});

test("a command that meets a bug, or a proxy's size limit, fails alone and can be retried", async ({
  server,
  openPhone,
}) => {
  const { db, log } = server.services;
  const platform = faultyPlatform(server.url);
  const phone = await openPhone('technician', platform);
  const tooLarge = answerWith(413, 'text/html', '<h1>Request Entity Too Large</h1>');
  platform.faults.set('/api/sync', (send, body) =>
    body.includes('"large"') ? tooLarge(send, body) : send(),
  );
  await db.rows(sql`alter table work_logs add constraint bug check (text <> 'cursed')`);
  log.level = 'silent';

  phone.goOffline();
  for (const text of ['a', 'cursed', 'b', 'large', 'c'])
    await phone.session.submit('addWorkLog', newLog(id, text));
  await phone.goOnline();
  expect(phone.unsent()).toMatchObject([
    { state: 'failed', refusal: { code: 'server-fault' } },
    { state: 'failed', refusal: { code: 'too-large' } },
  ]);

  platform.faults.clear();
  await db.rows(sql`alter table work_logs drop constraint bug`);
  for (const entry of phone.unsent()) await phone.session.retry(entry);
  await phone.session.sync();
  expect(phone.unsent()).toEqual([]);
  expect(logsOn(phone)).toEqual(['a', 'b', 'c', 'cursed', 'large']);
});
