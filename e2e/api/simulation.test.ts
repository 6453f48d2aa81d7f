import sql, { Sql } from 'sql-template-tag';
import { expect } from 'vitest';
import { simulate } from '../simulation/simulate';
import { test } from './fixtures';

for (const seed of [1, 2, 3]) {
  test(`seed ${seed}: through random faults nothing is lost, doubled or leaked`, async ({
    server,
  }) => {
    const { findings } = await simulate(server, seed, 200);
    expect(findings).toEqual({
      lost: [],
      doubled: [],
      leaked: [],
      disagreed: [],
      serverFaults: [],
    });
  });
}

test('the simulation catches a server that keeps no receipts', async ({ server }) => {
  const { db } = server.services;
  await db.rows(
    sql`create function forget() returns trigger language plpgsql as 'begin return null; end'`,
  );
  await db.rows(
    sql`create trigger forget before insert on receipts for each row execute function forget()`,
  );

  // Ids stop most repeats even without receipts, so one short run may meet none that does harm.
  let doubled = [];
  for (let seed = 10; seed < 20 && doubled.length === 0; seed += 1) {
    ({ doubled } = (await simulate(server, seed, 200)).findings);
  }
  expect(doubled).not.toEqual([]);
}, 180_000);

test('the simulation catches an access rule that ignores the region', async ({ server }) => {
  const { db } = server.services;
  const { rows } = db;
  db.rows = ({ strings, values }, options) => {
    const widened = strings.map((text) =>
      text.replace(/c\.region_id = (\(select )?$/, 'true or $&'),
    );
    return rows(new Sql(widened, values), options);
  };

  expect((await simulate(server, 5, 20)).findings.leaked).not.toEqual([]);
});

test('the simulation catches a server that answers without saving', async ({ server }) => {
  const { db } = server.services;
  const { transaction } = db;
  db.transaction = (work) => transaction((tx) => work(tx).finally(() => tx.rows(sql`rollback`)));

  expect((await simulate(server, 6, 20)).findings.lost).not.toEqual([]);
});
