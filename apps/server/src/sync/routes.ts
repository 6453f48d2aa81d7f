import { heldWorkKey } from '@fsc/domain/held-work/document';
import { id } from '@fsc/domain/input/fields';
import { parse } from '@fsc/domain/input/validate';
import {
  complaintKey,
  syncLimits,
  type Outcome,
  type SyncReply,
  type SyncRequest,
} from '@fsc/domain/sync/protocol';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import sql from 'sql-template-tag';
import { commandKey } from '../commands/key';
import { toOrder, type Order } from '../commands/order';
import { getComplaintIds } from '../commands/run-batch';
import { runOrders } from '../commands/runner';
import type { Services } from '../services';
import { changesForDevice } from './compare';
import { encodeSyncReply } from './raw-document';

/** Only the envelope is checked here, so that one bad command cannot jam those around it. */
const syncRequest = Joi.object<SyncRequest>({
  commands: Joi.array()
    .max(syncLimits.commandsPerRequest)
    .items(
      Joi.object({
        key: commandKey.required(),
        name: Joi.string().max(100).required(),
        input: Joi.any(),
        at: Joi.string().max(40),
      }),
    ),
  keep: Joi.array().max(syncLimits.complaintsPerDevice).items(id()),
  refresh: Joi.array().max(syncLimits.documentsPerReply).items(id()),
  versions: Joi.object().max(10 * syncLimits.complaintsPerDevice),
});

/** Supervisors see when each technician was last in touch. To the minute is enough. */
async function noteContact({ db }: Services, userId: string, now: string): Promise<void> {
  await db.rows(sql`
    update users set last_contact_at = ${now}
    where id = ${userId}
      and coalesce(last_contact_at, '-infinity') < ${now}::timestamptz - interval '1 minute'`);
}

function getTouchedKeys(
  { refresh = [] }: SyncRequest,
  orders: Order[],
  outcomes: Outcome[],
): string[] {
  const complaintIds = [...getComplaintIds(orders), ...refresh];
  const heldIds = outcomes.flatMap((answer) =>
    answer.outcome === 'held' ? answer.heldWorkId : [],
  );
  return [...complaintIds.map(complaintKey), ...heldIds.map(heldWorkKey)];
}

export function syncRoutes(app: FastifyInstance, services: Services): void {
  app.post('/api/sync', async ({ body, user, claims }, reply) => {
    const request = parse(syncRequest, body);
    const receivedAt = services.clock.now();

    const orders = (request.commands ?? []).map((envelope) =>
      toOrder({ ...envelope, isQueued: true }, receivedAt),
    );
    const outcomes = await runOrders(services, user, orders, claims.sid);

    const [{ documents, ...changes }] = await Promise.all([
      changesForDevice(services, user, request, getTouchedKeys(request, orders, outcomes)),
      noteContact(services, user.id, receivedAt),
    ]);

    const answer: Omit<SyncReply, 'documents'> = {
      ...changes,
      outcomes,
      user,
      organisation: services.settings.organisation,
      serverTime: services.clock.now(),
    };
    return reply.type('application/json; charset=utf-8').send(encodeSyncReply(answer, documents));
  });
}
