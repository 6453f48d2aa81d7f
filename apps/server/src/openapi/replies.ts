import { roles } from '@fsc/domain/accounts/user';
import type { Table } from '@fsc/domain/changes/tables';
import { claimStatuses } from '@fsc/domain/claims/claim';
import { categories, priorities, statuses } from '@fsc/domain/complaints/complaint';
import type { Dashboard } from '@fsc/domain/dashboard/dashboard';
import type { ImportReport } from '@fsc/domain/transfers/report';
import { mapValues } from 'es-toolkit';
import { columns } from '../database/columns';
import {
  arrayOf,
  boolean,
  integer,
  object,
  oneOf,
  orNull,
  string,
  time,
  uuid,
  type JsonSchema,
} from './vocabulary';

/** A stored record. Every field is named, and those that integrators lean on are typed. */
function record(table: Table, typed: Record<string, JsonSchema> = {}): JsonSchema {
  const kinds: Record<string, string> = columns[table];
  const fields = mapValues(kinds, (kind) => (kind === 'time' ? orNull(time) : {}));
  return object({ ...fields, id: uuid, ...typed });
}

const importReport: Record<keyof ImportReport, JsonSchema> = {
  saved: boolean,
  rowCount: integer,
  created: integer,
  updated: integer,
  unchanged: integer,
  skipped: integer,
  sheets: arrayOf(string),
  sheet: orNull(string),
  headings: arrayOf(string),
  columns: { type: 'object', additionalProperties: string },
  missingColumns: arrayOf(string),
  unusedColumns: arrayOf(string),
  needsDateOrder: boolean,
  errorCount: integer,
  errors: arrayOf(object({ row: integer, column: orNull(string), value: string, message: string })),
  rows: arrayOf(object({ row: integer, key: string, outcome: string, note: string })),
  passwords: arrayOf(object({ username: string, name: string, password: string })),
};

const split = object({ met: integer, missed: integer });
const flow = { from: string, to: string, opened: integer, resolved: integer };

const dashboard: Record<keyof Dashboard, JsonSchema> = {
  ...flow,
  regionId: uuid,
  trend: arrayOf(object(flow)),
  backlog: arrayOf(
    object({ label: string, createdFrom: string, createdTo: string, count: integer }),
  ),
  sla: split,
  firstTimeFix: split,
  medianHoursToResolve: orNull({ type: 'number' }),
  models: arrayOf(object({ modelId: uuid, name: string, complaints: integer, units: integer })),
};

export const replies = {
  Problem: object({
    code: { ...string, description: 'Stable: branch on this' },
    status: integer,
    title: string,
    detail: { ...string, description: 'The sentence to show to a person' },
    fields: { type: 'object', additionalProperties: string },
  }),
  Grant: object({
    accessToken: string,
    refreshToken: string,
    user: record('users', { role: orNull(oneOf(roles)), mustChangePassword: boolean }),
    serverTime: time,
  }),
  Outcome: object({
    outcome: oneOf(['applied', 'held', 'acceptable']),
    complaintId: uuid,
    ticketNo: string,
  }),
  Complaint: record('complaints', {
    ticketNo: string,
    status: oneOf(statuses),
    priority: oneOf(priorities),
    category: oneOf(categories),
    description: string,
    assigneeId: orNull(uuid),
    slaBreached: boolean,
    customer: record('customers', { name: string, phone: string, address: string }),
    unit: record('units', { serialNo: string, installDate: string, warrantyEnd: string }),
    visits: arrayOf(record('visits')),
    workLogs: arrayOf(record('workLogs')),
    evidence: arrayOf(record('evidence')),
    partRequests: arrayOf(record('partRequests')),
    replacements: arrayOf(record('replacements')),
    signOffs: arrayOf(record('signOffs')),
  }),
  Upload: object({ ticket: string, offset: integer, done: boolean }),
  ImportReport: object(importReport),
  Claim: record('claims', {
    status: oneOf(claimStatuses),
    complaintId: uuid,
    ticketNo: string,
    customerName: string,
    manufacturer: string,
    modelName: string,
    oldSerial: string,
    newSerial: string,
    swappedAt: time,
  }),
  Dashboard: object(dashboard),
};

export function reply(name: keyof typeof replies): JsonSchema {
  return { $ref: `#/components/schemas/${name}` };
}
