import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import {
  PING_INTERVAL_MS,
  SOCKET_REFUSED,
  type LiveMessage,
  type LiveRequest,
} from '@fsc/domain/sync/protocol';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import type { WebSocket } from '@fastify/websocket';
import Joi from 'joi';
import { API, authenticate, obstacleOf } from '../auth/accounts';
import { limits } from '../http/limits';
import type { Services } from '../services';
import type { Viewer } from './viewers';

const HELLO_WITHIN_MS = 10_000;
const SILENCE_MS = 3 * PING_INTERVAL_MS;
const POLICY_VIOLATION = 1008;

const liveRequest = Joi.alternatives<LiveRequest>(
  Joi.object({ type: Joi.valid('ping').required() }),
  Joi.object({
    type: Joi.valid('hello').required(),
    accessToken: Joi.string().required(),
    deviceId: Joi.string().guid().required(),
  }),
);

/** Serves one socket: a hello with a token joins it to `viewers`, and silence ends it. */
export function serveSocket(services: Services, viewers: Set<Viewer>, socket: WebSocket): void {
  let deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  let greeted = false;
  let messagesThisMinute = 0;
  const minutes = setInterval(() => (messagesThisMinute = 0), MINUTE_MS);

  function send(message: LiveMessage): void {
    socket.send(JSON.stringify(message));
  }

  async function join(accessToken: string, deviceId: string): Promise<void> {
    const viewer = { ...(await authenticate(services, accessToken, API)), socket };
    const obstacle = obstacleOf(viewer.user);
    if (obstacle) throw new RefusalError(obstacle);
    if (socket.readyState !== socket.OPEN) return;

    viewers.add(viewer);
    socket.once('close', () => viewers.delete(viewer));
    clearTimeout(deadline);
    deadline = setTimeout(() => socket.terminate(), SILENCE_MS);

    await services.channel.register(viewer.claims.sid, deviceId);
    send({ type: 'ready' });
  }

  async function handle(text: string): Promise<void> {
    messagesThisMinute += 1;
    if (messagesThisMinute > limits.socketMessagesPerMinute)
      throw new RefusalError('too-many-requests');

    const request = parse(liveRequest, JSON.parse(text));
    const isHello = request.type === 'hello';
    if (isHello === greeted) throw new RefusalError('invalid-input');
    greeted = true;

    if (request.type === 'hello') return join(request.accessToken, request.deviceId);
    deadline.refresh();
    send({ type: 'pong' });
  }

  socket.on('close', () => {
    clearTimeout(deadline);
    clearInterval(minutes);
  });
  socket.on('message', (data: Buffer) => {
    handle(data.toString()).catch((error: unknown) => {
      const refusal = error instanceof RefusalError ? error.refusal : undefined;
      socket.close(refusal?.status === 401 ? SOCKET_REFUSED : POLICY_VIOLATION, refusal?.code);
    });
  });
}
