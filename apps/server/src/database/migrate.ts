import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { connectionConfig, withConnection } from './connection';

/** Applies the missing migrations in one transaction. Servers that start together take turns. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const applied = await withConnection(connectionConfig(databaseUrl), (dbClient) =>
    runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    }),
  );
  for (const { name } of applied) log.info({ migration: name }, 'migration applied');
}
