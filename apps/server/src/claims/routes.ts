import { oversees } from '@fsc/domain/access/permissions';
import { claimFilters, packNameOf } from '@fsc/domain/claims/queue';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { claimPack } from './pack';
import { countClaims, listClaims, requireClaim } from './queue';

interface ById {
  Params: { id: string };
}

export function claimRoutes(app: FastifyInstance, services: Services): void {
  const { db } = services;

  app.addHook('preHandler', async ({ user }) => {
    if (!oversees(user)) throw new RefusalError('not-permitted');
  });

  app.get('/api/claims', ({ query, user }) => listClaims(db, user, parse(claimFilters, query)));

  app.get('/api/claims/counts', async ({ user }) => ({ items: await countClaims(db, user) }));

  app.get<ById>('/api/claims/:id', ({ params, user }) => requireClaim(db, user, params.id));

  app.get<ById>('/api/claims/:id/pack.zip', async ({ params, user }, reply) => {
    const claim = await requireClaim(db, user, params.id);
    const pack = await claimPack(services, claim);
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="${packNameOf(claim)}"`)
      .send(pack);
  });
}
