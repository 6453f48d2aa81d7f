import { isId } from '@fsc/domain/input/fields';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance } from 'fastify';
import sql from 'sql-template-tag';
import { readableBy } from '../access/scope-sql';
import { valueOf } from '../database/database';
import type { Services } from '../services';

export function signatureRoutes(app: FastifyInstance, { db, media }: Services): void {
  app.get<{ Params: { id: string } }>('/api/sign-offs/:id/signature', async (request, reply) => {
    const { id } = request.params;
    const key =
      isId(id) &&
      (await valueOf<string>(
        db,
        sql`
          select s.signature_key as value
          from sign_offs s join complaints c on c.id = s.complaint_id
          where s.id = ${id} and ${readableBy(request.user)}`,
      ));
    if (!key) throw new RefusalError('not-permitted');
    return reply.type('image/png').send(media.read(key));
  });
}
