import { randomBytes } from 'node:crypto';
import { closeServices, createLog, openServices, type Services } from '../services';
import { readSettings } from '../settings';
import { adminEnvironment } from './environment';

/** Runs a subcommand on the database and media folder that the settings name. */
export async function withServices(
  work: (services: Services) => Promise<void>,
  { usesTimeZone = true } = {},
): Promise<void> {
  const { HOST, PORT, TRUST_PROXY, MAP_TILE_URL, ...variables } = await adminEnvironment();
  const settings = readSettings({
    ...variables,
    ...(!usesTimeZone && { ORG_TIME_ZONE: 'UTC' }),
    // A subcommand signs nobody in, so it has no need of the server's secret.
    TOKEN_SECRET: randomBytes(32).toString('hex'),
  });

  const services = await openServices(settings, { log: createLog('warn') });
  try {
    await work(services);
  } finally {
    await closeServices(services);
  }
}
