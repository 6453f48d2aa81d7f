import { afterEach, expect, test, vi } from 'vitest';
import { createTransport, readReply, Unreachable } from './transport';

afterEach(() => void vi.useRealTimers());

test.each([
  { kind: 'small', body: {}, seconds: 10 },
  { kind: '50 KB', body: 'x'.repeat(49_998), seconds: 20 },
])('a $kind call is given up after $seconds s, and the next gets twice as long', async (call) => {
  vi.useFakeTimers();
  const transport = createTransport({
    serverUrl: '',
    fetch: (_url, { signal }) =>
      new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  });

  for (const patienceMs of [call.seconds * 1000, call.seconds * 2000]) {
    const onError = vi.fn();
    transport({ method: 'POST', path: '/', body: call.body }).catch(onError);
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
