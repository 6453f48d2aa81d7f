import { readershipFields, type Readership } from '@fsc/domain/access/scope';
import type { Person } from '@fsc/domain/accounts/user';
import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { isId } from '@fsc/domain/input/fields';
import { RefusalError } from '@fsc/domain/refusals';
import type { Version } from '@fsc/domain/sync/protocol';
import sql, { type Sql } from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import { isOneOf } from '../database/one-of';
import { matchIdOrAlias } from '../sites/site-sql';
import type { RawDocument } from '../sync/raw-document';
import { complaintsWithSites, documentJson, documentVersion, fileJson } from './document-sql';

interface Locked {
  file: ComplaintFile;
  version: Version;
}

/** Two statements: one that locked and loaded together could return children from before its wait. */
async function lockAndLoad(tx: Queryable, which: Sql): Promise<Locked[]> {
  const [locked, loaded] = await Promise.all([
    tx.rows(sql`select from complaints c where ${which} order by c.id for no key update`),
    tx.rows<Locked>(sql`
      select ${fileJson} as file, ${documentVersion} as version
      from ${complaintsWithSites} where ${which}`),
  ]);
  // A complaint that was made between the two statements is loaded but not yet locked.
  return locked.length === loaded.length ? loaded : lockAndLoad(tx, which);
}

export async function lockComplaintsById(tx: Queryable, ids: string[]): Promise<Locked[]> {
  return ids.length > 0 ? lockAndLoad(tx, sql`c.id ${isOneOf(ids)}`) : [];
}

export async function lockComplaintsOfCustomer(
  tx: Queryable,
  customerId: string,
): Promise<ComplaintFile[]> {
  const locked = await lockAndLoad(tx, sql`c.customer_id ${matchIdOrAlias(customerId)}`);
  return locked.map(({ file }) => file);
}

export type RawComplaint = RawDocument & Readership;

const selectDocuments = sql`
  select 'complaints/' || c.id as key, ${documentVersion} as version, ${documentJson}::text as body,
    ${fieldsOf('complaints', 'c', readershipFields)}
  from ${complaintsWithSites}`;

/** For the live channel, which tests each document against each socket. */
export async function loadForAnyReader(db: Queryable, ids: string[]): Promise<RawComplaint[]> {
  return ids.length > 0 ? db.rows(sql`${selectDocuments} where c.id ${isOneOf(ids)}`) : [];
}

export async function loadReadable(
  db: Queryable,
  reader: Person,
  ids: string[],
): Promise<RawComplaint[]> {
  if (ids.length === 0) return [];
  return db.rows(sql`${selectDocuments} where c.id ${isOneOf(ids)} and ${readableBy(reader)}`);
}

/** One document as JSON text. A complaint that is missing and one that is forbidden look the same. */
export async function requireDocument(db: Queryable, reader: Person, id: string): Promise<string> {
  const [document] = await loadReadable(db, reader, [id.toLowerCase()].filter(isId));
  if (!document) throw new RefusalError('not-permitted');
  return document.body;
}
