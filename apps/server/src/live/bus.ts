import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import type { Database } from '../database/database';
import { createBatcher } from './batcher';
import type { LiveEvent } from './events';
import { listen } from './listener';

const CHANNEL = 'live';

/** PostgreSQL takes payloads of under 8,000 bytes. This leaves room for the envelope. */
const PAYLOAD_BYTES = 7500;

/** Carries events to every server on the database, this one included. */
export interface Bus {
  publish: (events: LiveEvent[]) => void;
  subscribe: (subscriber: (events: LiveEvent[]) => void) => void;
  close: () => Promise<void>;
}

interface Payload {
  origin: string;
  events: LiveEvent[];
}

function packPayloads(origin: string, events: LiveEvent[]): string[] {
  const payloads: Payload[] = [];
  let room = 0;
  for (const event of events) {
    const size = Buffer.byteLength(JSON.stringify(event)) + 1;
    if (size > room) {
      payloads.push({ origin, events: [] });
      room = PAYLOAD_BYTES;
    }
    payloads.at(-1)?.events.push(event);
    room -= size;
  }
  return payloads.map((payload) => JSON.stringify(payload));
}

/** Events go out after commit and in batches: a NOTIFY inside each write would serialise commits. */
export async function openBus(databaseUrl: string, db: Database, log: Logger): Promise<Bus> {
  const origin = randomUUID();
  const subscribers: ((events: LiveEvent[]) => void)[] = [];

  function emit(events: LiveEvent[]): void {
    for (const subscriber of subscribers) subscriber(events);
  }

  const outgoing = createBatcher<LiveEvent>({
    async handle(events) {
      const payloads = packPayloads(origin, events);
      await db.rows(sql`select pg_notify(${CHANNEL}, p) from unnest(${payloads}::text[]) p`);
    },
    onError: (err) => log.warn({ err }, 'other servers were not told of a change'),
  });

  const stopListening = await listen(
    databaseUrl,
    CHANNEL,
    {
      onPayload(text) {
        const payload: Payload = JSON.parse(text);
        if (payload.origin !== origin) emit(payload.events);
      },
      onReconnect: () => emit([{ kind: 'everything' }]),
    },
    log,
  );

  return {
    publish(events) {
      emit(events);
      outgoing.add(events);
    },
    subscribe: (subscriber) => subscribers.push(subscriber),
    async close() {
      await outgoing.drained();
      await stopListening();
    },
  };
}
