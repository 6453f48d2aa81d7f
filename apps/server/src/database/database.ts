import { Socket } from 'node:net';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Sql } from 'sql-template-tag';
import { connectionConfig } from './connection';
import { rethrowQueryError } from './errors';

interface QueryOptions {
  /** For queries whose text or best plan depends on their values. Others are prepared once. */
  planEachTime?: boolean;
}

export interface Queryable {
  rows: <Row extends object>(query: Sql, options?: QueryOptions) => Promise<Row[]>;
}

export interface Transaction extends Queryable {
  /** Lets a query that is under way travel with the commit, which fails if it does. */
  commitWith: (query: Promise<unknown>) => void;
}

export interface Database extends Queryable {
  transaction: <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** Parameters of the same names in the database's address replace these. */
const patience: pg.PoolConfig = {
  // A connection that has stopped answering gives up its place in the pool.
  query_timeout: 60_000,
  // A server that has vanished gives up its locks.
  idle_in_transaction_session_timeout: 60_000,
  // Prepared statements pile up for as long as a connection lives.
  maxLifetimeSeconds: 3600,
};

const statementNames = new Map<string, string>();

function statementName(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function queryableOn(connection: pg.Pool | pg.PoolClient): Queryable {
  return {
    async rows<Row extends object>({ text, values }: Sql, options?: QueryOptions): Promise<Row[]> {
      const name = options?.planEachTime ? undefined : statementName(text);
      const result = await connection.query<Row>({ name, text, values }).catch(rethrowQueryError);
      return result.rows;
    },
  };
}

async function runTransaction<Result>(
  client: pg.PoolClient,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = queryableOn(client);
  const pendingQueries: Promise<unknown>[] = [];
  let firstError: unknown;

  /** One failure aborts every later query, so each of those rejects with the original error. */
  function queryRows<Row extends object>(query: Sql, options?: QueryOptions): Promise<Row[]> {
    return connection.rows<Row>(query, options).catch((error: unknown) => {
      firstError ??= error;
      throw firstError;
    });
  }

  function commitWith(query: Promise<unknown>): void {
    pendingQueries.push(query);
    query.catch(noop);
  }

  try {
    commitWith(client.query('begin').catch(rethrowQueryError));
    const result = await work({ rows: queryRows, commitWith });
    await Promise.all([...pendingQueries, client.query('commit').catch(rethrowQueryError)]);
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Sends the queries that are started together in one write, instead of one write for each. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

/** Connections are pipelined: queries started together on a transaction share one round trip. */
export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    ...patience,
    ...connectionConfig(url),
    pipeline: true,
    stream: () => new GatheringSocket(),
  });
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  // A connection that is lost while in use fails its queries. Unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', noop));

  return {
    ...queryableOn(pool),
    transaction: async (work) =>
      runTransaction(await pool.connect().catch(rethrowQueryError), work),
    close: () => pool.end(),
  };
}

/** The `value` column of a query's first row, if it has one. */
export async function valueOf<Value>(db: Queryable, query: Sql): Promise<Value | undefined> {
  const [row] = await db.rows<{ value: Value }>(query);
  return row?.value;
}
