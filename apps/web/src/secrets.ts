import type { Secrets } from '@fsc/client/platform';

/** The access token lives only in this tab's memory. A reload gets a new one with the cookie. */
export function createSecrets(): Secrets {
  let secret: string | null = null;
  return {
    useCookie: true,
    read: async () => secret,
    async write(value) {
      secret = value;
    },
    async clear() {
      secret = null;
    },
  };
}
