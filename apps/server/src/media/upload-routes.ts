import type { Person } from '@fsc/domain/accounts/user';
import type { RecordRef } from '@fsc/domain/commands/command';
import type { Evidence } from '@fsc/domain/evidence/evidence';
import { uploadPath, type UploadGrant, type UploadProgress } from '@fsc/domain/evidence/transfer';
import { RefusalError } from '@fsc/domain/refusals';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { bearerTokenOf } from '../auth/guard';
import type { Services } from '../services';
import { errorCodeOf } from './error-code';
import { findUpload } from './find';
import { holderOf, issuePass } from './passes';
import { receivePiece, resumeUpload } from './receive';
import type { Piece } from './staging';

const PATH = uploadPath({ complaintId: ':complaintId', id: ':id' });

/** With no `Content-Range`, the body is the whole file. */
function pieceIn({ headers, raw }: FastifyRequest, { sizeBytes }: Evidence): Piece {
  const range = headers['content-range'] ?? `bytes 0-${sizeBytes - 1}/${sizeBytes}`;
  const [, first, last, total] = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(range) ?? [];
  const [start, end] = [Number(first), Number(last) + 1];
  const length = Number(headers['content-length'] ?? end - start);

  const fits = Number(total) === sizeBytes && start < end && end <= sizeBytes;
  if (!fits || length !== end - start) throw new RefusalError('upload-range');
  // The request outlives a failed write, so that the sender can be told why.
  return { start, end, bytes: raw.iterator({ destroyOnReturn: false }) };
}

function explained(error: unknown): unknown {
  const code = errorCodeOf(error);
  if (code === 'ENOSPC' || code === 'EDQUOT') return new RefusalError('media-disk-full');
  return code === 'ECONNRESET' ? new RefusalError('upload-stalled') : error;
}

export function uploadRoutes(app: FastifyInstance, services: Services): void {
  async function advance(
    uploader: Person,
    ref: RecordRef,
    work: (upload: Evidence) => Promise<UploadProgress>,
    triesLeft = 2,
  ): Promise<UploadProgress> {
    const upload = await findUpload(services.db, uploader, ref);
    const finished = { offset: upload.sizeBytes, done: true };
    if (upload.uploadState === 'done') return finished;
    try {
      return await work(upload);
    } catch (error) {
      // Another request may have finished or deleted the upload, and cleared its folder.
      const { uploadState } = await findUpload(services.db, uploader, ref);
      if (uploadState === 'done') return finished;
      // Or it has just verified the bytes, and is about to finish.
      if (errorCodeOf(error) === 'ENOENT' && triesLeft > 0) {
        return advance(uploader, ref, (again) => resumeUpload(services, again), triesLeft - 1);
      }
      throw explained(error);
    }
  }

  // Bodies stay streams, whatever type they claim.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.post<{ Params: RecordRef }>(PATH, async ({ user, claims, params }): Promise<UploadGrant> => {
    const progress = await advance(user, params, (upload) => resumeUpload(services, upload));
    const ticket = issuePass(services, claims, { kind: 'ticket', evidenceId: params.id });
    return { ticket, ...progress };
  });

  app.put<{ Params: RecordRef }>(PATH, { config: { access: 'public' } }, async (request) => {
    const { params, raw } = request;
    const ticket = bearerTokenOf(request);
    const uploader = await holderOf(services, ticket, { kind: 'ticket', evidenceId: params.id });

    // A phone that loses its signal never closes its connection.
    raw.setTimeout(MINUTE_MS);
    return advance(uploader, params, (upload) =>
      receivePiece(services, upload, pieceIn(request, upload)),
    ).finally(() => raw.resume());
  });
}
