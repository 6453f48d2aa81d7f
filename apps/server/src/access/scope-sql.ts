import { isAdmin } from '@fsc/domain/access/permissions';
import { scopeOf } from '@fsc/domain/access/scope';
import type { Person } from '@fsc/domain/accounts/user';
import sql, { join, type Sql } from 'sql-template-tag';

/** The read rule as conditions on `complaints c`. No complaint meets two of them. */
function conditionsFor(person: Person): Sql[] {
  const scope = scopeOf(person);
  switch (scope.kind) {
    case 'everything':
      return [sql`true`];
    case 'region':
      return [sql`c.region_id = ${scope.regionId}`];
    case 'own':
      return [
        sql`c.assignee_id = ${scope.userId}`,
        sql`(c.created_by = ${scope.userId} and c.assignee_id is distinct from ${scope.userId})`,
      ];
    case 'nothing':
      return [sql`false`];
  }
}

/** True for the rows of `complaints c` that the person may read. */
export function readableBy(person: Person): Sql {
  return join(conditionsFor(person), ' or ', '(', ')');
}

/**
 * The same rule for queries with `order by … limit`. One query for each condition lets each walk
 * its own index, which an `or` would prevent. Order and limit the union again.
 */
export function unionReadableBy(person: Person, select: (readable: Sql) => Sql): Sql {
  return join(conditionsFor(person).map(select), ') union all (', '(', ')');
}

/** `mayServe` as a condition on `customers cu`. */
export function servedBy(person: Person): Sql {
  return isAdmin(person) ? sql`true` : sql`cu.region_id = ${person.regionId}`;
}
