import { addHistory } from '@fsc/dev/sample/history/add-history';
import { prepareSample } from '@fsc/dev/sample/prepare';
import { verifyComplaints } from '@fsc/server/audit/verify';
import { closeServices, createLog, openServices } from '@fsc/server/services';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { complaintId, userId } from '../support/sample';
import { scratchSettings } from '../support/template';

test('the dev sample’s history is Closed, in the past and verifiable, with every kind of claim', async () => {
  const { settings, remove } = await scratchSettings();
  onTestFinished(remove);
  await prepareSample(settings, addHistory);
  const services = await openServices(settings, { log: createLog('error') });
  onTestFinished(() => closeServices(services));

  const [counts] = await services.db.rows(sql`
    select count(*) as all,
      count(*) filter (where closed_at < now()) as closed,
      count(*) filter (where assignee_id = ${userId('newcomer')}) as "ofNewcomer",
      max(ticket_no) filter (where id = ${complaintId('closedWithFuse')}) as "firstStory",
      (select count(distinct status) from claims) as "claimStatuses"
    from complaints`);
  expect(counts).toEqual({
    all: 101,
    closed: 92,
    ofNewcomer: 0,
    firstStory: 'SC-100001',
    claimStatuses: 3,
  });
  for await (const { faults } of verifyComplaints(services)) expect(faults).toEqual([]);
});
