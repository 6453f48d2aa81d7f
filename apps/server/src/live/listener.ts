import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionConfig } from '../database/connection';

const RECONNECT_MS = 1000;

interface Handlers {
  onPayload: (payload: string) => void;
  /** Whatever was sent while the connection was down has been missed. */
  onReconnect: () => void;
}

/** Listens on a PostgreSQL channel, reconnecting for as long as it takes. Returns how to stop. */
export async function listen(
  databaseUrl: string,
  channel: string,
  handlers: Handlers,
  log: Logger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(connectionConfig(databaseUrl));
    client.on('notification', ({ payload = '' }) => handlers.onPayload(payload));
    client.on('error', (err) => log.warn({ err }, 'the live connection to PostgreSQL was lost'));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(reconnect, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  // A failed attempt ends its client, which schedules the next one.
  function reconnect(): void {
    connect().then(handlers.onReconnect, noop);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
