import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A loopback relay between a phone and a test's server, which counts bytes and can be cut. */
export async function openWeakLink(serverUrl: string) {
  const sockets = new Set<Socket>();
  const events: { atByte: number; happen: () => unknown }[] = [];

  async function carry(phone: Socket, server: Socket) {
    for await (const chunk of phone) {
      link.sentBytes += chunk.length;
      await new Promise((resolve) => server.write(chunk, resolve));
      if (events[0]?.atByte <= link.sentBytes) await events.shift().happen();
    }
  }

  const relay = createServer((phone) => {
    const server = connect(Number(new URL(link.serverUrl).port), '127.0.0.1');
    for (const socket of [phone, server]) {
      sockets.add(socket);
      socket.on('error', () => phone.destroy()).on('close', () => sockets.delete(socket));
    }
    server.pipe(phone);
    void Promise.allSettled([carry(phone, server)]).then(() => server.end());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${relay.address().port}`,
    serverUrl,
    /** From phone to server, headers included. */
    sentBytes: 0,
    /** Runs `happen` once this many more bytes have passed. Add events in order. */
    after(bytes: number, happen: () => unknown) {
      events.push({ atByte: link.sentBytes + bytes, happen });
    },
    cut: () => sockets.forEach((socket) => socket.destroy()),
    close: () => {
      relay.close();
      link.cut();
    },
  };
  return link;
}
