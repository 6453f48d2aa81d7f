import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabaseIfMissing } from '@fsc/dev/databases';
import { drawInverter } from '@fsc/dev/sample/pictures';
import { evidencePath, signaturePath, uploadPath } from '@fsc/domain/evidence/transfer';
import { verifyComplaints } from '@fsc/server/audit/verify';
import { createServer } from '@fsc/server/server';
import { closeServices, createLog, openServices, type Services } from '@fsc/server/services';
import sql, { raw } from 'sql-template-tag';
import { expect, onTestFinished } from 'vitest';
import { newPhoto } from '../support/field-work';
import { complaintId, newComplaint, newLog } from '../support/sample';
import type { TestServer } from '../support/server';
import { scratchSettings } from '../support/template';
import { test } from './fixtures';

const run = promisify(execFile);
const id = complaintId('inProgress');

async function everyRow({ db }: Services) {
  const tables = await db.rows(sql`select tablename from pg_tables where schemaname = 'public'`);
  const contents = tables.map(async ({ tablename }) => [
    tablename,
    await db.rows(sql`select t::text from ${raw(tablename)} t order by 1`),
  ]);
  return Object.fromEntries(await Promise.all(contents));
}

/** Follows the operations page: a dump, then the files, put into an empty database and folder. */
async function backUpAndRestore({ services: { settings: live } }: TestServer) {
  const { settings, remove } = await scratchSettings();
  const dump = path.join(settings.mediaDir, 'database.dump');
  await run('pg_dump', ['--format=custom', `--file=${dump}`, live.databaseUrl]);
  await cp(live.mediaDir, settings.mediaDir, { recursive: true });

  await createDatabaseIfMissing(settings.databaseUrl);
  await run('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${settings.databaseUrl}`,
    dump,
  ]);

  const services = await openServices(settings, { log: createLog('error') });
  const app = await createServer(services);
  onTestFinished(async () => {
    await stopListening(app);
    await closeServices(services);
    await remove();
  });
  return { services, app };
}

function stopListening(app: TestServer['app']) {
  const closing = app.close();
  app.server.closeAllConnections();
  return closing;
}

test('a restored backup holds every record and file', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const bytes = await drawInverter(false);
  const photo = { ...newPhoto(id), sha256: hash('sha256', bytes), sizeBytes: bytes.length };
  await supervisor.command('addEvidence', photo);
  const { ticket } = (await supervisor.post(uploadPath(photo))).body;
  await supervisor.call('PUT', uploadPath(photo), bytes, { authorization: `Bearer ${ticket}` });
  const headers = { authorization: `Bearer ${(await server.as('admin')).accessToken}` };

  const { services, app } = await backUpAndRestore(server);

  expect(await everyRow(services)).toEqual(await everyRow(server.services));
  for await (const { faults } of verifyComplaints(services, {})) expect(faults).toEqual([]);

  const photos = await services.db.rows(sql`select * from evidence where upload_state = 'done'`);
  const signOffs = await services.db.rows(sql`select * from sign_offs`);
  expect(photos.map((item) => item.id)).toContain(photo.id);
  for (const file of [...photos, ...signOffs]) {
    const url = photos.includes(file) ? evidencePath(file.id, 'original') : signaturePath(file.id);
    expect(hash('sha256', (await app.inject({ url, headers })).rawPayload)).toBe(file.sha256);
  }
});

test('a device that was ahead of the backup syncs again, and keeps its unsent work', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone('supervisor');
  const logsAtBackup = phone.complaint(id).workLogs.map(({ text }) => text);
  const restored = await backUpAndRestore(server);

  const lost = newComplaint();
  await phone.session.submit('createComplaint', lost);
  await phone.session.submit('addWorkLog', newLog(id, 'Sent after the backup'));
  await expect.poll(phone.unsent).toEqual([]);
  phone.goOffline();
  await phone.session.submit('addWorkLog', newLog(id, 'Not sent yet'));
  await phone.session.submit('addWorkLog', newLog(lost.id, 'On the lost complaint'));

  await stopListening(server.app);
  await restored.app.listen({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
  await phone.goOnline();

  await expect
    .poll(phone.unsent)
    .toMatchObject([
      { input: { text: 'On the lost complaint' }, refusal: { code: 'not-permitted' } },
    ]);
  const onServer = await (await server.as('admin')).complaint(id);
  expect(onServer.workLogs.map(({ text }) => text)).toEqual([...logsAtBackup, 'Not sent yet']);
  await expect.poll(() => phone.complaint(lost.id)).toBeUndefined();
  expect(phone.complaint(id).workLogs).toEqual(onServer.workLogs);
});
