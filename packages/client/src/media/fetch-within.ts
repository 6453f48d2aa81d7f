import { RefusalError } from '@fsc/domain/refusals';
import { Unreachable } from '../http/transport';
import type { Workspace } from '../workspace';

interface Call<Reply> extends RequestInit {
  path: string;
  timeoutMs: number;
  read: (response: Response) => Promise<Reply>;
}

/** A call that carries bytes. It ends with the session, and fails as the JSON calls do. */
export async function fetchWithin<Reply>(
  { platform, signal }: Workspace,
  { path, timeoutMs, read, ...init }: Call<Reply>,
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, signal.aborted ? 0 : timeoutMs);
  signal.addEventListener('abort', abort);
  try {
    const url = platform.serverUrl + path;
    return await read(await platform.fetch(url, { ...init, signal: controller.signal }));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new Unreachable('The server did not answer', { cause: error });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
