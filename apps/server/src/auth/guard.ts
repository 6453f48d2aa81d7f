import type { SignedInUser } from '@fsc/domain/accounts/user';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { API, authenticate, obstacleOf } from './accounts';
import type { Claims } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    user: SignedInUser;
    claims: Claims;
  }
  interface FastifyContextConfig {
    /**
     * Routes need an active user with a role and a password of their own, unless they say `public`
     * (no bearer token) or `any-account` (any active user).
     */
    access?: 'public' | 'any-account';
  }
}

export function bearerTokenOf({ headers }: FastifyRequest): string {
  return headers.authorization?.replace(/^Bearer +/i, '') ?? '';
}

export function requireAccounts(app: FastifyInstance, services: Services): void {
  app.decorateRequest('user');
  app.decorateRequest('claims');

  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    const { user, claims } = await authenticate(services, bearerTokenOf(request), API);
    const obstacle = access === 'any-account' ? undefined : obstacleOf(user);
    if (obstacle) throw new RefusalError(obstacle);

    request.user = user;
    request.claims = claims;
  });
}
