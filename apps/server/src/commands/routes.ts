import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Services } from '../services';
import { commandKey } from './key';
import { rehearseCommand, runCommand } from './runner';

const options = Joi.object<{ dryRun?: boolean; key?: string }>({
  dryRun: Joi.boolean(),
  key: commandKey.label('Idempotency-Key'),
});

interface CommandRequest {
  Params: { name: string };
  Querystring: { dryRun?: string };
}

export function commandRoutes(app: FastifyInstance, services: Services): void {
  app.post<CommandRequest>('/api/commands/:name', async (request) => {
    const { headers, query, params, body, user } = request;
    const { dryRun, key } = parse(options, {
      dryRun: query.dryRun,
      key: headers['idempotency-key'],
    });
    const submission = { name: params.name, input: body, key };

    if (dryRun) {
      const refusal = await rehearseCommand(services, user, submission);
      if (refusal) throw new RefusalError(refusal);
      return { outcome: 'acceptable' };
    }

    const answer = await runCommand(services, user, submission);
    if ('refusal' in answer) throw new RefusalError(answer.refusal);
    return answer;
  });
}
