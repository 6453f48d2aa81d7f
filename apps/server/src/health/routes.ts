import type { FastifyInstance } from 'fastify';
import sql from 'sql-template-tag';
import type { Services } from '../services';

export function healthRoutes(app: FastifyInstance, { db }: Services): void {
  app.get(
    '/healthz',
    { config: { access: 'public', rateLimit: false }, logLevel: 'warn' },
    async () => {
      await db.rows(sql`select 1`);
      return { status: 'ok' };
    },
  );
}
