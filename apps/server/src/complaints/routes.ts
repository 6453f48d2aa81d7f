import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { requireDocument } from './load';

export function complaintRoutes(app: FastifyInstance, { db }: Services): void {
  app.get<{ Params: { id: string } }>('/api/complaints/:id', async (request, reply) => {
    const document = await requireDocument(db, request.user, request.params.id);
    return reply.type('application/json').send(document);
  });
}
