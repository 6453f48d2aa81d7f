import { mayRead } from '@fsc/domain/access/scope';
import { roles } from '@fsc/domain/accounts/user';
import { readableBy, unionReadableBy } from '@fsc/server/access/scope-sql';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { test } from './fixtures';

const someone = fc.constantFrom('asha', 'ravi', 'imran');
const somewhere = fc.constantFrom('pune', 'nashik');
const person = fc.record({
  id: someone,
  role: fc.constantFrom(...roles, null),
  regionId: fc.option(somewhere),
  active: fc.constantFrom(true, true, true, false),
});
const complaint = fc.record({
  regionId: somewhere,
  assigneeId: fc.option(someone),
  createdBy: someone,
});

test('the SQL rule and the row rule let the same people read the same complaints', async ({
  server,
}) => {
  const property = fc.asyncProperty(person, fc.array(complaint), async (reader, complaints) => {
    const rows = complaints.map((each, id) => ({ id, ...each }));
    const select = (readable) => sql`select id from c where ${readable}`;
    const expected = rows.filter((row) => mayRead(reader, row)).map(({ id }) => ({ id }));

    for (const query of [select(readableBy(reader)), unionReadableBy(reader, select)]) {
      const found = await server.services.db.rows(sql`
        with c (id, region_id, assignee_id, created_by) as (
          select * from jsonb_to_recordset(${JSON.stringify(rows)})
            as (id int, "regionId" text, "assigneeId" text, "createdBy" text))
        select id from (${query}) found order by id`);
      expect(found).toEqual(expected);
    }
  });
  await fc.assert(property, { seed: 20_931, numRuns: 200 });
});
