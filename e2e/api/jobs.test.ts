import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { act } from '@fsc/dev/sample/act';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import { HOUR_MS, MINUTE_MS } from '@fsc/domain/time/calendar';
import { verifyComplaints } from '@fsc/server/audit/verify';
import { runJobs, startJobs } from '@fsc/server/jobs/schedule';
import { closeServices, openServices } from '@fsc/server/services';
import { describe, expect, vi } from 'vitest';
import {
  assignNew,
  makeOverdue,
  moveVisit,
  planVisit,
  raisedOn,
  reassign,
  whoWasTold,
} from '../support/alerts';
import { complaintId, newLog, userId } from '../support/sample';
import { test } from './fixtures';

describe('the SLA job', () => {
  test('on two servers at once, sends each person one alert', async ({ server, openPhone }) => {
    const id = complaintId('lowPriority');
    const phone = await openPhone('technician');
    const raised = raisedOn(phone);
    const second = await openServices(server.services.settings, server.services);

    await makeOverdue(server, id);
    const runs = await Promise.all([second, server.services, second].map(runJobs));
    await closeServices(second);

    expect(runs.map(({ breaches }) => breaches).filter(Boolean)).toEqual([1]);
    expect(await whoWasTold(server, 'sla-breach', id)).toEqual(['supervisor', 'technician']);
    await expect.poll(() => raised).toMatchObject([{ title: 'SLA breached' }]);
    await phone.session.sync();
    expect(phone.complaint(id).audit.filter(({ action }) => action === 'flagBreach')).toEqual([
      expect.objectContaining({ actorId: null }),
    ]);
  });

  test('case 17: 250 breaches, and a log in the middle of a sync', async ({
    server,
    openPhone,
  }) => {
    const ids = [];
    while (ids.length < 250) {
      ids.push(...(await Promise.all([1, 2, 3, 4, 5].map(() => assignNew(server, 'newcomer')))));
    }
    server.advanceClock(73 * HOUR_MS);
    const platform = standInPlatform(server.url);
    const calls = vi.spyOn(platform, 'fetch');
    const phone = await openPhone('newcomer', platform);

    calls.mockImplementationOnce(async (...call) => {
      const replyFromBefore = await fetch(...call);
      const log = newLog(ids[100], 'Rang the customer');
      await Promise.all([
        runJobs(server.services),
        act(server.services, 'supervisor', 'addWorkLog', log),
      ]);
      return replyFromBefore;
    });
    await phone.session.sync();
    await phone.session.sync();

    const flagCount = ({ audit }) => audit.filter(({ action }) => action === 'flagBreach').length;
    const complaints = ids.map(phone.complaint);
    expect(complaints.filter((each) => each.slaBreached && flagCount(each) === 1)).toHaveLength(
      250,
    );
    expect(complaints.flatMap(({ workLogs }) => workLogs)).toMatchObject([
      { text: 'Rang the customer' },
    ]);
    const { ticketNo } = complaints[100];
    const { value: verdict } = await verifyComplaints(server.services, { ticketNo }).next();
    expect(verdict.faults).toEqual([]);

    const raised = raisedOn(phone);
    await expect.poll(() => raised).toMatchObject([{ title: '99+ new notifications' }]);
  });

  test('case 20: resolved in time, then reopened after its deadline', async ({ server }) => {
    const id = complaintId('resolved');
    server.advanceClock(48 * HOUR_MS);
    await runJobs(server.services);
    expect(await whoWasTold(server, 'sla-breach', id)).toEqual([]);

    const reopen = { complaintId: id, from: 'Resolved', to: 'InProgress', note: 'Still low' };
    await act(server.services, 'supervisor', 'changeStatus', reopen);
    await runJobs(server.services);
    expect(await whoWasTold(server, 'sla-breach', id)).toEqual(['supervisor', 'technician']);
  });

  test('alerts once for each deadline, however often the flag changes', async ({ server }) => {
    const id = complaintId('breached');
    async function alertsAt(priority: string) {
      await act(server.services, 'supervisor', 'changePriority', { complaintId: id, priority });
      await runJobs(server.services);
      return (await whoWasTold(server, 'sla-breach', id)).length;
    }

    expect(await whoWasTold(server, 'sla-breach', id)).toEqual(['supervisor', 'technician2']);
    expect([await alertsAt('P3'), await alertsAt('P2'), await alertsAt('P3')]).toEqual([2, 2, 2]);
    server.advanceClock(100 * HOUR_MS);
    expect(await alertsAt('P3')).toBe(4);
  });

  test('alerts an assignee who supervises once, and admins where nobody does', async ({
    server,
  }) => {
    const ids = [complaintId('nashikInProgress'), complaintId('unassigned')];
    await act(server.services, 'admin', 'editUser', { id: userId('supervisor'), active: false });
    await makeOverdue(server, ...ids);
    await runJobs(server.services);

    expect(await whoWasTold(server, 'sla-breach', ids[0])).toEqual(['supervisor2']);
    expect(await whoWasTold(server, 'sla-breach', ids[1])).toEqual(['admin']);
  });
});

describe('the reminder job', () => {
  const id = complaintId('lowPriority');

  async function remindedAfter(server, ms: number) {
    server.advanceClock(ms);
    await runJobs(server.services);
    return whoWasTold(server, 'visit-pending', id);
  }

  test('case 21: a reminded visit that moves is reminded once more', async ({ server }) => {
    const visit = await planVisit(server, id, 1);
    expect(await remindedAfter(server, 0)).toEqual(['technician']);

    await moveVisit(server, visit, 7);
    expect(await remindedAfter(server, 5 * HOUR_MS - 2 * MINUTE_MS)).toHaveLength(1);
    expect(await remindedAfter(server, 2 * MINUTE_MS)).toHaveLength(2);
    expect(await remindedAfter(server, HOUR_MS)).toHaveLength(2);

    await reassign(server, id, 'technician2');
    expect(await remindedAfter(server, 0)).toEqual(['technician', 'technician', 'technician2']);
  });

  test('skips visits that are started, cancelled, long past or on finished work', async ({
    server,
  }) => {
    const { services } = server;
    await act(services, 'technician', 'checkIn', await planVisit(server, id, 1));
    const cancelled = { ...(await planVisit(server, id, 1)), reason: 'Customer is away' };
    await act(services, 'technician', 'cancelVisit', cancelled);
    await planVisit(server, complaintId('resolved'), 1);
    expect(await runJobs(services)).toMatchObject({ reminders: 0 });

    await planVisit(server, id, 3);
    expect(await remindedAfter(server, 16 * HOUR_MS)).toEqual([]);
  });
});

test('a server that starts after downtime catches up at once, and then stops', async ({
  server,
}) => {
  server.advanceClock(6 * HOUR_MS);
  const jobs = startJobs(server.services);

  await expect
    .poll(() => whoWasTold(server, 'sla-breach', complaintId('inProgress')))
    .toEqual(['supervisor', 'technician']);
  await expect
    .poll(() => whoWasTold(server, 'visit-pending', complaintId('open')))
    .toEqual(['technician']);
  await jobs.stop();
});

test('run-jobs runs both jobs from the command line', async ({ server }) => {
  await makeOverdue(server, complaintId('lowPriority'), complaintId('unassigned'));
  await planVisit(server, complaintId('lowPriority'), 1);

  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'admin', '--', 'run-jobs'], {
    env: { ...process.env, ...server.environment },
  });
  expect(stdout).toBe('New SLA breaches: 2\nVisit reminders sent: 1\n');
});
