import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import staticFiles from '@fastify/static';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance } from 'fastify';

/** The bundler puts a hash of the content in these names, so each can be cached for good. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;
const FOR_GOOD = { maxAge: '1y', immutable: true };

/** Serves the built browser app. Its router owns every page address outside `/api`. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, { root, serve: false, preCompressed: true });

  // The service worker caches the page with its content policy, which the settings can change.
  // The build leaves a mark in the page's revision, so that a new policy counts as a new release.
  app.get('/sw.js', async (_request, reply) => {
    const worker = await readFile(path.join(root, 'sw.js'), 'utf8').catch(() => {
      throw new RefusalError('not-found');
    });
    const policy = hash('sha256', String(reply.getHeader('content-security-policy')));
    void reply.type('text/javascript').header('cache-control', 'no-cache');
    return worker.replace('CONTENT_POLICY', policy);
  });

  app.get<{ Params: { '*': string } }>('/*', ({ params: { '*': file } }, reply) => {
    if (file.startsWith('api/')) throw new RefusalError('not-found');
    if (!path.extname(file)) return reply.sendFile('index.html');
    return reply.sendFile(file, HASHED.test(file) ? FOR_GOOD : {});
  });
}
