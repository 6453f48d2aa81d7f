import { randomUUID } from 'node:crypto';
import { priorities, statuses } from '@fsc/domain/complaints/complaint';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { dateKinds, filterQuery, type ComplaintFilters } from '@fsc/domain/search/filters';
import { searchComplaints } from '@fsc/domain/search/match';
import { countQueues, queues } from '@fsc/domain/search/queues';
import { addDays, dayOf } from '@fsc/domain/time/calendar';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { newComplaint, userId } from '../support/sample';
import type { TestServer } from '../support/server';
import { test } from './fixtures';

const SEED = 20931;
const timeZone = 'Asia/Kolkata';
const names = [
  'José D’Souza',
  'ŁUKASZ Straße',
  'सुनीता जोशी ९',
  '100% Solar_Co',
  'Joshi & Sons',
  'ΟΔΟΣ 王',
  '---',
];
const phones = [
  '+91 98220 10431',
  '098220-10432',
  '(020) 2729 4410',
  '0091 20 2729 441',
  '9822010',
];

const reports = fc.record({
  name: fc.constantFrom(...names),
  phone: fc.constantFrom(...phones),
  priority: fc.constantFrom(...priorities),
  assigneeId: fc.constantFrom(undefined, userId('technician'), userId('technician2')),
  hoursAgo: fc.nat(100),
});

async function addComplaints(server: TestServer) {
  const desk = await server.as('supervisor');
  for (const [index, report] of fc.sample(reports, { seed: SEED, numRuns: 30 }).entries()) {
    const { name, phone, hoursAgo, ...fields } = report;
    const input = newComplaint({ ...fields, serialNo: `INV-209-${index}0` });
    Object.assign(input.customer, { name, phone });
    expect((await desk.command('createComplaint', input)).status).toBe(200);

    const visit = { id: randomUUID(), complaintId: input.id };
    const plannedAt = new Date(Date.now() + (hoursAgo + 1) * 1_800_000).toISOString();
    await desk.command('planVisit', { ...visit, plannedAt });
    if (index % 4 === 0) await desk.command('cancelVisit', { ...visit, reason: 'Nobody at home' });

    // The half hour keeps every deadline from passing while the test runs.
    const age = `${hoursAgo}.5 hours`;
    await server.services.db.rows(sql`
      update complaints set created_at = created_at - ${age}::interval, due_at = due_at - ${age}::interval
      where id = ${input.id}`);
  }
}

/** A piece of something searchable, retyped with another case, script, prefix or punctuation. */
function queriesFor(complaints: ComplaintDocument[]) {
  const texts = complaints.flatMap(({ ticketNo, customer, unit }) => [
    ticketNo,
    customer.name,
    customer.phone,
    unit.serialNo,
    ...unit.formerSerials,
  ]);
  const retypings = fc.constantFrom<(text: string) => string>(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.split(' ').toReversed().join(' '),
    (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]),
    (text) => text.replace(/./u, '%'),
    (text) => `+91 ${text}`,
    (text) => `0${text}`,
  );
  return fc
    .tuple(fc.constantFrom(...texts), fc.nat(4), fc.integer({ min: 1, max: 16 }), retypings)
    .map(([text, start, length, retype]) => retype(text.slice(start, start + length)));
}

function filtersFor(complaints: ComplaintDocument[], today: string) {
  const complaint = fc.constantFrom(...complaints);
  const oneFilter = fc.oneof(
    fc.record({ status: fc.subarray([...statuses], { minLength: 1 }) }),
    fc.record({ queue: fc.constantFrom(...queues) }),
    fc.record({ slaBreached: fc.boolean() }),
    fc.record({ firstTimeFix: fc.boolean() }),
    complaint.map(({ unit }) => ({ modelId: unit.modelId })),
    fc
      .tuple(complaint, fc.constantFrom('assigneeId', 'regionId', 'customerId', 'unitId'))
      .map(([each, field]) => ({ [field]: each[field] ?? undefined })),
    ...dateKinds.map((kind) =>
      fc
        .tuple(fc.integer({ min: -3, max: 2 }), fc.nat(2), fc.nat(2))
        .map(([first, days, open]) => ({
          [`${kind}From`]: open === 1 ? undefined : addDays(today, first),
          [`${kind}To`]: open === 2 ? undefined : addDays(today, first + days),
        })),
    ),
  );
  return fc
    .tuple(
      fc.option(queriesFor(complaints), { nil: undefined, freq: 3 }),
      fc.array(oneFilter, { maxLength: 2 }),
    )
    .map(([q, others]): ComplaintFilters => Object.assign({ q }, ...others));
}

test(
  'the cache and the server find the same complaints',
  { timeout: 120_000 },
  async ({ server, openPhone }) => {
    await addComplaints(server);
    const admin = await server.as('admin');
    await admin.command('editUser', { id: userId('technician2'), active: false });
    const everything = (await admin.get('/api/complaints')).body.items;
    const now = server.services.clock.now();

    for (const username of ['admin', 'supervisor', 'technician'] as const) {
      const caller = await server.as(username);
      const { session, get } = await openPhone(username);
      for (const { id } of everything) session.watch(id);
      await session.sync();
      const cache = [...get(session.view).complaints.values()].toSorted((a, b) =>
        a.ticketNo.localeCompare(b.ticketNo),
      );
      const facts = { now, timeZone, people: get(session.catalogues.people) };
      let searchesWithSomeFound = 0;

      await fc.assert(
        fc.asyncProperty(filtersFor(cache, dayOf(now, timeZone)), async (filters) => {
          const { body } = await caller.get(`/api/complaints?${filterQuery(filters)}`);
          const cached = searchComplaints(cache, filters, facts);
          const tickets = (found) => new Set(found.map(({ ticketNo }) => ticketNo));
          expect(tickets(body.items)).toEqual(tickets(cached));
          if (cached.length > 0 && cached.length < cache.length) searchesWithSomeFound += 1;
        }),
        { seed: SEED + username.length, numRuns: 120 },
      );
      expect(searchesWithSomeFound).toBeGreaterThan(30);
      expect((await caller.get('/api/queues')).body).toEqual(countQueues(cache, facts));
    }
  },
);
