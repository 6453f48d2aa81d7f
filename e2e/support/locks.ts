import type { Database } from '@fsc/server/database/database';
import sql, { type Sql } from 'sql-template-tag';
import { expect } from 'vitest';

/** Takes a lock, so that commands stop at a known point until the test lets them go on. */
export async function holdLock(db: Database, lock: Sql) {
  let finished: Promise<void>;
  const letGo = await new Promise<() => void>((taken) => {
    finished = db.transaction(async (tx) => {
      await tx.rows(lock);
      await new Promise<void>((resolve) => taken(resolve));
    });
  });
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  return {
    untilWaiting: (count: number) =>
      expect.poll(async () => (await db.rows(waiting)).length).toBeGreaterThanOrEqual(count),
    release() {
      letGo();
      return finished;
    },
  };
}

export function complaintLock(...ids: string[]) {
  return sql`select from complaints where id = any(${ids}) for update`;
}

/** Stops every command at its one write, after it has decided. */
export const writeLock = sql`lock table audit_events in share mode`;
