import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { isSampleDatabase } from './database/sample-marker';
import { serveWebApp } from './http/web-app';
import { createServer } from './server';
import { closeServices, openServices } from './services';
import { environment, readSettings } from './settings';
import { runEntryPoint, SetupError } from './setup-error';

await runEntryPoint(async () => {
  const settings = readSettings(environment());
  const services = await openServices(settings);
  if (await isSampleDatabase(services.db)) {
    throw new SetupError('DATABASE_URL names the sample database. Set it to one of your own.');
  }

  const app = await createServer(services);
  await serveWebApp(app, fileURLToPath(new URL('../../web/dist', import.meta.url)));
  await app.listen({ host: settings.host, port: settings.port });

  closeWithGrace({ logger: services.log }, async ({ err }) => {
    if (err) services.log.fatal({ err }, 'stopping after a fault');
    await app.close();
    await closeServices(services);
  });
});
