import path from 'node:path';
import send from '@fastify/send';
import type { Person } from '@fsc/domain/accounts/user';
import { evidencePath, signaturePath } from '@fsc/domain/evidence/transfer';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Services } from '../services';
import { findReceived, findSignatureKey } from './find';
import { holderOf, issuePass } from './passes';

interface MediaRequest {
  Params: { id: string };
  Querystring: { token?: string };
}

async function sendFile(reply: FastifyReply, file: string, type: string): Promise<FastifyReply> {
  const { dir: root, base: name } = path.parse(file);
  const options = { root, cacheControl: false, contentType: false };
  const { statusCode, headers, stream } = await send(reply.request.raw, name, options);
  if (statusCode === 404) throw new RefusalError('file-missing');

  return reply
    .code(statusCode)
    .type(type)
    .headers({ ...headers, 'content-disposition': 'attachment' })
    .send(stream);
}

export function mediaRoutes(app: FastifyInstance, services: Services): void {
  const { db, media } = services;

  async function sendOriginal(reply: FastifyReply, reader: Person, id: string): Promise<unknown> {
    const { objectKey, mediaType } = await findReceived(services, reader, id);
    return sendFile(reply, media.pathOf(objectKey), mediaType);
  }

  app.get<MediaRequest>(evidencePath(':id', 'original'), ({ user, params }, reply) =>
    sendOriginal(reply, user, params.id),
  );

  for (const size of ['thumbnail', 'report'] as const) {
    app.get<MediaRequest>(evidencePath(':id', size), async ({ user, params }, reply) => {
      const { kind, objectKey } = await findReceived(services, user, params.id);
      const picture = kind === 'photo' && (await media.picture(objectKey, size));
      if (!picture) throw new RefusalError('no-preview');
      return reply.type('image/jpeg').send(picture);
    });
  }

  app.get<MediaRequest>(signaturePath(':id'), async ({ user, params }, reply) => {
    const key = await findSignatureKey(db, user, params.id);
    return sendFile(reply, media.pathOf(key), 'image/png');
  });

  // A link is for players, which cannot send an Authorization header.
  app.post<MediaRequest>(evidencePath(':id', 'link'), async ({ user, claims, params }) => {
    const { id } = await findReceived(services, user, params.id);
    const token = issuePass(services, claims, { kind: 'link', evidenceId: id });
    return { path: `${evidencePath(id, 'link')}?token=${token}` };
  });

  // Its address holds a token, so it stays out of the request log.
  const byLink = { config: { access: 'public' }, logLevel: 'warn' } as const;
  app.get<MediaRequest>(evidencePath(':id', 'link'), byLink, async ({ params, query }, reply) => {
    const pass = { kind: 'link', evidenceId: params.id } as const;
    return sendOriginal(reply, await holderOf(services, query.token ?? '', pass), params.id);
  });
}
