import { parse } from '@fsc/domain/input/validate';
import { marksInput } from '@fsc/domain/notifications/marks';
import type { FastifyInstance } from 'fastify';
import sql from 'sql-template-tag';
import type { Services } from '../services';

export function notificationRoutes(app: FastifyInstance, { db, bus }: Services): void {
  // Marks are only ever set, so they may arrive twice, late or in any order.
  app.post('/api/notifications/marks', async ({ body, user }) => {
    const { delivered, read } = parse(marksInput, body);
    await db.rows(sql`
      update notifications set delivered = true, read = read or id = any(${read})
      where user_id = ${user.id} and id = any(${[...delivered, ...read]})`);
    bus.publish([{ kind: 'user', userId: user.id, message: { type: 'stale' } }]);
    return {};
  });
}
