import type { Username } from '@fsc/dev/sample/accounts';
import { sampleId } from '@fsc/dev/sample/ids';
import { newPhoto, newSwap } from '../support/field-work';
import { complaintId, newComplaint, newLog, userId } from '../support/sample';
import type { TestServer } from '../support/server';
import { DESK, PHONE } from './fixtures';

export interface Stop {
  /** A file under `routes`, without its extension. */
  route: string;
  /** Fill the route's brackets, and the rest are its query. `id` is the busy job unless given. */
  params?: Record<string, string>;
  title: string | RegExp;
  /** Words that must have arrived before the screen is checked. */
  shows?: string;
  /** Buttons that each open a sheet. */
  sheets?: (string | RegExp)[];
  everyTab?: boolean;
}

interface Tour {
  name: string;
  username: Username;
  viewport: typeof DESK;
  colorScheme: 'light' | 'dark';
  stops: Stop[];
}

const busyJob = newComplaint({ assigneeId: userId('technician2') });
const [visitId, requestId, swapId] = ['visit', 'request', 'swap'].map((kind) =>
  sampleId(kind, 'tour'),
);

/** A job with held work, a planned visit, a part request and a swap under warranty. */
export async function addBusyJob(server: TestServer) {
  const [supervisor, technician, leaver] = await Promise.all(
    (['supervisor', 'technician', 'technician2'] as const).map(server.as),
  );
  const job = { complaintId: busyJob.id };
  const photo = newPhoto(busyJob.id);
  const plannedAt = new Date(Date.now() + 86_400_000).toISOString();
  const unit = { ...busyJob.unit, installDate: `${new Date().getFullYear() - 1}-01-01` };
  const request = { partId: sampleId('part', 'FUSE-15'), qty: 1, reason: 'Blown' };

  for (const [caller, name, input] of [
    [supervisor, 'createComplaint', { ...busyJob, unit }],
    [supervisor, 'assignComplaint', { ...job, assigneeId: userId('technician') }],
    [technician, 'planVisit', { ...job, id: visitId, plannedAt }],
    [technician, 'changeStatus', { ...job, from: 'Open', to: 'InProgress' }],
    [technician, 'requestPart', { ...job, ...request, id: requestId }],
    [technician, 'addEvidence', photo],
    [
      technician,
      'recordReplacement',
      { ...newSwap(photo, busyJob.serialNo, 'NEW-1000'), id: swapId },
    ],
  ]) {
    const { status, body } = await caller.command(name, input);
    if (status >= 400) throw new Error(`${name}: ${body.detail}`);
  }
  const late = { key: 'late', name: 'addWorkLog', input: newLog(busyJob.id) };
  await leaver.post('/api/sync', { commands: [late] });
}

export function addressOf({ route, params }: Stop): string {
  const values = { id: busyJob.id, ...params };
  const path = route.replace(/\/?index$/, '').replaceAll(/\[(\w+)\]/g, (_, name) => values[name]);
  const query = Object.entries(params ?? {}).filter(([name]) => !route.includes(`[${name}]`));
  return `/${path}?${new URLSearchParams(query).toString()}`;
}

function onJob(screen: string, title: Stop['title'], more?: Partial<Stop>): Stop {
  return { route: `complaints/[id]/${screen}`, title, ...more };
}

const TICKET = /\d{4}$/;
const visit = { params: { visitId } };
const request = { params: { recordId: requestId } };
const resolved = { params: { id: complaintId('resolved') } };
const customer = { params: { id: busyJob.customer.id } };
const unit = { params: { id: busyJob.unit.id } };

