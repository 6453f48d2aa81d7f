import { heldWorkChoice } from '@fsc/domain/held-work/rules';
import { parse } from '@fsc/domain/input/validate';
import type { FastifyInstance } from 'fastify';
import { receiveVerified } from '../media/waiting';
import type { Services } from '../services';
import { settleHeldWork } from './settle';

export function heldWorkRoutes(app: FastifyInstance, services: Services): void {
  app.post('/api/held-work/accept', async ({ user, body }) => {
    const choice = parse(heldWorkChoice, body);
    const settlement = await settleHeldWork(services, user, choice, 'accepted');
    await receiveVerified(services, choice.complaintId);
    return settlement;
  });
  app.post('/api/held-work/dismiss', ({ user, body }) =>
    settleHeldWork(services, user, parse(heldWorkChoice, body), 'dismissed'),
  );
}
