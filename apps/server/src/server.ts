import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import websocket from '@fastify/websocket';
import { fastify, type FastifyInstance } from 'fastify';
import { requireAccounts } from './auth/guard';
import { limitRequestRates, limits } from './http/limits';
import { answerErrorsAsProblems, sendProblem } from './http/problems';
import { OneLineEach, requestLog } from './http/request-log';
import { sendSecurityHeaders } from './http/security-headers';
import { drainOnClose } from './http/shutdown';
import * as features from './routes';
import type { Services } from './services';

export async function createServer(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: requestLog(services.log),
    logController: new OneLineEach(),
    bodyLimit: limits.bodyBytes,
    trustProxy: services.settings.trustProxy,
    frameworkErrors: sendProblem,
  });

  sendSecurityHeaders(app, services.settings.organisation.mapTileUrl);
  await app.register(cookie);
  // Most sync replies are below `syncThreshold`, which avoids allocating a zlib stream for each.
  await app.register(compress, { encodings: ['gzip'], syncThreshold: 32 * 1024 });
  await app.register(websocket, {
    options: { maxPayload: limits.socketMessageBytes },
    errorHandler(err, socket, request) {
      request.log.warn({ err }, 'a socket broke the protocol or a limit');
      socket.close();
    },
  });
  answerErrorsAsProblems(app);
  drainOnClose(app);

  await app.register(async (api) => {
    requireAccounts(api, services);
    await limitRequestRates(api);
    for (const addRoutes of Object.values(features)) {
      // A scope for each feature keeps its hooks and body parsers away from the others.
      await api.register(async (scope) => addRoutes(scope, services));
    }
  });
  return app;
}
