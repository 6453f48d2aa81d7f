import { randomUUID } from 'node:crypto';
import type { NetworkState, Platform, Secrets, Storage } from '@fsc/client/platform';
import { singleTab } from '@fsc/client/storage/single-tab';
import { WebSocket } from 'ws';
import { memoryFiles, type StandInFiles } from './files';

export function memoryStorage(values = new Map<string, string>()): Storage {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}

function memorySecrets(): Secrets {
  let secret: string | null = null;
  return {
    useCookie: false,
    read: async () => secret,
    async write(value) {
      secret = value;
    },
    async clear() {
      secret = null;
    },
  };
}

export interface StandInPlatform extends Platform {
  files: StandInFiles;
  /** Losing the signal fails every call and cuts every socket. */
  setNetwork: (change: Partial<NetworkState>) => void;
}

/** A phone's platform under Node: real HTTP and sockets, with storage in memory. */
export function standInPlatform(serverUrl: string): StandInPlatform {
  const listeners = new Set<(state: NetworkState) => void>();
  const sockets = new Set<WebSocket>();
  let state: NetworkState = { connected: true, metered: false };

  return {
    serverUrl,
    fetch: (url, init) =>
      state.connected ? fetch(url, init) : Promise.reject(new TypeError('No signal')),
    openSocket(url) {
      if (!state.connected) throw new TypeError('No signal');
      const socket = new WebSocket(url);
      sockets.add(socket.on('close', () => sockets.delete(socket)));
      return socket;
    },
    storage: memoryStorage(),
    files: memoryFiles(),
    secrets: memorySecrets(),
    tabs: singleTab(),
    network: {
      watch(listener) {
        listeners.add(listener);
        listener(state);
        return () => listeners.delete(listener);
      },
    },
    newId: randomUUID,
    now: Date.now,
    setNetwork(change) {
      state = { ...state, ...change };
      if (!state.connected) for (const socket of sockets) socket.terminate();
      for (const listener of listeners) listener(state);
    },
  };
}
