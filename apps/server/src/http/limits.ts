import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const KB = 1024;
const MB = 1024 * KB;

/** All far above real use. Rates are counted by each server process. */
export const limits = {
  bodyBytes: 4 * MB,
  requestsPerUserPerMinute: 300_000,
  requestsPerAddressPerMinute: 60_000,
  signInsPerAddressPerMinute: 1200,
  socketMessageBytes: 16 * KB,
  socketMessagesPerMinute: 600,
  socketBacklogBytes: 16 * MB,
} as const;

function isPublic(request: FastifyRequest): boolean {
  return request.routeOptions.config.access === 'public';
}

/** Counts by user wherever there is one, since a carrier puts many phones behind one address. */
export async function limitRequestRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    cache: 50_000,
    keyGenerator: (request) => (isPublic(request) ? request.ip : request.user.id),
    max: (request) =>
      isPublic(request) ? limits.requestsPerAddressPerMinute : limits.requestsPerUserPerMinute,
  });
}
