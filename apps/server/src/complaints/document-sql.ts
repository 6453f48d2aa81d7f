import { childTables, type ChildTable } from '@fsc/domain/changes/tables';
import { historyFields } from '@fsc/domain/complaints/document';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { fieldsOf, isoTime, jsonArray, jsonObject, recordJson, sqlName } from '../database/json';

/** The fragments here select from these three tables, under these aliases. */
export const complaintsWithSites = sql`
  complaints c
  join customers cu on cu.id = c.customer_id
  join units u on u.id = c.unit_id`;

export const documentVersion = sql`(c.version + cu.version + u.version)`;

const HISTORY_IN_DOCUMENT = 50;

function childrenIn(table: ChildTable): Sql {
  const rows = jsonArray(sql`
    select ${fieldsOf(table, 'r')} from ${raw(sqlName(table))} r
    where r.complaint_id = c.id order by r.position`);
  return sql`${rows} as ${raw(`"${table}"`)}`;
}

const fileFields = sql`
  ${fieldsOf('complaints', 'c')},
  ${recordJson('customers', 'cu')} as customer,
  ${recordJson('units', 'u')} as unit,
  ${join(childTables.map(childrenIn))}`;

/** A `HistoryEntry` for the row of `complaints h`. */
export const historyEntryFields = sql`
  ${fieldsOf('complaints', 'h', historyFields)},
  ${jsonArray(sql`
    select ${fieldsOf('partRequests', 'p', ['partId', 'qty'])} from part_requests p
    where p.complaint_id = h.id and p.status = 'installed' order by p.position`)} as parts,
  ${jsonArray(sql`
    select ${fieldsOf('replacements', 'r', ['oldSerial', 'newSerial'])} from replacements r
    where r.complaint_id = h.id and r.void_reason is null order by r.position`)} as swaps`;

const history = jsonArray(sql`
  select ${historyEntryFields} from complaints h
  where h.unit_id = c.unit_id and h.id <> c.id
  order by h.created_at desc, h.id limit ${raw(String(HISTORY_IN_DOCUMENT))}`);

const timeline = jsonArray(sql`
  select a.actor_id as "actorId", a.action, a.from_status as "fromStatus",
    a.to_status as "toStatus", a.detail, ${isoTime('a.at')} as at
  from audit_events a where a.complaint_id = c.id order by a.seq`);

const people = sql`(
  select json_object_agg(p.id, p.name order by p.id) from users p
  where p.id = any(
    array(select a.actor_id from audit_events a where a.complaint_id = c.id)
    || c.former_assignee_ids || c.assignee_id || c.created_by))`;

/** A `ComplaintFile`. */
export const fileJson = jsonObject(fileFields);

/** A `ComplaintDocument`. */
export const documentJson = jsonObject(
  sql`${fileFields}, ${timeline} as audit, ${history} as history, ${people} as people`,
);
