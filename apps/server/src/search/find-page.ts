import { scopeOf } from '@fsc/domain/access/scope';
import type { Person } from '@fsc/domain/accounts/user';
import { filterQuery, type ComplaintFilters, type PageQuery } from '@fsc/domain/search/filters';
import { termOf, type Term } from '@fsc/domain/search/term';
import { invariant } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { readableBy, unionReadableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { allOf, matchingFilters, type Moment } from './filter-sql';
import {
  afterCursor,
  itemColumns,
  newestFirst,
  newestPage,
  selectPage,
  type RawPage,
} from './page-sql';
import { holdsTerm } from './term-sql';

const NEWEST_ROWS_SCANNED = 2000;
const TRIGRAM_LENGTH = 3;

function hasAny(filters: ComplaintFilters): boolean {
  return filterQuery(filters) !== '';
}

/** One person, customer or unit has few enough complaints to try a term on each. */
function coversFew(reader: Person, { assigneeId, customerId, unitId }: PageQuery): boolean {
  return scopeOf(reader).kind === 'own' || Boolean(assigneeId ?? customerId ?? unitId);
}

function walkComplaints(reader: Person, { after, ...filters }: PageQuery, moment: Moment): Sql {
  const matching = allOf([matchingFilters(filters, moment), after && afterCursor(after)]);
  const candidates = unionReadableBy(
    reader,
    (readable) =>
      sql`select ${itemColumns} from complaints c where ${readable} and ${matching} ${newestPage}`,
  );
  return sql`select * from (${candidates}) c ${newestPage}`;
}

/** Lets the text index find a term that is too short for its trigrams. */
function holdsPair(term: Term): Sql {
  const [word] = term.words;
  return word && Array.from(word).length < TRIGRAM_LENGTH
    ? sql`character_pairs(c.text) @@ ${`${word}:*`}::tsquery`
    : sql`true`;
}

/**
 * Two ways through `complaint_search`. A common term fills a page from the newest rows, where the
 * text index would gather every match there is. Any other term is quick in that index.
 */
function searchPlans(
  reader: Person,
  { q = '', after, regionId, createdFrom, createdTo, ...others }: PageQuery,
  moment: Moment,
): Record<'amongNewest' | 'byIndex', Sql> {
  const term = termOf(q);
  const holds = holdsTerm(sql`c.text`, term);
  const isUnclosed = others.queue !== undefined || others.status?.includes('Closed') === false;

  // The table names its columns as `complaints` does, so these conditions serve for both.
  const rows = sql`complaint_search c where ${allOf([
    readableBy(reader),
    matchingFilters({ regionId, createdFrom, createdTo }, moment),
    after && afterCursor(after),
    isUnclosed && sql`c.closed = false`,
  ])}`;

  function complaintsOf(hits: Sql): Sql {
    return sql`
      select found.* from (${hits}) c, lateral (
        select ${itemColumns} from complaints c
        where c.id = hit_id and ${matchingFilters(others, moment)}) found
      ${newestPage}`;
  }

  const hit = sql`c.id as hit_id, c.id, c.created_at`;
  return {
    amongNewest: complaintsOf(sql`
      select ${hit} from (select * from ${rows} ${newestFirst} limit ${NEWEST_ROWS_SCANNED}) c
      where ${holds}`),
    // `offset 0` hides the order from the planner, which would otherwise walk every row by date.
    byIndex: complaintsOf(sql`
      select * from (select ${hit} from ${rows} and ${holdsPair(term)} and ${holds} offset 0) c
      ${hasAny(others) ? newestFirst : newestPage}`),
  };
}

/** A page of the complaints that the reader may read and that meet the query, newest first. */
export async function findPage(
  db: Queryable,
  reader: Person,
  query: PageQuery,
  moment: Moment,
): Promise<RawPage> {
  const { after: _after, ...filters } = query;

  async function pageOf(found: Sql): Promise<RawPage> {
    const [page] = await db.rows<RawPage>(selectPage(found), { planEachTime: hasAny(filters) });
    invariant(page, 'A page is always one row');
    return page;
  }

  if (!query.q || coversFew(reader, query)) return pageOf(walkComplaints(reader, query, moment));

  const { amongNewest, byIndex } = searchPlans(reader, query, moment);
  const page = await pageOf(amongNewest);
  return page.next ? page : pageOf(byIndex);
}
