import type { Platform } from '@fsc/client/platform';
import { files } from './media/files';
import { network } from './network';
import { createSecrets } from './secrets';
import { storage } from './storage';
import { createTabs } from './tabs';

export const platform: Platform = {
  serverUrl: location.origin,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  storage,
  files,
  secrets: createSecrets(),
  tabs: createTabs(),
  network,
  newId: () => crypto.randomUUID(),
  now: () => Date.now(),
};
