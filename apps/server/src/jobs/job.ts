import type { Step } from '@fsc/domain/changes/step';
import type { Complaint } from '@fsc/domain/complaints/complaint';
import type { Instant } from '@fsc/domain/time/calendar';
import { chunk } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';

/** Few enough that a command on one of them waits only a moment. */
const COMPLAINTS_PER_BATCH = 500;

/** A rule of the domain that the passing of time, and no person, sets off. */
export interface Job {
  name: string;
  everyMs: number;
  /** The `id` of each complaint that may be due. The rule has the last word. */
  candidates: (now: Instant) => Sql;
  decide: (tx: Queryable, complaints: Complaint[], now: Instant) => Promise<Step[]>;
}

/** The rule sees each complaint under lock, so a second server finds nothing left to do. */
function runBatch(services: Services, job: Job, ids: string[]): Promise<number> {
  return inJournal(services, async (journal) => {
    const complaints = await journal.tx.rows<Complaint>(sql`
      select ${fieldsOf('complaints', 'c')} from complaints c
      where c.id = any(${ids}) order by c.id for no key update`);
    const steps = await job.decide(journal.tx, complaints, services.clock.now());
    return journal.record(steps, { actorId: null }).length;
  });
}

/**
 * Does all that is due, and says how many steps that took. It keeps no record of earlier runs, so
 * the first one after any downtime catches up.
 */
export async function runJob(services: Services, job: Job, signal?: AbortSignal): Promise<number> {
  const candidates = await services.db.rows<{ id: string }>(job.candidates(services.clock.now()));
  const ids = candidates.map(({ id }) => id);

  let steps = 0;
  for (const batch of chunk(ids, COMPLAINTS_PER_BATCH)) {
    if (signal?.aborted) break;
    steps += await runBatch(services, job, batch);
  }
  return steps;
}
