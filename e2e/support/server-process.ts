import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { onTestFinished } from 'vitest';
import { startProduction } from './entry-points';
import type { TestServer } from './server';

const TOKEN_SECRET = randomBytes(32).toString('hex');

/** `startProduction` on a test server's data, for the length of one test. */
export async function startProcess({ services, environment }: TestServer, PORT = '0') {
  await services.db.rows(sql`delete from sample_marker`);
  const settings = { ...environment, PORT, TOKEN_SECRET };
  const started = await startProduction({ cwd: environment.MEDIA_DIR, settings });
  onTestFinished(() => started.stop('SIGKILL'));
  return started;
}
