import { sampleId } from '@fsc/dev/sample/ids';
import { serviceReport } from '@fsc/domain/report/service-report';
import { beforeAll, expect, test } from 'vitest';
import { complaintId } from '../support/sample';
import { startServer } from '../support/server';

let closed;

beforeAll(async () => {
  const server = await startServer();
  const admin = await server.as('admin');
  const customerId = sampleId('customer', 'Annapurna Dairy');
  await admin.command('editCustomer', { customerId, name: 'A later owner' });
  closed = await admin.complaint(complaintId('closedWithSwap'));
  await server.stop();
});

function reportOf(edits = {}, source = {}) {
  return serviceReport({
    complaint: { ...closed, ...edits },
    organisation: { name: 'Sahyadri Solar Care', timeZone: 'Asia/Kolkata' },
    models: new Map(),
    parts: new Map(),
    pictures: new Map(),
    isSynced: true,
    madeAt: closed.closedAt,
    ...source,
  });
}

function withEach(rows, edits) {
  return rows.map((row) => ({ ...row, ...edits }));
}

test('a Closed report shows the job, with the customer as they were at Close', () => {
  const report = reportOf();
  const shown = [
    'Annapurna Dairy',
    'INV-27755',
    'INV-41062',
    'Under warranty',
    'AC voltage: 0 V',
    'Ravi Patil',
    closed.auditHash,
  ];
  for (const words of shown) expect(report).toContain(words);
  expect(closed.customer.name).toBe('A later owner');
  expect(report).not.toMatch(
    /A later owner|by device time|no GPS|not received|Not signed|not yet synced/,
  );
});

test('unsent work prints no hash', () => {
  const report = reportOf({}, { isSynced: false });
  expect(report).toContain('not yet synced');
  expect(report).not.toContain(closed.auditHash);
});

test('gaps in the evidence are spelled out', () => {
  const report = reportOf({
    visits: withEach(closed.visits, { checkInLat: null, checkInLng: null }),
    evidence: withEach(closed.evidence, { uploadState: 'queued' }),
    signOffs: withEach(closed.signOffs, { unsignedReason: 'Nobody was home' }),
  });
  for (const words of [
    'no GPS',
    'Photo not received',
    'Not signed by customer',
    'Nobody was home',
  ]) {
    expect(report).toContain(words);
  }
});

test('a verdict that rests on the device’s clock shows both times', () => {
  const [at, receivedAt] = ['2026-03-31T18:20:00.000Z', '2026-04-02T03:40:00.000Z'];
  const words = 'by device time: recorded 31 Mar 2026, 23:50; received 2 Apr 2026, 09:10';
  const swapped = (warrantyEnd) => ({
    replacements: withEach(closed.replacements, { createdAt: at, receivedAt, warrantyEnd }),
  });
  const resolved = (dueAt) => ({ dueAt, resolvedAt: at, resolveReceivedAt: receivedAt });

  expect(reportOf(swapped('2026-03-31'))).toContain(words);
  expect(reportOf(resolved(at))).toContain(words);
  expect(reportOf({ ...swapped('2026-04-02'), ...resolved(receivedAt) })).not.toContain(
    'by device time',
  );
});

test('notes, voided swaps and a sign-off from before a reopen stay out', () => {
  const report = reportOf({
    reopenCount: 1,
    workLogs: withEach(closed.workLogs, { type: 'note', text: 'The dog bites' }),
    replacements: withEach(closed.replacements, { voidReason: 'Wrong unit' }),
  });
  expect(report).not.toMatch(/The dog bites|INV-27755/);
  expect(report).toContain('Not signed yet');
});

test('whatever people typed stays text', () => {
  const text = '"><marquee>गणेश & co';
  const { customer, unit } = closed.snapshot;
  const report = reportOf(
    {
      description: text,
      people: { [closed.assigneeId]: text },
      snapshot: { unit, customer: { ...customer, name: text, address: text, phone: text } },
      visits: withEach(closed.visits, { outcome: text }),
      workLogs: withEach(closed.workLogs, { text, testName: text, unit: text }),
      partRequests: [{ partId: 'part', qty: 1, status: 'installed' }],
      signOffs: withEach(closed.signOffs, {
        customerName: text,
        remark: text,
        unsignedReason: text,
      }),
    },
    {
      organisation: { name: text, timeZone: 'UTC' },
      models: new Map([[unit.modelId, { name: text, manufacturer: text }]]),
      parts: new Map([['part', { code: text, name: text }]]),
      pictures: new Map([[closed.evidence[0].id, text]]),
    },
  );
  expect(report).not.toContain('<marquee');
  expect(report).toContain('&quot;&gt;&lt;marquee&gt;गणेश &amp; co');
});
