import type { SyncDocument, SyncReply } from '@fsc/domain/sync/protocol';

/** A document whose body is still the JSON text that PostgreSQL built. Node never parses it. */
export type RawDocument = SyncDocument<string>;

/** The JSON text of `fields`, which must not be empty, with one more that is JSON text already. */
export function withRawField(fields: object, name: string, json: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${name}":${json}}`;
}

export function documentText({ key, version, body }: RawDocument): string {
  return withRawField({ key, version }, 'body', body);
}

/**
 * A `SyncReply` as UTF-8 JSON. Documents are encoded separately: one Hindi name would make a joined
 * string two-byte in V8, which takes three times as long to encode.
 */
export function encodeSyncReply(
  fields: Omit<SyncReply, 'documents'>,
  documents: RawDocument[],
): Buffer {
  const prefix = `${JSON.stringify(fields).slice(0, -1)},"documents":[`;
  const items = documents.map((document, index) => (index > 0 ? ',' : '') + documentText(document));
  return Buffer.concat([prefix, ...items, ']}'].map((text) => Buffer.from(text)));
}
