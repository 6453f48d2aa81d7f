import type { Instant } from '@fsc/domain/time/calendar';
import { pino, type Logger } from 'pino';
import { createTokens, type Tokens } from './auth/tokens';
import { openDatabase, type Database } from './database/database';
import { migrate } from './database/migrate';
import { openBus, type Bus } from './live/bus';
import { createMediaStore, type MediaStore } from './media/store';
import { createSocketChannel, type NotificationChannel } from './notifications/channel';
import type { Settings } from './settings';

export interface Clock {
  now: () => Instant;
}

/** The collaborators that the server is built from. */
export interface Services {
  settings: Settings;
  db: Database;
  media: MediaStore;
  bus: Bus;
  channel: NotificationChannel;
  tokens: Tokens;
  clock: Clock;
  log: Logger;
}

const systemClock: Clock = { now: () => new Date().toISOString() };

export function createLog(level = 'info'): Logger {
  // PostgreSQL's `detail` quotes whole rows, and pg attaches its client with the password in it.
  return pino({
    level,
    redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
  });
}

/** Connects to PostgreSQL, brings its schema up to date and builds the real collaborators. */
export async function openServices(
  settings: Settings,
  { clock = systemClock, log = createLog() }: Partial<Pick<Services, 'clock' | 'log'>> = {},
): Promise<Services> {
  await migrate(settings.databaseUrl, log);
  const db = openDatabase(settings.databaseUrl, log);
  const bus = await openBus(settings.databaseUrl, db, log);
  return {
    settings,
    db,
    media: createMediaStore(settings.mediaDir),
    bus,
    channel: createSocketChannel(db, bus),
    tokens: createTokens(settings.tokenSecret, clock),
    clock,
    log,
  };
}

export async function closeServices({ bus, db }: Services): Promise<void> {
  await bus.close();
  await db.close();
}
