import { cp } from 'node:fs/promises';
import { createDatabaseIfMissing } from '@fsc/dev/databases';
import type { Username } from '@fsc/dev/sample/accounts';
import { serveWebApp } from '@fsc/server/http/web-app';
import { createServer } from '@fsc/server/server';
import { closeServices, createLog, openServices } from '@fsc/server/services';
import { signInOverHttp } from './http';
import { scratchSettings } from './template';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** A copy of the sample organisation's database and media. */
export async function copySample() {
  const scratch = await scratchSettings();
  await createDatabaseIfMissing(scratch.settings.databaseUrl, process.env.TEMPLATE_DATABASE_URL);
  await cp(process.env.TEMPLATE_MEDIA_DIR, scratch.settings.mediaDir, { recursive: true });
  return scratch;
}

/** The real server on a loopback port, with its own copy of the sample organisation. */
export async function startServer({ webApp }: { webApp?: string } = {}) {
  const { settings, environment, remove } = await copySample();
  let skewMs = 0;
  const clock = { now: () => new Date(Date.now() + skewMs).toISOString() };

  const services = await openServices(settings, { clock, log: createLog('error') });
  const app = await createServer(services);
  if (webApp) await serveWebApp(app, webApp);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    app,
    services,
    environment,
    as: (username: Username) => signInOverHttp(url, username),
    advanceClock(ms: number) {
      skewMs += ms;
    },
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await closeServices(services);
      await remove();
    },
  };
}
