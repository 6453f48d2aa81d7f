import type { Change } from '@fsc/domain/changes/change';
import { childTables, type ChildTable } from '@fsc/domain/changes/tables';
import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { isEqual, isPlainObject } from 'es-toolkit';
import type { AuditEvent } from './chain';

type OwnTable = ChildTable | 'complaints';
type Fields = Record<string, unknown>;

const nouns: Record<OwnTable, string> = {
  complaints: 'complaint',
  visits: 'visit',
  workLogs: 'work log',
  evidence: 'evidence record',
  partRequests: 'part request',
  replacements: 'replacement',
  signOffs: 'sign-off',
};

/** A table's rows as the changes leave them, by id. */
function replay(changes: Change[], table: OwnTable): Map<string, Fields> {
  const rows = new Map<string, Fields>();
  for (const { id, after } of changes.filter((change) => change.table === table)) {
    if (after) rows.set(id, { ...rows.get(id), ...after });
    else rows.delete(id);
  }
  return rows;
}

/** The few values that rightly come about with no event in the complaint's chain. */
function needsNoEvent({ status, customer }: ComplaintFile, field: string, value: unknown): boolean {
  switch (field) {
    case 'auditCount':
    case 'auditHash':
      return true;
    case 'regionId':
      return status === 'Closed' && value === customer.regionId;
    case 'uploadState':
      return status === 'Closed' && value === 'done';
    default:
      return false;
  }
}

function tableFaults(complaint: ComplaintFile, changes: Change[], table: OwnTable): string[] {
  const recorded = replay(changes, table);
  const current: { id: string }[] = table === 'complaints' ? [complaint] : complaint[table];

  const addedOrAltered = current.flatMap((row) => {
    const expected = recorded.get(row.id);
    if (!expected) return [`${row.id} was added with no audit event`];
    // A column that a later migration added is in no earlier event.
    const altered = Object.entries(row)
      .filter(([field, value]) => field in expected && !isEqual(value, expected[field]))
      .filter(([field, value]) => !needsNoEvent(complaint, field, value))
      .map(([field]) => field);
    return altered.length > 0 ? [`${row.id} was altered: ${altered.join(', ')}`] : [];
  });
  const currentIds = new Set(current.map(({ id }) => id));
  const removed = [...recorded.keys()]
    .filter((id) => !currentIds.has(id))
    .map((id) => `${id} was removed`);

  return [...addedOrAltered, ...removed].map((fault) => `${nouns[table]} ${fault}`);
}

/** Replays the chain, and names each of the complaint's own rows that differs from the result. */
export function recordFaults(complaint: ComplaintFile, chain: AuditEvent[]): string[] {
  // An altered event may hold any JSON at all.
  const changes = chain.flatMap((event) => event.changes).filter(isPlainObject);
  const tables: OwnTable[] = ['complaints', ...childTables];
  return tables.flatMap((table) => tableFaults(complaint, changes, table));
}
