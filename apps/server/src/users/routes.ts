import { isAdmin } from '@fsc/domain/access/permissions';
import type { Account } from '@fsc/domain/accounts/account';
import { id } from '@fsc/domain/input/fields';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import sql from 'sql-template-tag';
import { signedInUserFields } from '../auth/accounts';
import { isoTime } from '../database/json';
import type { Services } from '../services';
import { resetPassword, signOutEverywhere, type Revocation } from './revoke';

const userRef = Joi.object<{ userId: string }>({ userId: id().required() });

function revocationIn({ body, user }: FastifyRequest): Revocation {
  return { ...parse(userRef, body), actorId: user.id };
}

export function userRoutes(app: FastifyInstance, services: Services): void {
  app.addHook('onRequest', async ({ user }) => {
    if (!isAdmin(user)) throw new RefusalError('not-permitted');
  });

  app.get('/api/users', async () => ({
    items: await services.db.rows<Account>(sql`
      select ${signedInUserFields}, ${isoTime('u.last_contact_at')} as "lastContactAt"
      from users u order by u.external_id`),
  }));

  app.post('/api/auth/reset-password', (request) => {
    const revocation = revocationIn(request);
    // The admin would be signed out before reading the new password, perhaps with no other admin.
    if (revocation.userId === revocation.actorId) throw new RefusalError('own-password');
    return resetPassword(services, revocation);
  });

  app.post('/api/auth/sign-out-everywhere', async (request) => {
    await signOutEverywhere(services, revocationIn(request));
    return {};
  });
}
