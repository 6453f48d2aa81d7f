import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_SETTINGS_FILE } from '@fsc/server/admin/environment';
import { environment } from '@fsc/server/settings';

const sampleDefaults = {
  DATABASE_URL: 'postgres://localhost/field_service_dev',
  TOKEN_SECRET: 'sample-organisation-only-0123456789-abcdefghij',
  MEDIA_DIR: '.data/sample-media',
  ORG_NAME: 'Sahyadri Solar Care',
  ORG_TIME_ZONE: 'Asia/Kolkata',
  ORG_COUNTRY: 'IN',
};

/** The sample organisation's settings, under whatever the environment or `.env` gives. */
export function sampleEnvironment(): typeof sampleDefaults {
  return { ...sampleDefaults, ...environment() };
}

/** Lets `npm run admin` find the sample's database and media with no settings of its own. */
export async function noteSampleSettings(): Promise<void> {
  const settings = JSON.stringify(sampleEnvironment(), Object.keys(sampleDefaults), 2);
  await mkdir(path.dirname(SAMPLE_SETTINGS_FILE), { recursive: true });
  await writeFile(SAMPLE_SETTINGS_FILE, settings, { mode: 0o600 });
}

/** The sample's own settings, which a developer's `.env` must not change under a test. */
export function isolatedEnvironment(databaseUrl: string, mediaDir: string): typeof sampleDefaults {
  return { ...sampleDefaults, DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir };
}
