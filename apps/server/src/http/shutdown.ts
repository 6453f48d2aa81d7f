import type { FastifyInstance } from 'fastify';

/** A little under the 10 s that process managers allow. */
const LAST_CALL_MS = 8000;

/** Lets the requests under way finish, and no connection outstay them. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    // A device that has vanished never answers a polite close.
    for (const socket of app.websocketServer.clients) socket.terminate();
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), LAST_CALL_MS).unref();
  });
}
