import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import websocket from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { requireAccounts } from './auth/guard';
import { answerErrorsAsProblems, sendProblem } from './http/problems';
import { sendSecurityHeaders } from './http/security-headers';
import * as features from './routes';
import type { Services } from './services';

const BODY_LIMIT_BYTES = 4 * 1024 * 1024;
const SOCKET_MESSAGE_LIMIT_BYTES = 16 * 1024;

export async function createServer(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: services.settings.trustProxy,
    frameworkErrors: sendProblem,
  });

  sendSecurityHeaders(app, services.settings.organisation.mapTileUrl);
  await app.register(cookie);
  await app.register(compress, { encodings: ['gzip'] });
  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES } });
  answerErrorsAsProblems(app);

  await app.register(async (api) => {
    requireAccounts(api, services);
    for (const addRoutes of Object.values(features)) {
      // A scope for each feature keeps its hooks and body parsers away from the others.
      await api.register(async (scope) => addRoutes(scope, services));
    }
  });
  return app;
}
