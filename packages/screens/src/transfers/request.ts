import { readReply, Unreachable } from '@fsc/client/http/transport';
import type { Api } from '@fsc/client/http/api';
import type { Platform } from '@fsc/client/platform';

interface FileCall {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: ArrayBuffer;
}

export interface FileReply {
  mediaType: string;
  content: ReadableStream<Uint8Array<ArrayBuffer>>;
}

/** An authenticated call whose reply is streamed. It fails in the ways that `Api` calls do. */
export function requestStream(
  { fetch, serverUrl }: Platform,
  api: Api,
  path: string,
  call: FileCall = {},
): Promise<FileReply> {
  return api.withToken(async (token) => {
    const headers = { ...call.headers, authorization: `Bearer ${token}` };
    const response = await fetch(serverUrl + path, { ...call, headers }).catch((cause: unknown) => {
      throw new Unreachable('The server did not answer', { cause });
    });
    const [mediaType = ''] = (response.headers.get('content-type') ?? '').split(';');
    // A Wi-Fi login page answers 200 as well, but it names no file.
    const isLoginPage = mediaType === 'text/html' && !response.headers.has('content-disposition');
    if (!response.ok || !response.body || isLoginPage) return readReply<never>(response);
    return { mediaType, content: response.body };
  });
}
