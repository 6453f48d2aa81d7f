import { heldWorkChoice } from '@fsc/domain/held-work/rules';
import { parse } from '@fsc/domain/input/validate';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { settleHeldWork } from './settle';

export function heldWorkRoutes(app: FastifyInstance, services: Services): void {
  app.post('/api/held-work/accept', ({ user, body }) =>
    settleHeldWork(services, user, parse(heldWorkChoice, body), 'accepted'),
  );
  app.post('/api/held-work/dismiss', ({ user, body }) =>
    settleHeldWork(services, user, parse(heldWorkChoice, body), 'dismissed'),
  );
}
