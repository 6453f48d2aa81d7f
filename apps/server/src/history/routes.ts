import type { Person } from '@fsc/domain/accounts/user';
import type { ServiceHistory } from '@fsc/domain/history/service-history';
import type { FastifyInstance } from 'fastify';
import sql, { type Sql } from 'sql-template-tag';
import { idInPath, notPermitted } from '../access/id-in-path';
import { readableBy, servedBy } from '../access/scope-sql';
import { historyEntryFields } from '../complaints/document-sql';
import { fieldsOf, jsonArray, recordJson } from '../database/json';
import type { Services } from '../services';

/** Conditions on `customers cu` and on their `units u`. */
type Subject = Record<'customer' | 'units', Sql>;

const subjects = {
  customers: (id: string): Subject => ({ customer: sql`cu.id = ${id}`, units: sql`true` }),
  units: (id: string): Subject => ({
    customer: sql`cu.id = (select customer_id from units where id = ${id})`,
    units: sql`u.id = ${id}`,
  }),
};

/** Outside the region that they serve, people see only the units of complaints that they can read. */
function selectHistory(reader: Person, subject: Subject): Sql {
  const served = servedBy(reader);
  const readsOne = (which: Sql): Sql =>
    sql`exists (select from complaints c where ${which} and ${readableBy(reader)})`;

  const shownUnits = sql`
    from units u where u.customer_id = cu.id and ${subject.units}
      and (${served} or ${readsOne(sql`c.unit_id = u.id`)})`;
  const units = sql`select ${fieldsOf('units', 'u')} ${shownUnits} order by u.serial_no`;
  const complaints = sql`
    select ${historyEntryFields}, ${readsOne(sql`c.id = h.id`)} as "mayOpen"
    from complaints h where h.unit_id in (select u.id ${shownUnits})
    order by h.created_at desc, h.id`;

  return sql`
    select ${recordJson('customers', 'cu')} as customer,
      ${jsonArray(units)} as units, ${jsonArray(complaints)} as complaints
    from customers cu
    where ${subject.customer} and (${served} or exists (select ${shownUnits}))`;
}

export function historyRoutes(app: FastifyInstance, { db }: Services): void {
  for (const [kind, subjectOf] of Object.entries(subjects)) {
    app.get<{ Params: { id: string } }>(`/api/${kind}/:id`, async ({ params, user }) => {
      const subject = subjectOf(idInPath(params.id));
      const [history] = await db.rows<ServiceHistory>(selectHistory(user, subject));
      return history ?? notPermitted();
    });
  }
}
