import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { SetupError } from '../setup-error';

const { DATE, TIMESTAMPTZ, INT8, NUMERIC } = pg.types.builtins;

const types = new pg.TypeOverrides();
// Parsed as a Date, a calendar date would shift with the server's time zone.
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export function connectionConfig(url: string): pg.ClientConfig {
  const config = parseIntoClientConfig(url);
  return {
    ...config,
    // As psql does. pg alone would read $USER, which may be unset.
    user: config.user || process.env.PGUSER || userInfo().username,
    // Compiling a plan takes longer than any of these queries.
    options: `-c jit=off ${config.options ?? ''}`,
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  };
}

function adviceFor(error: unknown, { host, port }: pg.Client): string {
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}:${port} said "${error.message}", so set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE with a role and database that it accepts.`;
  }
  return `Cannot sign in to PostgreSQL at ${host}:${port}, so start it or set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE for one that is running.`;
}

/** Runs start-up work on one connection, explaining a failure to connect in one sentence. */
export async function withConnection<Result>(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(config);
  await client.connect().catch((error: unknown) => {
    throw new SetupError(adviceFor(error, client), { cause: error });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
