import { connectionConfig, withConnection } from '@fsc/server/database/connection';
import { SetupError } from '@fsc/server/setup-error';
import pg from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';

function nameOf(url: string): string {
  return connectionConfig(url).database ?? '';
}

function onServerOf(url: string, work: (client: pg.Client) => Promise<unknown>): Promise<unknown> {
  return withConnection({ ...connectionConfig(url), database: 'postgres' }, work);
}

/** The address of another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

export async function createDatabaseIfMissing(url: string, templateUrl?: string): Promise<void> {
  const name = nameOf(url);
  const template = pg.escapeIdentifier(templateUrl ? nameOf(templateUrl) : 'template0');

  await onServerOf(url, async (client) => {
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount) return;
    try {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
      );
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE)
        throw error;
      throw new SetupError(
        `The role "${client.user}" may not create databases, so give it CREATEDB or set DATABASE_URL to a role that has it.`,
      );
    }
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await onServerOf(url, (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`),
  );
}
