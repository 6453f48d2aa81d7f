import { cardCustomerFields, cardFields, cardUnitFields } from '@fsc/domain/complaints/document';
import { COMPLAINTS_PER_PAGE } from '@fsc/domain/search/filters';
import { union } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { fieldsOf, jsonArray, recordJson, sqlName } from '../database/json';

const pageSize = raw(String(COMPLAINTS_PER_PAGE));
const itemFields = union(cardFields, ['description', 'nextAction'] as const);

/** The columns of `complaints c` that `selectPage` needs. */
export const itemColumns = raw(itemFields.map((field) => `c.${sqlName(field)}`).join(', '));

export const newestFirst = sql`order by c.created_at desc, c.id desc`;

/** One row more than a page, which shows whether another page follows. */
export const newestPage = sql`${newestFirst} limit ${pageSize} + 1`;

export const cursor = sql`(extract(epoch from c.created_at) * 1000000)::bigint || '_' || c.id`;

export function afterCursor(after: string): Sql {
  const [microseconds, id] = after.split('_');
  const createdAt = sql`timestamptz 'epoch' + ${microseconds}::bigint * interval '1 microsecond'`;
  return sql`(c.created_at, c.id) < (${createdAt}, ${id}::uuid)`;
}

const items = jsonArray(sql`
  select ${fieldsOf('complaints', 'c', itemFields)},
    (select ${recordJson('customers', 'cu', ['id', ...cardCustomerFields])}
      from customers cu where cu.id = c.customer_id) as customer,
    (select ${recordJson('units', 'u', ['id', ...cardUnitFields])}
      from units u where u.id = c.unit_id) as unit
  from found c ${newestFirst} limit ${pageSize}`);

/** A `ComplaintPage` whose items are still JSON text. */
export interface RawPage {
  items: string;
  next: string | null;
}

/** Makes a `RawPage` of a query that selects `itemColumns` and ends in `newestPage`. */
export function selectPage(found: Sql): Sql {
  return sql`
    with found as materialized (${found})
    select ${items}::text as items, (
      select ${cursor} from found c where (select count(*) from found) > ${pageSize}
      ${newestFirst} offset ${pageSize} - 1 limit 1
    ) as next`;
}
