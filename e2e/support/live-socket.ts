import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A bare socket on the live channel, once it is ready. `closed` gives its close code and reason. */
export async function openLiveSocket(serverUrl: string, accessToken: string) {
  const socket = new WebSocket(`${serverUrl}/api/live`);
  const send = (message) => socket.send(JSON.stringify(message));
  await once(socket, 'open');
  send({ type: 'hello', accessToken, deviceId: randomUUID() });
  await once(socket, 'message');

  const heard = [];
  socket.on('message', (data: Buffer) => heard.push(JSON.parse(data.toString())));
  const closed = once(socket, 'close').then(([code, reason]) => [code, String(reason)]);
  return { send, heard, closed };
}
