import sql from 'sql-template-tag';
import { jsonObject, recordJson } from '../database/json';

export const unitsWithCustomers = sql`units u join customers cu on cu.id = u.customer_id`;

export const siteFields = sql`
  ${recordJson('customers', 'cu')} as customer, ${recordJson('units', 'u')} as unit`;

export const selectSites = sql`select ${jsonObject(siteFields)} as value from ${unitsWithCustomers}`;
