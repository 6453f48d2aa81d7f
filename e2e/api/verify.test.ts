import { execFile } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { sampleId } from '@fsc/dev/sample/ids';
import { drawInverter } from '@fsc/dev/sample/pictures';
import { uploadPath } from '@fsc/domain/evidence/transfer';
import { HOUR_MS } from '@fsc/domain/time/calendar';
import { hashOfEvent } from '@fsc/server/audit/chain';
import { verifyComplaints } from '@fsc/server/audit/verify';
import { runJobs } from '@fsc/server/jobs/schedule';
import sql, { raw, type Sql } from 'sql-template-tag';
import { expect } from 'vitest';
import { newPhoto, swapUnit } from '../support/field-work';
import { complaintId, newLog } from '../support/sample';
import type { TestServer } from '../support/server';
import { test } from './fixtures';

const id = complaintId('closedWithSwap');

async function verdictsOf(server: TestServer, options = {}) {
  const verdicts = [];
  for await (const verdict of verifyComplaints(server.services, options)) verdicts.push(verdict);
  return verdicts;
}

async function faultsOf(server: TestServer) {
  const verdicts = await verdictsOf(server);
  return verdicts.flatMap(({ ticketNo, faults }) => faults.map((fault) => `${ticketNo}: ${fault}`));
}

/** As the database's owner could, behind the server's back. */
function tamper(server: TestServer, ...statements: Sql[]) {
  return server.services.db.transaction(async (tx) => {
    await tx.rows(sql`alter table audit_events disable trigger user`);
    await tx.rows(sql`alter table work_logs disable trigger user`);
    for (const statement of statements) await tx.rows(statement);
  });
}

async function documentOf(server: TestServer) {
  return (await server.as('admin')).complaint(id);
}

function runVerify(server: TestServer, ...args: string[]) {
  const env = { ...process.env, ...server.environment };
  return new Promise<{ status: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      'npm',
      ['run', '-s', 'admin', '--', 'verify', ...args],
      { env },
      (_error, stdout, stderr) => resolve({ status: child.exitCode, stdout, stderr }),
    );
  });
}

test('the sample is clean, and paging reaches each complaint once', async ({ server }) => {
  const verdicts = await verdictsOf(server, { pageSize: 3 });
  expect(verdicts.map(({ ticketNo }) => ticketNo)).toEqual(
    Array.from({ length: 11 }, (_, index) => `SC-${100001 + index}`),
  );
  expect(verdicts.flatMap(({ faults }) => faults)).toEqual([]);
});

test('the command exits 0 when clean, and 1 for a fault or an unknown ticket', async ({
  server,
}) => {
  const { auditHash, auditCount } = await documentOf(server);
  const other = complaintId('open');
  await tamper(server, sql`update complaints set priority = 'P3' where id = ${other}`);
  const [clean, faulty, unknown] = await Promise.all([
    runVerify(server, '100002'),
    runVerify(server),
    runVerify(server, 'SC-1'),
  ]);

  expect(clean.stdout).toContain(`${auditCount}  ${auditHash}`);
  expect(clean.stdout).toContain(`OK. Complaints: 1, audit events: ${auditCount}, files: 3`);
  expect(clean.status).toBe(0);

  expect(faulty.stdout).toContain(`SC-100009: complaint ${other} was altered: priority`);
  expect(faulty.status).toBe(1);

  expect(unknown.stderr).toContain('No complaint has the ticket number SC-1');
  expect(unknown.status).toBe(1);
});

test('an altered photo byte and a lost signature are named', async ({ server }) => {
  const { evidence, signOffs } = await documentOf(server);
  const { pathOf } = server.services.media;
  const bytes = await readFile(pathOf(evidence[0].objectKey));
  bytes[1000] ^= 1;
  await writeFile(pathOf(evidence[0].objectKey), bytes);
  await rm(pathOf(signOffs[0].signatureKey));

  expect(await faultsOf(server)).toEqual([
    `SC-100002: photo ${evidence[0].objectKey} was altered`,
    `SC-100002: signature ${signOffs[0].signatureKey} is missing`,
  ]);
});

test('altered, added and removed records are named', async ({ server }) => {
  const { workLogs, visits } = await documentOf(server);
  const forged = randomUUID();
  await tamper(
    server,
    sql`update work_logs set text = 'Lightning strike' where id = ${workLogs[1].id}`,
    sql`delete from visits where complaint_id = ${id}`,
    sql`
      insert into work_logs (id, complaint_id, author_id, type, text, reopen_count, created_at, received_at)
      values (${forged}, ${id}, ${workLogs[0].authorId}, 'note', 'Forged', 0, now(), now())`,
  );

  expect(await faultsOf(server)).toEqual([
    `SC-100002: visit ${visits[0].id} was removed`,
    `SC-100002: work log ${workLogs[1].id} was altered: text`,
    `SC-100002: work log ${forged} was added with no audit event`,
  ]);
});

