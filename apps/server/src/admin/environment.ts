import { existsSync, readFileSync } from 'node:fs';
import { connectionConfig, withConnection } from '../database/connection';
import { isSampleDatabase } from '../database/sample-marker';
import { environment, readDatabaseUrl } from '../settings';

/** Where `npm run dev` notes the settings that it runs the sample organisation with. */
export const SAMPLE_SETTINGS_FILE = '.data/sample-settings.json';

function holdsSample(databaseUrl: string): Promise<boolean> {
  return withConnection(connectionConfig(databaseUrl), (client) =>
    isSampleDatabase({ rows: async (query) => (await client.query(query)).rows }),
  );
}

/** The operator's variables. The sample's fill the gaps for a sample database, and for no other. */
export async function adminEnvironment(): Promise<NodeJS.ProcessEnv> {
  const given = environment();
  if (!existsSync(SAMPLE_SETTINGS_FILE)) return given;

  const sample: NodeJS.ProcessEnv = JSON.parse(readFileSync(SAMPLE_SETTINGS_FILE, 'utf8'));
  const merged = { ...sample, ...given };
  if (!(await holdsSample(readDatabaseUrl(merged)))) return given;

  console.error('Using the sample database that `npm run dev` made.');
  return merged;
}
