import { RefusalError, type Refusal } from '@fsc/domain/refusals';
import type { Platform } from '../platform';

const TIMEOUT_MS = 10_000;
const LONGEST_TIMEOUT_MS = 160_000;

/** No answer came from our server: no signal, a timeout, an outage, or a Wi-Fi login page. */
export class Unreachable extends Error {}

export interface Call {
  method: 'GET' | 'POST';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Makes one JSON call. It throws `RefusalError` when the server says no, or else `Unreachable`. */
export type Transport = <Reply>(call: Call) => Promise<Reply>;

/** Reads the server's JSON answer, believing only a reply of its own content types. */
export async function readReply<Reply>(response: Response): Promise<Reply> {
  const type = response.headers.get('content-type') ?? '';
  if (response.ok && type.startsWith('application/json')) return JSON.parse(await response.text());

  const isRefusal = response.status <= 500 && type.startsWith('application/problem+json');
  // A proxy's own size limit: sending the same thing again would never help.
  if (!isRefusal && response.status === 413) throw new RefusalError('too-large');
  if (!isRefusal) throw new Unreachable(`Unexpected reply with status ${response.status}`);
  const { code, status, detail, fields }: Refusal = JSON.parse(await response.text());
  throw new RefusalError({ code, status, detail, fields });
}

export function createTransport({
  fetch,
  serverUrl,
}: Pick<Platform, 'fetch' | 'serverUrl'>): Transport {
  // One bar of signal can need more than 10 s for a call, so each timeout doubles the next one.
  let timeoutMs = TIMEOUT_MS;

  return async <Reply>({ method, path, body, headers }: Call): Promise<Reply> => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const startedAt = performance.now();
    try {
      const response = await fetch(serverUrl + path, {
        method,
        headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return await readReply<Reply>(response);
    } catch (error) {
      if (error instanceof RefusalError) throw error;
      throw new Unreachable('The server did not answer', { cause: error });
    } finally {
      clearTimeout(timer);
      const tookMs = performance.now() - startedAt;
      timeoutMs = Math.min(Math.max(TIMEOUT_MS, 2 * tookMs, 0.9 * timeoutMs), LONGEST_TIMEOUT_MS);
    }
  };
}
