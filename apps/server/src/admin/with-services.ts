import { closeServices, createLog, openServices, type Services } from '../services';
import { environment, readSettings } from '../settings';

/** Runs a subcommand on the database and media folder that the settings name. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(readSettings(environment()), { log: createLog('warn') });
  try {
    await work(services);
  } finally {
    await closeServices(services);
  }
}
