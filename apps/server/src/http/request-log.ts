import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

/** Leaves out headers, bodies and query strings, which hold tokens, passwords and search terms. */
function describeRequest({ method, url, ip }: FastifyRequest): object {
  return { method, path: url.split('?')[0], address: ip };
}

export function requestLog(log: Logger): FastifyBaseLogger {
  return log.child({}, { serializers: { req: describeRequest } });
}
