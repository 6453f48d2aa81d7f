import type { Term } from '@fsc/domain/search/term';
import sql, { join, type Sql } from 'sql-template-tag';

/** A folded word holds only letters and digits, so it needs no escaping. */
export function contains(text: Sql, word: string): Sql {
  return sql`${text} like ${`%${word}%`}`;
}

/** `matchesTerm` in SQL, for a folded text that ends in a plus sign and the phone's digits. */
export function holdsTerm(text: Sql, { words, nationalNumber }: Term): Sql {
  if (words.length === 0) return sql`false`;
  const holdsWords = join(
    words.map((word) => contains(text, word)),
    ' and ',
  );
  return nationalNumber
    ? sql`(${holdsWords} or ${text} like ${`%+%${nationalNumber}%`})`
    : holdsWords;
}
