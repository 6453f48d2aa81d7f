import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the built browser app. Its router owns every page address outside `/api`. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, { root, wildcard: false });

  app.get('/*', (request, reply) => {
    const wantsPage = request.headers.accept?.includes('text/html');
    if (wantsPage && !request.url.startsWith('/api/')) void reply.sendFile('index.html');
    else reply.callNotFound();
  });
}
