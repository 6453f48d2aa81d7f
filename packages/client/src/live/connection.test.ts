import { expect, test, vi } from 'vitest';
import { holdSocket } from './connection';

test('a socket that opens after sign-out is closed without sending the token', async () => {
  const socket = Object.assign(new EventTarget(), { send: vi.fn(), close: vi.fn() });
  const session = new AbortController();
  const platform = { serverUrl: 'http://127.0.0.1', openSocket: () => socket };
  const hello = { type: 'hello', accessToken: 'token', deviceId: 'device' };
  const connection = holdSocket({ platform, signal: session.signal }, hello, vi.fn());
  session.abort();
  await connection;
  socket.close.mockClear();

  socket.dispatchEvent(new Event('open'));

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledOnce();
});
