import { openClient } from '@fsc/client/client';
import { SAMPLE_PASSWORD, type Username } from '@fsc/dev/sample/accounts';
import { standInPlatform, type StandInPlatform } from '@fsc/dev/stand-ins/platform';
import { test as base } from 'vitest';
import { startServer, type TestServer } from '../support/server';

/** The real client on a stand-in platform. Pass the same platform again to relaunch the app. */
async function launchApp(platform: StandInPlatform, username?: Username) {
  const client = await openClient(platform);
  const { get } = client.store;
  if (username) {
    const refusal = await client.signIn({ username, password: SAMPLE_PASSWORD });
    if (refusal) throw new Error(refusal.detail);
    await get(client.session).sync();
  }

  return {
    platform,
    client,
    get,
    get session() {
      return get(client.session);
    },
    complaint: (id: string) => get(get(client.session).view).complaints.get(id),
    unsent: () => get(get(client.session).unsent),
    goOffline: () => platform.setNetwork({ connected: false }),
    async goOnline() {
      platform.setNetwork({ connected: true });
      await get(client.session)?.sync();
    },
  };
}

type OpenPhone = (username?: Username, platform?: StandInPlatform) => ReturnType<typeof launchApp>;

export const test = base.extend<{ server: TestServer; openPhone: OpenPhone }>({
  // oxlint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.stop();
  },
  openPhone: async ({ server }, use) => {
    const phones = [];
    await use(async (username, platform = standInPlatform(server.url)) => {
      const phone = await launchApp(platform, username);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ client }) => client.close()));
  },
});
