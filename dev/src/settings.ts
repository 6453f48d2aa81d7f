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

/** The sample's own settings, which a developer's `.env` must not change under a test. */
export function isolatedEnvironment(databaseUrl: string, mediaDir: string): typeof sampleDefaults {
  return { ...sampleDefaults, DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir };
}
