import { randomUUID } from 'node:crypto';
import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { API } from '@fsc/server/auth/accounts';
import { issuePass } from '@fsc/server/media/passes';
import { vi } from 'vitest';
import { httpCaller } from '../../support/http';
import { openLiveSocket } from '../../support/live-socket';
import { newLog, userId } from '../../support/sample';
import * as who from './cast';
import * as scene from './scene';

const { admins, everyone, locals, managers, overseers, readers, signedIn, staff, workers } = who;
const { CUSTOMER, DESCRIPTION, job, photo, pune, swap } = scene;

export interface Call {
  params?: Record<string, string>;
  query?: string;
  body?: unknown;
  /** What those who are allowed find in the reply. For the rest, a reply without it will do. */
  shows?: string;
  /** The refusal that those who are allowed get, where success would disturb the other rows. */
  endsIn?: string;
  /** For a route that takes something other than the caller's access token. */
  send?: (person, path: string, server) => Promise<{ status: number; body: unknown }>;
}

/** A genuine pass for the photo, as if its holder had got it while they still could. */
function passFor({ accessToken }, kind, { services }) {
  const claims = services.tokens.verify(accessToken, API);
  return claims && issuePass(services, claims, { kind, evidenceId: photo.id });
}

const withLink = (person, path, server) =>
  httpCaller(server.url).get(`${path}?token=${passFor(person, 'link', server)}`);
const withTicket = (person, path, server) =>
  httpCaller(server.url, passFor(person, 'ticket', server)).call('PUT', path);
const withPassword = ({ user, post }, path) =>
  post(path, { username: user.externalId, password: SAMPLE_PASSWORD });
const withRefreshToken = ({ refreshToken, post }, path) => post(path, { refreshToken });

async function withHello({ accessToken }, _path, server) {
  const { isReady, send, heard, closed } = await openLiveSocket(server.url, accessToken);
  if (!isReady) return { status: 401, body: { code: (await closed)[1] } };
  send({ type: 'ping' });
  return { status: 200, body: await vi.waitUntil(() => heard.find(isPong), 15_000) };
}

const isPong = ({ type }) => type === 'pong';
const wholeDevice = { versions: {} };
const heldWork = { complaintId: job, ids: [randomUUID()] };
const bystander = { userId: userId('norole') };
const passwords = { currentPassword: 'a wrong guess', newPassword: 'a longer password' };
const oneDay = 'from=2025-01-01&to=2025-01-01';
const partsFile = Buffer.from('code,name\nFUSE-20,DC fuse\n');

/** Each route, who may call it, and a call that is valid for them. Others get `not-permitted`. */
export const routeRows: [route: string, who: string[], call?: Call][] = [
  ['GET /healthz', everyone],
  ['GET /api/openapi.json', everyone],
  ['POST /api/auth/sign-out', everyone, { body: { refreshToken: 'ended already' } }],
  ['POST /api/auth/sign-in', [...signedIn, 'signedOut'], { send: withPassword }],
  ['POST /api/auth/refresh', signedIn, { send: withRefreshToken }],
  ['POST /api/auth/password', signedIn, { body: passwords, endsIn: 'wrong-password' }],

  ['GET /api/live', staff, { send: withHello }],
  ['POST /api/notifications/marks', staff, { body: {} }],
  ['POST /api/commands/:name', workers, { params: { name: 'addWorkLog' }, body: newLog(job) }],
  ['POST /api/sync', staff, { body: wholeDevice, shows: 'FUSE-15' }],
  ['POST /api/sync', locals, { body: wholeDevice, shows: 'Ravi Patil' }],
  ['POST /api/sync', readers, { body: { ...wholeDevice, keep: [job] }, shows: CUSTOMER }],
  ['POST /api/sync', ['creator', ...managers], { body: wholeDevice, shows: scene.heldPhoto.id }],

  ['GET /api/complaints', readers, { shows: job }],
  ['GET /api/complaints', readers, { query: 'q=meadows', shows: job }],
  ['GET /api/complaints', readers, { query: `q=meadows&regionId=${pune}`, shows: job }],
  ['GET /api/complaints', readers, { query: `assigneeId=${userId('technician')}`, shows: job }],
  ['GET /api/complaints/:id', readers, { params: { id: job } }],
  ['GET /api/queues', readers, { shows: '"review":1' }],
  ['GET /api/workloads', managers, { query: `regionId=${pune}` }],
  ['GET /api/map', managers, { query: `regionId=${pune}` }],

  ['GET /api/sites', locals, { query: 'q=meadows', shows: CUSTOMER }],
  ['GET /api/customers/:id', locals, { params: { id: scene.customerId } }],
  ['GET /api/units/:id', locals, { params: { id: scene.unitId } }],
  ['GET /api/units/:id', [], { params: { id: scene.unitId }, shows: DESCRIPTION }],

  ['GET /api/evidence/:id/original', readers, { params: photo }],
  ['GET /api/evidence/:id/original', ['creator', ...managers], { params: scene.heldPhoto }],
  ['GET /api/evidence/:id/report', readers, { params: photo }],
  ['GET /api/evidence/:id/thumbnail', readers, { params: photo }],
  ['POST /api/evidence/:id/link', readers, { params: photo }],
  ['GET /api/evidence/:id/link', readers, { params: photo, send: withLink }],
  ['GET /api/sign-offs/:id/signature', readers, { params: scene.signOff }],
  ['POST /api/complaints/:complaintId/evidence/:id/upload', ['assignee'], { params: photo }],
  [
    'PUT /api/complaints/:complaintId/evidence/:id/upload',
    ['assignee'],
    { params: photo, send: withTicket },
  ],

  ['POST /api/held-work/accept', managers, { body: heldWork }],
  ['POST /api/held-work/dismiss', managers, { body: heldWork }],
  ['GET /api/claims', overseers],
  ['GET /api/claims', managers, { shows: swap.id }],
  ['GET /api/claims/counts', managers, { shows: 'Arka Electric' }],
  ['GET /api/claims/:id', managers, { params: swap }],
  ['GET /api/claims/:id/pack.zip', managers, { params: swap }],
  ['GET /api/dashboard', overseers, { query: oneDay }],

  ['GET /api/exports/:kind.csv', readers, { params: { kind: 'complaints' }, shows: CUSTOMER }],
  ['GET /api/exports/:kind.csv', managers, { params: { kind: 'replacements' }, shows: CUSTOMER }],
  ['GET /api/exports/:kind.csv', managers, { params: { kind: 'units' }, shows: CUSTOMER }],
  ['GET /api/exports/:kind.csv', overseers, { params: { kind: 'models' } }],
  ['GET /api/exports/:kind.csv', overseers, { params: { kind: 'parts' } }],
  ['GET /api/exports/:kind.csv', admins, { params: { kind: 'users' } }],
  ['GET /api/imports/:kind/template.csv', admins, { params: { kind: 'parts' } }],
  ['POST /api/imports/:kind', admins, { params: { kind: 'parts' }, body: partsFile }],

  ['GET /api/users', admins],
  ['POST /api/auth/reset-password', admins, { body: bystander }],
  ['POST /api/auth/sign-out-everywhere', admins, { body: bystander }],
];
