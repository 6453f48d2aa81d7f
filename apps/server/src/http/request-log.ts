import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { Logger } from 'pino';

/** Leaves out headers, bodies and query strings, which hold tokens, passwords and search terms. */
function describeRequest({ method, url, ip }: FastifyRequest): object {
  return { method, path: url.split('?')[0], address: ip };
}

export function requestLog(log: Logger): FastifyBaseLogger {
  return log.child({}, { serializers: { req: describeRequest } });
}

/** One line for each request, where Fastify would write two. */
export class OneLineEach extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}