/** Every screen once or more, shared out between the two widths and the two themes. */
export const tours: Tour[] = [
  {
    name: "a technician's phone",
    username: 'technician',
    viewport: PHONE,
    colorScheme: 'light',
    stops: [
      { route: 'index', title: 'Complaints', sheets: ['Filters'] },
      { route: 'complaints/new', title: 'New complaint' },
      onJob('index', TICKET, { everyTab: true }),
      onJob('visits/new', 'Plan a visit'),
      onJob('visits/[visitId]/move', 'Move visit', visit),
      onJob('visits/[visitId]/cancel', 'Cancel visit', visit),
      onJob('visits/[visitId]/check-out', 'Check out', visit),
      onJob('log', 'Work log entry', { params: { type: 'test' } }),
      onJob('work-done', 'Work done'),
      onJob('capture', 'Add evidence'),
      onJob('parts/new', 'Request a part', { sheets: [/^Part: /] }),
      onJob('replacements/new', 'Record replacement', { sheets: ['Scan new serial'] }),
      onJob('sign-off', 'Customer sign-off'),
      { route: 'notifications', title: 'Notifications' },
      { route: 'sync', title: 'Sync' },
    ],
  },
  {
    name: "a supervisor's desk",
    username: 'supervisor',
    viewport: DESK,
    colorScheme: 'dark',
    stops: [
      { route: 'index', title: 'Pune', sheets: ['Filters', 'Export'] },
      onJob('index', TICKET, { ...resolved, sheets: [/^Defect photo/], everyTab: true }),
      onJob('reopen', 'Reopen', resolved),
      onJob('index', TICKET, { shows: 'Held work', sheets: ['Dismiss'] }),
      onJob('assign', 'Assign'),
      { route: 'map', title: 'Map', shows: 'unclosed' },
      { route: 'claims/index', title: 'Claims', shows: busyJob.serialNo },
      { route: 'claims/[claimId]', params: { claimId: swapId }, title: 'Warranty claim' },
    ],
  },
  {
    name: "a supervisor's phone",
    username: 'supervisor',
    viewport: PHONE,
    colorScheme: 'dark',
    stops: [
      onJob('edit', 'Edit complaint'),
      onJob('move', 'Move to another unit'),
      onJob('timeline', 'Audit timeline'),
      onJob('finish-unsigned', /^Not signed/),
      onJob('parts/[recordId]/approve', 'Approve part', request),
      onJob('parts/[recordId]/reject', 'Reject part', request),
      onJob('parts/[recordId]/serial', 'Assign stock', request),
      onJob('parts/[recordId]/cancel', 'Cancel request', request),
      onJob('replacements/[recordId]/void', 'Void replacement', { params: { recordId: swapId } }),
      { route: 'customers/[id]/index', ...customer, title: busyJob.customer.name },
      { route: 'customers/[id]/edit', ...customer, title: 'Edit customer' },
      { route: 'units/[id]/index', ...unit, title: 'NEW-1000' },
      { route: 'units/[id]/edit', ...unit, title: 'Edit unit' },
      { route: 'dashboard', title: 'Dashboard' },
      { route: 'more/index', title: 'More' },
      { route: 'more/password', title: 'Change password' },
      { route: '+not-found', title: 'Not found' },
    ],
  },
  {
    name: "an admin's desk",
    username: 'admin',
    viewport: DESK,
    colorScheme: 'light',
    stops: [
      { route: 'customers/[id]/move', ...customer, title: 'Move to another region' },
      { route: 'dashboard', title: 'Dashboard', sheets: [/^Region: /] },
      { route: 'admin/index', title: 'Admin' },
      { route: 'admin/users/index', title: 'Users' },
      { route: 'admin/users/new', title: 'New user' },
      {
        route: 'admin/users/[id]',
        params: { id: userId('technician') },
        title: 'Ravi Patil',
        sheets: ['Reset password'],
      },
      { route: 'admin/[catalogue]/index', params: { catalogue: 'parts' }, title: 'Parts' },
      {
        route: 'admin/[catalogue]/[id]',
        params: { catalogue: 'test-presets', id: 'new' },
        title: 'New preset',
      },
      { route: 'admin/import/index', title: 'Import and export' },
      { route: 'admin/import/[kind]', params: { kind: 'units' }, title: 'Import units' },
    ],
  },
];
