import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { isSampleDatabase } from './database/sample-marker';
import { serveWebApp } from './http/web-app';
import { startJobs } from './jobs/schedule';
import { createServer } from './server';
import { closeServices, openServices } from './services';
import { environment, readSettings } from './settings';
import { runEntryPoint, SetupError } from './setup-error';
import { isWeakSecret } from './weak-secret';

await runEntryPoint(async () => {
  const settings = readSettings(environment());
  if (isWeakSecret(settings.tokenSecret)) {
    throw new SetupError(
      'TOKEN_SECRET can be guessed. Set it to random characters, as `openssl rand -hex 32` prints.',
    );
  }

  const services = await openServices(settings);
  if (await isSampleDatabase(services.db)) {
    throw new SetupError('DATABASE_URL names the sample database. Set it to one of your own.');
  }

  const app = await createServer(services);
  await serveWebApp(app, fileURLToPath(new URL('../../web/dist', import.meta.url)));
  await app.ready();

  const { host, port } = settings;
  await app.listen({ host, port }).catch((cause: unknown) => {
    throw new SetupError(`Cannot listen on ${host}:${port}. Set PORT or HOST to another.`, {
      cause,
    });
  });
  const jobs = startJobs(services);

  closeWithGrace({ logger: services.log }, async ({ err }) => {
    if (err) services.log.fatal({ err }, 'stopping after a fault');
    await Promise.all([app.close(), jobs.stop()]);
    await closeServices(services);
  });
});
