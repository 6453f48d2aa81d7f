import { RefusalError, type Refusal } from '@fsc/domain/refusals';
import { clamp } from 'es-toolkit';
import type { Platform } from '../platform';

const TIMEOUT_MS = 10_000;
const LONGEST_TIMEOUT_MS = 160_000;
/** 20 kbit/s. A body that needs longer than the timeout to go out at this rate gets that long. */
const SLOWEST_BYTES_PER_MS = 2.5;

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

type Line = Pick<Platform, 'fetch' | 'serverUrl'>;

interface TimedCall<Reply> extends RequestInit {
  path: string;
  timeoutMs: number;
  read: (response: Response) => Promise<Reply>;
}

/** Makes any call, and gives it up as `Unreachable` at its timeout or when `signal` aborts. */
export async function fetchWithin<Reply>(
  { platform, signal }: { platform: Line; signal?: AbortSignal },
  { path, timeoutMs, read, ...init }: TimedCall<Reply>,
): Promise<Reply> {
  const { fetch, serverUrl } = platform;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, signal?.aborted ? 0 : timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    return await read(await fetch(serverUrl + path, { ...init, signal: controller.signal }));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new Unreachable('The server did not answer', { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export function createTransport(platform: Line): Transport {
  // One bar of signal can need more than 10 s for a call, so each timeout doubles the next one.
  let timeoutMs = TIMEOUT_MS;

  return async <Reply>({ method, path, body, headers }: Call): Promise<Reply> => {
    const text = body === undefined ? undefined : JSON.stringify(body);
    const call: TimedCall<Reply> = {
      method,
      path,
      headers: text ? { 'content-type': 'application/json', ...headers } : headers,
      body: text,
      timeoutMs: Math.max(timeoutMs, (text?.length ?? 0) / SLOWEST_BYTES_PER_MS),
      read: readReply,
    };
    const startedAt = performance.now();
    return fetchWithin({ platform }, call).finally(() => {
      const tookMs = performance.now() - startedAt;
      timeoutMs = clamp(Math.max(2 * tookMs, 0.9 * timeoutMs), TIMEOUT_MS, LONGEST_TIMEOUT_MS);
    });
  };
}
