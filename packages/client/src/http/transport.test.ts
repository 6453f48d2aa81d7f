import { afterEach, expect, test, vi } from 'vitest';
import { createTransport, readReply, Unreachable } from './transport';

afterEach(() => void vi.useRealTimers());

test('a call is given up after 10 s, and the next one gets twice as long', async () => {
  vi.useFakeTimers();
  const transport = createTransport({
    serverUrl: '',
    fetch: (_url, { signal }) =>
      new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  });

  for (const patienceMs of [10_000, 20_000]) {
    const onError = vi.fn();
    transport({ method: 'GET', path: '/' }).catch(onError);
    await vi.advanceTimersByTimeAsync(patienceMs - 1);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.any(Unreachable));
  }
});

test.each([200, 401, 403, 502])(
  "a Wi-Fi login page or a proxy's %i is not the server's answer",
  async (status) => {
    const page = new Response('<h1>Sign in</h1>', {
      status,
      headers: { 'content-type': 'text/html' },
    });
    await expect(readReply(page)).rejects.toThrow(Unreachable);
  },
);
