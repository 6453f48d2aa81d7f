import { expect, test } from 'vitest';
import { noChildren } from '../changes/tables';
import { nextStepFor } from './next-step';

const person = (id, role) => ({ id, role, regionId: 'pune', active: true });
const ravi = person('ravi', 'technician');
const anjali = person('anjali', 'supervisor');
const admin = person('meera', 'admin');

const job = {
  ...noChildren,
  regionId: 'pune',
  status: 'InProgress',
  assigneeId: 'ravi',
  createdBy: 'ravi',
  reopenCount: 0,
};
const visit = { technicianId: 'ravi', checkInAt: '2027-01-08T05:00:00.000Z', checkOutAt: null };
const photo = { tag: 'repair', capturedAt: '2027-01-08T05:10:00.000Z' };
const onSite = { visits: [visit] };
const logged = { workLogs: [{ type: 'resolution', reopenCount: 0 }] };
const signed = { ...logged, signOffs: [{ reopenCount: 0 }] };

test.each([
  ['is new', { status: 'Open' }, 'checkInAndStart'],
  ['is new and checked in to', { status: 'Open', ...onSite }, 'start'],
  ['was left for another day', { visits: [{ ...visit, checkOutAt: photo.capturedAt }] }, 'checkIn'],
  ['has someone else on site', { visits: [{ ...visit, technicianId: 'imran' }] }, 'checkIn'],
  ['is checked in to', onSite, 'takePhoto'],
  [
    'has a photo of the defect alone',
    { ...onSite, evidence: [{ ...photo, tag: 'defect' }] },
    'takePhoto',
  ],
  [
    'has a photo from an earlier visit',
    { ...onSite, evidence: [{ ...photo, capturedAt: '2027-01-07T05:00:00.000Z' }] },
    'takePhoto',
  ],
  ['has its photo', { ...onSite, evidence: [photo] }, 'workDone'],
  [
    'has no room for a photo',
    { ...onSite, evidence: Array.from({ length: 30 }, () => ({ tag: 'site' })) },
    'workDone',
  ],
  ['has a resolution', { ...onSite, ...logged }, 'signOff'],
  ['is signed', { ...onSite, ...signed }, 'resolveAndCheckOut'],
  ['is signed and checked out of', signed, 'resolve'],
  ['was reopened', { ...signed, reopenCount: 1 }, 'checkIn'],
  ['is Resolved', { status: 'Resolved' }, null],
  ['awaits assignment', { status: 'Open', assigneeId: null }, null],
  ['went to a colleague', { ...onSite, assigneeId: 'imran' }, null],
])("a technician's job that %s", (_state, facts, step) => {
  expect(nextStepFor(ravi, { ...job, ...facts })).toBe(step);
});

test.each([
  ['is unassigned', { status: 'Open', assigneeId: null }, 'assign'],
  ["is in a technician's hands", onSite, null],
  ['waits for a part', { partRequests: [{ status: 'requested' }] }, 'decideParts'],
  ['is Resolved', { status: 'Resolved' }, null],
  ['is Closed', { status: 'Closed' }, null],
])('for a supervisor or an admin, a job that %s', (_state, facts, step) => {
  expect(nextStepFor(anjali, { ...job, ...facts })).toBe(step);
  expect(nextStepFor(admin, { ...job, ...facts })).toBe(step);
});

test("a supervisor who is assigned or on site gets the technician's steps", () => {
  expect(nextStepFor(anjali, { ...job, assigneeId: 'anjali' })).toBe('checkIn');
  expect(nextStepFor(anjali, { ...job, visits: [{ ...visit, technicianId: 'anjali' }] })).toBe(
    'takePhoto',
  );
});
