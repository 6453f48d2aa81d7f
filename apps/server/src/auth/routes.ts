import { passwordChangeInput, signInInput, type Grant } from '@fsc/domain/accounts/credentials';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError, refuse } from '@fsc/domain/refusals';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { limits } from '../http/limits';
import type { Services } from '../services';
import { changePassword } from './change-password';
import { endSession, refreshSession, startSession } from './sessions';
import { checkCredentials } from './sign-in';

const COOKIE = 'refresh_token';

const cookieOptions = {
  path: '/api/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
  // The longest that browsers allow. The server decides when the token in it expires.
  maxAge: 400 * 24 * 60 * 60,
} as const;

const refreshInput = Joi.object<{ refreshToken?: string }>({ refreshToken: Joi.string().max(200) });

function refreshTokenOf(request: FastifyRequest): string {
  return parse(refreshInput, request.body).refreshToken ?? request.cookies[COOKIE] ?? '';
}

export function authRoutes(app: FastifyInstance, services: Services): void {
  const open = { config: { access: 'public' } } as const;
  const costly = {
    config: { ...open.config, rateLimit: { max: limits.signInsPerAddressPerMinute } },
  };

  app.post('/api/auth/sign-in', costly, async (request, reply): Promise<Grant> => {
    const { useCookie, ...credentials } = parse(signInInput, request.body);
    const user = await checkCredentials(services, { ...credentials, address: request.ip });
    if (!user) throw new RefusalError('wrong-credentials');
    if (!user.active) throw new RefusalError('account-deactivated');

    const { refreshToken, ...grant } = await startSession(services, user);
    if (!useCookie) return { ...grant, refreshToken };

    const replaced = request.cookies[COOKIE];
    if (replaced) await endSession(services, replaced);
    void reply.setCookie(COOKIE, refreshToken, cookieOptions);
    return grant;
  });

  app.post('/api/auth/refresh', open, (request) =>
    refreshSession(services, refreshTokenOf(request)),
  );

  app.post('/api/auth/sign-out', open, async (request, reply) => {
    await endSession(services, refreshTokenOf(request));
    void reply.clearCookie(COOKIE, cookieOptions);
    return {};
  });

  app.post('/api/auth/password', { config: { access: 'any-account' } }, async (request) => {
    const { currentPassword, newPassword } = parse(passwordChangeInput, request.body);
    const attempt = { username: request.user.externalId, password: currentPassword };
    if (!(await checkCredentials(services, { ...attempt, address: request.ip }))) {
      throw new RefusalError(refuse('wrong-password', 'currentPassword'));
    }
    await changePassword(services, request.claims, newPassword);
    return {};
  });
}
