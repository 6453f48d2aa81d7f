import { randomUUID } from 'node:crypto';
import { newPhoto } from '../../support/field-work';
import { complaintId, newComplaint, newLog, newSignOff, userId } from '../../support/sample';
import { admins, locals, managers, supervisors, workers } from './cast';
import * as scene from './scene';

const { job, onJob, customerId, unitId, plannedAt } = scene;
const id = randomUUID();
const reason = 'A mistake';
const assigneeId = userId('technician2');
const waiting = complaintId('unassigned');
const bySerial = newComplaint({ serialNo: 'INV-20931', customer: undefined, unit: undefined });
const serials = { oldSerial: 'INV-31878', newSerial: 'INV-31879' };
const moving = (story, from, to) => ({ complaintId: complaintId(story), from, to, note: reason });

type Row = [name: string, who: string[], input: object, othersGet?: string];

/** Each command, who may send it, and input that is valid for them. Others get `not-permitted`. */
export const commandRows: Row[] = [
  ['createComplaint', locals, newComplaint()],
  ['createComplaint', locals, bySerial, 'unknown-serial'],
  ['createComplaint', managers, newComplaint({ assigneeId })],

  ['editComplaint', workers, { complaintId: job, category: 'other' }],
  ['editComplaint', ['creator', 'supervisor'], { complaintId: waiting, category: 'damage' }],
  ['addWorkLog', workers, newLog(job)],
  ['addWorkLog', ['creator', 'supervisor'], newLog(waiting)],
  ['planVisit', workers, onJob({ plannedAt })],
  ['moveVisit', workers, { ...scene.plannedVisit, plannedAt }],
  ['cancelVisit', workers, { ...scene.plannedVisit, reason }],
  ['checkIn', workers, onJob()],
  ['checkOut', workers, { ...scene.startedVisit, outcome: 'Fixed' }],
  ['addEvidence', workers, newPhoto(job)],
  ['deleteEvidence', workers, scene.photo],
  ['requestPart', workers, onJob(scene.fuse)],
  ['installPart', workers, scene.approvedPart],
  ['cancelPartRequest', workers, { ...scene.requestedPart, reason }],
  ['recordSignOff', workers, await newSignOff(job)],

  ['recordReplacement', workers, onJob({ ...serials, evidenceIds: [scene.swapPhoto.id] })],
  ['changeStatus', workers, moving('open', 'Open', 'InProgress')],
  ['changeStatus', workers, moving('inProgress', 'InProgress', 'Resolved')],

  ['changeStatus', supervisors, moving('resolved', 'Resolved', 'InProgress')],
  ['recordSignOff', supervisors, await newSignOff(job, { unsignedReason: 'Nobody at home' })],
  ['voidReplacement', supervisors, { ...scene.swap, reason }],
  ['moveComplaint', supervisors, { complaintId: waiting, serialNo: 'INV-20931', reason }],

  ['changeStatus', managers, moving('resolved', 'Resolved', 'Closed')],
  ['assignComplaint', managers, { complaintId: job, assigneeId }],
  ['changePriority', managers, { complaintId: job, priority: 'P3' }],
  ['decidePart', managers, { ...scene.requestedPart, status: 'approved' }],
  ['assignStockSerial', managers, { ...scene.approvedPart, assignedSerial: 'STOCK-1' }],
  ['updateClaim', managers, { ...scene.swap, unitReturned: true }],

  ['editCustomer', [...workers, 'admin'], { customerId, complaintId: job, name: 'Renamed' }],
  ['editCustomer', managers, { customerId, name: 'Renamed' }],
  ['editCustomer', [], { customerId, complaintId: id, name: 'Renamed' }],
  ['editUnit', managers, { unitId, serialNo: 'INV-31880' }],

  ['moveCustomer', admins, { customerId, regionId: scene.pune }],
  ['createUser', admins, { id, externalId: 'asha', name: 'Asha' }],
  ['editUser', admins, { id: userId('technician'), role: 'admin' }],
  ['saveRegion', admins, { id, name: 'Satara' }],
  ['saveModel', admins, { id, name: 'Helio 8 kW inverter', warrantyMonths: 60 }],
  ['savePart', admins, { id, code: 'FUSE-20', name: 'DC fuse, 20 A' }],
  ['saveResolutionPhrase', admins, { id, text: 'Tightened the terminals' }],
  ['saveTestPreset', admins, { id, name: 'Frequency' }],
  ['saveSlaRule', admins, { priority: 'P1', resolveHours: 12 }],
];
