import { randomUUID } from 'node:crypto';
import { sampleId } from '@fsc/dev/sample/ids';
import { mayManage, mayWorkOn } from '@fsc/domain/access/permissions';
import { priorities } from '@fsc/domain/complaints/complaint';
import { currentSignOff } from '@fsc/domain/sign-off/sign-off';
import { currentResolution } from '@fsc/domain/work-logs/work-log';
import { without } from 'es-toolkit';
import sharp from 'sharp';
import { newComplaint, userId } from '../support/sample';

/** An action that the app said was saved. `mark` is the value by which its effect is recognised. */
export interface Saved {
  actorId: string;
  name: string;
  complaintId: string;
  mark: string;
}

/** The input field that holds each command's mark, where that is not the record's id. */
const markFields = {
  editComplaint: 'description',
  editCustomer: 'address',
  checkOut: 'outcome',
  decidePart: 'note',
  changeStatus: 'to',
  changePriority: 'priority',
  assignComplaint: 'assigneeId',
};

export function savedAs(actorId: string, { name, input }): Saved {
  const mark = input[markFields[name] ?? 'id'];
  // A customer's edits are audited outside any complaint.
  const complaintId = name === 'editCustomer' ? null : (input.complaintId ?? input.id);
  return { actorId, name, complaintId, mark };
}

const square = sharp({ create: { width: 32, height: 32, channels: 3, background: 'black' } });
const signaturePng = (await square.clone().png().toBuffer()).toString('base64');
const photo = await square.jpeg().toBuffer();

const words = () => `Written on site ${randomUUID()}`;
const staffOf = {
  [sampleId('region', 'Pune')]: ['technician', 'technician2', 'newcomer'].map(userId),
  [sampleId('region', 'Nashik')]: [userId('supervisor2')],
};

/** From few enough that some are taken already. */
const someSerial = (dice) => `SIM-${1000 + dice.below(400)}`;

/** The next step towards Close, or now and then a reopen. */
function nextStep(job, dice) {
  const { status: from, reopenCount } = job;
  const move = (to) => ['changeStatus', { from, to, reopenCount, note: words() }];
  const record = { id: randomUUID(), reopenCount };

  if (!job.assigneeId) return reassign(job, dice);
  if (from === 'Open') return move('InProgress');
  if (from === 'Resolved') return move(dice.chance(0.3) ? 'InProgress' : 'Closed');
  if (!currentResolution(job))
    return ['addWorkLog', { ...record, type: 'resolution', text: words() }];
  if (currentSignOff(job)) return move('Resolved');
  return ['recordSignOff', { ...record, customerName: 'Asha', summary: words(), signaturePng }];
}

function reassign(job, dice) {
  return [
    'assignComplaint',
    { assigneeId: dice.pick(without(staffOf[job.regionId], job.assigneeId)) },
  ];
}

function visit({ visits, dueAt }) {
  const latest = visits.at(-1);
  if (!latest || latest.checkOutAt) return ['planVisit', { id: randomUUID(), plannedAt: dueAt }];
  const { id } = latest;
  return latest.checkInAt ? ['checkOut', { id, outcome: words() }] : ['checkIn', { id }];
}

function swap({ evidence, unit }, dice) {
  const cited = evidence.find(({ tag }) => tag === 'replacement');
  if (!cited) return ['addEvidence'];
  const serials = { oldSerial: unit.serialNo, newSerial: someSerial(dice) };
  return ['recordReplacement', { id: randomUUID(), ...serials, evidenceIds: [cited.id] }];
}

function parts({ partRequests }) {
  const waiting = partRequests.find(({ status }) => status === 'requested');
  if (waiting) return ['decidePart', { id: waiting.id, status: 'approved', note: words() }];
  const partId = sampleId('part', 'FAN-80');
  return ['requestPart', { id: randomUUID(), partId, qty: 1, reason: words() }];
}

const fieldWork = [
  ...Array(7).fill(nextStep),
  visit,
  swap,
  parts,
  () => ['addWorkLog', { id: randomUUID(), type: 'note', text: words() }],
  () => ['editComplaint', { description: words() }],
  ({ customerId }) => ['editCustomer', { customerId, address: words() }],
];
const deskWork = [
  ...fieldWork,
  ...Array(3).fill(reassign),
  (job, dice) => ['changePriority', { priority: dice.pick(without(priorities, job.priority)) }],
];

async function takePhoto({ session, get }, { hardware }, complaintId) {
  const before = get(session.media.uploads).map(({ input }) => input.id);
  const file = hardware.files.temporary(photo);
  const refusal = await session.media.add({
    complaintId,
    file,
    tag: 'replacement',
    source: 'camera',
  });
  const upload = get(session.media.uploads).find(({ input }) => !before.includes(input.id));
  return refusal ? undefined : { name: 'addEvidence', input: upload.input };
}

/** Does something that this user might do with what their screen shows, and returns it if saved. */
export async function doSomeWork(app, device, dice, lastJobId) {
  const { session, get } = app;
  const { user } = device;
  const submit = async (name, input) =>
    (await session.submit(name, input)) ? undefined : { name, input };

  const jobs = [...get(session.view).complaints.values()].filter(
    (job) => job.status !== 'Closed' && mayWorkOn(user, job),
  );
  if (dice.chance(0.5 / (1 + jobs.length ** 2))) {
    const input = newComplaint({ serialNo: someSerial(dice) });
    const phone = dice.pick(['98765 43210', '98220 11223']);
    Object.assign(input.customer, { phone, regionId: user.regionId });
    return submit('createComplaint', input);
  }

  const job = jobs.find(({ id }) => id === lastJobId) ?? dice.pick(jobs);
  if (!job) return undefined;
  const [name, input] = dice.pick(mayManage(user, job) ? deskWork : fieldWork)(job, dice);
  if (name === 'addEvidence') return takePhoto(app, device, job.id);
  return submit(name, { complaintId: job.id, ...input });
}

/** Deals with one thing that needs attention, and returns it if that was by discarding it. */
export async function seeToRefusal({ session, get }, dice) {
  const entry = get(session.unsent).find(({ state }) => state !== 'pending');
  if (!entry) return undefined;

  if (entry.refusal.code === 'serial-in-use') {
    const field = entry.name === 'createComplaint' ? 'serialNo' : 'newSerial';
    await session.correct(entry, { ...entry.input, [field]: someSerial(dice) });
  } else if (dice.chance(0.3)) {
    await session.retry(entry);
  } else {
    return (await session.discard(entry)) ? undefined : entry;
  }
}

export async function seeToHeldWork({ session, get }, dice) {
  const held = get(session.heldWork).filter(({ state, isLate }) => state === 'held' && !isLate);
  const complaintId = dice.pick(held)?.complaintId;
  const ids = held.filter((work) => work.complaintId === complaintId).map(({ id }) => id);
  const verdict = dice.chance(0.8) ? 'accept' : 'dismiss';
  if (complaintId) await session.settleHeldWork(verdict, { complaintId, ids });
}
