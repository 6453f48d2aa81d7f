import sql, { type Sql } from 'sql-template-tag';
import { jsonObject, recordJson } from '../database/json';

export const unitsWithCustomers = sql`units u join customers cu on cu.id = u.customer_id`;

export const siteFields = sql`
  ${recordJson('customers', 'cu')} as customer, ${recordJson('units', 'u')} as unit`;

export const selectSites = sql`select ${jsonObject(siteFields)} as value from ${unitsWithCustomers}`;

/** Matches `id`, or the record that `id` is an alias of. */
export function matchIdOrAlias(id: string): Sql {
  return sql`= any(array[${id}::uuid, (select target_id from site_aliases where id = ${id})])`;
}
