import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import type { Settings } from '@fsc/server/settings';
import { SetupError } from '@fsc/server/setup-error';
import { createProxyServer } from 'httpxy';

function isForApi({ url = '' }: IncomingMessage): boolean {
  return url.startsWith('/api/') || url === '/healthz';
}

/** One address for both: the API's own paths go to it, and everything else to the bundler. */
export async function openFrontDoor(
  { host, port }: Settings,
  api: Server,
  metroUrl: string,
): Promise<Server> {
  const metro = createProxyServer({ target: metroUrl });

  const door = createServer({ requestTimeout: 0 }, (request, response) => {
    if (isForApi(request)) api.emit('request', request, response);
    else metro.web(request, response).catch(() => response.destroy());
  });
  door.on('upgrade', (request, socket: Socket, head) => {
    if (isForApi(request)) api.emit('upgrade', request, socket, head);
    else metro.ws(request, socket, {}, head).catch(() => socket.destroy());
  });

  await once(door.listen(port, host), 'listening').catch((error: unknown) => {
    throw new SetupError(`Cannot listen on ${host}:${port}, so set PORT or HOST to another.`, {
      cause: error,
    });
  });
  return door;
}
