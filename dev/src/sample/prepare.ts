import { connectionConfig, withConnection } from '@fsc/server/database/connection';
import { closeServices, createLog, openServices } from '@fsc/server/services';
import type { Settings } from '@fsc/server/settings';
import { SetupError } from '@fsc/server/setup-error';
import sql from 'sql-template-tag';
import { createDatabaseIfMissing, dropDatabase } from '../databases';
import { fillSample, type AddPast } from './fill';

type Contents = 'empty' | 'sample' | 'half a sample' | 'real';

/** Looks before any migration runs, so that a real database is left exactly as it was. */
function contentsOf(databaseUrl: string): Promise<Contents> {
  return withConnection(connectionConfig(databaseUrl), async (client) => {
    const tables = await client.query<{ tablename: string }>(
      `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
    );
    if (tables.rowCount === 0) return 'empty';
    if (!tables.rows.some(({ tablename }) => tablename === 'sample_marker')) return 'real';

    const marker = await client.query<{ filled: boolean }>('select filled from sample_marker');
    if (marker.rows[0]) return marker.rows[0].filled ? 'sample' : 'half a sample';
    const users = await client.query('select from users limit 1');
    return users.rowCount === 0 ? 'empty' : 'real';
  });
}

/** Makes sure that the database exists and holds the sample organisation. */
export async function prepareSample(settings: Settings, addPast?: AddPast): Promise<void> {
  await createDatabaseIfMissing(settings.databaseUrl);
  const contents = await contentsOf(settings.databaseUrl);
  if (contents === 'sample') return;
  if (contents === 'real') {
    throw new SetupError(
      'DATABASE_URL names a database with real data, so set it to a new or sample one.',
    );
  }
  if (contents === 'half a sample') {
    await dropDatabase(settings.databaseUrl);
    return prepareSample(settings, addPast);
  }

  const services = await openServices(settings, { log: createLog('warn') });
  try {
    await services.db.rows(sql`insert into sample_marker (filled) values (false)`);
    await fillSample(services, addPast);
    await services.db.rows(sql`update sample_marker set filled = true`);
  } finally {
    await closeServices(services);
  }
}
