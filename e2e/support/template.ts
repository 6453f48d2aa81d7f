import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, withDatabaseName } from '@fsc/dev/databases';
import { prepareSample } from '@fsc/dev/sample/prepare';
import { isolatedEnvironment, sampleEnvironment } from '@fsc/dev/settings';
import { readSettings } from '@fsc/server/settings';

/** Settings for a database and media folder of a test's own, on the server in `DATABASE_URL`. */
export async function scratchSettings() {
  const name = `field_service_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = withDatabaseName(sampleEnvironment().DATABASE_URL, name);
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'field-service-media-'));
  const environment = isolatedEnvironment(databaseUrl, mediaDir);

  async function remove() {
    await dropDatabase(databaseUrl);
    // A small copy of a photo, asked for by a phone that has since closed, may still be being written.
    await rm(mediaDir, { recursive: true, maxRetries: 5, force: true });
  }
  return { settings: readSettings(environment), environment, remove };
}

/** Builds the sample once for a whole run. Each test's server starts on a copy of it. */
export default async function prepareTemplate() {
  const { settings, remove } = await scratchSettings();
  await prepareSample(settings);
  process.env.TEMPLATE_DATABASE_URL = settings.databaseUrl;
  process.env.TEMPLATE_MEDIA_DIR = settings.mediaDir;
  return remove;
}
