import { STATUS_CODES } from 'node:http';
import { PassThrough, type Readable } from 'node:stream';
import { isAdmin } from '@fsc/domain/access/permissions';
import { RefusalError, refuse } from '@fsc/domain/refusals';
import { columnsOf } from '@fsc/domain/transfers/columns';
import { importKinds, type ImportKind } from '@fsc/domain/transfers/kinds';
import { importLimits } from '@fsc/domain/transfers/limits';
import { PROGRESS_TYPE } from '@fsc/domain/transfers/options';
import type { ImportReport, ProgressLine } from '@fsc/domain/transfers/report';
import { compact } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendCsv } from '../exports/send-csv';
import type { Services } from '../services';
import { importFile, type ImportRequest } from './import-file';
import { optionsInQuery, parseOptions } from './options';
import { describeError, summaryOf } from './words';

interface ImportCall {
  Params: { kind: string };
  Querystring: Record<string, unknown>;
  Body: Buffer | undefined;
}

function kindIn({ params }: FastifyRequest<ImportCall>): ImportKind {
  const kind = importKinds.find((name) => name === params.kind);
  if (!kind) throw new RefusalError('not-found');
  return kind;
}

function problemFor(report: ImportReport): object {
  const refusal = refuse('import-refused');
  const detail = compact([
    summaryOf(report),
    ...report.errors.slice(0, 1).map(describeError),
    report.needsDateOrder && 'Add dateOrder=dmy or dateOrder=mdy',
  ]).join('. ');
  return { title: STATUS_CODES[refusal.status], ...refusal, detail, ...report };
}

/** Progress travels on the import's own reply, so it works whichever server took the request. */
function importWithProgress(services: Services, request: ImportRequest): Readable {
  const lines = new PassThrough();
  const send = (line: ProgressLine): void => void lines.write(`${JSON.stringify(line)}\n`);

  void importFile(services, { ...request, onProgress: (progress) => send({ progress }) })
    .then((report) => send({ report }))
    .catch((error: unknown) => {
      if (error instanceof RefusalError) return send({ refusal: error.refusal });
      services.log.error({ err: error }, 'import failed');
      send({ refusal: refuse('server-fault') });
    })
    .finally(() => lines.end());
  return lines;
}

export function importRoutes(app: FastifyInstance, services: Services): void {
  // The body is the file, whatever type the caller's tools gave it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, file, done) => done(null, file));

  // Before the body is read, so that only an admin can make the server hold a large one.
  app.addHook('onRequest', async ({ user, headers }) => {
    if (!isAdmin(user)) throw new RefusalError('not-permitted');
    const isTooLarge = Number(headers['content-length']) > importLimits.fileBytes;
    if (isTooLarge) throw new RefusalError('import-too-large');
  });

  app.get<ImportCall>('/api/imports/:kind/template.csv', (request, reply) => {
    const kind = kindIn(request);
    const headings = columnsOf[kind].map(({ name }) => name);
    return sendCsv(reply, `${kind}-template.csv`, headings, []);
  });

  const fileRoute = { bodyLimit: importLimits.fileBytes, compress: false } as const;
  app.post<ImportCall>('/api/imports/:kind', fileRoute, async (request, reply) => {
    const kind = kindIn(request);
    const options = parseOptions(kind, optionsInQuery(request.query));
    const job = { kind, options, file: request.body ?? Buffer.alloc(0), actorId: request.user.id };

    if (request.headers.accept === PROGRESS_TYPE) {
      // nginx would otherwise hold the lines back until the end.
      void reply.header('x-accel-buffering', 'no');
      return reply.type(PROGRESS_TYPE).send(importWithProgress(services, job));
    }

    const report = await importFile(services, job);
    if (report.errorCount === 0) return report;
    const { status } = refuse('import-refused');
    return reply.code(status).type('application/problem+json').send(problemFor(report));
  });
}
