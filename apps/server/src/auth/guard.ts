import type { SignedInUser } from '@fsc/domain/accounts/user';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance } from 'fastify';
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

export function requireAccounts(app: FastifyInstance, services: Services): void {
  app.decorateRequest('user');
  app.decorateRequest('claims');

  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    const token = request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    const { user, claims } = await authenticate(services, token, API);
    const obstacle = access === 'any-account' ? undefined : obstacleOf(user);
    if (obstacle) throw new RefusalError(obstacle);

    request.user = user;
    request.claims = claims;
  });
}