test('an altered audit event is named, even with its hash recomputed or its JSON ruined', async ({
  server,
}) => {
  const second = sql`complaint_id = ${id} and seq = 2`;
  await tamper(server, sql`update audit_events set detail = 'Someone else' where ${second}`);
  expect(await faultsOf(server)).toEqual([
    'SC-100002: audit event 2 (assignComplaint) was altered',
  ]);

  const [{ chain }] = await verdictsOf(server, { ticketNo: 'SC-100002' });
  const { hash: _old, ...event } = chain[1];
  await tamper(server, sql`update audit_events set hash = ${hashOfEvent(event)} where ${second}`);
  expect(await faultsOf(server)).toEqual([
    'SC-100002: audit event 3 (checkIn) does not follow the event before it',
  ]);

  await tamper(server, sql`update audit_events set changes = 'null' where ${second}`);
  expect(await faultsOf(server)).toContain(
    'SC-100002: audit event 2 (assignComplaint) was altered',
  );
});

test('a removed audit event is named, in the middle or at the end', async ({ server }) => {
  const { auditCount } = await documentOf(server);
  await tamper(
    server,
    sql`delete from audit_events where complaint_id = ${id} and seq in (3, ${auditCount})`,
  );

  const faults = await faultsOf(server);
  expect(faults).toContain('SC-100002: audit event 3 is missing');
  expect(faults).toContain(`SC-100002: audit event ${auditCount} is missing`);
});

test('removing the last event shows even when the head is wound back to match', async ({
  server,
}) => {
  const { auditCount } = await documentOf(server);
  await tamper(
    server,
    sql`
      with last as (
        delete from audit_events where complaint_id = ${id} and seq = ${auditCount} returning *)
      update complaints c set audit_count = last.seq - 1, audit_hash = last.previous_hash
      from last where c.id = last.complaint_id`,
  );
  expect(await faultsOf(server)).toEqual([
    `SC-100002: complaint ${id} was altered: status, closedAt, snapshot`,
  ]);
});

test('a complaint deleted from under its chain is named', async ({ server }) => {
  const keys = await server.services.db.rows<{ drop: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop
    from pg_constraint where confrelid = 'complaints'::regclass`);
  await tamper(
    server,
    ...keys.map(({ drop }) => raw(drop)),
    sql`delete from complaints where id = ${id}`,
  );
  expect(await faultsOf(server)).toEqual(['SC-100002: the complaint was removed']);
});

test('a deleted photo, and late bytes, held work and a move after Close, are no faults', async ({
  server,
  openPhone,
}) => {
  const job = complaintId('resolved');
  const [technician, admin] = [await server.as('technician'), await server.as('admin')];
  const phone = await openPhone('technician');
  const bytes = await drawInverter(true);
  const late = { ...newPhoto(job), sha256: hash('sha256', bytes), sizeBytes: bytes.length };
  const mistake = newPhoto(job);

  await technician.command('addEvidence', late);
  await technician.command('addEvidence', mistake);
  await technician.command('deleteEvidence', { id: mistake.id, complaintId: job });
  phone.goOffline();
  await phone.session.submit('addWorkLog', newLog(job, 'Written after Close'));
  await admin.command('changeStatus', { complaintId: job, from: 'Resolved', to: 'Closed' });
  const { auditHash } = await admin.complaint(job);

  await phone.goOnline();
  const { ticket } = (await technician.post(uploadPath(late))).body;
  await technician.call('PUT', uploadPath(late), bytes, { authorization: `Bearer ${ticket}` });
  const { customerId } = await admin.complaint(job);
  const regionId = sampleId('region', 'Nashik');
  await admin.command('moveCustomer', { customerId, regionId });

  const after = await admin.complaint(job);
  expect(after).toMatchObject({ status: 'Closed', regionId, auditHash });
  expect(after.evidence.at(-1)).toMatchObject({ id: late.id, uploadState: 'done' });
  expect(await server.services.db.rows(sql`select from held_work`)).toHaveLength(1);
  expect(await faultsOf(server)).toEqual([]);
});

test('corrections and the scheduled jobs are no faults', async ({ server }) => {
  const supervisor = await server.as('supervisor');
  const job = { complaintId: complaintId('open') };
  const swap = await swapUnit(supervisor, job.complaintId, 'INV-90001');
  const corrections = {
    voidReplacement: { ...swap, reason: 'Wrong unit' },
    moveComplaint: { ...job, serialNo: 'INV-18204', reason: 'Wrong unit' },
    assignComplaint: { ...job, assigneeId: sampleId('user', 'technician2') },
    changePriority: { ...job, priority: 'P1' },
    changeStatus: {
      complaintId: complaintId('resolved'),
      from: 'Resolved',
      to: 'InProgress',
      note: 'Still low',
    },
  };
  for (const [name, input] of Object.entries(corrections)) {
    expect((await supervisor.command(name, input)).status, name).toBe(200);
  }
  for (const hours of [4, 24]) {
    server.advanceClock(hours * HOUR_MS);
    await runJobs(server.services);
  }

  const after = await (await server.as('admin')).complaint(job.complaintId);
  expect(after).toMatchObject({ slaBreached: true, visits: [{ reminded: true }] });
  expect(await faultsOf(server)).toEqual([]);
});
