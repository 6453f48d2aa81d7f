import type { Table } from '@fsc/domain/changes/tables';
import { listNeeds, type Facts, type LookUps, type Needs } from '@fsc/domain/commands/look-ups';
import sql, { raw, type Sql } from 'sql-template-tag';
import { lockComplaintsOfCustomer } from '../complaints/load';
import { valueOf, type Queryable } from '../database/database';
import { recordJson, sqlName } from '../database/json';
import { hasInk } from '../sign-off/ink';
import { matchIdOrAlias, selectSites } from '../sites/site-sql';

type Finder<Value> = (tx: Queryable, key: string) => Promise<Value | undefined>;

function selectFrom(table: Table): Sql {
  return sql`select ${recordJson(table, 'r')} as value from ${raw(sqlName(table))} r`;
}

function finding<Value>(query: (key: string) => Sql): Finder<Value> {
  return (tx, key) => valueOf(tx, query(key));
}

function byId<Value>(table: Table): Finder<Value> {
  const select = selectFrom(table);
  return finding((id) => sql`${select} where r.id = ${id}`);
}

/** For facts that no single row holds, such as "nobody has this serial". */
function underLock<Value>(lockName: (key: string) => string, find: Finder<Value>): Finder<Value> {
  return async (tx, key) => {
    const lock = sql`select pg_advisory_xact_lock(hashtextextended(${lockName(key)}, 0))`;
    const [, value] = await Promise.all([tx.rows(lock), find(tx, key)]);
    return value;
  };
}

/** Customers, units and serials are locked as they are read, since the command may change them. */
const finders: { [Name in keyof LookUps]: Finder<LookUps[Name]> } = {
  customer: finding(
    (id) => sql`${selectFrom('customers')} where r.id ${matchIdOrAlias(id)} for no key update`,
  ),
  site: finding((id) => sql`${selectSites} where u.id ${matchIdOrAlias(id)} for no key update`),
  siteBySerial: underLock(
    (serial) => `serial ${serial}`,
    finding((serial) => sql`${selectSites} where u.serial_no = ${serial} for no key update`),
  ),
  complaintsOfCustomer: lockComplaintsOfCustomer,
  requestBySerial: finding(
    (serial) => sql`
      ${selectFrom('partRequests')} where r.assigned_serial = ${serial} and r.status = 'approved'`,
  ),
  claim: byId('claims'),
  user: byId('users'),
  otherActiveAdmin: underLock(
    () => 'admins',
    finding(
      (id) => sql`
        ${selectFrom('users')} where r.role = 'admin' and r.active and r.id <> ${id} limit 1`,
    ),
  ),
  region: byId('regions'),
  model: byId('models'),
  part: byId('parts'),
  resolutionPhrase: byId('resolutionPhrases'),
  testPreset: byId('testPresets'),
  slaRule: finding((priority) => sql`${selectFrom('slaRules')} where r.priority = ${priority}`),
  ticketNo: finding(() => sql`select 'SC-' || nextval('ticket_numbers') as value`),
  hasInk: (_tx, png) => hasInk(png),
};

/** Answers a command's look-ups in one round trip. */
export async function lookUp(tx: Queryable, needs: Needs): Promise<Facts> {
  const answers = listNeeds(needs).map(async ([name, key]) => [name, await finders[name](tx, key)]);
  const facts: Facts = Object.fromEntries(await Promise.all(answers));
  return facts;
}
