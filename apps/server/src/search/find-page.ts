import { isAdmin } from '@fsc/domain/access/permissions';
import { scopeOf } from '@fsc/domain/access/scope';
import type { Person } from '@fsc/domain/accounts/user';
import { filterQuery, type ComplaintFilters, type PageQuery } from '@fsc/domain/search/filters';
import { termOf, type Term } from '@fsc/domain/search/term';
import { invariant } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { readableBy, unionReadableBy } from '../access/scope-sql';
import type { Queryable } from '../database/database';
import { allOf, createdInTime, matchingFilters, type Moment } from './filter-sql';
import {
  afterCursor,
  itemColumns,
  newestFirst,
  newestPage,
  selectPage,
  type RawPage,
} from './page-sql';
import { holdsTerm } from './term-sql';

/** The newest rows overall lie together on disk, so more of them can be read in the same time. */
const NEWEST_ROWS_SCANNED = { overall: 10_000, inRegion: 2000 };
const TRIGRAM_LENGTH = 3;

/** As in a whole phone number or serial, which will not fill a page from the newest rows. */
const NUMBER_OF_ONE_THING = /\d{8}/;

function hasAny(filters: ComplaintFilters): boolean {
  return filterQuery(filters) !== '';
}

/** One person, customer or unit has few enough complaints to try a term on each. */
function coversFew(reader: Person, { assigneeId, customerId, unitId }: PageQuery): boolean {
  return scopeOf(reader).kind === 'own' || Boolean(assigneeId ?? customerId ?? unitId);
}

function walkComplaints(reader: Person, { q, after, ...filters }: PageQuery, moment: Moment): Sql {
  const matching = allOf([
    matchingFilters(filters, moment),
    q &&
      sql`(select ${holdsTerm(sql`s.text`, termOf(q))} from complaint_search s where s.id = c.id)`,
    after && afterCursor(after),
  ]);
  const candidates = unionReadableBy(
    reader,
    (readable) =>
      sql`select ${itemColumns} from complaints c where ${readable} and ${matching} ${newestPage}`,
  );
  return sql`select * from (${candidates}) c ${newestPage}`;
}

/** `holdsTerm` as the text index answers it: by its pairs, where a term is too short for trigrams. */
function indexHolds(term: Term): Sql {
  const [word] = term.words;
  return word && Array.from(word).length < TRIGRAM_LENGTH
    ? sql`character_pairs(c.text) @@ ${`${word}:*`}::tsquery`
    : holdsTerm(sql`c.text`, term);
}

/**
 * Two ways through `complaint_search`. A common term fills a page from the newest rows, where the
 * text index would gather every match there is. Any other term is quick in that index. Each
 * `offset 0` keeps the planner from turning one way into the other.
 */
function searchPlans(
  reader: Person,
  query: PageQuery,
  moment: Moment,
): Record<'amongNewest' | 'byIndex', Sql> {
  const { q = '', after, regionId, createdFrom: _from, createdTo: _to, ...others } = query;
  const term = termOf(q);
  const isUnclosed = others.queue !== undefined || others.status?.includes('Closed') === false;
  const inState = allOf([isUnclosed && sql`c.closed = false`]);
  const scanned = NEWEST_ROWS_SCANNED[isAdmin(reader) && !regionId ? 'overall' : 'inRegion'];

  // The table names its columns as `complaints` does, so these conditions serve for both.
  const rows = sql`complaint_search c where ${allOf([
    readableBy(reader),
    regionId && sql`c.region_id = ${regionId}`,
    createdInTime(query, moment.timeZone),
    after && afterCursor(after),
  ])}`;
  const hit = sql`c.id as hit_id, c.id, c.created_at`;
  const complaintOfHit = sql`
    select ${itemColumns} from complaints c
    where c.id = hit_id and ${matchingFilters(others, moment)}`;

  return {
    amongNewest: sql`
      select found.*
      from (select ${hit}, c.closed, c.text from ${rows} ${newestFirst} limit ${scanned}) c,
        lateral (${complaintOfHit} offset 0) found
      where ${allOf([inState, q && holdsTerm(sql`c.text`, term)])} ${newestPage}`,
    byIndex: sql`
      select found.*
      from (
          select * from (select ${hit} from ${rows} and ${inState} and ${indexHolds(term)} offset 0) c
          ${hasAny(others) ? newestFirst : newestPage}) c,
        lateral (${complaintOfHit}) found
      ${newestPage}`,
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

  // No index of complaints answers these in order, so the newest rows are tried first.
  const isSought = query.q || query.visitFrom || query.visitTo || query.modelId;
  if (!isSought || coversFew(reader, query)) return pageOf(walkComplaints(reader, query, moment));

  const { amongNewest, byIndex } = searchPlans(reader, query, moment);
  if (NUMBER_OF_ONE_THING.test(query.q ?? '')) return pageOf(byIndex);

  const page = await pageOf(amongNewest);
  if (page.next) return page;
  return pageOf(query.q ? byIndex : walkComplaints(reader, query, moment));
}
