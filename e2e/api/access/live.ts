import { sampleId } from '@fsc/dev/sample/ids';
import { complaintId, newComplaint, newLog, userId } from '../../support/sample';
import { readers, staff, supervisors } from './cast';
import { fuse, job, onJob } from './scene';

const assigned = newComplaint({ assigneeId: userId('technician') });
const handOver = { complaintId: complaintId('lowPriority'), assigneeId: userId('technician2') };
const newAddress = { customerId: sampleId('customer', 'Priya Nair'), address: '9 New Road' };

/** These answer the device's own messages, and the row for `GET /api/live` covers them. */
export const answerTypes = ['ready', 'pong'];

type Row = [type: string, who: string[], actor: string, command: string, input: object];

/** Each kind of live message, who hears it, and what sets it off. */
export const liveRows: Row[] = [
  ['complaint', readers, 'assignee', 'addWorkLog', newLog(job)],
  ['removed', ['assignee'], 'supervisor', 'assignComplaint', handOver],
  ['notification', ['assignee'], 'supervisor', 'createComplaint', assigned],
  ['notification', supervisors, 'assignee', 'requestPart', onJob(fuse)],
  ['stale', readers, 'supervisor', 'editCustomer', newAddress],
  ['stale', staff, 'admin', 'saveSlaRule', { priority: 'P3', resolveHours: 100 }],
];
