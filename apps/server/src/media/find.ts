import type { Person } from '@fsc/domain/accounts/user';
import type { RecordRef } from '@fsc/domain/commands/command';
import type { Evidence } from '@fsc/domain/evidence/evidence';
import { isId } from '@fsc/domain/input/fields';
import { RefusalError } from '@fsc/domain/refusals';
import sql, { type Sql } from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import type { Promised } from './staging';

export type Upload = Promised & Partial<Pick<Evidence, 'uploadState'>>;

/** A record that is missing and one that is forbidden look the same. */
async function requireRow<Row extends object>(db: Queryable, id: string, query: Sql): Promise<Row> {
  const [row] = isId(id) ? await db.rows<Row>(query) : [];
  if (!row) throw new RefusalError('not-permitted');
  return row;
}

export async function findReceived(db: Queryable, reader: Person, id: string): Promise<Evidence> {
  const query = sql`
    select ${fieldsOf('evidence', 'e')} from evidence e join complaints c on c.id = e.complaint_id
    where e.id = ${id} and ${readableBy(reader)}`;
  const item = await requireRow<Evidence>(db, id, query);
  if (item.uploadState !== 'done') throw new RefusalError(`${item.kind}-not-received`);
  return item;
}

export async function findSignatureKey(db: Queryable, reader: Person, id: string): Promise<string> {
  const query = sql`
    select s.signature_key as key from sign_offs s join complaints c on c.id = s.complaint_id
    where s.id = ${id} and ${readableBy(reader)}`;
  return (await requireRow<{ key: string }>(db, id, query)).key;
}

async function wasDeleted(db: Queryable, uploader: Person, ref: RecordRef): Promise<boolean> {
  const change = { id: ref.id, before: { uploaderId: uploader.id } };
  const events = await db.rows(sql`
    select from audit_events
    where complaint_id = ${ref.complaintId} and action = 'deleteEvidence'
      and changes::jsonb @> ${JSON.stringify([change])}`);
  return events.length > 0;
}

/** An upload belongs to whoever registered it, even after they have lost the complaint. */
export async function findUpload(db: Queryable, uploader: Person, ref: RecordRef): Promise<Upload> {
  const { id, complaintId } = ref;
  if (!isId(id) || !isId(complaintId)) throw new RefusalError('not-permitted');

  const [item] = await db.rows<Evidence>(sql`
    select ${fieldsOf('evidence', 'e')} from evidence e
    where e.id = ${id} and e.complaint_id = ${complaintId} and e.uploader_id = ${uploader.id}`);
  if (item) return item;

  const isDeleted = await wasDeleted(db, uploader, ref);
  throw new RefusalError(isDeleted ? 'evidence-deleted' : 'not-permitted');
}
