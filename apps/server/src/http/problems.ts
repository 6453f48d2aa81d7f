import { STATUS_CODES } from 'node:http';
import { RefusalError, refuse, type Refusal } from '@fsc/domain/refusals';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { refusalOfDuplicate } from '../commands/duplicates';
import { DatabaseUnavailable } from '../database/errors';

function refusalFor(error: FastifyError | RefusalError): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  const { statusCode: status = 500, message } = error;
  if (error instanceof DatabaseUnavailable) return refuse('database-unavailable');
  if (status === 413) return refuse('too-large');
  if (status === 429) return refuse('too-many-requests');
  if (status < 500) return { ...refuse('invalid-input'), status, detail: message };
  return refusalOfDuplicate(error) ?? refuse('server-fault');
}

export function sendProblem(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .code(refusal.status)
    .type('application/problem+json')
    .send({ title: STATUS_CODES[refusal.status], ...refusal });
}

export function answerErrorsAsProblems(app: FastifyInstance): void {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => {
    sendProblem(new RefusalError('not-found'), request, reply);
  });
}
