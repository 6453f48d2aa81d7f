import type { createStore } from 'jotai/vanilla';
import type { Platform } from './platform';

export type Store = ReturnType<typeof createStore>;

/** What every part of the client is built on. */
export interface Host {
  platform: Platform;
  store: Store;
}
