import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { noop } from 'es-toolkit';

export function addressOf(serverUrl: string): NetConnectOpts {
  return { host: '127.0.0.1', port: Number(new URL(serverUrl).port) };
}

/** A loopback relay to a test's server or database, which counts bytes and can be made to fail. */
export async function openRelay(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  const hung = new WeakSet<Socket>();
  const events: { atByte: number; happen: () => unknown }[] = [];

  async function carry(near: Socket, far: Socket) {
    for await (const chunk of near) {
      if (hung.has(near)) continue;
      relay.sentBytes += chunk.length;
      await new Promise((resolve) => far.write(chunk, resolve));
      if (events[0]?.atByte <= relay.sentBytes) await events.shift().happen();
    }
  }

  const listener = createServer((near) => {
    const far = connect(relay.target);
    const unlessHung = (action: () => void) => () => hung.has(near) || action();
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on(
        'error',
        unlessHung(() => near.destroy()),
      );
      socket.on('close', () => sockets.delete(socket));
    }
    far.pipe(near);
    void carry(near, far)
      .catch(noop)
      .then(unlessHung(() => far.end()));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = Object(listener.address());

  const relay = {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Where new connections go. */
    target,
    /** Towards the target, headers included. */
    sentBytes: 0,
    /** Runs `happen` once this many more bytes have passed. Add events in order. */
    after(bytes: number, happen: () => unknown) {
      events.push({ atByte: relay.sentBytes + bytes, happen });
    },
    cut: () => sockets.forEach((socket) => socket.destroy()),
    /** The open connections carry nothing more, and neither end is told. New ones still work. */
    hang: () => sockets.forEach((socket) => hung.add(socket.unpipe())),
    close: () => {
      listener.close();
      relay.cut();
    },
  };
  return relay;
}
