import Joi from 'joi';
import { digitsOf } from '../customers/phone';
import { saying } from '../input/fields';
import type { Site } from '../units/unit';
import { fold } from './fold';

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
    'Type 3–200 letters or digits',
    Joi.string()
      .max(200)
      .custom((query: string, helpers) =>
        isSiteQuery(query) ? query : helpers.error('any.invalid'),
      )
      .required(),
  ),
});

export function siteMatches({ customer, unit }: Site, query: string): boolean {
  const term = fold(query);
  const texts = [customer.name, digitsOf(customer.phone), unit.serialNo, ...unit.formerSerials];
  return texts.some((text) => fold(text).includes(term));
}
