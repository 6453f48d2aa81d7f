import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A bare live socket, once it is ready or refused. `closed` gives its close code and reason. */
export async function openLiveSocket(serverUrl: string, accessToken: string) {
  const socket = new WebSocket(`${serverUrl}/api/live`);
  const send = (message) => socket.send(JSON.stringify(message));
  await once(socket, 'open');
  send({ type: 'hello', accessToken, deviceId: randomUUID() });
  const closed = once(socket, 'close').then(([code, reason]) => [code, String(reason)]);
  const [greeting] = await Promise.race([once(socket, 'message'), closed]);

  const heard = [];
  socket.on('message', (data: Buffer) => heard.push(JSON.parse(data.toString())));
  return { isReady: String(greeting).includes('ready'), send, heard, closed };
}
