import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/** A loopback relay, for the length of one test, whose connections can be made to fail. */
export async function startProxy(target: NetConnectOpts) {
  const links = new Set<Socket[]>();
  const proxy = createServer((near) => {
    const far = connect(target);
    links.add([near, far]);
    near.on('error', noop).pipe(far).on('error', noop).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    for (const socket of [...links].flat()) socket.destroy();
    links.clear();
  }

  onTestFinished(() => {
    proxy.close();
    cut();
  });
  return {
    port: Object(proxy.address()).port,
    cut,
    /** The open connections carry nothing more, and neither end is told. New ones still work. */
    hang() {
      for (const socket of [...links].flat()) socket.unpipe().pause();
    },
  };
}
