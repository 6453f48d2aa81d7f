import { existsSync } from 'node:fs';
import path from 'node:path';
import { saying } from '@fsc/domain/input/fields';
import { validate } from '@fsc/domain/input/validate';
import type { Organisation } from '@fsc/domain/organisation';
import Joi from 'joi';
import { connectionConfig } from './database/connection';
import { SetupError } from './setup-error';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The reverse proxies whose word is taken for a client's address and protocol. */
  trustProxy: string[];
  tokenSecret: string;
  mediaDir: string;
  organisation: Organisation;
}

interface Variables {
  DATABASE_URL: string;
  HOST: string;
  PORT: number;
  TRUST_PROXY: string[];
  TOKEN_SECRET: string;
  MEDIA_DIR: string;
  ORG_NAME: string;
  ORG_TIME_ZONE: string;
  ORG_COUNTRY: string;
  MAP_TILE_URL: string | null;
}

const variable = Joi.string().trim().empty('');

const databaseUrl = saying(
  'Set DATABASE_URL to an address such as postgres://user:password@localhost/field_service.',
  variable
    .pattern(/^postgres(ql)?:\/\//)
    .custom(acceptedBy(connectionConfig))
    .required(),
);

const variables = Joi.object<Variables>({
  DATABASE_URL: databaseUrl,
  HOST: variable.default('127.0.0.1'),
  PORT: saying('Set PORT to a number up to 65535.', Joi.number().port().empty('').default(3000)),
  TRUST_PROXY: saying(
    'Set TRUST_PROXY to the addresses of your reverse proxies, such as 127.0.0.1 or 10.0.0.0/8,::1.',
    variable.custom(splitAddresses).default([]),
  ),
  TOKEN_SECRET: saying(
    'Set TOKEN_SECRET to 32 or more random characters, as `openssl rand -hex 32` prints.',
    variable.min(32).required(),
  ),
  MEDIA_DIR: variable.default('.data/media'),
  ORG_NAME: variable.default('Field Service'),
  ORG_TIME_ZONE: saying(
    'Set ORG_TIME_ZONE to a time zone name such as Asia/Kolkata.',
    variable
      .custom(acceptedBy((timeZone) => new Intl.DateTimeFormat('en', { timeZone })))
      .required(),
  ),
  ORG_COUNTRY: saying(
    'Set ORG_COUNTRY to a two-letter country code such as IN.',
    variable.uppercase().length(2).default('IN'),
  ),
  MAP_TILE_URL: saying(
    'Set MAP_TILE_URL to an http or https tile address, or leave it unset.',
    variable
      .pattern(/^https?:\/\//)
      .custom(acceptedBy((address) => new URL(address)))
      .default(null),
  ),
});

function splitAddresses(list: string): string[] {
  return Joi.attempt(list.split(/\s*,\s*/), Joi.array().items(Joi.string().ip()));
}

/** Lets a value through if the code that will use it does not throw. */
function acceptedBy(consume: (value: string) => unknown): Joi.CustomValidator<string> {
  return (value) => {
    consume(value);
    return value;
  };
}

function read<Values>(schema: Joi.ObjectSchema<Values>, source: NodeJS.ProcessEnv): Values {
  const { value, refusal } = validate(schema.unknown(), { ...source });
  if (refusal) throw new SetupError(Object.values(refusal.fields ?? {}).join('\n'));
  return value;
}

/** The process's variables, over those in a `.env` file in the working folder. */
export function environment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function readDatabaseUrl(source: NodeJS.ProcessEnv): string {
  return read(Joi.object<Pick<Variables, 'DATABASE_URL'>>({ DATABASE_URL: databaseUrl }), source)
    .DATABASE_URL;
}

export function readSettings(source: NodeJS.ProcessEnv): Settings {
  const value = read(variables, source);
  return {
    databaseUrl: value.DATABASE_URL,
    host: value.HOST,
    port: value.PORT,
    trustProxy: value.TRUST_PROXY,
    tokenSecret: value.TOKEN_SECRET,
    mediaDir: path.resolve(value.MEDIA_DIR),
    organisation: {
      name: value.ORG_NAME,
      timeZone: value.ORG_TIME_ZONE,
      mapTileUrl: value.MAP_TILE_URL,
    },
  };
}
