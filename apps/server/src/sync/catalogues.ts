import { isAdmin } from '@fsc/domain/access/permissions';
import type { Person } from '@fsc/domain/accounts/user';
import type { CatalogueName } from '@fsc/domain/catalogues/records';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { fieldsOf, jsonArray, sqlName } from '../database/json';
import type { RawDocument } from './raw-document';

/** The rows whose ids start with the page's name. A small catalogue is one page, named ''. */
function pagedById(table: Exclude<CatalogueName, 'people'>): Sql {
  return sql`
    select ${fieldsOf(table, 'r')} from ${raw(sqlName(table))} r
    where r.id between rpad(page.name, 32, '0')::uuid and rpad(page.name, 32, 'f')::uuid`;
}

const pageRows: Record<CatalogueName, Sql> = {
  regions: pagedById('regions'),
  models: pagedById('models'),
  parts: pagedById('parts'),
  slaRules: pagedById('slaRules'),
  resolutionPhrases: pagedById('resolutionPhrases'),
  testPresets: pagedById('testPresets'),
  people: sql`
    select ${fieldsOf('users', 'r', ['id', 'name', 'role', 'regionId', 'active'])} from users r
    where r.region_id = page.name::uuid`,
};

const pageBody = join(
  Object.entries(pageRows).map(
    ([catalogue, rows]) => sql`when ${raw(`'${catalogue}'`)} then ${jsonArray(rows)}::text`,
  ),
  ' ',
  `case split_part(key, '/', 1) `,
  ' end',
);

/** Everyone holds every catalogue, but only admins hold the people of other regions. */
export function cataloguePagesOf(user: Person): Sql {
  return sql`
    select key, version from catalogue_pages
    where ${isAdmin(user)} or key not like 'people/%' or key = ${`people/${user.regionId}`}`;
}

export async function loadCataloguePages(db: Queryable, keys: string[]): Promise<RawDocument[]> {
  if (keys.length === 0) return [];
  return db.rows(sql`
    select key, version, ${pageBody} as body
    from catalogue_pages, split_part(key, '/', 2) as page (name)
    where key = any(${keys})`);
}
