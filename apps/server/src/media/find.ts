import type { Person } from '@fsc/domain/accounts/user';
import type { RecordRef } from '@fsc/domain/commands/command';
import type { Evidence } from '@fsc/domain/evidence/evidence';
import { evidenceFrom, type EvidenceCommand } from '@fsc/domain/evidence/new-evidence';
import { RefusalError } from '@fsc/domain/refusals';
import sql, { type Sql } from 'sql-template-tag';
import { idInPath, notPermitted } from '../access/id-in-path';
import { readableBy } from '../access/scope-sql';
import { valueOf, type Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import { heldWorkReadableBy } from '../held-work/documents';
import type { Services } from '../services';
import { stagedBytes, stagedKey } from './staging';

/** `which` is a condition on `evidence e` and its `complaints c`. */
export function listEvidence(db: Queryable, which: Sql): Promise<Evidence[]> {
  return db.rows(sql`
    select ${fieldsOf('evidence', 'e')}
    from evidence e join complaints c on c.id = e.complaint_id where ${which}`);
}

async function findHeld(db: Queryable, id: string, which: Sql): Promise<Evidence | undefined> {
  const [work] = await db.rows<EvidenceCommand>(sql`
    select ${fieldsOf('heldWork', 'h')} from held_work h join complaints c on c.id = h.complaint_id
    where h.state <> 'accepted' and h.name = 'addEvidence' and h.input ->> 'id' = ${idInPath(id)} and ${which}
    order by h.position`);
  return work && evidenceFrom(work);
}

/** An item whose verified bytes are at its `objectKey`. Those of held work are still staged. */
export async function findReceived(
  services: Services,
  reader: Person,
  id: string,
): Promise<Evidence> {
  const { db, media } = services;
  const [item] = await listEvidence(db, sql`e.id = ${idInPath(id)} and ${readableBy(reader)}`);
  if (item?.uploadState === 'done') return item;
  if (item) throw new RefusalError(`${item.kind}-not-received`);

  const held = (await findHeld(db, id, heldWorkReadableBy(reader))) ?? notPermitted();
  const isVerified = (await stagedBytes(media, held, 'verified')) === held.sizeBytes;
  if (!isVerified) throw new RefusalError(`${held.kind}-not-received`);
  return { ...held, objectKey: stagedKey(held, 'verified') };
}

export async function findSignatureKey(db: Queryable, reader: Person, id: string): Promise<string> {
  const query = sql`
    select s.signature_key as value from sign_offs s join complaints c on c.id = s.complaint_id
    where s.id = ${idInPath(id)} and ${readableBy(reader)}`;
  return (await valueOf<string>(db, query)) ?? notPermitted();
}

async function wasDeleted(db: Queryable, uploader: Person, ref: RecordRef): Promise<boolean> {
  const change = { id: idInPath(ref.id), before: { uploaderId: uploader.id } };
  const events = await db.rows(sql`
    select from audit_events
    where complaint_id = ${ref.complaintId} and action = 'deleteEvidence'
      and changes @> ${JSON.stringify([change])}`);
  return events.length > 0;
}

/** An upload belongs to whoever added it, even after they have lost the complaint. */
export async function findUpload(
  db: Queryable,
  uploader: Person,
  ref: RecordRef,
): Promise<Evidence> {
  const inComplaint = sql`c.id = ${idInPath(ref.complaintId)}`;
  const added = sql`${inComplaint} and e.id = ${idInPath(ref.id)} and e.uploader_id = ${uploader.id}`;
  const findAdded = async (): Promise<Evidence | undefined> => (await listEvidence(db, added))[0];

  // The second look finds held work that was accepted in between.
  const item =
    (await findAdded()) ??
    (await findHeld(db, ref.id, sql`${inComplaint} and h.author_id = ${uploader.id}`)) ??
    (await findAdded());
  if (item) return item;
  if (await wasDeleted(db, uploader, ref)) throw new RefusalError('evidence-deleted');
  return notPermitted();
}
