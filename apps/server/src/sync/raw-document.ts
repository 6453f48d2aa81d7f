import type { SyncDocument } from '@fsc/domain/sync/protocol';

/** A document whose body is still the JSON text that PostgreSQL built. Node never parses it. */
export type RawDocument = SyncDocument<string>;

/** The JSON text of `fields`, which must not be empty, with one more that is JSON text already. */
export function withRawField(fields: object, name: string, json: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${name}":${json}}`;
}

export function documentText({ key, version, body }: RawDocument): string {
  return withRawField({ key, version }, 'body', body);
}
