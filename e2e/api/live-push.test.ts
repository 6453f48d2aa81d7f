import { complaintKey } from '@fsc/domain/sync/protocol';
import { expect } from 'vitest';
import { openLiveSocket } from '../support/live-socket';
import { complaintId, newLog } from '../support/sample';
import { test } from './fixtures';

const syncedComplaintId = complaintId('inProgress');

function syncWorkLog(caller) {
  const command = { key: 'log-1', name: 'addWorkLog', input: newLog(syncedComplaintId) };
  return caller.post('/api/sync', { commands: [command] });
}

function getPushedKeys(socket) {
  const pushes = socket.heard.filter(({ type }) => type === 'complaint');
  return pushes.map(({ document }) => document.key);
}

test('a change is not pushed to the session whose sync made it', async ({ server }) => {
  const technician = await server.as('technician');
  const supervisor = await server.as('supervisor');
  const socket = await openLiveSocket(server.url, technician.accessToken);

  await syncWorkLog(technician);
  // Pushes are ordered, so one for the synced log would arrive before this one.
  await supervisor.command('addWorkLog', newLog(complaintId('open')));

  await expect.poll(() => getPushedKeys(socket)).toEqual([complaintKey(complaintId('open'))]);
});

test("a synced change is pushed to its author's other sessions", async ({ server }) => {
  const firstSession = await server.as('technician');
  const secondSession = await server.as('technician');
  const socket = await openLiveSocket(server.url, secondSession.accessToken);

  await syncWorkLog(firstSession);

  await expect.poll(() => getPushedKeys(socket)).toEqual([complaintKey(syncedComplaintId)]);
});
