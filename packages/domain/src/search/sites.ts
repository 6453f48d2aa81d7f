import Joi from 'joi';
import { saying } from '../input/fields';
import type { Site } from '../units/unit';
import { fold } from './fold';
import { LONGEST_QUERY, matchesTerm, termOf } from './term';

export const SITES_PER_SEARCH = 20;
const SHORTEST_QUERY = 3;

export interface SiteMatch extends Site {
  /** For the warning that the unit already has a complaint in hand. */
  unclosedTickets: string[];
}

/** Customers and units can be looked up, but not listed. */
export function isSiteQuery(query: string): boolean {
  return fold(query).length >= SHORTEST_QUERY;
}

export const siteQuery = Joi.object<{ q: string }>({
  q: saying(
    `Type ${SHORTEST_QUERY}–${LONGEST_QUERY} letters or digits`,
    Joi.string()
      .max(LONGEST_QUERY)
      .custom((query: string, helpers) =>
        isSiteQuery(query) ? query : helpers.error('any.invalid'),
      )
      .required(),
  ),
});

export function siteMatches(site: Site, query: string): boolean {
  return matchesTerm(site, termOf(query));
}
