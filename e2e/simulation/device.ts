import { openClient } from '@fsc/client/client';
import { SAMPLE_PASSWORD, sampleUser, type Username } from '@fsc/dev/sample/accounts';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import type { TestServer } from '../support/server';
import { unreliablePlatform, type Weather } from './unreliable-platform';

export type Device = ReturnType<typeof createDevice>;

/** A phone with the real client on it. `inspect` sees all the JSON that the server sends to it. */
export function createDevice(server: TestServer, username: Username, weather: Weather, inspect) {
  const user = sampleUser(username);
  const phone = standInPlatform(server.url);
  const hardware = {
    ...phone,
    now: () => Date.parse(server.services.clock.now()) + device.clockErrorMs,
    async fetch(url, init) {
      const headers = { ...init.headers, 'accept-encoding': 'identity' };
      const response = await phone.fetch(url, { ...init, headers });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.headers.get('content-type')?.includes('json')) {
        inspect(user, JSON.parse(String(body)));
      }
      return new Response(body.length > 0 ? body : null, response);
    },
    openSocket(url) {
      const socket = phone.openSocket(url);
      socket.addEventListener('message', ({ data }) => inspect(user, JSON.parse(String(data))));
      return socket;
    },
  };
  let app;

  async function stop() {
    app?.killAfterWrites(-1);
    await app?.client?.close();
  }

  async function launch() {
    await stop();
    app = unreliablePlatform(hardware, weather);
    app.client = await openClient(app.platform);
  }

  const device = {
    user,
    hardware,
    clockErrorMs: 0,
    isConnected: true,
    stop,
    killAfterWrites: (count: number) => app?.killAfterWrites(count),
    connect(connected: boolean) {
      device.isConnected = connected;
      phone.setNetwork({ connected });
    },

    /** Opens the app and signs in if need be. Gives nothing if that fails, or the app dies midway. */
    async use(work) {
      if (!app || app.isKilled()) await launch();
      const { client } = app;
      const { get } = client.store;
      try {
        if (!get(client.session)) await client.signIn({ username, password: SAMPLE_PASSWORD });
        const session = get(client.session);
        return session ? await work({ client, session, get }) : undefined;
      } catch (error) {
        if (!app.isKilled()) throw error;
      }
    },
  };
  return device;
}
