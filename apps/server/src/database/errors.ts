import pg from 'pg';

/** The connection failed, so the work can be tried again later as it is. */
export class DatabaseUnavailable extends Error {}

/** SQLSTATEs: connection faults, exhausted resources, shutdown, timeouts and a read-only standby. */
const OUTAGE = /^(08|53|57|55P03|25P03|25006)/;
const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';

/** Tells PostgreSQL's verdict on a query from a failure to get one. */
export function rethrowQueryError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable('PostgreSQL did not answer', { cause: error });
}

/** Another transaction got there first. Running again will see what it saved. */
export function lostRace(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && [UNIQUE_VIOLATION, DEADLOCK].includes(error.code ?? '')
  );
}

export function violatedUniqueKey(error: unknown): string | undefined {
  const isDuplicate = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
  return isDuplicate ? error.constraint : undefined;
}
